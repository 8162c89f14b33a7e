import type { SqlReader, Transaction } from './Database';
import { getHealthLink, updateHealthLink } from './healthLink';

export const HEALTH_STORE_STATE_TABLE = 'health_store_state';

/** This phone's counterpart of the synced `HealthLink`. Both fields are ISO 8601 timestamps. */
interface HealthStoreState {
  /** When this phone found the link enabled; null while it is disabled. */
  linkedAt: string | null;
  lastWrittenAt: string | null;
}

export async function getHealthStoreState(reader: SqlReader): Promise<HealthStoreState> {
  const [state] = await reader.getAllAsync<HealthStoreState>(
    'SELECT linked_at AS linkedAt, last_written_at AS lastWrittenAt FROM health_store_state',
    [],
  );
  if (!state) throw new Error('Table health_store_state must have one row, but is empty');
  return state;
}

/** Sets `linkedAt` to `now` if the link has become enabled, and clears it if it is disabled. */
export async function updateLinkedAt(transaction: Transaction, now: Date): Promise<void> {
  const { enabled } = await getHealthLink(transaction);
  await transaction.runAsync(
    'UPDATE health_store_state SET linked_at = IIF(?, COALESCE(linked_at, ?), NULL)',
    [Number(enabled), now.toISOString()],
  );
}

export async function updateLastWrittenAt(transaction: Transaction, now: Date): Promise<void> {
  const lastWrittenAt = now.toISOString();
  await transaction.runAsync('UPDATE health_store_state SET last_written_at = ?', [lastWrittenAt]);
  transaction.markChanged(HEALTH_STORE_STATE_TABLE);
  await updateHealthLink(transaction, { lastWrittenAt });
}
