import { useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useGamesQuery } from '../../hooks/useGamesQuery';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../styles';
import { playSelectionHaptic } from '../../utils/haptics';
import { getGameEntryValues } from '../../utils/profileForm';
import { AppText, Card, GameGlyph, Icon, QueryView, Row } from '../ui';

function GameTile({ game, isSelected, onPress }) {
  const width = useIsLargeText() ? '48%' : '31.4%';

  return (
    <Card
      role="checkbox"
      aria-label={game.name}
      aria-checked={isSelected}
      padded={false}
      highlighted={isSelected}
      onPress={onPress}
      style={[styles.tile, { width }]}
    >
      <GameGlyph gameName={game.name} size={48} />
      <AppText variant="label" align="center">
        {game.name}
      </AppText>
      {isSelected && <Icon name="check-circle" color="accent" style={styles.check} />}
    </Card>
  );
}

/** A grid of every game. Picking one adds an empty entry to `game_entries`. */
export function GameChoiceFields({ control }) {
  const gamesQuery = useGamesQuery();
  const { fields: entries, append, remove } = useFieldArray({ control, name: 'game_entries' });
  const findEntryIndex = (game) => entries.findIndex((entry) => entry.game_id === game.id);

  function toggleGame(game) {
    playSelectionHaptic();
    const entryIndex = findEntryIndex(game);
    if (entryIndex === -1) append(getGameEntryValues(game), { shouldFocus: false });
    else remove(entryIndex);
  }

  return (
    <QueryView query={gamesQuery}>
      {(games) => (
        <Row wrap style={styles.grid}>
          {games.map((game) => (
            <GameTile
              key={game.id}
              game={game}
              isSelected={findEntryIndex(game) !== -1}
              onPress={() => toggleGame(game)}
            />
          ))}
        </Row>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch', justifyContent: 'center' },
  tile: {
    minHeight: 116,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  check: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
