import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { startOfMinute } from 'date-fns/startOfMinute';
import { subHours } from 'date-fns/subHours';

export const CAPACITY_OPTIONS = [4, 8, 16, 32, 64, 128, 256].map((capacity) => ({
  value: capacity,
  label: `${capacity} players`,
}));

const DEFAULT_LEAD_DAYS = 7;
const DEFAULT_START_TIME = { hours: 18, minutes: 0, seconds: 0, milliseconds: 0 };

/** Registration opens now, and the event is at 6 PM in a week. */
export function getNewTournamentValues() {
  const now = new Date();
  const startsAt = set(addDays(now, DEFAULT_LEAD_DAYS), DEFAULT_START_TIME);
  return {
    name: '',
    game_id: null,
    capacity: 32,
    reg_opens: startOfMinute(now).toISOString(),
    reg_closes: subHours(startsAt, 1).toISOString(),
    starts_at: startsAt.toISOString(),
    rules: '',
  };
}

export function getTournamentValues(tournament) {
  const { name, game_id, capacity, reg_opens, reg_closes, starts_at, rules } = tournament;
  return { name, game_id, capacity, reg_opens, reg_closes, starts_at, rules };
}

export const SCHEDULE_RULES = {
  reg_opens: { deps: ['reg_closes'] },
  reg_closes: {
    deps: ['starts_at'],
    validate: (regCloses, values) =>
      new Date(regCloses) > new Date(values.reg_opens) || 'Registration must close after it opens.',
  },
  starts_at: {
    validate: (startsAt, values) =>
      new Date(startsAt) >= new Date(values.reg_closes) ||
      "The start can't be before registration closes.",
  },
};
