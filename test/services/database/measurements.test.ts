import { createGoal, getGoal } from '@/services/database/goals';
import {
  countMeasurements,
  getMeasurement,
  isKnownMeasurementId,
  selectMeasurements,
} from '@/services/database/measurementQueries';
import {
  addMeasurementImpedance,
  deleteMeasurement,
  deleteMeasurements,
  editManualMeasurement,
  insertMeasurement,
  insertMeasurements,
  moveMeasurement,
} from '@/services/database/measurements';

import { buildGoal, buildMeasurement, buildProfile, buildReading } from '../../support/builders';
import { openTestDatabase } from '../../support/openTestDatabase';

const alex = buildProfile({ heightCm: 180 });
const priya = buildProfile({ name: 'Priya', sex: 'female', heightCm: 165 });
const reading = buildReading({ weightKg: 72, impedanceOhm: 512 });
const { id } = reading;

let database;

beforeEach(async () => {
  database = await openTestDatabase([alex, priya]);
});

function insertAlexMeasurement(overrides = {}) {
  const measurement = buildMeasurement(alex, { ...reading, ...overrides });
  return database.write((transaction) => insertMeasurement(transaction, measurement));
}

const readMeasurement = () => database.read((reader) => getMeasurement(reader, id));
const countAlexMeasurements = () => database.read((reader) => countMeasurements(reader, alex.id));

it('gives a moved measurement the indices of a direct reading for its new profile', async () => {
  await insertAlexMeasurement();
  expect(await readMeasurement()).toMatchObject({ bmi: 22.2 });

  await database.write((transaction) => moveMeasurement(transaction, id, priya.id));

  expect(await readMeasurement()).toMatchObject({ ...buildMeasurement(priya, reading), bmi: 26.4 });
});

it("restores a profile's history and goal when a wrong measurement is moved out", async () => {
  const readAlexData = () =>
    database.read(async (reader) => ({
      measurements: await selectMeasurements(reader, 'profile_id = ?', [alex.id]),
      goal: await getGoal(reader, alex.id),
    }));
  await database.write(async (transaction) => {
    await insertMeasurement(transaction, buildMeasurement(alex, { weightKg: 74 }));
    await createGoal(transaction, buildGoal(alex));
  });
  const expected = await readAlexData();
  await insertAlexMeasurement({ weightKg: 73 });

  await database.write((transaction) => moveMeasurement(transaction, id, priya.id));

  expect(await readAlexData()).toEqual(expected);
});

it('keeps the composition values of an imported measurement when it is moved', async () => {
  await insertAlexMeasurement({ source: 'import', impedanceOhm: null, fatPct: 25, fatMassKg: 18 });

  await database.write((transaction) => moveMeasurement(transaction, id, priya.id));

  expect(await readMeasurement()).toMatchObject({ bmi: 26.4, fatPct: 25, fatMassKg: 18 });
});

it('calculates the composition when impedance arrives late', async () => {
  await insertAlexMeasurement({ impedanceOhm: null });

  await database.write((transaction) => addMeasurementImpedance(transaction, id, 512));

  expect(await readMeasurement()).toMatchObject(buildMeasurement(alex, reading));
});

it('never replaces a stored impedance', async () => {
  await insertAlexMeasurement();

  await database.write((transaction) => addMeasurementImpedance(transaction, id, 600));

  expect(await readMeasurement()).toMatchObject({ impedanceOhm: 512 });
});

it('recalculates BMI when a typed weight is edited', async () => {
  await insertAlexMeasurement({ source: 'manual', impedanceOhm: null });
  const changes = { weightKg: 81, takenAt: '2026-04-01T06:00:00.000Z' };

  await database.write((transaction) => editManualMeasurement(transaction, id, changes));

  expect(await readMeasurement()).toMatchObject({ ...changes, bmi: 25 });
});

it("refuses to edit the scale's weight", async () => {
  await insertAlexMeasurement();

  const edit = database.write((transaction) =>
    editManualMeasurement(transaction, id, { weightKg: 70 }),
  );

  await expect(edit).rejects.toThrow('source must be manual');
});

it('keeps the first of two measurements with the same id', async () => {
  await insertAlexMeasurement();

  expect(await insertAlexMeasurement({ takenAt: '2026-06-01T07:00:00.000Z' })).toBe(false);
  expect(await readMeasurement()).toMatchObject(reading);
});

it('reports a deleted id as known', async () => {
  await insertAlexMeasurement();

  await database.write((transaction) => deleteMeasurement(transaction, id));

  expect(await database.read((reader) => isKnownMeasurementId(reader, id))).toBe(true);
});

it('does not insert a deleted id again', async () => {
  await insertAlexMeasurement();
  await database.write((transaction) => deleteMeasurement(transaction, id));

  expect(await insertAlexMeasurement()).toBe(false);
  expect(await countAlexMeasurements()).toBe(0);
});

it("inserts and deletes more rows than SQLite's limit of parameters", async () => {
  const measurements = Array.from({ length: 33_000 }, () => buildMeasurement(alex));

  const ids = await database.write((transaction) => insertMeasurements(transaction, measurements));
  expect(await countAlexMeasurements()).toBe(33_000);

  await database.write((transaction) => deleteMeasurements(transaction, ids));
  expect(await countAlexMeasurements()).toBe(0);
});
