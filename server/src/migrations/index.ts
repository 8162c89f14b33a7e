import { runMigrations as runQueueMigrations } from 'graphile-worker';
import { QueryTypes, Sequelize, type Transaction } from 'sequelize';
import { Umzug, type UmzugStorage } from 'umzug';
import { silentQueueLogger } from '../jobs/silentQueueLogger.js';
import { acquireLock } from '../services/advisoryLocks.js';
import { accountsSql } from './001-accounts.js';
import { healthDataSql } from './002-health-data.js';
import { communitySql } from './003-community.js';
import { pushSql } from './004-push.js';
import { productsSql } from './005-products.js';
import { restoreRevisionsSql } from './006-restore-revisions.js';

/** Listed explicitly: with a glob, the recorded names would differ between src/ and dist/. */
const MIGRATIONS = [
  { name: '001-accounts', sql: accountsSql },
  { name: '002-health-data', sql: healthDataSql },
  { name: '003-community', sql: communitySql },
  { name: '004-push', sql: pushSql },
  { name: '005-products', sql: productsSql },
  { name: '006-restore-revisions', sql: restoreRevisionsSql },
];

/** Unlike umzug's SequelizeStorage, records a migration in the transaction that applies it. */
function createStorage(database: Sequelize, transaction: Transaction): UmzugStorage {
  return {
    async executed() {
      await database.query('CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)', {
        transaction,
      });
      const rows = await database.query<{ name: string }>('SELECT name FROM migrations', {
        type: QueryTypes.SELECT,
        transaction,
      });
      return rows.map((row) => row.name);
    },
    async logMigration({ name }) {
      await database.query('INSERT INTO migrations VALUES ($name)', {
        bind: { name },
        transaction,
      });
    },
    unlogMigration: () => Promise.reject(new Error('Migrations are forward-only')),
  };
}

/** Applies the pending migrations atomically and returns their names. Concurrent runs serialize. */
export async function runMigrations(databaseUrl: string): Promise<string[]> {
  const database = new Sequelize(databaseUrl, { logging: false });
  try {
    return await database.transaction(async (transaction) => {
      await acquireLock(database, 'migrations', transaction);
      // graphile-worker migrates its own schema, on a separate connection.
      await runQueueMigrations({ connectionString: databaseUrl, logger: silentQueueLogger });
      const appliedMigrations = await new Umzug({
        migrations: MIGRATIONS.map(({ name, sql }) => ({
          name,
          up: () => database.query(sql, { transaction }),
        })),
        storage: createStorage(database, transaction),
        logger: undefined,
      }).up();
      return appliedMigrations.map((migration) => migration.name);
    });
  } finally {
    await database.close();
  }
}
