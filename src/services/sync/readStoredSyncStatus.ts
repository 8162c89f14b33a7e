import type { SqlReader } from '@/services/database/Database';

import { getPullState } from './pullState';
import type { SyncStatus } from './SyncWorker';

export async function readStoredSyncStatus(
  reader: SqlReader,
): Promise<Omit<SyncStatus, 'isServerReachable'>> {
  // With MAX, SQLite takes error_code from each row's newest entry.
  const [counts] = await reader.getAllAsync<{ pendingCount: number; failedCount: number }>(
    `SELECT COUNT(*) - COUNT(error_code) AS pendingCount, COUNT(error_code) AS failedCount
     FROM (SELECT MAX(sequence), error_code FROM outbox GROUP BY row_id)`,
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
