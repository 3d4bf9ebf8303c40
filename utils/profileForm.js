// Converts between the profile and game entry forms and the API, and holds their field rules.
import { formatGpa } from './players';

export const MAX_STAT_COUNT = 20;
const MAX_GPA = 4;

const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_NUMBER_PATTERN = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;

/** Reads "3.6" or "3,6". Gives null for blank text and NaN for anything else. */
export function parseDecimal(text) {
  const trimmedText = text.trim();
  if (trimmedText === '') return null;
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : NaN;
}

/** Like parseDecimal, and also reads "1,450" as 1450 and "28%" as 28. */
export function parseNumber(text) {
  const digits = text.replace(/\s|%\s*$/g, '');
  return parseDecimal(GROUPED_NUMBER_PATTERN.test(digits) ? digits.replaceAll(',', '') : digits);
}

export const GPA_RULES = {
  validate(text) {
    const gpa = parseDecimal(text);
    if (Number.isNaN(gpa) || gpa < 0) return 'Enter the GPA as a number, like 3.60.';
    return gpa <= MAX_GPA || 'Enter the unweighted GPA, from 0.00 to 4.00.';
  },
};

/** The values of ProfileFields: empty, or those of `profile`. */
export function getProfileValues(profile) {
  const gpa = profile?.gpa ?? null;
  return {
    display_name: profile?.display_name ?? '',
    gamer_tag: profile?.gamer_tag ?? '',
    grad_year: profile?.grad_year ?? null,
    state: profile?.state ?? null,
    gpa: gpa === null ? '' : formatGpa(gpa),
  };
}

export function buildProfileBody(values) {
  return { ...values, gpa: parseDecimal(values.gpa) };
}

/** The `[name, value]` pairs of `stats`, with the game's suggested stats first, in its order. */
export function listStats(stats, suggestedNames = []) {
  const names = new Set([...suggestedNames, ...Object.keys(stats)]);
  return [...names].filter((name) => Object.hasOwn(stats, name)).map((name) => [name, stats[name]]);
}

/** The values of GameEntryFields and StatFields for `game`: empty, or those of `entry`. */
export function getGameEntryValues(game, entry) {
  return {
    game_id: game.id,
    rank_tier: entry?.rank_tier ?? null,
    rank_label: entry?.rank_label ?? '',
    // An Organizer may have removed the role from the game since.
    role: game.roles.includes(entry?.role) ? entry.role : null,
    stats: listStats(entry?.stats ?? {}, game.suggested_stats).map(([name, value]) => ({
      name,
      value: String(value),
    })),
  };
}

export function buildGameEntryBody({ role, stats, ...values }) {
  return {
    ...values,
    role: role ?? '',
    stats: Object.fromEntries(stats.map(({ name, value }) => [name.trim(), parseNumber(value)])),
  };
}
