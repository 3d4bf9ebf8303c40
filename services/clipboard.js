import { setStringAsync } from 'expo-clipboard';

import { showToast } from '../stores/toast';

export async function copyText(text, successMessage) {
  await setStringAsync(text);
  showToast(successMessage);
}
