import type { Database } from '@/services/database/Database';
import { deleteJsonValue, getJsonValue, setJsonValue } from '@/services/database/keyValues';
import type { TokenStore } from '@/services/device/TokenStore';

import type { Session } from './SessionManager';

const INSTALLATION_MARKER_KEY = 'installationMarker';
const CURRENT_ACCOUNT_KEY = 'currentAccount';

export type Credentials = Pick<Session, 'accountId' | 'email' | 'token'>;

type CurrentAccount = Omit<Credentials, 'token'>;

export interface CredentialStores {
  tokenStore: TokenStore;
  deviceDatabase: Database;
}

export async function loadCredentials({
  tokenStore,
  deviceDatabase,
}: CredentialStores): Promise<{ account: CurrentAccount | null; token: string | null }> {
  const { hasMarker, account } = await deviceDatabase.read(async (reader) => ({
    hasMarker: await getJsonValue<boolean>(reader, INSTALLATION_MARKER_KEY),
    account: await getJsonValue<CurrentAccount>(reader, CURRENT_ACCOUNT_KEY),
  }));
  if (!hasMarker) {
    // The iOS keychain keeps the token of an earlier installation, while SQLite starts empty.
    await tokenStore.deleteToken();
  }
  return { account, token: await tokenStore.getToken() };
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

/** Ends the stored session. A token that stays in the token store is awaiting revocation. */
export function clearCurrentAccount(deviceDatabase: Database): Promise<void> {
  return deviceDatabase.write((transaction) => deleteJsonValue(transaction, CURRENT_ACCOUNT_KEY));
}
