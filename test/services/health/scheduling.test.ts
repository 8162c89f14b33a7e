import { listHealthQueueEntries } from '@/services/database/healthStoreQueue';
import {
  deleteMeasurement,
  insertMeasurement,
  insertMeasurements,
} from '@/services/database/measurements';

import { priya } from '../sync/syncFixture';
import {
  buildCurrentMeasurement,
  startHealthStoreClient,
  waitForRetry,
  waitForWorker,
} from './healthStoreFixture';

it('commits a measurement before it calls the health store', async () => {
  const { phone } = await startHealthStoreClient();
  const getAccess = jest.spyOn(phone.sink, 'getAccess');

  await phone.client.write(insertMeasurement, buildCurrentMeasurement());

  expect(await phone.client.listMeasurements()).toHaveLength(1);
  expect(getAccess).not.toHaveBeenCalled();
});

it('keeps no queue entry for a written or an ignored measurement', async () => {
  const { phone } = await startHealthStoreClient();

  await phone.addMeasurement();
  await phone.addMeasurement({}, priya);

  expect(await phone.client.read(listHealthQueueEntries, 0)).toEqual([]);
});

it('processes a queue that is longer than one page', async () => {
  const { phone } = await startHealthStoreClient();

  await phone.write(
    insertMeasurements,
    Array.from({ length: 150 }, () => buildCurrentMeasurement()),
  );

  expect(phone.listValues('weightKg')).toHaveLength(150);
});

it('retries a failed write', async () => {
  const { phone } = await startHealthStoreClient();
  phone.sink.store.setState({ isFailing: true });
  await phone.addMeasurement({ weightKg: 72.4 });
  phone.sink.store.setState({ isFailing: false });

  await waitForRetry();

  expect(phone.listValues('weightKg')).toEqual([72.4]);
});

it('retries a failed deletion', async () => {
  const { phone } = await startHealthStoreClient();
  const { id } = await phone.addMeasurement();
  phone.sink.store.setState({ isFailing: true });
  await phone.write(deleteMeasurement, id);
  phone.sink.store.setState({ isFailing: false });

  await waitForRetry();

  expect(phone.listValues('weightKg')).toEqual([]);
});

it('retries when the access check fails', async () => {
  const { phone } = await startHealthStoreClient();
  jest.spyOn(phone.sink, 'getAccess').mockRejectedValueOnce(new Error('Service is updating'));
  await phone.addMeasurement({ weightKg: 72.4 });

  await waitForRetry();

  expect(phone.listValues('weightKg')).toEqual([72.4]);
});

it('retries a failed write after a restart', async () => {
  const { phone } = await startHealthStoreClient();
  phone.sink.store.setState({ isFailing: true });
  await phone.addMeasurement({ weightKg: 72.4 });
  phone.stopWorker();
  phone.sink.store.setState({ isFailing: false });

  await phone.client.restart();
  await phone.startWorker();

  expect(phone.listValues('weightKg')).toEqual([72.4]);
});

it('writes later measurements when an earlier one fails', async () => {
  const { phone } = await startHealthStoreClient();
  jest.spyOn(phone.sink, 'writeSample').mockRejectedValueOnce(new Error('Invalid record'));

  await phone.write(
    insertMeasurements,
    [70, 71].map((weightKg) => buildCurrentMeasurement({ weightKg })),
  );

  expect(phone.listValues('weightKg')).toEqual([71]);
});

it('does not retry after the worker is stopped', async () => {
  const { phone } = await startHealthStoreClient();
  phone.sink.store.setState({ isFailing: true });
  await phone.addMeasurement();
  phone.sink.store.setState({ isFailing: false });

  phone.stopWorker();
  await waitForRetry();

  expect(phone.listValues('weightKg')).toEqual([]);
});

it('writes a measurement taken without access once access is granted', async () => {
  const { phone } = await startHealthStoreClient();
  phone.sink.store.setState({ status: 'denied' });
  await phone.addMeasurement({ weightKg: 72.4 });

  phone.sink.store.setState({ status: 'granted' });
  await waitForWorker();

  expect(phone.listValues('weightKg')).toEqual([72.4]);
});

it('writes only the weight when body fat is denied', async () => {
  const { phone } = await startHealthStoreClient();
  phone.sink.store.setState({ isBodyFatDenied: true });
  const writeSample = jest.spyOn(phone.sink, 'writeSample');

  await phone.addMeasurement();

  expect(writeSample.mock.calls).toMatchObject([[{ metricKey: 'weightKg' }]]);
});

it('deletes a body fat sample when its revoked permission is granted again', async () => {
  const { phone } = await startHealthStoreClient();
  const { id } = await phone.addMeasurement();
  phone.sink.store.setState({ isBodyFatDenied: true });
  await phone.write(deleteMeasurement, id);

  phone.sink.store.setState({ isBodyFatDenied: false });
  await waitForWorker();

  expect(phone.listValues('fatPct')).toEqual([]);
});
