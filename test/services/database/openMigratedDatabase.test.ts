import { openMigratedDatabase } from '@/services/database/openMigratedDatabase';

import { FakeDatabaseProvider } from '../../support/FakeDatabaseProvider';

const FIRST = 'CREATE TABLE numbers (value INTEGER); INSERT INTO numbers VALUES (1)';
const SECOND = 'INSERT INTO numbers VALUES (2)';

async function migrateAndRead(provider, migrations) {
  const database = await openMigratedDatabase(provider, 'test.db', migrations);
  const rows = await database.read((reader) => reader.getAllAsync('SELECT * FROM numbers', []));
  await database.close();
  return rows.map(({ value }) => value);
}

it('applies only the migrations that the file lacks', async () => {
  const provider = new FakeDatabaseProvider();
  await migrateAndRead(provider, [FIRST]);

  expect(await migrateAndRead(provider, [FIRST, SECOND])).toEqual([1, 2]);
});

it('rolls back a failed migration, so that it can run again', async () => {
  const provider = new FakeDatabaseProvider();
  await expect(migrateAndRead(provider, [FIRST, `${SECOND}; INVALID`])).rejects.toThrow('syntax');

  expect(await migrateAndRead(provider, [FIRST, SECOND])).toEqual([1, 2]);
});

it('refuses a file that a newer app version has migrated', async () => {
  const provider = new FakeDatabaseProvider();
  await migrateAndRead(provider, [FIRST, SECOND]);

  await expect(migrateAndRead(provider, [FIRST])).rejects.toThrow(
    'user_version must be at most 1, received 2',
  );
});
