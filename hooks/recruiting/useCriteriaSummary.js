import { describeFilters } from '../../utils/searchCriteria';
import { useGamesQuery } from '../useGamesQuery';

/** Returns text such as "Valorant · Ascendant+ · GPA 3.00+". */
export function useCriteriaSummary(criteria) {
  const labels = describeFilters(criteria, useGamesQuery().data).map((filter) => filter.label);
  return [criteria.q && `“${criteria.q}”`, ...labels].filter(Boolean).join(' · ') || 'All players';
}
