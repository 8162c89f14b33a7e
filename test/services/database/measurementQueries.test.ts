import fc from 'fast-check';

import { getLocalDateTime } from '@/domain/time/localTime';
import {
  countMeasurements,
  getLatestMeasurement,
  getMeasurement,
  getPreviousMeasurement,
  selectMeasurements,
} from '@/services/database/measurementQueries';
import { listProfileSummaries } from '@/services/database/profiles';

import { buildMeasurement, buildProfile } from '../../support/builders';
import { openTestDatabase } from '../../support/openTestDatabase';

const alex = buildProfile();
const priya = buildProfile({ name: 'Priya', isOwner: false });
const firstMeasurement = buildMeasurement(alex, { takenAt: '2026-05-01T07:00:00.000Z' });
const priyaMeasurement = buildMeasurement(priya, { takenAt: '2026-05-02T07:00:00.000Z' });
const secondMeasurement = buildMeasurement(alex, { takenAt: '2026-05-03T07:00:00.000Z' });

function openDatabase(measurements = [secondMeasurement, priyaMeasurement, firstMeasurement]) {
  return openTestDatabase([alex, priya], measurements);
}

it('returns every field of a measurement with its sync state', async () => {
  const database = await openDatabase();

  const measurement = await database.read((reader) => getMeasurement(reader, firstMeasurement.id));

  expect(measurement).toEqual({ ...firstMeasurement, syncState: 'pending', syncError: null });
});

it('finds the latest measurement by takenAt, not by insertion order', async () => {
  const database = await openDatabase();

  const latestMeasurement = await database.read((reader) => getLatestMeasurement(reader, alex.id));

  expect(latestMeasurement?.id).toBe(secondMeasurement.id);
});

it('finds the previous measurement within the same profile', async () => {
  const database = await openDatabase();

  const previousMeasurement = await database.read((reader) =>
    getPreviousMeasurement(reader, secondMeasurement),
  );

  expect(previousMeasurement?.id).toBe(firstMeasurement.id);
});

it('finds no measurement before the first one', async () => {
  const database = await openDatabase();

  expect(
    await database.read((reader) => getPreviousMeasurement(reader, firstMeasurement)),
  ).toBeNull();
});

it('counts the measurements of one profile', async () => {
  const database = await openDatabase();

  expect(await database.read((reader) => countMeasurements(reader, alex.id))).toBe(2);
});

it('stores the same local date and time as getLocalDateTime', async () => {
  const readingTimeArbitrary = fc.record({
    takenAt: fc
      .date({ min: new Date('1990-01-01'), max: new Date('2090-01-01'), noInvalidDate: true })
      .map((date) => date.toISOString()),
    utcOffsetMinutes: fc.integer({ min: -720, max: 840 }),
  });
  const readingTimes = [
    { takenAt: '2026-12-31T22:59:59.999Z', utcOffsetMinutes: 60 },
    ...fc.sample(readingTimeArbitrary, { seed: 1, numRuns: 500 }),
  ];
  const database = await openDatabase(readingTimes.map((time) => buildMeasurement(alex, time)));

  const rows = await database.read((reader) =>
    reader.getAllAsync(
      "SELECT local_date || 'T' || local_time AS value FROM measurements ORDER BY rowid",
      [],
    ),
  );

  expect(rows).toEqual(readingTimes.map((time) => ({ value: getLocalDateTime(time) })));
});

it.each([
  ['the latest measurement', 'by_time', (reader) => getLatestMeasurement(reader, alex.id)],
  [
    'the previous measurement',
    'by_time',
    (reader) => getPreviousMeasurement(reader, secondMeasurement),
  ],
  ['the last weights', 'by_time', listProfileSummaries],
  [
    'one local date',
    'by_local_date',
    (reader) =>
      selectMeasurements(reader, 'profile_id = ? AND local_date = ?', [alex.id, '2026-05-01']),
  ],
])('reads %s through the index measurements_%s', async (_, indexSuffix, runQuery) => {
  const database = await openDatabase();
  const planSteps = [];

  await database.read((reader) =>
    runQuery({
      async getAllAsync(sql, params) {
        planSteps.push(...(await reader.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, params)));
        return [];
      },
    }),
  );

  const plan = planSteps.map((step) => step.detail).join('\n');
  expect(plan).toContain(`INDEX measurements_${indexSuffix}`);
  expect(plan).not.toMatch(/SCAN (measurements|outbox)/);
});
