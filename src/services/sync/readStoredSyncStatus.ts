import type { SqlReader } from '@/services/database/Database';
import { FAILED_ENTRIES } from '@/services/database/outbox';

import { getPullState } from './pullState';
import type { SyncStatus } from './SyncWorker';

export type StoredSyncStatus = Omit<SyncStatus, 'isServerReachable'>;

export async function readStoredSyncStatus(reader: SqlReader): Promise<StoredSyncStatus> {
  const [counts] = await reader.getAllAsync<{ pendingCount: number; failedCount: number }>(
    `SELECT COUNT(*) AS failedCount,
            (SELECT COUNT(DISTINCT row_id) FROM outbox) - COUNT(*) AS pendingCount
     ${FAILED_ENTRIES}`,
    [],
  );
  const { restoreProgress } = await getPullState(reader);
  return {
    pendingCount: counts?.pendingCount ?? 0,
    failedCount: counts?.failedCount ?? 0,
    isRestoreComplete: restoreProgress === 1,
    restoreProgress,
  };
}
