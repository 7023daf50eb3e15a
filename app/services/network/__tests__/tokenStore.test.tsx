import * as SecureStore from 'expo-secure-store';

import { phoneTokenStore } from '../tokenStore';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

test('reads the token until it is deleted', async () => {
  await phoneTokenStore.setToken('token-1');
  expect(await phoneTokenStore.getToken()).toBe('token-1');
  await phoneTokenStore.deleteToken();
  expect(await phoneTokenStore.getToken()).toBeNull();
});

test('stores the token for this device only, readable while it is locked', async () => {
  await phoneTokenStore.setToken('token-1');
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('sessionToken', 'token-1', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
