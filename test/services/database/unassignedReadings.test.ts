import { getMeasurement } from '@/services/database/measurementQueries';
import {
  addUnassignedReadingImpedance,
  assignReading,
  deleteExpiredReadings,
  getUnassignedReading,
  insertUnassignedReading,
  listUnassignedReadings,
} from '@/services/database/unassignedReadings';

import { buildMeasurement, buildProfile, buildReading } from '../../support/builders';
import { openTestDatabase } from '../../support/openTestDatabase';

const alex = buildProfile();
const reading = buildReading({ takenAt: '2026-05-04T07:10:00.000Z', impedanceOhm: null });
const expiresAt = '2026-05-05T07:10:00.000Z';

let database;

const listAt = (now) => database.read((reader) => listUnassignedReadings(reader, new Date(now)));
const readReading = () => database.read((reader) => getUnassignedReading(reader, reading.id));

beforeEach(async () => {
  database = await openTestDatabase([alex]);
  await database.write((transaction) =>
    insertUnassignedReading(transaction, reading, new Date(reading.takenAt)),
  );
});

it('lists a reading for 24 hours', async () => {
  expect(await listAt('2026-05-05T07:09:59.999Z')).toEqual([{ ...reading, expiresAt }]);
  expect(await listAt(expiresAt)).toEqual([]);
});

it('deletes an expired reading', async () => {
  await database.write((transaction) => deleteExpiredReadings(transaction, new Date(expiresAt)));

  expect(await readReading()).toBeNull();
});

it('adds impedance that arrives late', async () => {
  await database.write((transaction) =>
    addUnassignedReadingImpedance(transaction, reading.id, 512),
  );

  expect(await readReading()).toMatchObject({ impedanceOhm: 512 });
});

it('replaces an assigned reading with a measurement of the same id', async () => {
  await database.write((transaction) => assignReading(transaction, reading.id, alex));

  const measurement = await database.read((reader) => getMeasurement(reader, reading.id));
  expect(measurement).toMatchObject(buildMeasurement(alex, reading));
  expect(await readReading()).toBeNull();
});
