import { createUserStore } from './userStore';

export const useConfirmationStore = createUserStore(() => ({ request: null }));

export function answerConfirmation(isConfirmed) {
  useConfirmationStore.getState().request?.resolve(isConfirmed);
  useConfirmationStore.setState({ request: null });
}

/**
 * @param {{ title: string, message?: string, confirmLabel: string, cancelLabel?: string,
 *   destructive?: boolean }} options
 * @returns {Promise<boolean>} Whether the user confirmed. A newer request cancels this one.
 */
export function requestConfirmation(options) {
  answerConfirmation(false);
  return new Promise((resolve) => {
    useConfirmationStore.setState({ request: { ...options, resolve } });
  });
}
