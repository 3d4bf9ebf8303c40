import { refreshClipDependents, refreshPlayerClips } from '../../services/clipCache';
import { useSocketEvent } from '../realtime/useSocketEvent';

/** Follows the player's own clips through processing, on whichever device they were added. */
export function useClipSync() {
  useSocketEvent('clip.updated', ({ clip }) => {
    refreshPlayerClips(clip.player_id);
    if (clip.status === 'ready') refreshClipDependents();
  });
}
