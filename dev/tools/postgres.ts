import { randomBytes } from 'node:crypto';

import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/kinscale';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const CONNECTION_TIMEOUT_MS = 5_000;

export function getDevelopmentDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.toString();
}

/** Returns the URL of a uniquely named database on the development PostgreSQL server. */
export function generateTemporaryDatabaseUrl(): string {
  const databaseName = `kinscale_test_${randomBytes(6).toString('hex')}`;
  return replaceDatabaseName(getDevelopmentDatabaseUrl(), databaseName);
}

/** Runs one statement on a connection of its own. */
export async function queryDatabase<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  sql: string,
  params: unknown[] = [],
): Promise<Row[]> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). ` +
        'Start it, or set DATABASE_URL=postgres://user:password@host:5432/kinscale.',
    );
  });
  try {
    return (await client.query<Row>(sql, params)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const maintenanceUrl = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME);
  const rows = await queryDatabase(maintenanceUrl, 'SELECT 1 FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  if (rows.length === 0) {
    await queryDatabase(
      maintenanceUrl,
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE template0`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await queryDatabase(
    replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME),
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`,
  );
}
