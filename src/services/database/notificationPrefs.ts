import type { NotificationPrefs } from '@/types/preferences';

import type { SqlReader, Transaction } from './Database';
import { updateSyncedRow } from './localChanges';
import { getSingleRow } from './singleRow';
import { NOTIFICATION_PREFS_TABLE } from './tableNames';

export async function getNotificationPrefs(reader: SqlReader): Promise<NotificationPrefs> {
  const { id, revision, ...prefs } = await getSingleRow(reader, NOTIFICATION_PREFS_TABLE);
  return prefs;
}

export function updateNotificationPrefs(
  transaction: Transaction,
  changes: Partial<NotificationPrefs>,
): Promise<void> {
  return updateSyncedRow(transaction, NOTIFICATION_PREFS_TABLE, NOTIFICATION_PREFS_TABLE, changes);
}
