import type { Transaction } from '@/services/database/Database';
import { saveEntries, selectEntries } from '@/services/database/outbox';
import { selectStoredRows } from '@/services/database/syncedRowQueries';
import { SYNCED_TABLE_NAMES, type SyncedTableName } from '@/services/database/syncedTables';

import { setCursor } from './pullState';

/** Enqueues every field of each row that the server had, and discards the row's revision. */
async function enqueueSyncedRows(
  transaction: Transaction,
  tableName: SyncedTableName,
): Promise<void> {
  const rows = await selectStoredRows(transaction, tableName, 'WHERE revision > 0', []);
  await saveEntries(
    transaction,
    rows.map(({ revision, ...fields }) => ({
      tableName,
      rowId: fields.id,
      operation: 'update',
      fields,
      previousRow: { ...fields, revision: 0 },
    })),
  );
  await transaction.runAsync(`UPDATE ${tableName} SET revision = 0`, []);
  transaction.markChanged(tableName);
}

/**
 * Handles a server that has lost revisions, as after a restore from a backup: sends every row
 * again and restarts the pull. Rebasing drops the entry of each row that the server still has.
 */
export async function recoverFromServerRollback(transaction: Transaction): Promise<void> {
  const unsentEntries = await selectEntries(transaction, 'ORDER BY sequence', []);
  await transaction.runAsync('DELETE FROM outbox', []);
  for (const tableName of SYNCED_TABLE_NAMES) await enqueueSyncedRows(transaction, tableName);
  // Appended last, because they can depend on a lost row.
  await saveEntries(
    transaction,
    unsentEntries.map(({ sequence, ...entry }) => entry),
  );
  await setCursor(transaction, 0);
}
