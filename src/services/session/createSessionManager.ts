import { Mutex } from 'async-mutex';

import { deleteAccount } from '@/services/api/account';
import { revokeSession, verifySignIn } from '@/services/api/auth';
import type { HttpClient } from '@/services/api/createHttpClient';
import type { Database } from '@/services/database/Database';
import { getAccountFileName, openAccountDatabase } from '@/services/database/openAccountDatabase';
import type { DatabaseProvider } from '@/services/device/DatabaseProvider';
import { createSyncWorker } from '@/services/sync/createSyncWorker';
import { readStoredSyncStatus } from '@/services/sync/readStoredSyncStatus';
import type { SyncStatus } from '@/services/sync/SyncWorker';

import { installAuthInterceptors } from './installAuthInterceptors';
import type { Session, SessionEndReason, SessionManager, SessionState } from './SessionManager';
import {
  deleteCredentials,
  loadCredentials,
  saveCredentials,
  type Credentials,
  type CredentialStores,
} from './storedCredentials';

interface SessionManagerOptions extends CredentialStores {
  httpClient: HttpClient;
  databaseProvider: DatabaseProvider;
  onSessionChange(state: SessionState): void;
  onSyncStatusChange(status: SyncStatus): void;
}

/** Queues the read and the close together, so that no write can come between them. */
async function closeDatabase(database: Database): Promise<{ hasUnsyncedRows: boolean }> {
  const [status] = await Promise.all([database.read(readStoredSyncStatus), database.close()]);
  return { hasUnsyncedRows: status.pendingCount + status.failedCount > 0 };
}

export function createSessionManager(options: SessionManagerOptions): SessionManager {
  const { httpClient, databaseProvider, onSessionChange, onSyncStatusChange } = options;
  const mutex = new Mutex();
  let current: { session: Session; stopRequests(): void } | null = null;

  async function startSession(credentials: Credentials): Promise<void> {
    const database = await openAccountDatabase(databaseProvider, credentials.accountId);
    const syncWorker = await createSyncWorker({
      httpClient,
      database,
      onStatusChange: onSyncStatusChange,
    });
    const session = { ...credentials, database, syncWorker };
    const removeInterceptors = installAuthInterceptors(httpClient, session.token, () => {
      expireSession(session).catch((error) => console.error('Ending the session failed', error));
    });
    current = {
      session,
      stopRequests() {
        syncWorker.stop();
        removeInterceptors();
      },
    };
    onSessionChange({ status: 'signedIn', session });
    void syncWorker.requestSync();
  }

  /** Returns the session that was current, with its database still open. */
  function detachSession(): Session | null {
    const previous = current;
    current = null;
    previous?.stopRequests();
    return previous?.session ?? null;
  }

  async function endSession(reason: SessionEndReason): Promise<void> {
    const session = detachSession();
    if (session === null) return;
    onSessionChange({ status: 'signedOut', reason });
    await deleteCredentials(options);
    const { hasUnsyncedRows } = await closeDatabase(session.database);
    if (reason === 'accountDeleted' || (reason === 'signedOut' && !hasUnsyncedRows)) {
      await databaseProvider.deleteDatabase(getAccountFileName(session.accountId));
    }
  }

  function expireSession(session: Session): Promise<void> {
    return mutex.runExclusive(async () => {
      if (current?.session === session) await endSession('expired');
    });
  }

  return {
    restoreSession: () =>
      mutex.runExclusive(async () => {
        if (current !== null) return;
        const credentials = await loadCredentials(options);
        if (credentials === null) onSessionChange({ status: 'signedOut', reason: null });
        else await startSession(credentials);
      }),

    signIn: (email, code) =>
      mutex.runExclusive(async () => {
        const { token, account } = await verifySignIn(httpClient, email, code);
        await endSession('signedOut');
        const credentials = { accountId: account.id, email: account.authSubject, token };
        await saveCredentials(options, credentials);
        await startSession(credentials);
      }),

    signOut: () =>
      mutex.runExclusive(async () => {
        if (current === null) return;
        // Not awaited: sign-out works offline, and a token that is not revoked expires unused.
        revokeSession(httpClient).catch(() => undefined);
        await endSession('signedOut');
      }),

    deleteAccount: () =>
      mutex.runExclusive(async () => {
        await deleteAccount(httpClient);
        await endSession('accountDeleted');
      }),

    dispose: () =>
      mutex.runExclusive(async () => {
        await detachSession()?.database.close();
      }),
  };
}
