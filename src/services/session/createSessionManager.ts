import { Mutex } from 'async-mutex';

import { verifySignIn } from '@/services/api/auth';
import type { HttpClient } from '@/services/api/createHttpClient';
import { openAccountDatabase } from '@/services/database/openAccountDatabase';
import type { DatabaseProvider } from '@/services/device/DatabaseProvider';
import { createSyncWorker } from '@/services/sync/createSyncWorker';
import type { SyncStatus } from '@/services/sync/SyncWorker';

import { closeAccountDatabase } from './closeAccountDatabase';
import { createTokenRevoker } from './createTokenRevoker';
import { hasDeletionRequest, resolveDeletionRequest, sendDeletionRequest } from './deletionRequest';
import { installAuthInterceptors } from './installAuthInterceptors';
import type { Session, SessionEndReason, SessionManager, SessionState } from './SessionManager';
import {
  clearCurrentAccount,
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

export function createSessionManager(options: SessionManagerOptions): SessionManager {
  const { httpClient, tokenStore, deviceDatabase, databaseProvider, onSessionChange } = options;
  const mutex = new Mutex();
  const tokenRevoker = createTokenRevoker(httpClient, tokenStore);
  let activeSession: { session: Session; stopRequests(): void } | null = null;

  async function startSession(credentials: Credentials): Promise<void> {
    const database = await openAccountDatabase(databaseProvider, credentials.accountId);
    const syncWorker = await createSyncWorker({
      httpClient,
      database,
      onStatusChange: options.onSyncStatusChange,
    });
    const session = { ...credentials, database, syncWorker };
    const removeInterceptors = installAuthInterceptors(httpClient, session.token, () => {
      expireSession(session).catch((error) => console.error('Ending the session failed', error));
    });
    activeSession = {
      session,
      stopRequests() {
        syncWorker.stop();
        removeInterceptors();
      },
    };
    onSessionChange({ status: 'signedIn', session });
    void syncWorker.requestSync();
  }

  /** Returns the session that was active, with its database still open. */
  function detachSession(): Session | null {
    const previousSession = activeSession;
    activeSession = null;
    previousSession?.stopRequests();
    return previousSession?.session ?? null;
  }

  async function endSession(reason: SessionEndReason): Promise<void> {
    const session = detachSession();
    if (session === null) return;
    onSessionChange({ status: 'signedOut', reason });
    try {
      await clearCurrentAccount(deviceDatabase);
      if (reason === 'signedOut') tokenRevoker.scheduleRevocation(session.token);
      else await tokenStore.deleteToken();
    } finally {
      await closeAccountDatabase(databaseProvider, deviceDatabase, session, reason);
    }
  }

  function expireSession(session: Session): Promise<void> {
    return mutex.runExclusive(async () => {
      if (activeSession?.session !== session) return;
      const isPresumedDeleted = await hasDeletionRequest(deviceDatabase, session.email);
      await endSession(isPresumedDeleted ? 'accountPresumedDeleted' : 'expired');
    });
  }

  return {
    restoreSession: () =>
      mutex.runExclusive(async () => {
        if (activeSession !== null) return;
        const { account, token } = await loadCredentials(options);
        if (account !== null && token !== null) return startSession({ ...account, token });
        if (token !== null) tokenRevoker.scheduleRevocation(token);
        onSessionChange({ status: 'signedOut', reason: null });
      }),

    signIn: (email, code) =>
      mutex.runExclusive(async () => {
        await endSession('signedOut');
        // The new token replaces the previous one in `tokenStore`.
        await tokenRevoker.completeRevocation();
        const { token, account } = await verifySignIn(httpClient, email, code);
        const credentials = { accountId: account.id, email: account.authSubject, token };
        await resolveDeletionRequest(databaseProvider, deviceDatabase, credentials);
        await saveCredentials(options, credentials);
        await startSession(credentials);
      }),

    signOut: () => mutex.runExclusive(() => endSession('signedOut')),

    deleteAccount: () =>
      mutex.runExclusive(async () => {
        if (activeSession === null) throw new Error('deleteAccount requires an active session');
        await sendDeletionRequest(httpClient, deviceDatabase, activeSession.session);
        await endSession('accountDeleted');
      }),

    dispose: () =>
      mutex.runExclusive(async () => {
        tokenRevoker.stop();
        await detachSession()?.database.close();
      }),
  };
}
