import type { SqlReader, Transaction } from '@/services/database/Database';
import { deleteEntriesOfRows } from '@/services/database/outbox';
import { PAIRED_SCALE_TABLE } from '@/services/database/tableNames';

import { applyRefusals } from './applyRefusals';
import { applyServerRows } from './applyServerRows';
import { applyTombstones } from './applyTombstones';
import { getPullState, skipOwnRevisions } from './pullState';
import { recoverFromServerRollback } from './serverRollback';
import type { Upload, UploadOutcome } from './Upload';

/** Returns true if the server has assigned a revision that this phone had already pulled. */
async function hasReusedRevision(
  reader: SqlReader,
  { tableName }: Upload,
  savedRevisions: number[],
): Promise<boolean> {
  // `DELETE /scale` returns no revision, so its outcome has the previous one.
  if (tableName === PAIRED_SCALE_TABLE) return false;
  const { cursor } = await getPullState(reader);
  return savedRevisions.some((revision) => revision <= cursor);
}

/** Entries written while the request was in flight have a higher sequence, and stay pending. */
export async function applyUploadOutcomes(
  transaction: Transaction,
  upload: Upload,
  outcomes: UploadOutcome[],
): Promise<void> {
  const saved = outcomes.filter((outcome) => outcome.kind === 'saved');
  const conflicts = outcomes.filter((outcome) => outcome.kind === 'conflict');
  const deleted = outcomes.filter((outcome) => outcome.kind === 'deleted');
  const refused = outcomes.filter((outcome) => outcome.kind === 'refused');

  const savedIds = saved.map(({ rowId }) => rowId);
  await deleteEntriesOfRows(transaction, savedIds, upload.maxSequence);

  const savedRevisions = saved.map(({ serverRow }) => serverRow.revision);
  const isServerRolledBack = await hasReusedRevision(transaction, upload, savedRevisions);
  await skipOwnRevisions(transaction, new Set(savedRevisions));

  const serverRows = [...saved, ...conflicts].map(({ serverRow }) => serverRow);
  await applyServerRows(transaction, upload.tableName, serverRows);

  const deletedIds = deleted.map(({ rowId }) => rowId);
  await applyTombstones(transaction, upload.tableName, deletedIds);

  await applyRefusals(transaction, upload, refused);

  if (isServerRolledBack) await recoverFromServerRollback(transaction);
}
