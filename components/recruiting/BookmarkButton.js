import { useSavePlayer } from '../../hooks/recruiting/useSavePlayer';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { playSelectionHaptic } from '../../utils/haptics';
import { IconButton } from '../ui';

/** Saves or removes `player`. It is the `action` of a PlayerCard. */
export function BookmarkButton({ player }) {
  const { isSaved, save, remove } = useSavePlayer(player);
  const { run, isRunning } = useSingleFlight(() => {
    playSelectionHaptic();
    return isSaved ? remove() : save();
  });

  return (
    <IconButton
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      color={isSaved ? 'gold' : 'dim'}
      label={isSaved ? `Remove ${player.display_name} from Saved` : `Save ${player.display_name}`}
      disabled={isRunning}
      onPress={run}
    />
  );
}
