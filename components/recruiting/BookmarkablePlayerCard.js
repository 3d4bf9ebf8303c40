import { useNavigation } from '@react-navigation/native';

import { PlayerCard } from '../players/PlayerCard';
import { BookmarkButton } from './BookmarkButton';

/** A PlayerCard that opens the profile and has a bookmark. */
export function BookmarkablePlayerCard({ player, ...props }) {
  const navigation = useNavigation();
  return (
    <PlayerCard
      player={player}
      onPress={() => navigation.navigate('PlayerProfile', { playerId: player.id })}
      // The key keeps a pending save from following a recycled row to another player.
      action={<BookmarkButton key={player.id} player={player} />}
      {...props}
    />
  );
}
