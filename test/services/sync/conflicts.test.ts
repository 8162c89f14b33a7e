import { createGoal, getGoal } from '@/services/database/goals';
import {
  insertMeasurement,
  moveMeasurement,
  setMeasurementNote,
} from '@/services/database/measurements';
import { updateNotificationPrefs } from '@/services/database/notificationPrefs';
import { updateProfile } from '@/services/database/profiles';

import { buildGoal, buildMeasurement, buildProfile, buildReading } from '../../support/builders';
import { alex, priya, startSyncedClient } from './syncFixture';

const { id } = buildReading();
const weightOnly = { id, impedanceOhm: null };

it('merges edits that two phones made to different fields of a profile', async () => {
  const { account, client } = await startSyncedClient();
  account.saveRow('profile', alex.id, { ...alex, name: 'Alexander' });

  await client.write(updateProfile, alex.id, { name: alex.name, heightCm: 181 });
  await client.sync();

  expect(account.findRow('profile', alex.id)).toMatchObject({ name: 'Alexander', heightCm: 181 });
});

it('merges edits that two phones made to different notification prefs', async () => {
  const { account, client } = await startSyncedClient();
  const prefs = { reminderOn: true, reminderTime: '06:00', communityOn: true, goalOn: true };
  account.saveRow('notificationPrefs', account.id, prefs);

  await client.write(updateNotificationPrefs, { goalOn: false });
  await client.sync();

  expect(account.findRow('notificationPrefs')).toMatchObject({ ...prefs, goalOn: false });
});

it('adds only the missing impedance to a weigh-in that another phone saved first', async () => {
  const { account, client } = await startSyncedClient();
  account.saveRow('measurement', id, buildMeasurement(priya, { ...weightOnly, note: 'Hers' }));

  await client.write(insertMeasurement, buildMeasurement(alex, { id, impedanceOhm: 512 }));
  await client.sync();

  const expected = buildMeasurement(priya, { id, impedanceOhm: 512, note: 'Hers' });
  expect(account.listRows('measurement')).toMatchObject([expected]);
  expect(await client.listMeasurements()).toMatchObject([expected]);
});

it('keeps the impedance that another phone saved first', async () => {
  const { account, client } = await startSyncedClient();
  const serverRow = account.saveRow('measurement', id, buildMeasurement(alex, { id }));

  await client.write(insertMeasurement, buildMeasurement(alex, weightOnly));
  await client.sync();

  expect(account.listRows('measurement')).toEqual([serverRow]);
});

it('calculates added impedance for a profile that it has yet to pull', async () => {
  const { account, client } = await startSyncedClient();
  const sam = buildProfile({ name: 'Sam', heightCm: 190, isOwner: false });
  account.saveRow('profile', sam.id, sam);
  account.saveRow('measurement', id, buildMeasurement(sam, weightOnly));

  await client.write(insertMeasurement, buildMeasurement(alex, { id }));
  await client.sync();

  expect(account.listRows('measurement')).toMatchObject([buildMeasurement(sam, { id })]);
});

it('recalculates a moved measurement with the impedance that another phone added', async () => {
  const { account, client } = await startSyncedClient();
  await client.write(insertMeasurement, buildMeasurement(alex, weightOnly));
  await client.sync();
  account.saveRow('measurement', id, buildMeasurement(alex, { id }));

  await client.write(moveMeasurement, id, priya.id);
  await client.sync();

  expect(account.listRows('measurement')).toMatchObject([buildMeasurement(priya, { id })]);
});

it('drops the edit of a measurement that another phone deleted', async () => {
  const { account, client } = await startSyncedClient();
  await client.write(insertMeasurement, buildMeasurement(alex, { id }));
  await client.sync();
  account.deleteRow('measurement', id);

  await client.write(setMeasurementNote, id, 'Too late');
  await client.sync();

  expect(await client.listMeasurements()).toEqual([]);
  expect(client.syncStatus).toMatchObject({ pendingCount: 0, failedCount: 0 });
});

it('keeps the goal that reached the server last', async () => {
  const { account, client } = await startSyncedClient();
  const [otherGoal, ownGoal] = [buildGoal(alex), buildGoal(alex)];
  account.saveRow('goal', otherGoal.id, otherGoal);

  await client.write(createGoal, ownGoal);
  await client.sync();

  expect(account.listRows('goal')).toMatchObject([ownGoal]);
  expect(await client.read(getGoal, alex.id)).toMatchObject(ownGoal);
});
