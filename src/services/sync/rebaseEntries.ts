import type { SqlReader } from '@/services/database/Database';
import type { OutboxEntry } from '@/services/database/outbox';
import {
  getChangedFields,
  type StoredRow,
  type SyncedRows,
  type SyncedTableName,
} from '@/services/database/syncedTables';
import { MEASUREMENTS_TABLE } from '@/services/database/tableNames';

import { rebaseMeasurementFields } from './rebaseMeasurementFields';

type FieldRebaser<Name extends SyncedTableName> = (
  reader: SqlReader,
  row: StoredRow<Name>,
  entry: OutboxEntry<Name>,
) => Promise<Partial<SyncedRows[Name]>>;

const FIELD_REBASERS: { [Name in SyncedTableName]?: FieldRebaser<Name> } = {
  [MEASUREMENTS_TABLE]: rebaseMeasurementFields,
};

/**
 * Reapplies one row's `entries` on top of `serverRow`. Returns the resulting row and the entries
 * that still change it. The server has the row, so a remaining creation becomes an update.
 */
export async function rebaseEntries<Name extends SyncedTableName>(
  reader: SqlReader,
  serverRow: StoredRow<Name>,
  entries: readonly OutboxEntry<Name>[],
): Promise<{ row: StoredRow<Name>; entries: OutboxEntry<Name>[] }> {
  // The newest entry decides the row's sync state, which must not change if that entry is dropped.
  const errorCode = entries.at(-1)?.errorCode ?? null;
  let row = serverRow;
  const rebasedEntries: OutboxEntry<Name>[] = [];
  for (const entry of entries) {
    if (entry.operation === 'delete') return { row, entries: [...rebasedEntries, entry] };
    const rebaseFields: FieldRebaser<Name> | undefined = FIELD_REBASERS[entry.tableName];
    const updatedFields = entry.operation === 'update' ? entry.fields : {};
    const fields = rebaseFields ? await rebaseFields(reader, row, entry) : updatedFields;
    if (Object.keys(getChangedFields(entry.tableName, row, fields)).length === 0) continue;
    rebasedEntries.push({ ...entry, operation: 'update', fields, previousRow: row, errorCode });
    row = { ...row, ...fields };
  }
  return { row, entries: rebasedEntries };
}
