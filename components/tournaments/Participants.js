import { useNavigation } from '@react-navigation/native';

import { useParticipantsQuery } from '../../hooks/tournaments/useTournamentLists';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { formatOrdinal } from '../../utils/numbers';
import { getMedalColor } from '../../utils/tournaments';
import { AppText, Avatar, EmptyState, Icon, ListRow, Row } from '../ui';
import { PreviewSection } from './PreviewSection';

const PREVIEW_ROW_COUNT = 4;

function FinalPlace({ place }) {
  const medalColor = getMedalColor(place);

  return (
    <Row gap="xs">
      {medalColor && <Icon name={place === 1 ? 'trophy' : 'medal'} color={medalColor} />}
      <AppText variant="bodyStrong" color={medalColor ?? 'muted'}>
        {formatOrdinal(place)}
      </AppText>
    </Row>
  );
}

export function ParticipantRow({ participant }) {
  const navigation = useNavigation();
  const { player_id: playerId, gamer_tag: gamerTag, seed, final_place: place } = participant;
  const isViewer = useCurrentUser().id === playerId;

  return (
    <ListRow
      leading={<Avatar name={gamerTag} size={36} />}
      title={isViewer ? `${gamerTag} (you)` : gamerTag}
      titleLineCount={1}
      subtitle={seed && `Seed ${seed}`}
      trailing={place ? <FinalPlace place={place} /> : undefined}
      onPress={() => navigation.navigate('PlayerProfile', { playerId })}
    />
  );
}

export function NoParticipants({ compact }) {
  return (
    <EmptyState
      compact={compact}
      icon="account-group"
      title="No players yet"
      message="Players appear here as they register."
    />
  );
}

export function getParticipantsTitle(tournament) {
  return tournament?.state === 'complete' ? 'Final standings' : 'Players';
}

export function ParticipantsSection({ tournament }) {
  const navigation = useNavigation();

  return (
    <PreviewSection
      title={`${getParticipantsTitle(tournament)} · ${tournament.registered_count}`}
      query={useParticipantsQuery(tournament.id)}
      rowCount={PREVIEW_ROW_COUNT}
      renderRow={(row) => <ParticipantRow key={row.player_id} participant={row} />}
      empty={<NoParticipants compact />}
      onSeeAll={() => navigation.navigate('Participants', { tournamentId: tournament.id })}
    />
  );
}
