import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useTournamentHistoryQuery } from '../../hooks/tournaments/useTournamentLists';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { formatDate } from '../../utils/dates';
import { formatCount, formatOrdinal, formatSignedNumber } from '../../utils/numbers';
import { getMedalColor } from '../../utils/tournaments';
import { AppText, Column, EmptyState, GameGlyph, Icon, ListRow } from '../ui';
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
      leading={<GameGlyph gameName={entry.game_name} />}
      title={entry.name}
      subtitle={describeEntry(entry)}
      trailing={
        <Column gap="xxs" style={styles.result}>
          {medalColor && <Icon name="trophy" color={medalColor} />}
          <AppText variant="bodyStrong" color={entry.points > 0 ? 'success' : 'muted'}>
            {formatSignedNumber(entry.points)}
          </AppText>
        </Column>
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

const styles = StyleSheet.create({
  result: { alignItems: 'center' },
});
