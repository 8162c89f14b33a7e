import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '@/services/device/TokenStore';

const TOKEN_KEY = 'kinscale.sessionToken';

export function createSecureTokenStore(): TokenStore {
  // This accessibility class keeps the token out of backups that restore to another phone.
  const options = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };
  return {
    // Android throws when the keystore cannot decrypt the value; signing in again replaces it.
    getToken: () => SecureStore.getItemAsync(TOKEN_KEY, options).catch(() => null),
    setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, options),
    deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, options),
  };
}
