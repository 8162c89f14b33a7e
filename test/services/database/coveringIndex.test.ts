import { METRIC_KEYS } from '@/constants/metrics';
import { listAverages } from '@/services/database/measurementAverages';
import { getMeasurement } from '@/services/database/measurementQueries';
import { insertMeasurements } from '@/services/database/measurements';
import { ACCOUNT_MIGRATIONS } from '@/services/database/migrations';
import { CREATE_COVERING_INDEX } from '@/services/database/migrations/007-create-covering-index';
import { openMigratedDatabase } from '@/services/database/openMigratedDatabase';
import { createProfile } from '@/services/database/profiles';
import { toColumnName } from '@/services/database/sql';

import { buildMeasurement, buildProfile } from '../../support/builders';
import { FakeDatabaseProvider } from '../../support/FakeDatabaseProvider';

const RANGE = { firstDate: '2026-05-01', lastDate: '2026-05-31' };
const profile = buildProfile();
const measurement = buildMeasurement(profile, {
  takenAt: '2026-05-04T07:00:00.000Z',
  utcOffsetMinutes: 0,
  weightKg: 70,
});

let database;

beforeEach(async () => {
  const provider = new FakeDatabaseProvider();
  const earlierMigrations = ACCOUNT_MIGRATIONS.slice(
    0,
    ACCOUNT_MIGRATIONS.indexOf(CREATE_COVERING_INDEX),
  );
  const earlierDatabase = await openMigratedDatabase(provider, 'test.db', earlierMigrations);
  await earlierDatabase.write(async (transaction) => {
    await createProfile(transaction, profile);
    await insertMeasurements(transaction, [measurement]);
  });
  await earlierDatabase.close();
  database = await openMigratedDatabase(provider, 'test.db', ACCOUNT_MIGRATIONS);
});

it('keeps a pending measurement that was stored before the migration', async () => {
  expect(await database.read((reader) => getMeasurement(reader, measurement.id))).toEqual({
    ...measurement,
    syncState: 'pending',
    syncError: null,
  });
});

it('averages a measurement that was stored before the migration', async () => {
  expect(
    await database.read((reader) => listAverages(reader, profile.id, 'weightKg', RANGE, 'day')),
  ).toEqual([{ date: '2026-05-04', value: 70 }]);
});

it('indexes the column of every metric', async () => {
  const columns = await database.read((reader) =>
    reader.getAllAsync('PRAGMA index_info(measurements_by_local_date)', []),
  );

  expect(columns.map(({ name }) => name)).toEqual(
    expect.arrayContaining(METRIC_KEYS.map(toColumnName)),
  );
});
