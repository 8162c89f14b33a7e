import type { SqlReader, Transaction } from '@/services/database/Database';
import { getStoredRow } from '@/services/database/syncedRowQueries';
import { GOALS_TABLE, OUTBOX_TABLE, PROFILES_TABLE } from '@/services/database/tableNames';

import { applyTombstones } from './applyTombstones';
import { resolveOrphanedMeasurement } from './resolveOrphanedMeasurement';
import type { Upload } from './Upload';

async function isProfileDeleted(
  reader: SqlReader,
  profileId: string,
  errorCode: string,
): Promise<boolean> {
  const profile = await getStoredRow(reader, PROFILES_TABLE, profileId);
  // At revision 0, the server lacks the profile because it refused the profile's creation.
  return profile === null || (errorCode === 'profile_not_found' && profile.revision > 0);
}

/** Marks the sent entries of `rowId` as failed, and resolves them if their profile is deleted. */
export async function applyRefusal(
  transaction: Transaction,
  { tableName, maxSequence }: Upload,
  rowId: string,
  errorCode: string,
): Promise<void> {
  await transaction.runAsync(
    'UPDATE outbox SET error_code = ? WHERE row_id = ? AND sequence <= ?',
    [errorCode, rowId, maxSequence],
  );
  transaction.markChanged(OUTBOX_TABLE);
  transaction.markChanged(tableName);

  const laterEntries = await transaction.getAllAsync(
    'SELECT sequence FROM outbox WHERE row_id = ? AND sequence > ?',
    [rowId, maxSequence],
  );
  // A later entry is sent together with the failed ones, and may correct them.
  if (laterEntries.length > 0) return;

  const row = await getStoredRow(transaction, tableName, rowId);
  if (row === null || !('profileId' in row)) return;
  if (!(await isProfileDeleted(transaction, row.profileId, errorCode))) return;
  if ('weightKg' in row) await resolveOrphanedMeasurement(transaction, row);
  else await applyTombstones(transaction, GOALS_TABLE, [rowId]);
}
