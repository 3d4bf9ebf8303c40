import { StyleSheet } from 'react-native';

import { AppText, Icon, Row } from '../ui';
import { BookmarkablePlayerCard } from './BookmarkablePlayerCard';

/** `savedFilters` lets the card show the game of the search that the player now matches. */
export function NewMatchCard({ match, savedFilters }) {
  const gameId = savedFilters.find(
    ({ name, criteria }) => criteria.game_id && match.filter_names.includes(name),
  )?.criteria.game_id;

  return (
    <BookmarkablePlayerCard player={match.player} gameId={gameId}>
      <Row gap="xs">
        <Icon name="creation" size={16} color="accent" />
        <AppText variant="caption" color="accent" style={styles.text}>
          New in {match.filter_names.join(', ')}
        </AppText>
      </Row>
    </BookmarkablePlayerCard>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
