import { MAX_BATCH_SIZE } from '@/services/api/measurements';
import type { SqlReader } from '@/services/database/Database';
import { selectEntries, type OutboxEntry } from '@/services/database/outbox';
import type { StoredRow, SyncedTableName } from '@/services/database/syncedTables';
import { MEASUREMENTS_TABLE } from '@/services/database/tableNames';

import type { Upload, UploadItem } from './Upload';

function listPendingEntries(
  reader: SqlReader,
  afterSequence: number,
  limit: number,
): Promise<OutboxEntry[]> {
  const clauses = 'WHERE sequence > ? AND error_code IS NULL ORDER BY sequence LIMIT ?';
  return selectEntries(reader, clauses, [afterSequence, limit]);
}

/** Returns the consecutive measurement entries at the head of the queue that fit one batch. */
async function listBatchEntries(reader: SqlReader): Promise<OutboxEntry[]> {
  const entries: OutboxEntry[] = [];
  const rowIds = new Set<string>();
  let page: OutboxEntry[];
  do {
    page = await listPendingEntries(reader, entries.at(-1)?.sequence ?? 0, MAX_BATCH_SIZE);
    for (const entry of page) {
      rowIds.add(entry.rowId);
      if (entry.tableName !== MEASUREMENTS_TABLE || rowIds.size > MAX_BATCH_SIZE) return entries;
      entries.push(entry);
    }
  } while (page.length === MAX_BATCH_SIZE);
  return entries;
}

/** Uses the row as of `entry`: its current state may name a profile that is later in the queue. */
function toUploadItem(entry: OutboxEntry): UploadItem<SyncedTableName> {
  if (entry.operation === 'delete') return { rowId: entry.rowId, row: null };
  const row = { revision: 0, ...entry.previousRow, ...entry.fields } as StoredRow<SyncedTableName>;
  return { rowId: entry.rowId, row };
}

/** Returns the oldest pending changes that fit one request, or null if there are none. */
export async function readNextUpload(reader: SqlReader): Promise<Upload | null> {
  const [firstEntry] = await listPendingEntries(reader, 0, 1);
  if (!firstEntry) return null;
  const { tableName } = firstEntry;
  const entries = tableName === MEASUREMENTS_TABLE ? await listBatchEntries(reader) : [firstEntry];
  const newestEntryByRowId = new Map(entries.map((entry) => [entry.rowId, entry]));
  return {
    tableName,
    items: [...newestEntryByRowId.values()].map(toUploadItem),
    maxSequence: (entries.at(-1) ?? firstEntry).sequence,
  };
}
