import { StyleSheet } from 'react-native';
import { useFieldArray } from 'react-hook-form';

import { useGamesQuery } from '../../hooks/useGamesQuery';
import { spacing } from '../../styles';
import { GameEntryFields } from '../players/GameEntryFields';
import { AppText, Card, Column, GameBanner } from '../ui';

/** A card of rank fields for each entry of `game_entries`, which GameChoiceFields has filled. */
export function GameRankFields({ control }) {
  const games = useGamesQuery().data;
  const { fields: entries } = useFieldArray({ control, name: 'game_entries' });

  return entries.map((entry, index) => {
    const game = games.find((candidate) => candidate.id === entry.game_id);
    return (
      <Card key={entry.id} padded={false}>
        <GameBanner gameName={game.name} style={styles.banner}>
          <AppText role="heading" variant="heading">
            {game.name}
          </AppText>
        </GameBanner>
        <Column style={styles.fields}>
          <GameEntryFields control={control} name={`game_entries.${index}`} game={game} />
        </Column>
      </Card>
    );
  });
}

const styles = StyleSheet.create({
  banner: { minHeight: 72, justifyContent: 'flex-end' },
  fields: { padding: spacing.md },
});
