import { createGoal, getGoal } from '@/services/database/goals';
import { getMeasurement } from '@/services/database/measurementQueries';
import { insertMeasurement, insertMeasurements } from '@/services/database/measurements';
import {
  createProfile,
  deleteProfile,
  listProfiles,
  listProfileSummaries,
  updateProfile,
} from '@/services/database/profiles';

import { buildGoal, buildMeasurement, buildProfile } from '../../support/builders';
import { openTestDatabase } from '../../support/openTestDatabase';

const alex = buildProfile({ createdAt: '2026-03-01T00:00:00.000Z' });
const priya = buildProfile({ name: 'Priya', createdAt: '2026-02-01T00:00:00.000Z' });
const child = buildProfile({ name: 'Mia', birthDate: '2018-01-01', heightCm: 128 });

it('lists the first profile as the owner, then the others by creation time', async () => {
  const database = await openTestDatabase([alex, priya, child]);

  expect(await database.read(listProfiles)).toMatchObject([
    { name: 'Alex', isOwner: true },
    { name: 'Mia', isOwner: false },
    { name: 'Priya', isOwner: false },
  ]);
});

it('refuses a 17th profile', async () => {
  const database = await openTestDatabase(Array.from({ length: 16 }, () => buildProfile()));

  const creation = database.write((transaction) => createProfile(transaction, buildProfile()));

  await expect(creation).rejects.toThrow('at most 16 profiles');
});

it('summarizes each profile with its latest weight', async () => {
  const database = await openTestDatabase([alex, priya]);
  await database.write((transaction) =>
    insertMeasurements(transaction, [
      buildMeasurement(alex, { weightKg: 71, takenAt: '2026-05-02T07:00:00.000Z' }),
      buildMeasurement(alex, { weightKg: 75, takenAt: '2026-05-01T07:00:00.000Z' }),
    ]),
  );

  expect(await database.read(listProfileSummaries)).toMatchObject([
    { id: alex.id, lastWeightKg: 71, lastTakenAt: '2026-05-02T07:00:00.000Z' },
    { id: priya.id, lastWeightKg: null, lastTakenAt: null },
  ]);
});

it('keeps the BMI of old measurements when a child grows', async () => {
  const database = await openTestDatabase([alex, child]);
  const measurement = buildMeasurement(child, { weightKg: 25.5 });
  await database.write((transaction) => insertMeasurement(transaction, measurement));

  await database.write((transaction) => updateProfile(transaction, child.id, { heightCm: 134 }));

  const storedMeasurement = await database.read((reader) => getMeasurement(reader, measurement.id));
  expect(storedMeasurement?.bmi).toBe(15.6);
});

it('hides the measurements and the goal of a deleted profile', async () => {
  const database = await openTestDatabase([alex, priya]);
  const measurement = buildMeasurement(priya);

  await database.write(async (transaction) => {
    await insertMeasurement(transaction, measurement);
    await createGoal(transaction, buildGoal(priya));
    await deleteProfile(transaction, priya.id);
  });

  expect(await database.read((reader) => getMeasurement(reader, measurement.id))).toBeNull();
  expect(await database.read((reader) => getGoal(reader, priya.id))).toBeNull();
});

it('refuses to delete the owner', async () => {
  const database = await openTestDatabase([alex]);

  const deletion = database.write((transaction) => deleteProfile(transaction, alex.id));

  await expect(deletion).rejects.toThrow('is the owner');
});
