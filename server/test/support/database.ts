import { randomUUID } from 'node:crypto';
import { QueryTypes, Sequelize } from 'sequelize';
import { vi } from 'vitest';

const BASE_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/kinscale';

function getDatabaseUrl(databaseName: string) {
  const url = new URL(BASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function runAdminStatement(sql: string) {
  const database = new Sequelize(getDatabaseUrl('postgres'), { logging: false });
  await database.query(sql).finally(() => database.close());
}

export async function createTestDatabase() {
  const name = `kinscale_test_${randomUUID().replaceAll('-', '')}`;
  await runAdminStatement(`CREATE DATABASE ${name}`);
  return {
    url: getDatabaseUrl(name),
    drop: () => runAdminStatement(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}

/** Returns every row of every table in the catalogue, as `table json`. */
export async function dumpRows(database: Sequelize) {
  const tables = await database.query<{ name: string }>(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
    { type: QueryTypes.SELECT },
  );
  const selects = tables.map(
    ({ name }) => `SELECT '${name} ' || to_json(stored) AS line FROM ${name} AS stored`,
  );
  const rows = await database.query<{ line: string }>(selects.join(' UNION ALL '), {
    type: QueryTypes.SELECT,
  });
  return rows.map((row) => row.line).sort();
}

/** Holds the locks that `sql` acquires until `release` is called. */
export async function holdLocks(databaseUrl: string, sql: string) {
  const database = new Sequelize(databaseUrl, { logging: false });
  const transaction = await database.transaction();
  await database.query(sql, { transaction });
  const findBlockedQuery = () =>
    database.query(
      "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
      { plain: true },
    );
  return {
    waitUntilContended: () => vi.waitUntil(findBlockedQuery, { timeout: 10_000 }),
    commit: () => transaction.commit().finally(() => database.close()),
    release: () => transaction.rollback().finally(() => database.close()),
  };
}

/** Blocks every write transaction until `release` is called. */
export function lockAccounts(databaseUrl: string) {
  return holdLocks(databaseUrl, 'SELECT FROM accounts FOR UPDATE');
}
