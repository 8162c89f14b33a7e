import { getLocalDate } from '@/domain/time/localTime';
import type { Database } from '@/services/database/Database';
import { insertMeasurement } from '@/services/database/measurements';
import { undoImport } from '@/services/importExport/importHistory';
import { loadHistory } from '@/services/importExport/readHistoryFile';

import { buildMeasurement, buildProfile } from '../../support/builders';
import { WITHINGS_POUNDS_CSV } from '../../support/historyFiles';
import { openTestDatabase } from '../../support/openTestDatabase';
import { setTimeZone } from '../../support/setTimeZone';
import { buildHourlyCsv, importText, listMeasurements } from './importFixture';

const HEADER = 'Date,Weight (kg)\n';
const profile = buildProfile({ heightCm: 175 });
const weighIn = buildMeasurement(profile, { takenAt: '2025-05-04T07:10:45.000Z', weightKg: 72.4 });
let database: Database;

beforeEach(async () => {
  database = await openTestDatabase([profile]);
});

function saveWeighIn() {
  return database.write((transaction) => insertMeasurement(transaction, weighIn));
}

it('stores the file’s values and a BMI, and estimates nothing', async () => {
  await importText(database, WITHINGS_POUNDS_CSV);

  expect((await listMeasurements(database)).at(-1)).toMatchObject({
    source: 'import',
    weightKg: 72.57,
    bmi: 23.7,
    fatPct: 20,
    musclePct: null,
    visceralFat: null,
    bmrKcal: null,
  });
});

it('adds nothing when a file is imported again', async () => {
  const firstResult = await importText(database, WITHINGS_POUNDS_CSV);
  const secondResult = await importText(database, WITHINGS_POUNDS_CSV);

  expect(firstResult.measurementIds).toHaveLength(6);
  expect(secondResult).toMatchObject({ measurementIds: [], duplicateCount: 6 });
});

it('adds nothing when a file is imported again in another time zone', async () => {
  setTimeZone('Europe/London');
  await importText(database, WITHINGS_POUNDS_CSV);
  setTimeZone('America/Los_Angeles');

  expect((await importText(database, WITHINGS_POUNDS_CSV)).measurementIds).toEqual([]);
});

it.each([
  ['2025-05-04T07:10:00Z,72.4', 1],
  ['2025-05-04T07:11:00Z,72.4', 0],
  ['2025-05-04T07:10:00Z,72.5', 0],
])(
  'compares the minute and weight of %s with a stored measurement',
  async (line, expectedCount) => {
    await saveWeighIn();

    expect((await importText(database, HEADER + line)).duplicateCount).toBe(expectedCount);
  },
);

it('adds a row once when the file repeats it', async () => {
  await importText(database, `${HEADER}2025-05-04 07:10:01,80\n2025-05-04 07:10:30,80`);

  expect(await listMeasurements(database)).toHaveLength(1);
});

it.each(['America/Chicago', 'Pacific/Auckland'])(
  'keeps a date-only row on its date in %s',
  async (timeZone) => {
    setTimeZone(timeZone);

    await importText(database, `${HEADER}2026-04-10,80`);

    expect((await listMeasurements(database)).map(getLocalDate)).toEqual(['2026-04-10']);
  },
);

it('uses the UTC offset of each row’s own date', async () => {
  setTimeZone('America/Chicago');

  await importText(
    database,
    `${HEADER}2025-01-15 07:00,80\n2025-07-15 07:00,80\n2025-08-01 07:00Z,80`,
  );

  expect(await listMeasurements(database)).toMatchObject([
    { takenAt: '2025-01-15T13:00:00.000Z', utcOffsetMinutes: -360 },
    { takenAt: '2025-07-15T12:00:00.000Z', utcOffsetMinutes: -300 },
    { takenAt: '2025-08-01T07:00:00.000Z', utcOffsetMinutes: -300 },
  ]);
});

it('reports a row in the future', async () => {
  expect(await loadHistory(`${HEADER}2099-01-01,80`, {})).toMatchObject({
    people: [],
    skippedRows: [{ lineNumber: 2, reason: 'future_date' }],
  });
});

it('reports progress after each 500 rows', async () => {
  const onProgress = jest.fn();

  await importText(database, buildHourlyCsv(1000), onProgress);

  expect(onProgress.mock.calls.slice(-2)).toEqual([[0.55], [1]]);
});

it('adds nothing when it fails halfway', async () => {
  const importPromise = importText(database, buildHourlyCsv(1000), (progress) => {
    if (progress < 0.5) return;
    throw new Error('Disk full');
  });

  await expect(importPromise).rejects.toThrow('Disk full');
  expect(await listMeasurements(database)).toEqual([]);
});

it('keeps a weigh-in that arrives during an import that fails', async () => {
  const importPromise = importText(database, buildHourlyCsv(1000), (progress) => {
    if (progress < 0.5) return;
    void saveWeighIn();
    throw new Error('Disk full');
  });

  await expect(importPromise).rejects.toThrow('Disk full');
  expect(await listMeasurements(database)).toMatchObject([{ id: weighIn.id }]);
});

it('removes only the imported measurements on undo', async () => {
  const result = await importText(database, buildHourlyCsv(600));
  await saveWeighIn();

  await undoImport(database, result);

  expect(await listMeasurements(database)).toMatchObject([{ id: weighIn.id }]);
});

it('imports a file again after an undo', async () => {
  await undoImport(database, await importText(database, WITHINGS_POUNDS_CSV));

  await importText(database, WITHINGS_POUNDS_CSV);

  expect(await listMeasurements(database)).toHaveLength(6);
});
