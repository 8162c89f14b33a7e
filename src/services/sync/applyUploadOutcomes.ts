import type { Transaction } from '@/services/database/Database';
import { deleteEntriesOfRows } from '@/services/database/outbox';

import { applyRefusal } from './applyRefusal';
import { applyServerRows } from './applyServerRows';
import { applyTombstones } from './applyTombstones';
import { skipOwnRevisions } from './pullState';
import type { Upload, UploadOutcome } from './Upload';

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
  await skipOwnRevisions(transaction, new Set(saved.map(({ serverRow }) => serverRow.revision)));

  const serverRows = [...saved, ...conflicts].map(({ serverRow }) => serverRow);
  await applyServerRows(transaction, upload.tableName, serverRows);

  const deletedIds = deleted.map(({ rowId }) => rowId);
  await applyTombstones(transaction, upload.tableName, deletedIds);

  for (const { rowId, errorCode } of refused) {
    await applyRefusal(transaction, upload, rowId, errorCode);
  }
}
