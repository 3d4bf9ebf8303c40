import { useNavigation } from '@react-navigation/native';

import { useQueueCountsQuery } from '../../hooks/organizer/useMatchQueue';
import { MATCH_QUEUES } from '../../utils/organizerLabels';
import { QueryView, SkeletonCards } from '../ui';
import { CountTiles } from './CountTiles';

const TILE_HEIGHT = 96;

/** The length of each match queue, for one tournament or without `tournamentId` for all. */
export function QueueTiles({ tournamentId }) {
  const navigation = useNavigation();
  const query = useQueueCountsQuery(tournamentId);

  function buildTiles(counts) {
    return Object.entries(MATCH_QUEUES).map(([queue, { label, icon, tone }]) => ({
      label,
      icon,
      tone,
      count: counts[queue],
      onPress: () =>
        navigation.navigate('MatchQueue', { queue, ...(tournamentId && { tournamentId }) }),
    }));
  }

  return (
    <QueryView compact query={query} skeleton={<SkeletonCards count={2} height={TILE_HEIGHT} />}>
      {(counts) => <CountTiles tiles={buildTiles(counts)} />}
    </QueryView>
  );
}
