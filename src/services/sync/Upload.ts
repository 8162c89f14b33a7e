import type { StoredRow, SyncedTableName } from '@/services/database/syncedTables';

export interface UploadItem<Name extends SyncedTableName> {
  rowId: string;
  /** The state to send, whose `revision` is the base revision; null to delete the row. */
  row: StoredRow<Name> | null;
}

/** The content of one request: one row, or a batch of measurements. */
export interface Upload<Name extends SyncedTableName = SyncedTableName> {
  tableName: Name;
  items: UploadItem<Name>[];
  /** `items` cover their rows' outbox entries up to this sequence. */
  maxSequence: number;
}

export type UploadOutcome<Name extends SyncedTableName = SyncedTableName> = { rowId: string } & (
  | { kind: 'saved'; serverRow: StoredRow<Name> }
  | { kind: 'conflict'; serverRow: StoredRow<Name> }
  | { kind: 'deleted' }
  | { kind: 'refused'; errorCode: string }
);
