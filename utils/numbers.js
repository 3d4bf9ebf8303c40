const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });
const MAX_BADGE_COUNT = 99;
const ORDINAL_SUFFIXES = { 1: 'st', 2: 'nd', 3: 'rd' };

/** 1385 → "1,385" */
export function formatNumber(value) {
  return numberFormat.format(value);
}

/** 20 → "+20", -5 → "−5" */
export function formatSignedNumber(value) {
  if (value === 0) return '0';
  return `${value > 0 ? '+' : '−'}${formatNumber(Math.abs(value))}`;
}

/** (1, "player") → "1 player", (2, "match", "matches") → "2 matches" */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** 120 → "99+" */
export function formatBadgeCount(count) {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

/** 1 → "1st", 33 → "33rd", 11 → "11th" */
export function formatOrdinal(value) {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  return `${value}${(!isTeen && ORDINAL_SUFFIXES[value % 10]) || 'th'}`;
}
