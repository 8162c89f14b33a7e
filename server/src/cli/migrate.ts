import { ConnectionError } from 'sequelize';
import { loadDatabaseUrl } from '../config.js';
import { runMigrations } from '../migrations/index.js';

try {
  const appliedNames = await runMigrations(loadDatabaseUrl(process.env));
  for (const name of appliedNames) console.log(`Applied migration ${name}`);
} catch (error) {
  if (!(error instanceof ConnectionError)) throw error;
  console.error(`Cannot connect to PostgreSQL at DATABASE_URL: ${error.message || error.name}`);
  process.exitCode = 1;
}
