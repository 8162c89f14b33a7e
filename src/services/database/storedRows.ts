import type { Transaction } from './Database';
import { deleteRows, replaceRows } from './sql';
import { FIELD_NAMES, type StoredRow, type SyncedTableName } from './syncedTables';
import { GOALS_TABLE, MEASUREMENTS_TABLE, PROFILES_TABLE } from './tableNames';

// These writes bypass the outbox. A local change goes through localChanges.ts instead.

export function saveStoredRows<Name extends SyncedTableName>(
  transaction: Transaction,
  tableName: Name,
  rows: readonly StoredRow<Name>[],
): Promise<void> {
  return replaceRows<StoredRow<Name>>(
    transaction,
    tableName,
    [...FIELD_NAMES[tableName], 'revision'],
    rows,
  );
}

export async function replaceWithTombstones(
  transaction: Transaction,
  tableName: SyncedTableName,
  ids: readonly string[],
  origin: 'local' | 'server',
): Promise<void> {
  await transaction.runAsync(
    'INSERT OR IGNORE INTO tombstones (id, origin) SELECT value, ? FROM json_each(?)',
    [origin, JSON.stringify(ids)],
  );
  const deletedCount = await deleteRows(transaction, tableName, ids);
  if (tableName === PROFILES_TABLE && deletedCount > 0) {
    // Queries no longer return the profile's rows.
    transaction.markChanged(MEASUREMENTS_TABLE);
    transaction.markChanged(GOALS_TABLE);
  }
}
