import { setImmediate as flushPromises } from 'node:timers/promises';

import { createGoal } from '@/services/database/goals';
import { updateHealthLink } from '@/services/database/healthLink';
import { getMeasurement } from '@/services/database/measurementQueries';
import {
  deleteMeasurement,
  insertMeasurement,
  insertMeasurements,
  moveMeasurement,
  setMeasurementNote,
} from '@/services/database/measurements';
import { updateNotificationPrefs } from '@/services/database/notificationPrefs';
import { setPairedScale } from '@/services/database/pairedScale';
import { createProfile, deleteProfile } from '@/services/database/profiles';

import { buildGoal, buildMeasurement, buildProfile, buildScale } from '../../support/builders';
import { alex, listWriteEndpoints, priya, runOffline, startSyncedClient } from './syncFixture';

const measurement = buildMeasurement(alex);

it('sends a local write without requestSync', async () => {
  const { api, client } = await startSyncedClient();

  await client.write(insertMeasurement, measurement);
  await flushPromises();

  expect(api.requests).toMatchObject([
    { endpoint: `PUT /measurements/${measurement.id}`, body: { weightKg: 72.4, baseRevision: 0 } },
    { endpoint: 'GET /changes' },
  ]);
});

it('keeps a measurement pending while offline', async () => {
  const { api, client } = await startSyncedClient();

  await runOffline(api, client, () => client.write(insertMeasurement, measurement));

  expect(await client.read(getMeasurement, measurement.id)).toMatchObject({ syncState: 'pending' });
  expect(client.syncStatus).toMatchObject({ pendingCount: 1, isServerReachable: false });
});

it('marks a measurement synced once the server has it', async () => {
  const { api, account, client } = await startSyncedClient();
  await runOffline(api, client, () => client.write(insertMeasurement, measurement));

  await client.sync();

  expect(account.listRows('measurement')).toMatchObject([measurement]);
  expect(await client.read(getMeasurement, measurement.id)).toMatchObject({ syncState: 'synced' });
  expect(client.syncStatus).toMatchObject({ pendingCount: 0, isServerReachable: true });
});

it('uploads 2,001 rows in five requests', async () => {
  const { api, account, client } = await startSyncedClient();
  const backlog = Array.from({ length: 2001 }, () => buildMeasurement(alex));
  await runOffline(api, client, () => client.write(insertMeasurements, backlog));

  await client.sync();

  expect(account.listRows('measurement')).toHaveLength(2001);
  expect(listWriteEndpoints(api)).toHaveLength(5);
});

it('does not download the rows that it has uploaded', async () => {
  const { api, account, client } = await startSyncedClient();
  const backlog = [measurement, buildMeasurement(priya)];
  await runOffline(api, client, () => client.write(insertMeasurements, backlog));

  await client.sync();

  expect(api.requests).toMatchObject([
    { endpoint: 'POST /measurements/batch' },
    { endpoint: 'GET /changes', query: { cursor: String(account.revision) } },
  ]);
});

it('sends a row with several entries once per batch', async () => {
  const { api, client } = await startSyncedClient();
  const otherMeasurement = buildMeasurement(priya);
  await runOffline(api, client, async () => {
    await client.write(insertMeasurements, [measurement, otherMeasurement]);
    await client.write(setMeasurementNote, measurement.id, 'After a run');
  });

  await client.sync();

  expect(api.requests[0].body).toMatchObject({
    items: [
      { id: measurement.id, measurement: { note: 'After a run' } },
      { id: otherMeasurement.id },
    ],
  });
});

it('sends a new profile before the move that names it', async () => {
  const { api, account, client } = await startSyncedClient();
  const sam = buildProfile({ name: 'Sam' });
  await runOffline(api, client, async () => {
    await client.write(insertMeasurement, measurement);
    await client.write(createProfile, sam);
    await client.write(moveMeasurement, measurement.id, sam.id);
  });

  await client.sync();

  const putMeasurement = `PUT /measurements/${measurement.id}`;
  expect(listWriteEndpoints(api)).toEqual([
    putMeasurement,
    `PUT /profiles/${sam.id}`,
    putMeasurement,
  ]);
  expect(account.listRows('measurement')).toMatchObject([{ profileId: sam.id }]);
});

it('keeps a measurement that was moved before its old profile was deleted', async () => {
  const { api, account, client } = await startSyncedClient();
  const { id } = account.saveRow('measurement', measurement.id, {
    ...measurement,
    profileId: priya.id,
  });
  await client.sync();
  await runOffline(api, client, async () => {
    await client.write(moveMeasurement, id, alex.id);
    await client.write(deleteProfile, priya.id);
    await client.write(setMeasurementNote, id, 'Mine');
  });

  await client.sync();

  expect(account.listRows('measurement')).toMatchObject([{ id, profileId: alex.id, note: 'Mine' }]);
});

it('keeps an edit made while the row is being sent', async () => {
  const { api, account, client } = await startSyncedClient();
  const pausedRequest = api.pauseNextRequest('PUT /measurements');
  await client.write(insertMeasurement, measurement);
  const resumeRequest = await pausedRequest;

  await client.write(setMeasurementNote, measurement.id, 'Edited');
  resumeRequest();
  await client.sync();

  expect(account.listRows('measurement')).toMatchObject([{ note: 'Edited' }]);
  expect(await client.listMeasurements()).toMatchObject([{ note: 'Edited', syncState: 'synced' }]);
});

it('keeps a deletion made while the row is being sent', async () => {
  const { api, account, client } = await startSyncedClient();
  const pausedRequest = api.pauseNextRequest('PUT /measurements');
  await client.write(insertMeasurement, measurement);
  const resumeRequest = await pausedRequest;

  await client.write(deleteMeasurement, measurement.id);
  resumeRequest();
  await client.sync();

  expect(account.listRows('measurement')).toEqual([]);
  expect(await client.listMeasurements()).toEqual([]);
});

it('sends one request at a time', async () => {
  const { api, client } = await startSyncedClient();
  const pausedRequest = api.pauseNextRequest('PUT /measurements');
  await client.write(insertMeasurement, measurement);
  const resumeRequest = await pausedRequest;

  void client.sync();
  await client.write(insertMeasurement, buildMeasurement(priya));
  await flushPromises();

  expect(api.requests).toHaveLength(1);
  resumeRequest();
});

it.each([
  ['goal', createGoal, buildGoal(alex)],
  ['scale', setPairedScale, buildScale()],
  ['notificationPrefs', updateNotificationPrefs, { reminderOn: true, reminderTime: '06:45' }],
  ['healthLink', updateHealthLink, { enabled: true }],
])('uploads the %s', async (entity, saveRow, row) => {
  const { account, client } = await startSyncedClient();

  await client.write(saveRow, row);
  await client.sync();

  expect(account.listRows(entity)).toMatchObject([row]);
});

it('unpairs the scale on the server', async () => {
  const { account, client } = await startSyncedClient();
  await client.write(setPairedScale, buildScale());
  await client.sync();

  await client.write(setPairedScale, null);
  await client.sync();

  expect(account.findRow('scale')).toBeNull();
});
