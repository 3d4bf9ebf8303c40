import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'session-token';
// Keeps the token out of backups, so that it cannot be restored onto another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  clearToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
