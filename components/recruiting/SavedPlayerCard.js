import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { PlayerCard } from '../players/PlayerCard';
import { AppText, Divider, IconButton, Row } from '../ui';
import { StageBadge } from './StageBadge';

/** A saved player with stage and note. Other props override those of the PlayerCard. */
export function SavedPlayerCard({ savedPlayer, ...cardProps }) {
  const navigation = useNavigation();
  const { player, stage, note } = savedPlayer;
  const params = { playerId: player.id };
  const isLargeText = useIsLargeText();
  return (
    <PlayerCard
      player={player}
      onPress={() => navigation.navigate('PlayerProfile', params)}
      action={
        <IconButton
          icon="note-edit-outline"
          color="accent"
          label={`Edit stage and note for ${player.display_name}`}
          onPress={() => navigation.navigate('SavedPlayer', params)}
        />
      }
      {...cardProps}
    >
      <Divider />
      <Row wrap={isLargeText}>
        <StageBadge stage={stage} />
        <AppText
          variant="caption"
          color={note ? 'muted' : 'dim'}
          numberOfLines={2}
          style={isLargeText ? styles.noteLine : styles.note}
        >
          {note || 'No note yet'}
        </AppText>
      </Row>
    </PlayerCard>
  );
}

const styles = StyleSheet.create({
  note: { flex: 1 },
  noteLine: { width: '100%' },
});
