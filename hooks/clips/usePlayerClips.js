import { useQuery } from '@tanstack/react-query';

import { fetchPlayerClips } from '../../services/api/clips';
import { getPlayerClipsQueryKey, refreshClipDependents } from '../../services/clipCache';
import { useClipUploadStore } from '../../stores/clipUploads';
import { mergeUploads } from '../../utils/clips';
import { useCurrentUser } from '../useCurrentUser';

const PROCESSING_POLL_INTERVAL_MS = 2_000;

const isUnfinished = (clip) => clip.status === 'uploading' || clip.status === 'processing';

function hasFinishedClip(previousClips, clips) {
  const unfinishedIds = previousClips.filter(isUnfinished).map((clip) => clip.id);
  return clips.some((clip) => clip.status === 'ready' && unfinishedIds.includes(clip.id));
}

/** `clips` are those of `query`, and for the owner also this device's uploads. */
export function usePlayerClips(playerId) {
  const isOwner = useCurrentUser().id === playerId;
  const uploads = useClipUploadStore((state) => state.uploads);
  const query = useQuery({
    queryKey: getPlayerClipsQueryKey(playerId),
    async queryFn({ client, queryKey }) {
      const clips = await fetchPlayerClips(playerId);
      if (hasFinishedClip(client.getQueryData(queryKey) ?? [], clips)) refreshClipDependents();
      return clips;
    },
    // The socket's clip.updated is sooner, but the socket may be down.
    refetchInterval: ({ state }) => state.data?.some(isUnfinished) && PROCESSING_POLL_INTERVAL_MS,
    meta: { persist: isOwner },
  });

  return { query, isOwner, clips: mergeUploads(query.data ?? [], isOwner ? uploads : []) };
}
