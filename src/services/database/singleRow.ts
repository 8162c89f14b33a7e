import type { SqlReader } from './Database';
import { getStoredRow } from './syncedRowQueries';
import type { StoredRow, SyncedTableName } from './syncedTables';

/** Returns the row of a single-row table, whose id is the table's name. */
export async function getSingleRow<Name extends SyncedTableName>(
  reader: SqlReader,
  tableName: Name,
): Promise<StoredRow<Name>> {
  const row = await getStoredRow(reader, tableName, tableName);
  if (row === null) throw new Error(`Table ${tableName} must have one row, but is empty`);
  return row;
}
