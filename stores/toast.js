import { getErrorMessage } from '../services/api/errors';
import { createUserStore } from './userStore';

export const useToastStore = createUserStore(() => ({ toast: null }));

/**
 * @param {string} message
 * @param {{ tone?: 'success' | 'danger' | 'info', onPress?: () => void }} [options]
 */
export function showToast(message, { tone = 'success', onPress } = {}) {
  useToastStore.setState({ toast: { message, tone, onPress } });
}

/** Fits a mutation's `onError`. */
export function showErrorToast(error) {
  showToast(getErrorMessage(error), { tone: 'danger' });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
