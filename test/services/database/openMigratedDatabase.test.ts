import { openMigratedDatabase } from '@/services/database/openMigratedDatabase';

import { FakeDatabaseProvider } from '../../support/FakeDatabaseProvider';

const FIRST_MIGRATION = 'CREATE TABLE numbers (value INTEGER); INSERT INTO numbers VALUES (1)';
const SECOND_MIGRATION = 'INSERT INTO numbers VALUES (2)';

async function readMigratedValues(provider, migrations) {
  const database = await openMigratedDatabase(provider, 'test.db', migrations);
  const rows = await database.read((reader) => reader.getAllAsync('SELECT * FROM numbers', []));
  await database.close();
  return rows.map(({ value }) => value);
}

it('applies only the migrations that the file lacks', async () => {
  const provider = new FakeDatabaseProvider();
  await readMigratedValues(provider, [FIRST_MIGRATION]);

  expect(await readMigratedValues(provider, [FIRST_MIGRATION, SECOND_MIGRATION])).toEqual([1, 2]);
});

it('rolls back a failed migration, so that it can run again', async () => {
  const provider = new FakeDatabaseProvider();
  await expect(
    readMigratedValues(provider, [FIRST_MIGRATION, `${SECOND_MIGRATION}; INVALID`]),
  ).rejects.toThrow('syntax');

  expect(await readMigratedValues(provider, [FIRST_MIGRATION, SECOND_MIGRATION])).toEqual([1, 2]);
});

it('refuses a file that a newer app version has migrated', async () => {
  const provider = new FakeDatabaseProvider();
  await readMigratedValues(provider, [FIRST_MIGRATION, SECOND_MIGRATION]);

  await expect(readMigratedValues(provider, [FIRST_MIGRATION])).rejects.toThrow(
    'user_version must be at most 1, received 2',
  );
});
