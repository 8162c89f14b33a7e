import { deleteMeasurement, insertMeasurement } from '@/services/database/measurements';
import { getPairedScale } from '@/services/database/pairedScale';
import { MEASUREMENTS_TABLE } from '@/services/database/tableNames';
import {
  insertUnassignedReading,
  listUnassignedReadings,
} from '@/services/database/unassignedReadings';

import { buildMeasurement, buildReading, buildScale } from '../../support/builders';
import { alex, createSeededApi, EMAIL, startClient, startSyncedClient } from './syncFixture';

const measurement = buildMeasurement(alex);

describe('restore', () => {
  /** Restores the first of three pages, and fails at the second. */
  async function interruptRestore() {
    const { api, account } = createSeededApi();
    for (let index = 0; index < 2500; index += 1) {
      const row = buildMeasurement(alex);
      account.saveRow('measurement', row.id, row);
    }
    const client = await startClient(api);
    const pausedRequest = api.pauseNextRequest('GET /changes');
    await client.signIn(EMAIL);
    const resumeRequest = await pausedRequest;
    api.setOffline(true);
    resumeRequest();
    await client.sync();
    return { api, client };
  }

  it('reports its progress', async () => {
    const { client } = await interruptRestore();

    expect(client.syncStatus.isRestoreComplete).toBe(false);
    expect(client.syncStatus.restoreProgress).toBeCloseTo(0.4);
  });

  it('resumes after a restart without repeating a page', async () => {
    const { api, client } = await interruptRestore();
    api.setOffline(false);

    await client.restart();
    await client.sync();

    const pulls = api.requests.filter(({ endpoint }) => endpoint === 'GET /changes');
    expect(pulls.slice(0, 3).map(({ query }) => query.cursor)).toEqual(['0', '1000', '2000']);
    expect(await client.listMeasurements()).toHaveLength(2500);
    expect(client.syncStatus.isRestoreComplete).toBe(true);
  });
});

it('notifies subscribers of the tables that a pull changed', async () => {
  const { account, client } = await startSyncedClient();
  const listener = jest.fn();
  client.session.database.subscribe(listener);
  account.saveRow('measurement', measurement.id, measurement);

  await client.sync();

  expect(listener.mock.calls).toEqual([[new Set([MEASUREMENTS_TABLE])]]);
});

it('notifies no subscriber of a pull that changes nothing', async () => {
  const { account, client } = await startSyncedClient();
  const listener = jest.fn();
  client.session.database.subscribe(listener);
  account.deleteRow('measurement', measurement.id);

  await client.sync();

  expect(listener).not.toHaveBeenCalled();
});

it('reports no sync status after a pull that changes nothing', async () => {
  const { account, client } = await startSyncedClient();
  const reportCount = client.reports.length;
  account.deleteRow('measurement', measurement.id);

  await client.sync();

  expect(client.reports).toHaveLength(reportCount);
});

it('pulls a change that another phone made just before its own upload', async () => {
  const { account, client } = await startSyncedClient();
  account.saveRow('measurement', measurement.id, measurement);

  await client.write(insertMeasurement, buildMeasurement(alex));
  await client.sync();

  expect(await client.listMeasurements()).toHaveLength(2);
});

it('does not save a weigh-in whose tombstone it has pulled', async () => {
  const { account, client } = await startSyncedClient();
  account.deleteRow('measurement', measurement.id);
  await client.sync();

  expect(await client.write(insertMeasurement, measurement)).toBe(false);
});

it('does not restore a measurement that was deleted during the pull', async () => {
  const { api, account, client } = await startSyncedClient();
  account.saveRow('measurement', measurement.id, measurement);
  await client.sync();
  account.saveRow('measurement', measurement.id, { ...measurement, note: 'Edited elsewhere' });
  const pausedRequest = api.pauseNextRequest('GET /changes');
  const attempt = client.sync();
  const resumeRequest = await pausedRequest;

  await client.write(deleteMeasurement, measurement.id);
  api.setOffline(true);
  resumeRequest();
  await attempt;

  expect(await client.listMeasurements()).toEqual([]);
  expect(client.syncStatus.pendingCount).toBe(1);
});

it('merges an unassigned reading into the measurement that another phone made of it', async () => {
  const { account, client } = await startSyncedClient();
  const reading = buildReading({ impedanceOhm: 512 });
  await client.write(insertUnassignedReading, reading, new Date());
  const weightOnly = buildMeasurement(alex, { ...reading, impedanceOhm: null });
  account.saveRow('measurement', reading.id, weightOnly);

  await client.sync();

  expect(await client.read(listUnassignedReadings, new Date())).toEqual([]);
  expect(await client.listMeasurements()).toMatchObject([buildMeasurement(alex, reading)]);
});

it('pairs the scale that another phone paired', async () => {
  const { account, client } = await startSyncedClient();
  account.saveRow('scale', account.id, buildScale());

  await client.sync();

  expect(await client.read(getPairedScale)).toEqual(buildScale());
});

it('unpairs the scale that another phone unpaired', async () => {
  const { account, client } = await startSyncedClient();
  account.saveRow('scale', account.id, buildScale());
  await client.sync();
  account.deleteRow('scale', account.id);

  await client.sync();

  expect(await client.read(getPairedScale)).toBeNull();
});
