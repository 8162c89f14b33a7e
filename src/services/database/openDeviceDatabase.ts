import type { DatabaseProvider } from '@/services/device/DatabaseProvider';

import type { Database } from './Database';
import { DEVICE_MIGRATIONS } from './migrations';
import { openMigratedDatabase } from './openMigratedDatabase';

/** Opens the file that holds the phone's settings and the current account's id. */
export function openDeviceDatabase(databaseProvider: DatabaseProvider): Promise<Database> {
  return openMigratedDatabase(databaseProvider, 'device.db', DEVICE_MIGRATIONS);
}
