import type { ApiSchemas } from '@/services/api/ApiSchemas';
import type { SqlReader, Transaction } from '@/services/database/Database';

// No function here calls `markChanged`: the pull state reaches the app through `SyncStatus`.

interface PullState {
  /** The phone has applied every server change up to this revision. */
  cursor: number;
  /** 1 from the first pull that reached the last page. */
  restoreProgress: number;
}

export async function getPullState(reader: SqlReader): Promise<PullState> {
  const [state] = await reader.getAllAsync<PullState>(
    'SELECT cursor, restore_progress AS restoreProgress FROM pull_state',
    [],
  );
  if (!state) throw new Error('Table pull_state must have one row, but is empty');
  return state;
}

export async function recordPulledPage(
  transaction: Transaction,
  page: ApiSchemas['ChangePage'],
): Promise<void> {
  const cursor = Number(page.nextCursor);
  await transaction.runAsync(
    'UPDATE pull_state SET cursor = ?, restore_progress = MAX(restore_progress, ?)',
    [cursor, page.hasMore ? cursor / (page.latestRevision + 1) : 1],
  );
}

export async function setCursor(transaction: Transaction, cursor: number): Promise<void> {
  await transaction.runAsync('UPDATE pull_state SET cursor = ?', [cursor]);
}

/**
 * Advances the cursor over those of `ownRevisions` that follow it without a gap, so that a pull
 * does not download what this phone has just uploaded. A gap may be another phone's change.
 */
export async function skipOwnRevisions(
  transaction: Transaction,
  ownRevisions: ReadonlySet<number>,
): Promise<void> {
  let { cursor } = await getPullState(transaction);
  while (ownRevisions.has(cursor + 1)) cursor += 1;
  await setCursor(transaction, cursor);
}
