import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseProvider } from '@/services/device/DatabaseProvider';

import { createSqlConnection } from './createSqlConnection';

export function createSqliteDatabaseProvider(): DatabaseProvider {
  return {
    openDatabase: async (fileName) => createSqlConnection(await openDatabaseAsync(fileName)),
    deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
  };
}
