import * as SecureStore from 'expo-secure-store';

import { createSecureTokenStore } from '@/device/storage/createSecureTokenStore';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('stores the token for this device only', async () => {
  await createSecureTokenStore().setToken('token');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.any(String), 'token', {
    keychainAccessible: 'thisDeviceOnly',
  });
});

it('uses a key that has only the characters that SecureStore accepts', async () => {
  await createSecureTokenStore().setToken('token');

  const [key] = jest.mocked(SecureStore.setItemAsync).mock.lastCall;
  expect(key).toMatch(/^[\w.-]+$/);
});

it('returns null when the keystore cannot decrypt the token', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('Could not decrypt'));

  expect(await createSecureTokenStore().getToken()).toBeNull();
});
