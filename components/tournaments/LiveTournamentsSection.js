import { useTournamentsQuery } from '../../hooks/tournaments/useTournamentsQuery';
import { openScreen } from '../../navigation/navigationRef';
import { formatCount } from '../../utils/numbers';
import { LIVE_BADGE } from '../../utils/tournaments';
import { Badge, EmptyState } from '../ui';
import { PreviewSection } from './PreviewSection';
import { TournamentRow } from './TournamentRow';

const PREVIEW_ROW_COUNT = 3;

function describeTournament({ game_name, registered_count, is_scouting }) {
  const parts = [game_name, formatCount(registered_count, 'player'), is_scouting && 'Scouting'];
  return parts.filter(Boolean).join(' · ');
}

export function LiveTournamentsSection() {
  const openList = (phase) => openScreen('Tournaments', { phase });

  return (
    <PreviewSection
      title="Live tournaments"
      query={useTournamentsQuery({ phase: 'live' })}
      rowCount={PREVIEW_ROW_COUNT}
      renderRow={(tournament) => (
        <TournamentRow
          key={tournament.id}
          tournament={tournament}
          routeName="Bracket"
          subtitle={describeTournament(tournament)}
          badge={<Badge {...LIVE_BADGE} />}
        />
      )}
      empty={
        <EmptyState
          compact
          icon="access-point"
          title="Nothing is live right now"
          action={{
            label: 'See upcoming',
            variant: 'secondary',
            onPress: () => openList('upcoming'),
          }}
        />
      }
      onSeeAll={() => openList('live')}
    />
  );
}
