import type { Transaction } from '@/services/database/Database';
import { getStoredRow } from '@/services/database/syncedRowQueries';
import { GOALS_TABLE, OUTBOX_TABLE, PROFILES_TABLE } from '@/services/database/tableNames';

import { applyTombstones } from './applyTombstones';
import { resolveOrphanedMeasurement } from './resolveOrphanedMeasurement';
import type { Upload } from './Upload';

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
  // Only a tombstone proves a deletion: the server also lacks a profile that it refused or lost.
  // The row is sent again when the profile's tombstone is pulled.
  if ((await getStoredRow(transaction, PROFILES_TABLE, row.profileId)) !== null) return;
  if ('weightKg' in row) await resolveOrphanedMeasurement(transaction, row);
  else await applyTombstones(transaction, GOALS_TABLE, [rowId]);
}
