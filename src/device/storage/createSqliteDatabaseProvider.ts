import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseProvider } from '@/services/device/DatabaseProvider';

export function createSqliteDatabaseProvider(): DatabaseProvider {
  return {
    openDatabase: (fileName) => openDatabaseAsync(fileName),
    deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
  };
}
