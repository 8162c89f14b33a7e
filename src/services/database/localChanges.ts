import type { Transaction } from './Database';
import { deleteEntriesOfRows, saveEntries } from './outbox';
import { replaceWithTombstones, saveStoredRows } from './storedRows';
import { getStoredRow } from './syncedRowQueries';
import { getChangedFields, type SyncedRows, type SyncedTableName } from './syncedTables';
import { MEASUREMENTS_TABLE } from './tableNames';

// Each function writes the rows and their outbox entries in the same transaction.

export async function createSyncedRows<Name extends SyncedTableName>(
  transaction: Transaction,
  tableName: Name,
  rows: readonly SyncedRows[Name][],
): Promise<void> {
  await saveStoredRows(
    transaction,
    tableName,
    rows.map((row) => ({ ...row, revision: 0 })),
  );
  await saveEntries<Name>(
    transaction,
    rows.map((row) => ({ tableName, rowId: row.id, operation: 'create', fields: row })),
  );
}

/** Does nothing if the row is missing or already has the values in `changes`. */
export async function updateSyncedRow<Name extends SyncedTableName>(
  transaction: Transaction,
  tableName: Name,
  rowId: string,
  changes: Partial<SyncedRows[Name]>,
): Promise<void> {
  const previousRow = await getStoredRow(transaction, tableName, rowId);
  if (previousRow === null) return;
  const fields = getChangedFields(tableName, previousRow, changes);
  if (Object.keys(fields).length === 0) return;
  await saveStoredRows(transaction, tableName, [{ ...previousRow, ...fields }]);
  await saveEntries<Name>(transaction, [
    { tableName, rowId, operation: 'update', fields, previousRow },
  ]);
}

export async function deleteSyncedRows(
  transaction: Transaction,
  tableName: SyncedTableName,
  rowIds: readonly string[],
): Promise<void> {
  await replaceWithTombstones(transaction, tableName, rowIds, 'local');
  // Earlier entries of a profile or goal must still be sent, because they affect other rows.
  if (tableName === MEASUREMENTS_TABLE) await deleteEntriesOfRows(transaction, rowIds);
  await saveEntries(
    transaction,
    rowIds.map((rowId) => ({ tableName, rowId, operation: 'delete' })),
  );
}
