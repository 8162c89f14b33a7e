import { getMeasurement } from '@/services/database/measurementQueries';
import {
  deleteMeasurement,
  editManualMeasurement,
  insertMeasurement,
  insertMeasurements,
  setMeasurementNote,
} from '@/services/database/measurements';
import { retryFailedRow } from '@/services/database/outbox';
import { createProfile, deleteProfile } from '@/services/database/profiles';
import { MEASUREMENTS_TABLE, PROFILES_TABLE } from '@/services/database/tableNames';

import { buildMeasurement, buildProfile } from '../../support/builders';
import { alex, listWriteEndpoints, runOffline, startSyncedClient } from './syncFixture';

const measurement = buildMeasurement(alex);
const invalidMeasurement = buildMeasurement(alex, {
  source: 'manual',
  weightKg: 999,
  note: 'Typo',
});

it.each([500, 503, 408, 429])('keeps a row pending after status %i', async (status) => {
  const { api, client } = await startSyncedClient();
  await runOffline(api, client, () => client.write(insertMeasurement, measurement));
  api.failNextRequest('PUT /measurements', status);

  await client.sync();

  expect(await client.listMeasurements()).toMatchObject([{ syncState: 'pending' }]);
});

it('writes a row once when its response was lost', async () => {
  const { api, account, client } = await startSyncedClient();
  const expectedRevision = account.revision + 1;
  await runOffline(api, client, () => client.write(insertMeasurement, measurement));
  api.dropNextResponse('PUT /measurements');

  await client.sync();
  await client.sync();

  expect(account.listRows('measurement')).toMatchObject([{ revision: expectedRevision }]);
  expect(await client.listMeasurements()).toMatchObject([{ syncState: 'synced' }]);
});

it('marks a refused row failed with the error code', async () => {
  const { client } = await startSyncedClient();

  await client.write(insertMeasurement, invalidMeasurement);
  await client.sync();

  expect(await client.read(getMeasurement, invalidMeasurement.id)).toMatchObject({
    syncState: 'failed',
    syncError: 'invalid_request',
  });
  expect(client.syncStatus).toMatchObject({ pendingCount: 0, failedCount: 1 });
});

it('saves the other rows of a batch that has a refused row', async () => {
  const { account, client } = await startSyncedClient();

  await client.write(insertMeasurements, [invalidMeasurement, measurement]);
  await client.sync();

  expect(account.listRows('measurement')).toMatchObject([{ id: measurement.id }]);
});

it('sends a failed edit with a later one that another phone has also made', async () => {
  const { api, account, client } = await startSyncedClient();
  const manualMeasurement = buildMeasurement(alex, { source: 'manual' });
  await client.write(insertMeasurement, manualMeasurement);
  await client.sync();
  api.failNextRequest('PUT /measurements', 400, 'invalid_request');
  await client.write(editManualMeasurement, manualMeasurement.id, { weightKg: 80 });
  await client.sync();
  account.saveRow('measurement', manualMeasurement.id, { ...manualMeasurement, note: 'Same note' });

  await client.write(setMeasurementNote, manualMeasurement.id, 'Same note');
  await client.sync();

  expect(await client.listMeasurements()).toMatchObject([{ weightKg: 80, syncState: 'synced' }]);
});

describe('a failed row', () => {
  async function startClientWithFailedRow() {
    const fixture = await startSyncedClient();
    await fixture.client.write(insertMeasurement, invalidMeasurement);
    await fixture.client.sync();
    fixture.api.requests.length = 0;
    return fixture;
  }

  it('is skipped while the queue continues', async () => {
    const { api, client } = await startClientWithFailedRow();

    await client.write(insertMeasurement, measurement);
    await client.sync();

    expect(listWriteEndpoints(api)).toEqual([`PUT /measurements/${measurement.id}`]);
  });

  it('is sent again after retryFailedRow', async () => {
    const { api, client } = await startClientWithFailedRow();

    await client.write(retryFailedRow, MEASUREMENTS_TABLE, invalidMeasurement.id);
    await client.sync();

    expect(listWriteEndpoints(api)).toEqual([`PUT /measurements/${invalidMeasurement.id}`]);
  });

  it('is sent with a later edit, whose success clears the failure', async () => {
    const { account, client } = await startClientWithFailedRow();

    await client.write(editManualMeasurement, invalidMeasurement.id, { weightKg: 99 });
    await client.sync();

    expect(account.listRows('measurement')).toMatchObject([{ weightKg: 99, note: 'Typo' }]);
    expect(client.syncStatus).toMatchObject({ pendingCount: 0, failedCount: 0 });
  });

  it('is removed from the outbox when it is deleted', async () => {
    const { client } = await startClientWithFailedRow();

    await client.write(deleteMeasurement, invalidMeasurement.id);
    await client.sync();

    expect(client.syncStatus).toMatchObject({ pendingCount: 0, failedCount: 0 });
  });
});

describe('the measurement of a refused profile', () => {
  const sam = buildProfile({ name: 'Sam' });

  async function startClientWithRefusedProfile() {
    const { api, client } = await startSyncedClient();
    api.failNextRequest('PUT /profiles', 409, 'profile_limit_reached');
    await client.write(createProfile, sam);
    await client.write(insertMeasurement, buildMeasurement(sam));
    await client.sync();
    return client;
  }

  it('stays with that profile', async () => {
    const client = await startClientWithRefusedProfile();

    expect(await client.listMeasurements()).toMatchObject([
      { profileId: sam.id, syncState: 'failed' },
    ]);
  });

  it('syncs once the profile is accepted', async () => {
    const client = await startClientWithRefusedProfile();

    await client.write(retryFailedRow, PROFILES_TABLE, sam.id);
    await client.sync();

    expect(await client.listMeasurements()).toMatchObject([{ syncState: 'synced' }]);
  });

  it('is removed from the outbox when the profile is deleted', async () => {
    const client = await startClientWithRefusedProfile();

    await client.write(deleteProfile, sam.id);
    await client.sync();

    expect(client.syncStatus).toMatchObject({ pendingCount: 0, failedCount: 0 });
  });
});
