import type { SqlValue } from '@/services/device/DatabaseProvider';
import type { WithSyncState } from '@/types/sync';

import type { SqlReader } from './Database';
import { IN_JSON_ARRAY, toSelectList } from './sql';
import {
  BOOLEAN_FIELD_NAMES,
  FIELD_NAMES,
  type StoredRow,
  type SyncedRows,
  type SyncedTableName,
} from './syncedTables';

/** Hides the measurements and goals of a deleted profile until their tombstones arrive. */
export const HAS_PROFILE = 'profile_id IN (SELECT id FROM profiles)';

/** The newest outbox entry decides, because it is sent together with the row's failed entries. */
function getSyncStateSelectList(tableName: SyncedTableName): string {
  const newestEntry = `FROM outbox WHERE row_id = ${tableName}.id ORDER BY sequence DESC LIMIT 1`;
  return `
    COALESCE((SELECT IIF(error_code IS NULL, 'pending', 'failed') ${newestEntry}), 'synced')
      AS syncState,
    (SELECT error_code ${newestEntry}) AS syncError`;
}

async function selectRows<Row>(
  reader: SqlReader,
  tableName: SyncedTableName,
  extraSelectList: string,
  clauses: string,
  params: SqlValue[],
): Promise<Row[]> {
  const rows = await reader.getAllAsync<Record<string, unknown>>(
    `SELECT ${toSelectList(FIELD_NAMES[tableName])}, ${extraSelectList}
     FROM ${tableName} ${clauses}`,
    params,
  );
  for (const fieldName of BOOLEAN_FIELD_NAMES[tableName] ?? []) {
    for (const row of rows) row[fieldName] = Boolean(row[fieldName]);
  }
  return rows as Row[];
}

/** Runs `SELECT <all fields and the sync state> FROM <tableName> <clauses>`. */
export function selectRowsWithSyncState<Name extends SyncedTableName>(
  reader: SqlReader,
  tableName: Name,
  clauses: string,
  params: SqlValue[],
): Promise<WithSyncState<SyncedRows[Name]>[]> {
  return selectRows(reader, tableName, getSyncStateSelectList(tableName), clauses, params);
}

/** Runs `SELECT <all fields and the revision> FROM <tableName> <clauses>`. */
export function selectStoredRows<Name extends SyncedTableName>(
  reader: SqlReader,
  tableName: Name,
  clauses: string,
  params: SqlValue[],
): Promise<StoredRow<Name>[]> {
  return selectRows(reader, tableName, 'revision', clauses, params);
}

export async function getStoredRow<Name extends SyncedTableName>(
  reader: SqlReader,
  tableName: Name,
  id: string,
): Promise<StoredRow<Name> | null> {
  const rows = await selectStoredRows(reader, tableName, 'WHERE id = ?', [id]);
  return rows[0] ?? null;
}

/** Returns those of `ids` that have a row in `tableName` or a tombstone. */
export async function findKnownIds(
  reader: SqlReader,
  tableName: SyncedTableName,
  ids: readonly string[],
): Promise<Set<string>> {
  const idsJson = JSON.stringify(ids);
  const rows = await reader.getAllAsync<{ id: string }>(
    `SELECT id FROM ${tableName} WHERE id ${IN_JSON_ARRAY}
     UNION ALL SELECT id FROM tombstones WHERE id ${IN_JSON_ARRAY}`,
    [idsJson, idsJson],
  );
  return new Set(rows.map((row) => row.id));
}
