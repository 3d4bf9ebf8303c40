// Search criteria use the names of `GET /players`, and hold only the filters that are set.
import { getStateName } from '../constants/states';
import { formatCount, formatNumber } from './numbers';
import { formatGpa } from './players';
import { parseDecimal, parseNumber } from './profileForm';

const EMPTY_FILTER_VALUES = {
  game_id: null,
  min_rank_tier: null,
  role: null,
  min_gpa: '',
  grad_year: [],
  state: null,
  min_score: '',
  max_score: '',
  interested: false,
  include_committed: false,
};
const CRITERION_NAMES = ['q', ...Object.keys(EMPTY_FILTER_VALUES)];

function isSet(value) {
  if (Array.isArray(value)) return value.length > 0;
  return Boolean(value) || value === 0;
}

/** Keeps the entries of `values` that are criteria and are set. */
export function pickCriteria(values = {}) {
  const names = CRITERION_NAMES.filter((name) => isSet(values[name]));
  return Object.fromEntries(names.map((name) => [name, values[name]]));
}

/** The values of the filter form for `criteria`. */
export function getFilterValues({ q, min_gpa, min_score, max_score, ...choices } = {}) {
  return {
    ...EMPTY_FILTER_VALUES,
    ...choices,
    min_gpa: min_gpa === undefined ? '' : formatGpa(min_gpa),
    min_score: String(min_score ?? ''),
    max_score: String(max_score ?? ''),
  };
}

export function buildCriteria(filterValues) {
  return pickCriteria({
    ...filterValues,
    min_gpa: parseDecimal(filterValues.min_gpa),
    min_score: parseNumber(filterValues.min_score),
    max_score: parseNumber(filterValues.max_score),
  });
}

function describeScoreRange({ min_score: minScore, max_score: maxScore }) {
  if (maxScore === undefined) return `Score ${formatNumber(minScore)}+`;
  if (minScore === undefined) return `Score up to ${formatNumber(maxScore)}`;
  return `Score ${formatNumber(minScore)}–${formatNumber(maxScore)}`;
}

/** One `{ label, names }` for each filter of `criteria`. Removing it clears the criteria `names`. */
export function describeFilters(criteria, games = []) {
  const game = games.find(({ id }) => id === criteria.game_id);
  const filters = [];
  const addFilter = (label, ...names) => filters.push({ label, names });

  if (criteria.game_id) addFilter(game?.name ?? 'Game', 'game_id', 'min_rank_tier', 'role');
  if (criteria.min_rank_tier) {
    const tierName = game?.tier_names[criteria.min_rank_tier - 1] ?? 'Minimum rank';
    addFilter(tierName.endsWith('+') ? tierName : `${tierName}+`, 'min_rank_tier');
  }
  if (criteria.role) addFilter(criteria.role, 'role');
  if ('min_gpa' in criteria) addFilter(`GPA ${formatGpa(criteria.min_gpa)}+`, 'min_gpa');
  if (criteria.grad_year) addFilter(criteria.grad_year.join(', '), 'grad_year');
  if (criteria.state) addFilter(getStateName(criteria.state), 'state');
  if ('min_score' in criteria || 'max_score' in criteria) {
    addFilter(describeScoreRange(criteria), 'min_score', 'max_score');
  }
  if (criteria.interested) addFilter('Interested in you', 'interested');
  if (criteria.include_committed) addFilter('Including committed', 'include_committed');
  return filters;
}

export function removeCriteria(criteria, names) {
  return Object.fromEntries(Object.entries(criteria).filter(([name]) => !names.includes(name)));
}

/** "128 players", or "1,000+ players" when the server stopped counting. */
export function formatPlayerCount({ count, is_capped: isCapped }) {
  return isCapped ? `${formatNumber(count)}+ players` : formatCount(count, 'player');
}
