import type { ApiSchemas } from '@/services/api/ApiSchemas';
import type { Transaction } from '@/services/database/Database';
import { selectEntries } from '@/services/database/outbox';
import { IN_JSON_ARRAY } from '@/services/database/sql';
import { findKnownIds } from '@/services/database/syncedRowQueries';
import {
  SYNCED_TABLE_NAMES,
  type StoredRow,
  type SyncedTableName,
} from '@/services/database/syncedTables';
import {
  GOALS_TABLE,
  HEALTH_LINK_TABLE,
  MEASUREMENTS_TABLE,
  NOTIFICATION_PREFS_TABLE,
  PAIRED_SCALE_TABLE,
  PROFILES_TABLE,
} from '@/services/database/tableNames';

import { applyServerRows } from './applyServerRows';
import { applyTombstones } from './applyTombstones';
import { mergeUnassignedReadings } from './mergeUnassignedReadings';
import { toScaleRow, toStoredRow } from './toStoredRow';

type Change = ApiSchemas['Change'];

const ENTITY_NAMES: Record<SyncedTableName, Change['entity']> = {
  [PROFILES_TABLE]: 'profile',
  [MEASUREMENTS_TABLE]: 'measurement',
  [GOALS_TABLE]: 'goal',
  [PAIRED_SCALE_TABLE]: 'scale',
  [NOTIFICATION_PREFS_TABLE]: 'notificationPrefs',
  [HEALTH_LINK_TABLE]: 'healthLink',
};

async function applyTableChanges(
  transaction: Transaction,
  tableName: SyncedTableName,
  changes: Change[],
): Promise<void> {
  const rows: StoredRow<SyncedTableName>[] = [];
  const deletedIds: string[] = [];
  for (const change of changes) {
    if (change.row !== null) rows.push(toStoredRow(tableName, change.row));
    else if (change.entity === 'scale') rows.push(toScaleRow(null, change.revision));
    else deletedIds.push(change.id);
  }

  // A row that is stored with the same revision needs no write.
  const storedRows = await transaction.getAllAsync<{ id: string; revision: number }>(
    `SELECT id, revision FROM ${tableName} WHERE id ${IN_JSON_ARRAY}`,
    [JSON.stringify(rows.map(({ id }) => id))],
  );
  const storedRevisions = new Map(storedRows.map(({ id, revision }) => [id, revision]));
  const newRows = rows.filter(({ id, revision }) => storedRevisions.get(id) !== revision);

  await applyServerRows(transaction, tableName, newRows);
  await applyTombstones(transaction, tableName, deletedIds);
}

/** Calculates the indices of entries that were rebased before their profile arrived. */
async function rebaseMeasurementsOfProfiles(
  transaction: Transaction,
  profileIds: string[],
): Promise<void> {
  const oldestEntries = await selectEntries<typeof MEASUREMENTS_TABLE>(
    transaction,
    `WHERE sequence IN (
       SELECT MIN(sequence) FROM outbox CROSS JOIN measurements ON id = row_id
       WHERE profile_id ${IN_JSON_ARRAY} GROUP BY row_id
     )`,
    [JSON.stringify(profileIds)],
  );
  const serverRows = oldestEntries.flatMap(({ previousRow }) => previousRow ?? []);
  await applyServerRows(transaction, MEASUREMENTS_TABLE, serverRows);
}

/** Applies one page of `GET /changes`. */
export async function applyChanges(transaction: Transaction, changes: Change[]): Promise<void> {
  const profileIds = changes.filter(({ entity }) => entity === 'profile').map(({ id }) => id);
  const knownProfileIds = await findKnownIds(transaction, PROFILES_TABLE, profileIds);
  const newProfileIds = profileIds.filter((id) => !knownProfileIds.has(id));

  for (const tableName of SYNCED_TABLE_NAMES) {
    const tableChanges = changes.filter(({ entity }) => entity === ENTITY_NAMES[tableName]);
    if (tableChanges.length > 0) await applyTableChanges(transaction, tableName, tableChanges);
  }
  if (newProfileIds.length > 0) await rebaseMeasurementsOfProfiles(transaction, newProfileIds);
  await mergeUnassignedReadings(transaction);
}
