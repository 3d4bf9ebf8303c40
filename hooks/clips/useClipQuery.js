import { useQuery } from '@tanstack/react-query';

import { fetchClip } from '../../services/api/clips';
import { getClipQueryKey } from '../../services/clipCache';

export function useClipQuery(clipId) {
  return useQuery({
    queryKey: getClipQueryKey(clipId),
    queryFn: () => fetchClip(clipId),
    // The clip's signed URL expires, so each visit starts from a new one.
    gcTime: 0,
  });
}
