import { useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useGamesQuery } from '../../hooks/useGamesQuery';
import { spacing } from '../../styles';
import { playSelectionHaptic } from '../../utils/haptics';
import { getGameEntryValues } from '../../utils/profileForm';
import { GameEntryFields } from '../players/GameEntryFields';
import { Card, Column, GameGlyph, Icon, ListRow, QueryView } from '../ui';

function GameChoice({ game, isSelected, onToggle, children }) {
  return (
    <Card padded={false} tone={isSelected ? 'accent' : undefined}>
      <ListRow
        role="checkbox"
        aria-label={game.name}
        aria-checked={isSelected}
        leading={<GameGlyph gameName={game.name} />}
        title={game.name}
        trailing={
          <Icon
            name={isSelected ? 'check-circle' : 'plus-circle-outline'}
            size={26}
            color={isSelected ? 'accent' : 'dim'}
          />
        }
        onPress={onToggle}
      />
      {isSelected && <Column style={styles.fields}>{children}</Column>}
    </Card>
  );
}

/** Lists every game, and opens the fields of an entry of `game_entries` under each picked one. */
export function GameChoiceFields({ control }) {
  const gamesQuery = useGamesQuery();
  const { fields: entries, append, remove } = useFieldArray({ control, name: 'game_entries' });

  function renderGame(game) {
    const index = entries.findIndex((entry) => entry.game_id === game.id);
    const isSelected = index !== -1;

    function toggle() {
      playSelectionHaptic();
      if (isSelected) remove(index);
      else append(getGameEntryValues(game), { shouldFocus: false });
    }

    return (
      <GameChoice key={game.id} game={game} isSelected={isSelected} onToggle={toggle}>
        <GameEntryFields control={control} name={`game_entries.${index}`} game={game} />
      </GameChoice>
    );
  }

  return (
    <QueryView query={gamesQuery}>
      {(games) => <Column gap="sm">{games.map(renderGame)}</Column>}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  fields: { padding: spacing.md, paddingTop: spacing.xs },
});
