import { randomUUID } from 'node:crypto';

import type { ApiSchemas } from '@/services/api/ApiSchemas';

import { FakeAccount } from './FakeAccount';
import { FakeCommunity } from './FakeCommunity';

export function normalizeEmail(email: string) {
  return email.trim().toLowerCase();
}

/** The state that route modules share. A module keeps its own state in its factory's closure. */
export class FakeApiState {
  readonly accountsByEmail = new Map<string, FakeAccount>();
  readonly accountsByToken = new Map<string, FakeAccount>();
  readonly codesByEmail = new Map<string, string>();
  readonly sessionTokensByPushToken = new Map<string, string>();
  readonly community = new FakeCommunity();
  products: ApiSchemas['Product'][] = [];

  getOrCreateAccount(email: string) {
    const account = this.accountsByEmail.get(email) ?? new FakeAccount(email);
    this.accountsByEmail.set(email, account);
    return account;
  }

  createToken(account: FakeAccount) {
    const token = randomUUID();
    this.accountsByToken.set(token, account);
    return token;
  }
}
