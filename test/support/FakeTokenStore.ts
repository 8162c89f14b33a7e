import type { TokenStore } from '@/services/device/TokenStore';

export class FakeTokenStore implements TokenStore {
  private token: string | null = null;

  async getToken() {
    return this.token;
  }

  async setToken(token: string) {
    this.token = token;
  }

  async deleteToken() {
    this.token = null;
  }
}
