import type { HealthLink } from '@/types/preferences';

import type { SqlReader, Transaction } from './Database';
import { updateSyncedRow } from './localChanges';
import { getSingleRow } from './singleRow';
import { HEALTH_LINK_TABLE } from './tableNames';

export async function getHealthLink(reader: SqlReader): Promise<HealthLink> {
  const { enabled, lastWrittenAt } = await getSingleRow(reader, HEALTH_LINK_TABLE);
  return { enabled, lastWrittenAt };
}

export function updateHealthLink(
  transaction: Transaction,
  changes: Partial<HealthLink>,
): Promise<void> {
  return updateSyncedRow(transaction, HEALTH_LINK_TABLE, HEALTH_LINK_TABLE, changes);
}
