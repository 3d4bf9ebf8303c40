import { useQuery } from '@tanstack/react-query';

import { fetchMatch } from '../../services/api/matches';
import { matchKeys } from './queryKeys';

export function useMatchQuery(matchId) {
  return useQuery({ queryKey: matchKeys.detail(matchId), queryFn: () => fetchMatch(matchId) });
}
