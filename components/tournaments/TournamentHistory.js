import { useNavigation } from '@react-navigation/native';

import { useTournamentHistoryQuery } from '../../hooks/tournaments/useTournamentLists';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { formatDate } from '../../utils/dates';
import { formatCount, formatOrdinal, formatSignedNumber } from '../../utils/numbers';
import { getMedalColor } from '../../utils/tournaments';
import { AppText, EmptyState, ListRow } from '../ui';
import { PreviewSection } from './PreviewSection';

const PREVIEW_ROW_COUNT = 3;
const STATE_LABELS = { live: 'Live now', cancelled: 'Cancelled' };

function describeEntry(entry) {
  const standing = entry.final_place
    ? `${formatOrdinal(entry.final_place)} of ${entry.player_count}`
    : STATE_LABELS[entry.state];
  const record = [standing, formatCount(entry.win_count, 'win')].filter(Boolean).join(' · ');
  return `${record}\n${entry.game_name} · ${formatDate(entry.starts_at)}`;
}

export function TournamentHistoryRow({ entry }) {
  const navigation = useNavigation();
  const medalColor = getMedalColor(entry.final_place);

  return (
    <ListRow
      icon={medalColor ? 'trophy' : 'tournament'}
      iconColor={medalColor ?? 'dim'}
      title={entry.name}
      subtitle={describeEntry(entry)}
      trailing={
        <AppText variant="bodyStrong" color={entry.points > 0 ? 'success' : 'muted'}>
          {formatSignedNumber(entry.points)}
        </AppText>
      }
      onPress={() => navigation.navigate('TournamentDetail', { tournamentId: entry.tournament_id })}
    />
  );
}

export function NoTournamentHistory({ compact, message }) {
  return (
    <EmptyState compact={compact} icon="tournament" title="No tournaments yet" message={message} />
  );
}

export function TournamentHistorySection({ playerId }) {
  const navigation = useNavigation();
  const isOwner = useCurrentUser().id === playerId;

  return (
    <PreviewSection
      title="Tournament history"
      query={useTournamentHistoryQuery(playerId)}
      rowCount={PREVIEW_ROW_COUNT}
      renderRow={(entry) => <TournamentHistoryRow key={entry.tournament_id} entry={entry} />}
      empty={
        <NoTournamentHistory
          compact
          message={isOwner && 'Play one from the Tournaments tab, and coaches see the result here.'}
        />
      }
      onSeeAll={() => navigation.navigate('TournamentHistory', { playerId })}
    />
  );
}
