import type { DatabaseProvider, SqlConnection } from '@/services/device/DatabaseProvider';

import { createDatabase } from './createDatabase';
import type { Database } from './Database';
import { NewerSchemaError } from './NewerSchemaError';

/** `PRAGMA user_version` holds the count of applied migrations. */
async function runMigrations(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<void> {
  const [pragma] = await connection.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  const appliedCount = pragma?.user_version ?? 0;
  if (appliedCount > migrations.length) {
    throw new NewerSchemaError(migrations.length, appliedCount);
  }
  for (const [index, sql] of migrations.entries()) {
    if (index < appliedCount) continue;
    await connection.withTransactionAsync(async () => {
      await connection.execAsync(sql);
      await connection.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

export async function openMigratedDatabase(
  databaseProvider: DatabaseProvider,
  fileName: string,
  migrations: readonly string[],
): Promise<Database> {
  const connection = await databaseProvider.openDatabase(fileName);
  try {
    await connection.execAsync('PRAGMA journal_mode = WAL');
    await runMigrations(connection, migrations);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
  return createDatabase(connection);
}
