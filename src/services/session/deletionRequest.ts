import { milliseconds } from 'date-fns/milliseconds';

import { deleteAccount } from '@/services/api/account';
import { ApiError } from '@/services/api/ApiError';
import type { HttpClient } from '@/services/api/createHttpClient';
import type { Database } from '@/services/database/Database';
import { deleteJsonValue, getJsonValue, setJsonValue } from '@/services/database/keyValues';
import { getAccountFileName } from '@/services/database/openAccountDatabase';
import type { DatabaseProvider } from '@/services/device/DatabaseProvider';

import type { Credentials } from './storedCredentials';

// The server answers 401 both for an expired token and for a deleted account. A deletion request
// is stored until its outcome is known, so that a 401 after a lost response can be attributed to it.

/** The server's limit for an unused token. A later 401 can be an ordinary expiry. */
const TOKEN_IDLE_TIMEOUT_MS = milliseconds({ days: 180 });

interface DeletionRequest {
  accountId: string;
  sentAtMs: number;
}

function getStorageKey(email: string): string {
  return `deletionRequest:${email}`;
}

function loadDeletionRequest(
  deviceDatabase: Database,
  email: string,
): Promise<DeletionRequest | null> {
  return deviceDatabase.read((reader) =>
    getJsonValue<DeletionRequest>(reader, getStorageKey(email)),
  );
}

export function clearDeletionRequest(deviceDatabase: Database, email: string): Promise<void> {
  return deviceDatabase.write((transaction) => deleteJsonValue(transaction, getStorageKey(email)));
}

export async function hasDeletionRequest(
  deviceDatabase: Database,
  email: string,
): Promise<boolean> {
  const request = await loadDeletionRequest(deviceDatabase, email);
  return request !== null && Date.now() - request.sentAtMs < TOKEN_IDLE_TIMEOUT_MS;
}

/** Stores the request, then sends it. Rejects with `ApiError` unless the server confirms. */
export async function sendDeletionRequest(
  httpClient: HttpClient,
  deviceDatabase: Database,
  { accountId, email }: Credentials,
): Promise<void> {
  const isRetry = await hasDeletionRequest(deviceDatabase, email);
  const request: DeletionRequest = { accountId, sentAtMs: Date.now() };
  await deviceDatabase.write((transaction) =>
    setJsonValue(transaction, getStorageKey(email), request),
  );
  try {
    await deleteAccount(httpClient);
  } catch (error) {
    const isRejected = error instanceof ApiError && !error.isTransient;
    if (isRejected && !isRetry) await clearDeletionRequest(deviceDatabase, email);
    throw error;
  }
}

/** Call at sign-in. A new `accountId` for `email` proves that the previous account was deleted. */
export async function resolveDeletionRequest(
  databaseProvider: DatabaseProvider,
  deviceDatabase: Database,
  { accountId, email }: Credentials,
): Promise<void> {
  const request = await loadDeletionRequest(deviceDatabase, email);
  if (request === null) return;
  // Cleared first: `deleteDatabase` rejects for a missing file, which must not block every sign-in.
  await clearDeletionRequest(deviceDatabase, email);
  if (request.accountId !== accountId) {
    await databaseProvider.deleteDatabase(getAccountFileName(request.accountId));
  }
}
