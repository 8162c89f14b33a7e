import type { Database, SqlReader } from '@/services/database/Database';
import { getAccountFileName } from '@/services/database/openAccountDatabase';
import { hasUnassignedReadings } from '@/services/database/unassignedReadings';
import type { DatabaseProvider } from '@/services/device/DatabaseProvider';
import { readStoredSyncStatus } from '@/services/sync/readStoredSyncStatus';

import { clearDeletionRequest } from './deletionRequest';
import type { Session, SessionEndReason } from './SessionManager';

async function hasUnsyncedData(reader: SqlReader): Promise<boolean> {
  const { pendingCount, failedCount } = await readStoredSyncStatus(reader);
  return pendingCount + failedCount > 0 || hasUnassignedReadings(reader);
}

/** Closes the file of an ended session, and deletes it unless a later sign-in needs it. */
export async function closeAccountDatabase(
  databaseProvider: DatabaseProvider,
  deviceDatabase: Database,
  { accountId, email, database }: Session,
  reason: SessionEndReason,
): Promise<void> {
  // The read and the close are queued together, so that no write can come between them.
  const [isUnsynced] = await Promise.all([database.read(hasUnsyncedData), database.close()]);
  if (reason === 'expired') return;
  // Only a confirmed deletion may discard unsynced data.
  if (isUnsynced && reason !== 'accountDeleted') return;
  await databaseProvider.deleteDatabase(getAccountFileName(accountId));
  await clearDeletionRequest(deviceDatabase, email);
}
