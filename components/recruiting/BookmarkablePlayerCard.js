import { openScreen } from '../../navigation/navigationRef';
import { PlayerCard } from '../players/PlayerCard';
import { BookmarkButton } from './BookmarkButton';

/** A PlayerCard that opens the profile and has a bookmark. */
export function BookmarkablePlayerCard({ player, ...props }) {
  return (
    <PlayerCard
      player={player}
      onPress={() => openScreen('PlayerProfile', { playerId: player.id })}
      // The key keeps a pending save from following a recycled row to another player.
      action={<BookmarkButton key={player.id} player={player} />}
      {...props}
    />
  );
}
