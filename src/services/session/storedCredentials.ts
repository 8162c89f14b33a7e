import type { Database } from '@/services/database/Database';
import { deleteJsonValue, getJsonValue, setJsonValue } from '@/services/database/keyValues';
import type { TokenStore } from '@/services/device/TokenStore';

import type { Session } from './SessionManager';

const INSTALLATION_MARKER_KEY = 'installationMarker';
const CURRENT_ACCOUNT_KEY = 'currentAccount';

export type Credentials = Pick<Session, 'accountId' | 'email' | 'token'>;

export interface CredentialStores {
  tokenStore: TokenStore;
  deviceDatabase: Database;
}

export async function loadCredentials({
  tokenStore,
  deviceDatabase,
}: CredentialStores): Promise<Credentials | null> {
  const { hasMarker, account } = await deviceDatabase.read(async (reader) => ({
    hasMarker: await getJsonValue<boolean>(reader, INSTALLATION_MARKER_KEY),
    account: await getJsonValue<Omit<Credentials, 'token'>>(reader, CURRENT_ACCOUNT_KEY),
  }));
  if (!hasMarker) {
    // The iOS keychain keeps the token of an earlier installation, while SQLite starts empty.
    await tokenStore.deleteToken();
    return null;
  }
  const token = await tokenStore.getToken();
  return account !== null && token !== null ? { ...account, token } : null;
}

export async function saveCredentials(
  { tokenStore, deviceDatabase }: CredentialStores,
  { token, ...account }: Credentials,
): Promise<void> {
  // In this order, an interruption never pairs one account's token with another's database.
  await tokenStore.deleteToken();
  await deviceDatabase.write(async (transaction) => {
    await setJsonValue(transaction, INSTALLATION_MARKER_KEY, true);
    await setJsonValue(transaction, CURRENT_ACCOUNT_KEY, account);
  });
  await tokenStore.setToken(token);
}

export async function deleteCredentials({
  tokenStore,
  deviceDatabase,
}: CredentialStores): Promise<void> {
  await deviceDatabase.write((transaction) => deleteJsonValue(transaction, CURRENT_ACCOUNT_KEY));
  await tokenStore.deleteToken();
}
