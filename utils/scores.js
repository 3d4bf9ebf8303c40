import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfDay } from 'date-fns/endOfDay';
import { isAfter } from 'date-fns/isAfter';
import { max } from 'date-fns/max';

export function getUnrankedHint(summary) {
  return summary.completed_match_count > 0
    ? 'Your rank arrives with the next hourly update'
    : 'Finish a tournament match to get ranked';
}

/**
 * Samples the server's score `history` for the chart: its first point, then one `{ date, score }`
 * for the end of each local day up to today.
 */
export function sampleDailyScores(history) {
  const [firstPoint] = history;
  // The device's clock may be behind the server's.
  const end = max([Date.now(), history.at(-1).at]);
  const dailyScores = eachDayOfInterval({ start: firstPoint.at, end }).map((date) => {
    const pointsSoFar = history.filter((point) => !isAfter(point.at, endOfDay(date)));
    return { date, score: pointsSoFar.at(-1).score };
  });
  return [{ date: new Date(firstPoint.at), score: firstPoint.score }, ...dailyScores];
}
