import { loadDatabaseUrl } from '../config.js';
import { runMigrations } from '../migrations/index.js';
import { reportFailure } from './reportFailure.js';

try {
  const appliedNames = await runMigrations(loadDatabaseUrl(process.env));
  for (const name of appliedNames) console.log(`Applied migration ${name}`);
} catch (error) {
  reportFailure(error);
}
