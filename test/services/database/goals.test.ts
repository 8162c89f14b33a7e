import { createGoal, deleteGoal, getGoal, updateGoal } from '@/services/database/goals';

import { buildGoal, buildProfile } from '../../support/builders';
import { openTestDatabase } from '../../support/openTestDatabase';

const alex = buildProfile();
const priya = buildProfile({ name: 'Priya' });
const goal = buildGoal(alex);
const newGoal = buildGoal(alex, { targetKg: 68 });

let database;

const readGoal = () => database.read((reader) => getGoal(reader, alex.id));

beforeEach(async () => {
  database = await openTestDatabase([alex, priya]);
  await database.write((transaction) => createGoal(transaction, goal));
});

it("replaces the profile's previous goal", async () => {
  await database.write((transaction) => createGoal(transaction, newGoal));

  expect(await readGoal()).toMatchObject(newGoal);
});

it("keeps another profile's goal", async () => {
  await database.write((transaction) => createGoal(transaction, buildGoal(priya)));

  expect(await readGoal()).toMatchObject(goal);
});

it('keeps the start when only the target date changes', async () => {
  const changes = { targetDate: '2026-12-01' };

  await database.write((transaction) => updateGoal(transaction, goal.id, changes));

  expect(await readGoal()).toMatchObject({ ...goal, ...changes });
});

it('does not restore the previous goal when its replacement is deleted', async () => {
  await database.write((transaction) => createGoal(transaction, newGoal));

  await database.write((transaction) => deleteGoal(transaction, newGoal.id));

  expect(await readGoal()).toBeNull();
});
