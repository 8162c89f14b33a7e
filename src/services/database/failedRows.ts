import type { Measurement } from '@/types/measurement';

import type { SqlReader, Transaction } from './Database';
import { selectMeasurements } from './measurementQueries';
import { FAILED_ENTRIES, retryFailedRows } from './outbox';
import type { SyncedTableName } from './syncedTables';

interface FailedRow {
  tableName: SyncedTableName;
  rowId: string;
  errorCode: string;
}

/** Returns the rows that the server refused, newest change first. */
export function listFailedRows(reader: SqlReader): Promise<FailedRow[]> {
  return reader.getAllAsync<FailedRow>(
    `SELECT table_name AS tableName, row_id AS rowId, error_code AS errorCode
     ${FAILED_ENTRIES} ORDER BY sequence DESC`,
    [],
  );
}

/** Returns the newest `maxCount` measurements that the server refused. */
export function listFailedMeasurements(
  reader: SqlReader,
  maxCount: number,
): Promise<Measurement[]> {
  const condition = `id IN (SELECT row_id ${FAILED_ENTRIES})`;
  return selectMeasurements(reader, condition, [maxCount], 'ORDER BY taken_at DESC LIMIT ?');
}

export async function retryAllFailedRows(transaction: Transaction): Promise<void> {
  const rows = await listFailedRows(transaction);
  for (const tableName of new Set(rows.map((row) => row.tableName))) {
    const rowIds = rows.filter((row) => row.tableName === tableName).map((row) => row.rowId);
    await retryFailedRows(transaction, tableName, rowIds);
  }
}
