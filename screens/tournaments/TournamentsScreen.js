import { useState } from 'react';

import { GameFilterChip } from '../../components/games/GameFilterChip';
import { Screen } from '../../components/layout';
import { TournamentCard } from '../../components/tournaments/TournamentCard';
import {
  Chip,
  ChipRow,
  EmptyState,
  PagedList,
  SegmentedTabs,
  SkeletonCards,
} from '../../components/ui';
import { useTournamentsQuery } from '../../hooks/tournaments/useTournamentsQuery';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { getPagedResults } from '../../hooks/usePagedQuery';

const PHASES = [
  {
    value: 'upcoming',
    label: 'Upcoming',
    emptyTitle: 'No tournaments open right now',
    emptyMessage: 'New ones appear here when registration opens.',
    fallback: { value: 'past', label: 'See past results' },
  },
  {
    value: 'live',
    label: 'Live',
    emptyTitle: 'Nothing is live right now',
    emptyMessage: 'Brackets appear here once they are seeded.',
    fallback: { value: 'upcoming', label: 'See upcoming' },
  },
  {
    value: 'past',
    label: 'Past',
    emptyTitle: 'No results yet',
    emptyMessage: 'Finished tournaments appear here with their standings.',
    fallback: { value: 'upcoming', label: 'See upcoming' },
  },
];

const NO_FILTERS = { game_id: null, registered: null };
const LIVE_FILTERS = { phase: 'live', ...NO_FILTERS };
const LIVE_FALLBACK = { value: 'live', label: "See what's live" };

function EmptyPhase({ phase, onSelectPhase }) {
  const hasLiveTournaments = getPagedResults(useTournamentsQuery(LIVE_FILTERS).data).length > 0;
  const fallback = hasLiveTournaments ? LIVE_FALLBACK : phase.fallback;

  return (
    <EmptyState
      icon="tournament"
      title={phase.emptyTitle}
      message={phase.emptyMessage}
      action={{ label: fallback.label, onPress: () => onSelectPhase(fallback.value) }}
    />
  );
}

export default function TournamentsScreen({ navigation, route }) {
  const { role } = useCurrentUser();
  const [filters, setFilters] = useState(NO_FILTERS);
  const phase = PHASES.find(({ value }) => value === route.params?.phase) ?? PHASES[0];
  const query = useTournamentsQuery({ phase: phase.value, ...filters });
  const isFiltered = filters.game_id !== null || filters.registered !== null;
  const setPhase = (value) => navigation.setParams({ phase: value });

  const header = (
    <>
      <SegmentedTabs options={PHASES} value={phase.value} onChange={setPhase} />
      <ChipRow>
        <GameFilterChip
          value={filters.game_id}
          onChange={(gameId) => setFilters({ ...filters, game_id: gameId })}
        />
        {role === 'player' && (
          <Chip
            label="My tournaments"
            selected={filters.registered !== null}
            onPress={() => setFilters({ ...filters, registered: filters.registered ? null : true })}
          />
        )}
        {role === 'organizer' && (
          <Chip
            icon="plus"
            label="New tournament"
            onPress={() => navigation.navigate('NewTournament')}
          />
        )}
      </ChipRow>
    </>
  );

  const empty = isFiltered ? (
    <EmptyState
      icon="filter-off-outline"
      title="No tournaments match"
      message="Try another tab, or clear the filters."
      action={{ label: 'Clear filters', onPress: () => setFilters(NO_FILTERS) }}
    />
  ) : (
    <EmptyPhase phase={phase} onSelectPhase={setPhase} />
  );

  return (
    <Screen scroll={false} updatedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        gap="md"
        header={header}
        empty={empty}
        skeleton={<SkeletonCards height={228} />}
        renderItem={({ item }) => <TournamentCard tournament={item} />}
      />
    </Screen>
  );
}
