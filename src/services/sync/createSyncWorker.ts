import { ApiError } from '@/services/api/ApiError';
import type { HttpClient } from '@/services/api/createHttpClient';
import { MAX_BATCH_SIZE } from '@/services/api/measurements';
import type { Database } from '@/services/database/Database';
import { OUTBOX_TABLE } from '@/services/database/tableNames';

import { getRetryDelayMs } from './getRetryDelayMs';
import { readStoredSyncStatus, type StoredSyncStatus } from './readStoredSyncStatus';
import { runSyncAttempt } from './runSyncAttempt';
import type { SyncStatus, SyncWorker } from './SyncWorker';

const PULL_INTERVAL_MS = 30_000;

interface SyncWorkerOptions {
  httpClient: HttpClient;
  database: Database;
  onStatusChange(status: SyncStatus): void;
}

interface StoppableSyncWorker extends SyncWorker {
  /** Ends scheduling and status reports. A running attempt ends when `database` is closed. */
  stop(): void;
}

/** Reports the stored status before it resolves. Is idle until a local write or `requestSync`. */
export async function createSyncWorker({
  httpClient,
  database,
  onStatusChange,
}: SyncWorkerOptions): Promise<StoppableSyncWorker> {
  let status: SyncStatus = {
    ...(await database.read(readStoredSyncStatus)),
    isServerReachable: true,
  };
  let failureCount = 0;
  let isRunning = false;
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastAttempt = Promise.resolve();
  let hasQueuedAttempt = false;

  function reportStatus(storedStatus: StoredSyncStatus): void {
    const newStatus = { ...storedStatus, isServerReachable: failureCount === 0 };
    if (isStopped || JSON.stringify(newStatus) === JSON.stringify(status)) return;
    status = newStatus;
    onStatusChange(status);
  }

  async function refreshStatus(): Promise<void> {
    reportStatus(await database.read(readStoredSyncStatus));
  }

  /** `refreshStatus` scans the outbox, so calling it for each batch would take quadratic time. */
  function isSendingBacklog(): boolean {
    return isRunning && status.pendingCount > MAX_BATCH_SIZE;
  }

  async function handleResponseApplied(sentRowCount: number): Promise<void> {
    failureCount = 0;
    if (sentRowCount > 0 && isSendingBacklog()) {
      reportStatus({ ...status, pendingCount: status.pendingCount - sentRowCount });
    } else {
      await refreshStatus();
    }
  }

  function logUnexpectedError(error: unknown): void {
    if (!isStopped && !(error instanceof ApiError)) console.error('Sync failed', error);
  }

  async function runAttempt(): Promise<void> {
    hasQueuedAttempt = false;
    if (isStopped) return;
    clearTimeout(timer);
    isRunning = true;
    try {
      await runSyncAttempt(httpClient, database, handleResponseApplied);
    } catch (error) {
      failureCount += 1;
      logUnexpectedError(error);
      await refreshStatus().catch(logUnexpectedError);
    }
    isRunning = false;
    scheduleNextAttempt();
  }

  function scheduleNextAttempt(): void {
    if (isStopped) return;
    if (failureCount > 0) timer = setTimeout(requestSync, getRetryDelayMs(failureCount));
    else if (status.pendingCount > 0) void requestSync();
    else timer = setTimeout(requestSync, PULL_INTERVAL_MS);
  }

  /** A running attempt may be past its push, so callers share one attempt queued after it. */
  function requestSync(): Promise<void> {
    if (!hasQueuedAttempt) {
      hasQueuedAttempt = true;
      lastAttempt = lastAttempt.then(runAttempt);
    }
    return lastAttempt;
  }

  async function handleOutboxChange(): Promise<void> {
    if (isSendingBacklog()) return;
    await refreshStatus();
    if (!isRunning && status.pendingCount > 0) await requestSync();
  }

  const unsubscribe = database.subscribe((changedTableNames) => {
    if (changedTableNames.has(OUTBOX_TABLE)) handleOutboxChange().catch(logUnexpectedError);
  });
  onStatusChange(status);

  return {
    requestSync,
    stop() {
      isStopped = true;
      clearTimeout(timer);
      unsubscribe();
    },
  };
}
