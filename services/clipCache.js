import { queryClient } from './queryClient';

export const getPlayerClipsQueryKey = (playerId) => ['clips', 'player', playerId];
export const getClipQueryKey = (clipId) => ['clips', 'detail', clipId];

/** A ready or deleted clip can change the score, the bonus checklist and the clip counts. */
export function refreshClipDependents() {
  queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'clips' });
}

export function refreshPlayerClips(playerId) {
  queryClient.invalidateQueries({ queryKey: getPlayerClipsQueryKey(playerId) });
}

function updatePlayerClips(playerId, updateClips) {
  queryClient.setQueryData(getPlayerClipsQueryKey(playerId), (clips = []) => updateClips(clips));
  refreshPlayerClips(playerId);
}

export function cacheAddedClip(clip) {
  updatePlayerClips(clip.player_id, (clips) => [clip, ...clips.filter(({ id }) => id !== clip.id)]);
  if (clip.status === 'ready') refreshClipDependents();
}

export function cacheEditedClip(clip) {
  queryClient.setQueryData(getClipQueryKey(clip.id), clip);
  updatePlayerClips(clip.player_id, (clips) =>
    clips.map((cachedClip) => (cachedClip.id === clip.id ? clip : cachedClip)),
  );
}

export function uncacheClip(clip) {
  updatePlayerClips(clip.player_id, (clips) => clips.filter(({ id }) => id !== clip.id));
  refreshClipDependents();
}
