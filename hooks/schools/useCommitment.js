import { useQueryClient } from '@tanstack/react-query';

import { setCommitment } from '../../services/api/schools';
import { showErrorToast, showToast } from '../../stores/toast';
import { PLAYERS_QUERY_KEY } from '../players/usePlayerQuery';
import { useConfirm } from '../useConfirm';
import { useSchoolMutation } from './useSchoolMutation';

/** `commit()` and `withdraw()` ask first, and report their own result. */
export function useCommitment(school) {
  const confirm = useConfirm();
  const queryClient = useQueryClient();
  const mutation = useSchoolMutation({
    mutationFn: setCommitment,
    onSuccess: (_, schoolId) => {
      showToast(schoolId ? `Congratulations on ${school.name}!` : 'Commitment removed');
      queryClient.invalidateQueries({ queryKey: PLAYERS_QUERY_KEY });
    },
    onError: showErrorToast,
  });

  async function commit() {
    const isConfirmed = await confirm({
      title: `Committed to ${school.name}?`,
      message:
        "We'll tell its coaches, and your profile will say so, replacing any earlier commitment. You'll drop out of most coaches' searches. This isn't a contract, and you can undo it.",
      confirmLabel: 'Mark as committed',
    });
    if (isConfirmed) mutation.mutate(school.id);
  }

  async function withdraw() {
    const isConfirmed = await confirm({
      title: 'Remove your commitment?',
      message: "You'll show up in coaches' searches again.",
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isConfirmed) mutation.mutate(null);
  }

  return { commit, withdraw, isPending: mutation.isPending };
}
