import type { SqlReader } from '@/services/database/Database';

import { getPullState } from './pullState';
import type { SyncStatus } from './SyncWorker';

export type StoredSyncStatus = Omit<SyncStatus, 'isServerReachable'>;

export async function readStoredSyncStatus(reader: SqlReader): Promise<StoredSyncStatus> {
  // A row is failed if its newest entry is.
  const [counts] = await reader.getAllAsync<{ pendingCount: number; failedCount: number }>(
    `SELECT COUNT(*) AS failedCount,
            (SELECT COUNT(DISTINCT row_id) FROM outbox) - COUNT(*) AS pendingCount
     FROM outbox AS entry
     WHERE error_code IS NOT NULL
       AND sequence = (SELECT MAX(sequence) FROM outbox WHERE row_id = entry.row_id)`,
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
