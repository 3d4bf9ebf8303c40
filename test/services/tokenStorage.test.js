import * as SecureStore from 'expo-secure-store';

import { tokenStorage } from '../../services/device/tokenStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

it('returns the stored token until it is cleared', async () => {
  await tokenStorage.setToken('abc');
  expect(await tokenStorage.getToken()).toBe('abc');

  await tokenStorage.clearToken();
  expect(await tokenStorage.getToken()).toBeNull();
});

it('keeps the token on this device only', async () => {
  await tokenStorage.setToken('abc');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), 'abc', {
    keychainAccessible: 'this-device-only',
  });
});
