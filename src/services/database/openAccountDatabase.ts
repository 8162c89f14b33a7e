import type { DatabaseProvider } from '@/services/device/DatabaseProvider';

import type { Database } from './Database';
import { ACCOUNT_MIGRATIONS } from './migrations';
import { openMigratedDatabase } from './openMigratedDatabase';

export function getAccountFileName(accountId: string): string {
  return `account-${accountId}.db`;
}

export function openAccountDatabase(
  databaseProvider: DatabaseProvider,
  accountId: string,
): Promise<Database> {
  return openMigratedDatabase(databaseProvider, getAccountFileName(accountId), ACCOUNT_MIGRATIONS);
}
