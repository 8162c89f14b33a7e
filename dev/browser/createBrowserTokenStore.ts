import type { TokenStore } from '@/services/device/TokenStore';

const TOKEN_KEY = 'kinscale.sessionToken';

export function createBrowserTokenStore(): TokenStore {
  return {
    getToken: async () => localStorage.getItem(TOKEN_KEY),
    setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  };
}
