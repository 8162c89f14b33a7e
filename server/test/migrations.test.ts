import { expect, it, onTestFinished } from 'vitest';
import { runMigrations } from '../src/migrations/index.js';
import { createTestDatabase } from './support/database.js';

it('applies each migration once when two instances migrate concurrently', async () => {
  const { url, drop } = await createTestDatabase();
  onTestFinished(drop);

  const appliedNames = await Promise.all([runMigrations(url), runMigrations(url)]);

  expect(appliedNames.sort()).toEqual([[], expect.arrayContaining(['001-accounts'])]);
});
