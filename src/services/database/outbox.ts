import type { SqlValue } from '@/services/device/DatabaseProvider';

import type { SqlReader, Transaction } from './Database';
import { IN_JSON_ARRAY, replaceRows, toSelectList } from './sql';
import type { StoredRow, SyncedRows, SyncedTableName } from './syncedTables';
import { OUTBOX_TABLE } from './tableNames';

/** One local change that the server has not confirmed. */
export interface OutboxEntry<Name extends SyncedTableName = SyncedTableName> {
  sequence: number;
  tableName: Name;
  rowId: string;
  operation: 'create' | 'update' | 'delete';
  /** The changed fields: all of them for `create`, none for `delete`. */
  fields: Partial<SyncedRows[Name]>;
  /** The row before an `update`; otherwise null. */
  previousRow: StoredRow<Name> | null;
  /** The server's error code if it refused the entry; null while the entry is pending. */
  errorCode: string | null;
}

type UnsavedEntry<Name extends SyncedTableName> = Partial<OutboxEntry<Name>> &
  Pick<OutboxEntry<Name>, 'tableName' | 'rowId' | 'operation'>;

type SerializedEntry<Name extends SyncedTableName> = Omit<
  OutboxEntry<Name>,
  'fields' | 'previousRow'
> & { fieldsJson: string; previousRowJson: string };

const SERIALIZED_FIELD_NAMES = [
  'sequence',
  'tableName',
  'rowId',
  'operation',
  'errorCode',
  'fieldsJson',
  'previousRowJson',
] as const;

/** Selects the newest entry of each row, if that entry has failed. */
export const FAILED_ENTRIES = `FROM outbox AS entry WHERE error_code IS NOT NULL
  AND sequence = (SELECT MAX(sequence) FROM outbox WHERE row_id = entry.row_id)`;

/** Appends each entry that has no `sequence`, and overwrites each entry that has one. */
export function saveEntries<Name extends SyncedTableName>(
  transaction: Transaction,
  entries: readonly UnsavedEntry<Name>[],
): Promise<void> {
  const rows = entries.map((entry) => ({
    sequence: entry.sequence ?? null,
    tableName: entry.tableName,
    rowId: entry.rowId,
    operation: entry.operation,
    errorCode: entry.errorCode ?? null,
    fieldsJson: JSON.stringify(entry.fields ?? {}),
    previousRowJson: JSON.stringify(entry.previousRow ?? null),
  }));
  return replaceRows(transaction, OUTBOX_TABLE, SERIALIZED_FIELD_NAMES, rows);
}

/** Runs `SELECT <entry> FROM outbox <clauses>`. */
export async function selectEntries<Name extends SyncedTableName>(
  reader: SqlReader,
  clauses: string,
  params: SqlValue[],
): Promise<OutboxEntry<Name>[]> {
  const rows = await reader.getAllAsync<SerializedEntry<Name>>(
    `SELECT ${toSelectList(SERIALIZED_FIELD_NAMES)} FROM outbox ${clauses}`,
    params,
  );
  return rows.map(({ fieldsJson, previousRowJson, ...entry }) => ({
    ...entry,
    fields: JSON.parse(fieldsJson) as OutboxEntry<Name>['fields'],
    previousRow: JSON.parse(previousRowJson) as OutboxEntry<Name>['previousRow'],
  }));
}

/** Returns the entries of each row in `rowIds` that has any, oldest first. */
export async function getEntriesByRowId<Name extends SyncedTableName>(
  reader: SqlReader,
  rowIds: readonly string[],
): Promise<Map<string, OutboxEntry<Name>[]>> {
  const clauses = `WHERE row_id ${IN_JSON_ARRAY} ORDER BY sequence`;
  const entriesByRowId = new Map<string, OutboxEntry<Name>[]>();
  for (const entry of await selectEntries<Name>(reader, clauses, [JSON.stringify(rowIds)])) {
    entriesByRowId.set(entry.rowId, [...(entriesByRowId.get(entry.rowId) ?? []), entry]);
  }
  return entriesByRowId;
}

export async function deleteEntriesOfRows(
  transaction: Transaction,
  rowIds: readonly string[],
  maxSequence = Number.MAX_SAFE_INTEGER,
): Promise<void> {
  const { changes } = await transaction.runAsync(
    `DELETE FROM outbox WHERE row_id ${IN_JSON_ARRAY} AND sequence <= ?`,
    [JSON.stringify(rowIds), maxSequence],
  );
  if (changes > 0) transaction.markChanged(OUTBOX_TABLE);
}

/** Makes `failed` rows `pending` again, which starts a sync. */
export async function retryFailedRows(
  transaction: Transaction,
  tableName: SyncedTableName,
  rowIds: readonly string[],
): Promise<void> {
  if (rowIds.length === 0) return;
  await transaction.runAsync(
    `UPDATE outbox SET error_code = NULL WHERE sequence IN (
       SELECT MAX(sequence) FROM outbox WHERE row_id ${IN_JSON_ARRAY} GROUP BY row_id
     )`,
    [JSON.stringify(rowIds)],
  );
  transaction.markChanged(OUTBOX_TABLE);
  transaction.markChanged(tableName);
}

export function retryFailedRow(
  transaction: Transaction,
  tableName: SyncedTableName,
  rowId: string,
): Promise<void> {
  return retryFailedRows(transaction, tableName, [rowId]);
}
