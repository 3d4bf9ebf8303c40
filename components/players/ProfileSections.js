import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../styles';
import { formatNumber } from '../../utils/numbers';
import { formatGpa, formatNationalRank, getGpaStatus } from '../../utils/players';
import { HighlightsSection } from '../clips/HighlightsSection';
import { TournamentHistorySection } from '../tournaments/TournamentHistory';
import { AppText, Card, EmptyState, Section, StatColumns } from '../ui';
import { GameEntryCard } from './GameEntryCard';

function getGpaStat(player) {
  if (player.gpa === null) return { label: 'No GPA yet', value: '–', color: 'dim' };
  return {
    label: `GPA, ${getGpaStatus(player)}`,
    value: formatGpa(player.gpa),
    color: player.gpa_verified ? 'success' : 'text',
  };
}

function GamesSection({ entries, isEditable }) {
  const navigation = useNavigation();
  const editEntry = (entry) => navigation.navigate('EditGameEntry', { gameId: entry.game_id });
  const addAction = isEditable && {
    label: 'Add a game',
    onPress: () => navigation.navigate('EditGameEntry'),
  };

  return (
    <Section title="Games" action={entries.length > 0 && addAction}>
      {entries.map((entry) => (
        <GameEntryCard
          key={entry.id}
          entry={entry}
          onEdit={isEditable ? () => editEntry(entry) : undefined}
        />
      ))}
      {entries.length === 0 && (
        <EmptyState
          compact
          icon="controller"
          title="No games yet"
          message={isEditable && 'Coaches search by game and rank, so add the ones you play.'}
          action={addAction}
        />
      )}
    </Section>
  );
}

/** The body of a profile. `isEditable` adds the owner's shortcuts. */
export function ProfileSections({ player, isEditable = false }) {
  const isLargeText = useIsLargeText();

  return (
    <>
      <Card style={!isLargeText && styles.numbers}>
        <StatColumns
          stats={[
            { label: 'Varsity Score', value: formatNumber(player.varsity_score), color: 'gold' },
            { label: 'National rank', value: formatNationalRank(player.national_rank) },
            getGpaStat(player),
          ]}
        />
      </Card>
      {Boolean(player.bio) && <AppText color="muted">{player.bio}</AppText>}
      <GamesSection entries={player.game_entries} isEditable={isEditable} />
      <HighlightsSection playerId={player.id} preview={!isEditable} />
      <TournamentHistorySection playerId={player.id} />
    </>
  );
}

const styles = StyleSheet.create({
  numbers: { paddingHorizontal: spacing.xxs },
});
