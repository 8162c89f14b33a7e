import { QueryTypes, Sequelize, type Transaction } from 'sequelize';
import { Umzug, type UmzugStorage } from 'umzug';
import { accountsSql } from './001-accounts.js';
import { healthDataSql } from './002-health-data.js';

/** Listed explicitly: with a glob, the recorded names would differ between src/ and dist/. */
const MIGRATIONS = [
  { name: '001-accounts', sql: accountsSql },
  { name: '002-health-data', sql: healthDataSql },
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
      await database.query("SELECT pg_advisory_xact_lock(hashtext('migrations'))", { transaction });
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
