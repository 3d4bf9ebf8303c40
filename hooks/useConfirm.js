import { requestConfirmation } from '../stores/confirmation';

/** Returns `confirm(options)`, which shows a dialog and resolves to whether the user confirmed. */
export function useConfirm() {
  return requestConfirmation;
}
