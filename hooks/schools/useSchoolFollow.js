import { setSchoolFollowed } from '../../services/api/schools';
import { showErrorToast, showToast } from '../../stores/toast';
import { playSelectionHaptic } from '../../utils/haptics';
import { useSchoolMutation } from './useSchoolMutation';

/** `isFollowed` shows the requested state while the request is under way. */
export function useSchoolFollow(school) {
  const mutation = useSchoolMutation({
    mutationFn: (isFollowed) => setSchoolFollowed(school.id, isFollowed),
    scope: { id: `follow-${school.id}` },
    onSuccess: (_, isFollowed) => {
      if (isFollowed) showToast(`Following ${school.name}. Its coaches can see your interest.`);
    },
    onError: showErrorToast,
  });
  const isFollowed = mutation.isPending ? mutation.variables : school.is_followed;

  function toggleFollow() {
    playSelectionHaptic();
    mutation.mutate(!isFollowed);
  }

  return { isFollowed, toggleFollow };
}
