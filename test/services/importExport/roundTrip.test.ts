import fc from 'fast-check';
import Papa from 'papaparse';

import { INDEX_KEYS } from '@/constants/metrics';
import type { Database } from '@/services/database/Database';
import { insertMeasurement } from '@/services/database/measurements';
import { listProfiles } from '@/services/database/profiles';
import { createCsvExport } from '@/services/importExport/exportHistory';
import { undoImport } from '@/services/importExport/importHistory';
import type { Measurement } from '@/types/measurement';
import type { Profile } from '@/types/profile';

import { buildMeasurement, buildProfile } from '../../support/builders';
import { openTestDatabase } from '../../support/openTestDatabase';
import { importText, listMeasurements } from './importFixture';

const owner = buildProfile();

async function exportCsv(profiles: Profile[], measurements: Measurement[]) {
  const database = await openTestDatabase(profiles, measurements);
  return (await createCsvExport(database, profiles, null)).content;
}

async function importIntoEmptyAccount(text: string) {
  const database = await openTestDatabase([owner]);
  await importText(database, text);
  return listMeasurements(database);
}

const noteArbitrary = fc
  .string({ unit: fc.constantFrom(...'=+-@\'",;\t\n aé😀', 'null'), maxLength: 8 })
  .map((note) => note.trim() || null);
const indexArbitrary = fc.option(fc.integer({ min: 0, max: 1000 }).map((tenths) => tenths / 10));
const valuesArbitrary = fc.record({
  takenAt: fc
    .integer({ min: Date.UTC(1990, 0), max: Date.UTC(2026, 0) })
    .map((epochMs) => new Date(epochMs).toISOString()),
  utcOffsetMinutes: fc.integer({ min: -1080, max: 1080 }),
  weightKg: fc.integer({ min: 300, max: 25_000 }).map((hundredths) => hundredths / 100),
  impedanceOhm: fc.option(fc.integer({ min: 0, max: 65_535 })),
  scaleId: fc.constantFrom(null, 'C8:47:8C:12:34:56'),
  note: noteArbitrary,
  ...Object.fromEntries(INDEX_KEYS.map((key) => [key, indexArbitrary])),
});

it('restores every value of any measurements', async () => {
  const historyArbitrary = fc.uniqueArray(valuesArbitrary, {
    minLength: 1,
    maxLength: 40,
    size: 'max',
    selector: ({ takenAt }) => takenAt,
  });
  const property = fc.asyncProperty(historyArbitrary, async (history) => {
    const measurements = history
      .map((values) => buildMeasurement(owner, values))
      .sort((a, b) => a.takenAt.localeCompare(b.takenAt));

    const restoredMeasurements = await importIntoEmptyAccount(
      await exportCsv([owner], measurements),
    );

    expect(restoredMeasurements).toMatchObject(
      measurements.map((row) => ({ ...row, id: expect.any(String), source: 'import' })),
    );
  });

  await fc.assert(property, { seed: 7, numRuns: 40 });
});

it('restores two measurements with the same minute and weight', async () => {
  const times = ['2025-05-04T07:10:05.000Z', '2025-05-04T07:10:50.000Z'];
  const text = await exportCsv(
    [owner],
    times.map((takenAt) => buildMeasurement(owner, { takenAt })),
  );

  expect(await importIntoEmptyAccount(text)).toHaveLength(2);
});

it.each(['21:05:00', '9:05:00 PM'])(
  'keeps the times of day when one is written as %s',
  async (timeText) => {
    const times = ['2025-05-04T06:45:10.000Z', '2025-05-04T21:05:00.000Z'];
    const text = await exportCsv(
      [owner],
      times.map((takenAt) => buildMeasurement(owner, { takenAt })),
    );

    const restoredMeasurements = await importIntoEmptyAccount(text.replace('21:05:00', timeText));

    expect(restoredMeasurements.map(({ takenAt }) => takenAt)).toEqual(times);
  },
);

it.each(['=1+1', '+1', '-2 kg', '@home'])('exports the name and note %s as text', async (text) => {
  const profile = buildProfile({ name: text });

  const csv = await exportCsv([profile], [buildMeasurement(profile, { note: text })]);

  expect(Papa.parse(csv, { header: true }).data[0]).toMatchObject({
    Profile: `'${text}`,
    Note: `'${text}`,
  });
});

it('does not merge two profiles with the same name', async () => {
  const profiles = [owner, buildProfile({ birthDate: '2015-02-03' })];
  const text = await exportCsv(
    profiles,
    profiles.map((profile) => buildMeasurement(profile)),
  );

  const restoredMeasurements = await importIntoEmptyAccount(text);

  expect(new Set(restoredMeasurements.map(({ profileId }) => profileId)).size).toBe(2);
});

describe('a family file', () => {
  const childInput = {
    name: '=Mia',
    sex: 'female',
    birthDate: '2018-06-01',
    heightCm: 128,
  } as const;
  let database: Database;
  let importResult;

  beforeEach(async () => {
    const profiles = [owner, buildProfile(childInput)];
    const text = await exportCsv(
      profiles,
      profiles.map((profile) => buildMeasurement(profile)),
    );
    database = await openTestDatabase([owner]);
    importResult = await importText(database, text);
  });

  it('creates the missing profile', async () => {
    expect(await database.read(listProfiles)).toMatchObject([{ id: owner.id }, childInput]);
  });

  it('deletes the created profile on undo', async () => {
    await undoImport(database, importResult);

    expect(await database.read(listProfiles)).toMatchObject([{ id: owner.id }]);
  });

  it('keeps the created profile on undo if it has a newer weigh-in', async () => {
    const [, child] = await database.read(listProfiles);
    await database.write((transaction) => insertMeasurement(transaction, buildMeasurement(child)));

    await undoImport(database, importResult);

    expect(await listMeasurements(database)).toMatchObject([{ profileId: child.id }]);
  });
});
