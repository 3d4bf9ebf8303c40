// Every function takes a Date, an ISO string or epoch milliseconds, and formats in local time.
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isTomorrow } from 'date-fns/isTomorrow';
import { isYesterday } from 'date-fns/isYesterday';

import { formatCount } from './numbers';

const SECONDS_PER_MINUTE = 60;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

/** "9:02 AM" */
export function formatTime(date) {
  return format(date, 'h:mm a');
}

/** "Jan 23", or "Jan 23, 2025" in another year. */
export function formatDate(date) {
  return format(date, isThisYear(date) ? 'MMM d' : 'MMM d, yyyy');
}

/** "Today", "Yesterday", "Tomorrow" or the date. */
export function formatDay(date) {
  if (isToday(date)) return 'Today';
  if (isYesterday(date)) return 'Yesterday';
  if (isTomorrow(date)) return 'Tomorrow';
  return formatDate(date);
}

/** "Today, 2:00 PM" or "Jan 23, 6:00 PM" */
export function formatDateTime(date) {
  return `${formatDay(date)}, ${formatTime(date)}`;
}

/** "just now", "5 min ago", "2h ago", "3 days ago", then the date after a week. */
export function formatTimeAgo(date) {
  const minutes = differenceInMinutes(Date.now(), date);
  if (minutes < 1) return 'just now';
  if (minutes < MINUTES_PER_HOUR) return `${minutes} min ago`;
  if (minutes < MINUTES_PER_DAY) return `${Math.floor(minutes / MINUTES_PER_HOUR)}h ago`;
  if (minutes >= MINUTES_PER_WEEK) return formatDate(date);
  return `${formatCount(Math.floor(minutes / MINUTES_PER_DAY), 'day')} ago`;
}

/** "25 min", "3h" or "2 days" from `now` until `date`. It is at least "1 min". */
export function formatTimeUntil(date, now = Date.now()) {
  const minutes = Math.max(differenceInMinutes(date, now, { roundingMethod: 'ceil' }), 1);
  if (minutes < MINUTES_PER_HOUR) return `${minutes} min`;
  if (minutes < MINUTES_PER_DAY) return `${Math.floor(minutes / MINUTES_PER_HOUR)}h`;
  return formatCount(Math.floor(minutes / MINUTES_PER_DAY), 'day');
}

/** The `{ days, hours, minutes, seconds }` from `now` until `date`, or null once it has passed. */
export function getCountdown(date, now) {
  const totalSeconds = differenceInSeconds(date, now, { roundingMethod: 'ceil' });
  if (totalSeconds <= 0) return null;
  const totalMinutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
  return {
    days: Math.floor(totalMinutes / MINUTES_PER_DAY),
    hours: Math.floor((totalMinutes % MINUTES_PER_DAY) / MINUTES_PER_HOUR),
    minutes: totalMinutes % MINUTES_PER_HOUR,
    seconds: totalSeconds % SECONDS_PER_MINUTE,
  };
}
