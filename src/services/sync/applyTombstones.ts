import type { Transaction } from '@/services/database/Database';
import { deleteEntriesOfRows } from '@/services/database/outbox';
import { replaceWithTombstones } from '@/services/database/storedRows';
import type { SyncedTableName } from '@/services/database/syncedTables';
import { PROFILES_TABLE } from '@/services/database/tableNames';

import { retryRowsOfProfiles } from './retryRowsOfProfiles';

/** Removes the rows that the server has deleted, with their outbox entries. */
export async function applyTombstones(
  transaction: Transaction,
  tableName: SyncedTableName,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  await replaceWithTombstones(transaction, tableName, ids, 'server');
  await deleteEntriesOfRows(transaction, ids);
  if (tableName === PROFILES_TABLE) await retryRowsOfProfiles(transaction, ids);
}
