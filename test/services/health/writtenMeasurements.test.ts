import { updateHealthLink } from '@/services/database/healthLink';
import { setMeasurementNote } from '@/services/database/measurements';

import { createSeededApi, EMAIL, priya, startClient } from '../sync/syncFixture';
import {
  buildCurrentMeasurement,
  HealthStoreClient,
  startHealthStoreClient,
} from './healthStoreFixture';

it('writes the weight and body fat of the owner', async () => {
  const { phone } = await startHealthStoreClient();

  await phone.addMeasurement({ weightKg: 72.4, fatPct: 21.5 });

  expect(phone.listValues('weightKg')).toEqual([72.4]);
  expect(phone.listValues('fatPct')).toEqual([21.5]);
});

it('writes no body fat without impedance', async () => {
  const { phone } = await startHealthStoreClient();

  await phone.addMeasurement({ impedanceOhm: null });

  expect(phone.sink.store.getState().samples).toMatchObject([{ metricKey: 'weightKg' }]);
});

it('writes while the server is unreachable', async () => {
  const { api, phone } = await startHealthStoreClient();
  api.setOffline(true);

  await phone.addMeasurement({ weightKg: 72.4 });

  expect(phone.listValues('weightKg')).toEqual([72.4]);
});

it('writes a new measurement pulled from another phone', async () => {
  const { account, phone } = await startHealthStoreClient();
  const measurement = buildCurrentMeasurement({ weightKg: 71 });
  account.saveRow('measurement', measurement.id, measurement);

  await phone.sync();

  expect(phone.listValues('weightKg')).toEqual([71]);
});

it('writes a manual measurement dated to the minute in which the link was enabled', async () => {
  const { phone } = await startHealthStoreClient();

  await phone.addManualMeasurement({ weightKg: 79, takenAt: '2026-06-01T08:00:00.000Z' });

  expect(phone.listValues('weightKg')).toEqual([79]);
});

it('syncs the time of the last write', async () => {
  const { account, phone } = await startHealthStoreClient();

  await phone.addMeasurement();
  const writtenAt = new Date().toISOString();
  await phone.sync();

  expect(account.findRow('healthLink').lastWrittenAt).toBe(writtenAt);
});

it('ignores a measurement of a family member', async () => {
  const { phone } = await startHealthStoreClient();

  await phone.addMeasurement({}, priya);

  expect(phone.listValues('weightKg')).toEqual([]);
});

it('ignores an imported measurement', async () => {
  const { phone } = await startHealthStoreClient();

  await phone.addMeasurement({ source: 'import' });

  expect(phone.listValues('weightKg')).toEqual([]);
});

it('ignores a measurement after the link is disabled', async () => {
  const { phone } = await startHealthStoreClient();
  await phone.write(updateHealthLink, { enabled: false });

  await phone.addMeasurement();

  expect(phone.listValues('weightKg')).toEqual([]);
});

it('ignores a measurement taken before the link was enabled, also when it changes later', async () => {
  const { phone } = await startHealthStoreClient({ enabled: false });
  const { id } = await phone.addMeasurement();
  await phone.write(updateHealthLink, { enabled: true });

  await phone.write(setMeasurementNote, id, 'After a run');

  expect(phone.listValues('weightKg')).toEqual([]);
});

it('ignores the history that a new phone restores with an enabled link', async () => {
  const { api, account } = createSeededApi();
  const restoredRow = buildCurrentMeasurement({
    weightKg: 75,
    takenAt: '2026-05-31T08:00:00.000Z',
  });
  account.saveRow('healthLink', account.id, { enabled: true, lastWrittenAt: null });
  account.saveRow('measurement', restoredRow.id, restoredRow);
  const phone = new HealthStoreClient(await startClient(api));
  await phone.client.signIn(EMAIL);
  await phone.sync();
  await phone.startWorker();

  await phone.addMeasurement({ weightKg: 72.4 });

  expect(phone.listValues('weightKg')).toEqual([72.4]);
});
