import { useMutation } from '@tanstack/react-query';

import { blockUser, fetchBlocks, unblockUser } from '../../services/api/messages';
import { restartQueries } from '../../services/queryClient';
import { messagingKeys } from '../../services/realtime/messageCache';
import { showErrorToast, showToast } from '../../stores/toast';
import { useConfirm } from '../useConfirm';
import { usePagedQuery } from '../usePagedQuery';

export function useBlocksQuery() {
  return usePagedQuery({ queryKey: messagingKeys.blocks, fetchPage: fetchBlocks });
}

function useConfirmedBlockChange({ sendRequest, buildConfirmation, buildToast }) {
  const confirm = useConfirm();
  const mutation = useMutation({ mutationFn: sendRequest });

  return async function changeBlock({ id, display_name: name }) {
    if (!(await confirm(buildConfirmation(name)))) return false;
    try {
      await mutation.mutateAsync(id);
    } catch (error) {
      showErrorToast(error);
      return false;
    }
    restartQueries(messagingKeys.all);
    showToast(buildToast(name));
    return true;
  };
}

/** Returns `block({ id, display_name })`, which asks first and resolves to whether it blocked. */
export function useBlockUser() {
  return useConfirmedBlockChange({
    sendRequest: blockUser,
    buildConfirmation: (name) => ({
      title: `Block ${name}?`,
      message:
        "They can't message you, and your conversation leaves your inbox. We don't tell them. You can unblock them in Settings.",
      confirmLabel: 'Block',
      destructive: true,
    }),
    buildToast: (name) => `Blocked ${name}`,
  });
}

/** Returns `unblock({ id, display_name })`, which asks first. */
export function useUnblockUser() {
  return useConfirmedBlockChange({
    sendRequest: unblockUser,
    buildConfirmation: (name) => ({
      title: `Unblock ${name}?`,
      message: 'They can message you again, and your conversation returns to your inbox.',
      confirmLabel: 'Unblock',
    }),
    buildToast: (name) => `Unblocked ${name}`,
  });
}
