import { getStateName } from '../constants/states';
import { formatNumber } from './numbers';

const HIGH_SCHOOL_CLASS_COUNT = 4;
// A 13-year-old can be two grades below high school.
const MIDDLE_SCHOOL_CLASS_COUNT = 2;

/** 3.6 → "3.60" */
export function formatGpa(gpa) {
  return Number(gpa).toFixed(2);
}

/** Follows a GPA wherever it is shown. */
export function getGpaStatus(player) {
  return player.gpa_verified ? 'verified' : 'self-reported';
}

/** 214 → "#214", null → "Unranked" */
export function formatNationalRank(nationalRank) {
  return nationalRank ? `#${formatNumber(nationalRank)}` : 'Unranked';
}

/** 38 → "Up 38 in 30 days" */
export function formatRankChange(rankChange) {
  if (rankChange === 0) return 'No change in 30 days';
  return `${rankChange > 0 ? 'Up' : 'Down'} ${formatNumber(Math.abs(rankChange))} in 30 days`;
}

/** "Class of 2028 · Ohio" */
export function formatClassAndState(player) {
  return `Class of ${player.grad_year} · ${getStateName(player.state)}`;
}

/** The badge tone of a `rankTier` from 1 to 10. */
export function getTierTone(rankTier) {
  if (rankTier >= 10) return 'warning';
  if (rankTier >= 8) return 'danger';
  if (rankTier >= 7) return 'success';
  return rankTier >= 5 ? 'info' : 'neutral';
}

/** Options from this calendar year's class onward, with any of `selectedYears` outside them. */
export function getGradYearOptions(selectedYears = []) {
  const currentYear = new Date().getFullYear();
  const yearCount = HIGH_SCHOOL_CLASS_COUNT + MIDDLE_SCHOOL_CLASS_COUNT + 1;
  const years = Array.from({ length: yearCount }, (_, index) => currentYear + index);
  return [...new Set([...selectedYears, ...years])]
    .sort((first, second) => first - second)
    .map((year) => ({ value: year, label: String(year) }));
}

export function getGameOptions(games = []) {
  return games.map((game) => ({ value: game.id, label: game.name }));
}

export function getTierOptions(game) {
  return game.tier_names.map((label, index) => ({ value: index + 1, label }));
}

export function getRoleOptions(game) {
  return game.roles.map((role) => ({ value: role, label: role }));
}
