import { useNavigation } from '@react-navigation/native';

import { useTournamentsQuery } from '../../hooks/tournaments/useTournamentsQuery';
import { getPagedResults } from '../../hooks/usePagedQuery';
import { formatDateTime } from '../../utils/dates';
import { formatCount } from '../../utils/numbers';
import { MANAGED_STATE_BADGES } from '../../utils/organizerLabels';
import { TournamentRow } from '../tournaments/TournamentRow';
import { Badge, EmptyState, QueryView, RowGroup, Section } from '../ui';

const LIVE_FILTERS = { phase: 'live' };
const UPCOMING_FILTERS = { phase: 'upcoming', limit: 5 };

function ManagedTournamentRow({ tournament }) {
  const { state, registered_count: playerCount } = tournament;
  const subtitle =
    state === 'live'
      ? formatCount(playerCount, 'player')
      : `${formatDateTime(tournament.starts_at)} · ${playerCount}/${tournament.capacity}`;

  return (
    <TournamentRow
      tournament={tournament}
      routeName="ManageTournament"
      subtitle={subtitle}
      badge={<Badge {...MANAGED_STATE_BADGES[state]} />}
    />
  );
}

/** The live tournaments and the next few upcoming ones. */
export function ManagedTournamentsSection() {
  const navigation = useNavigation();
  const liveQuery = useTournamentsQuery(LIVE_FILTERS);
  const upcomingQuery = useTournamentsQuery(UPCOMING_FILTERS);
  const tournaments = [...getPagedResults(liveQuery.data), ...getPagedResults(upcomingQuery.data)];
  const openForm = () => navigation.navigate('NewTournament');

  function renderTournaments() {
    if (tournaments.length === 0) {
      return (
        <EmptyState
          compact
          icon="tournament"
          title="No tournaments coming up"
          action={{ label: 'Create a tournament', onPress: openForm }}
        />
      );
    }
    return (
      <RowGroup>
        {tournaments.map((tournament) => (
          <ManagedTournamentRow key={tournament.id} tournament={tournament} />
        ))}
      </RowGroup>
    );
  }

  return (
    <Section
      title="Tournaments"
      action={{ label: 'New tournament', icon: 'plus', onPress: openForm }}
    >
      <QueryView compact query={liveQuery}>
        {() => (
          <QueryView compact query={upcomingQuery}>
            {renderTournaments}
          </QueryView>
        )}
      </QueryView>
    </Section>
  );
}
