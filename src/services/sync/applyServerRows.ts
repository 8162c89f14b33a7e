import type { Transaction } from '@/services/database/Database';
import {
  deleteEntriesOfRows,
  getEntriesByRowId,
  saveEntries,
  type OutboxEntry,
} from '@/services/database/outbox';
import { IN_JSON_ARRAY } from '@/services/database/sql';
import { saveStoredRows } from '@/services/database/storedRows';
import type { StoredRow, SyncedTableName } from '@/services/database/syncedTables';
import { PROFILES_TABLE } from '@/services/database/tableNames';

import { rebaseEntries } from './rebaseEntries';
import { retryRowsOfProfiles } from './retryRowsOfProfiles';

/**
 * Stores `serverRows` with their outbox entries reapplied on top. A row deleted on this phone is
 * not stored again, but the entries before its deletion still need the new base revision.
 */
export async function applyServerRows<Name extends SyncedTableName>(
  transaction: Transaction,
  tableName: Name,
  serverRows: readonly StoredRow<Name>[],
): Promise<void> {
  if (serverRows.length === 0) return;
  const ids = serverRows.map(({ id }) => id);
  const tombstones = await transaction.getAllAsync<{ id: string }>(
    `SELECT id FROM tombstones WHERE id ${IN_JSON_ARRAY}`,
    [JSON.stringify(ids)],
  );
  const deletedIds = new Set(tombstones.map(({ id }) => id));
  const entriesByRowId = await getEntriesByRowId<Name>(transaction, ids);

  const rows: StoredRow<Name>[] = [];
  const remainingEntries: OutboxEntry<Name>[] = [];
  for (const serverRow of serverRows) {
    const entries = entriesByRowId.get(serverRow.id);
    const rebased = entries && (await rebaseEntries(transaction, serverRow, entries));
    if (!deletedIds.has(serverRow.id)) rows.push(rebased?.row ?? serverRow);
    remainingEntries.push(...(rebased?.entries ?? []));
  }

  await saveStoredRows(transaction, tableName, rows);
  await deleteEntriesOfRows(transaction, [...entriesByRowId.keys()]);
  await saveEntries(transaction, remainingEntries);

  // The server has these rows although it confirmed their deletion: it was restored from a backup.
  const restoredIds = [...deletedIds].filter((id) => !entriesByRowId.has(id));
  await saveEntries(
    transaction,
    restoredIds.map((rowId) => ({ tableName, rowId, operation: 'delete' })),
  );

  if (tableName === PROFILES_TABLE) await retryRowsOfProfiles(transaction, ids);
}
