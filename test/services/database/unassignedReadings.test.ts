import { getMeasurement } from '@/services/database/measurementQueries';
import {
  addUnassignedReadingImpedance,
  assignReading,
  deleteExpiredReadings,
  insertUnassignedReading,
  listUnassignedReadings,
} from '@/services/database/unassignedReadings';

import { buildMeasurement, buildProfile, buildReading } from '../../support/builders';
import { openTestDatabase } from '../../support/openTestDatabase';

const alex = buildProfile();
const reading = buildReading({ takenAt: '2026-05-04T07:10:00.000Z', impedanceOhm: null });
const expiresAt = '2026-05-05T07:10:00.000Z';

let database;

const listReadingsAt = (now) =>
  database.read((reader) => listUnassignedReadings(reader, new Date(now)));

beforeEach(async () => {
  database = await openTestDatabase([alex]);
  await database.write((transaction) =>
    insertUnassignedReading(transaction, reading, new Date(reading.takenAt)),
  );
});

it('lists a reading for 24 hours', async () => {
  expect(await listReadingsAt('2026-05-05T07:09:59.999Z')).toEqual([{ ...reading, expiresAt }]);
  expect(await listReadingsAt(expiresAt)).toEqual([]);
});

it('deletes an expired reading', async () => {
  await database.write((transaction) => deleteExpiredReadings(transaction, new Date(expiresAt)));

  expect(await listReadingsAt(reading.takenAt)).toEqual([]);
});

it('adds impedance that arrives late', async () => {
  await database.write((transaction) =>
    addUnassignedReadingImpedance(transaction, reading.id, 512),
  );

  expect(await listReadingsAt(reading.takenAt)).toMatchObject([{ impedanceOhm: 512 }]);
});

it('replaces an assigned reading with a measurement of the same id', async () => {
  await database.write((transaction) => assignReading(transaction, reading.id, alex));

  const measurement = await database.read((reader) => getMeasurement(reader, reading.id));
  expect(measurement).toMatchObject(buildMeasurement(alex, reading));
  expect(await listReadingsAt(reading.takenAt)).toEqual([]);
});
