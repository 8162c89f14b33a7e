import { Mutex } from 'async-mutex';

import { revokeSession } from '@/services/api/auth';
import type { HttpClient } from '@/services/api/createHttpClient';
import { hasErrorCode } from '@/services/api/hasErrorCode';
import type { TokenStore } from '@/services/device/TokenStore';
import { getRetryDelayMs } from '@/services/sync/getRetryDelayMs';

interface TokenRevoker {
  /** Revokes `token` in the background, retrying until the server confirms. */
  scheduleRevocation(token: string): void;
  /** Resolves when no revocation is pending. Rejects if the attempt to complete it fails. */
  completeRevocation(): Promise<void>;
  /** Ends the retries. A pending token stays in `tokenStore`. */
  stop(): void;
}

function ignoreUnauthorized(error: unknown): void {
  if (!hasErrorCode(error, 'unauthorized')) throw error;
}

/**
 * The server sends a session's push notifications until its token is revoked. The token of an ended
 * session therefore stays in `tokenStore` until then, so that the retries survive a restart.
 */
export function createTokenRevoker(httpClient: HttpClient, tokenStore: TokenStore): TokenRevoker {
  const mutex = new Mutex();
  let pendingToken: string | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function completeRevocation(): Promise<void> {
    return mutex.runExclusive(async () => {
      if (pendingToken === null) return;
      await revokeSession(httpClient, pendingToken).catch(ignoreUnauthorized);
      // After `stop`, `tokenStore` may hold the token of a later session.
      if (pendingToken !== null) await tokenStore.deleteToken();
      stop();
    });
  }

  function attemptRevocation(attemptNumber: number): void {
    completeRevocation().catch(() => {
      if (pendingToken === null) return;
      const delayMs = getRetryDelayMs(attemptNumber);
      retryTimer = setTimeout(() => attemptRevocation(attemptNumber + 1), delayMs);
    });
  }

  function stop(): void {
    pendingToken = null;
    clearTimeout(retryTimer);
  }

  return {
    scheduleRevocation(token) {
      pendingToken = token;
      attemptRevocation(1);
    },
    completeRevocation,
    stop,
  };
}
