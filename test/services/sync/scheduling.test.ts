import { insertMeasurement } from '@/services/database/measurements';
import { getRetryDelayMs } from '@/services/sync/getRetryDelayMs';

import { buildMeasurement } from '../../support/builders';
import { alex, runOffline, startSyncedClient } from './syncFixture';

const measurement = buildMeasurement(alex);

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('doubles the retry delay up to a minute', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);

  expect([1, 2, 3, 7, 2000].map(getRetryDelayMs)).toEqual([1000, 2000, 4000, 60_000, 60_000]);
});

it('shortens the retry delay by random jitter', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0.5);

  expect(getRetryDelayMs(3)).toBe(3000);
});

it('retries a failed upload only after the backoff delay', async () => {
  const { api, account, client } = await startSyncedClient();
  api.failNextRequest('PUT /measurements');
  await client.write(insertMeasurement, measurement);

  await jest.advanceTimersByTimeAsync(499);
  expect(api.requests).toHaveLength(1);

  await jest.advanceTimersByTimeAsync(501);
  expect(account.listRows('measurement')).toHaveLength(1);
});

it('backs off after a failure that follows a successful upload', async () => {
  const { api, client } = await startSyncedClient();
  api.failNextRequest('GET /changes');

  await client.write(insertMeasurement, measurement);
  await jest.advanceTimersByTimeAsync(499);

  expect(api.requests).toHaveLength(2);
});

it('cancels the backoff timer on requestSync', async () => {
  const { api, client } = await startSyncedClient();
  await runOffline(api, client, () => client.write(insertMeasurement, measurement));

  await client.sync();
  api.requests.length = 0;
  await jest.advanceTimersByTimeAsync(10_000);

  expect(api.requests).toEqual([]);
});

it('sends a write made during a pull without waiting for a timer', async () => {
  const { api, account, client } = await startSyncedClient();
  const pausedRequest = api.pauseNextRequest('GET /changes');
  void client.sync();
  const resumeRequest = await pausedRequest;

  await client.write(insertMeasurement, measurement);
  resumeRequest();
  await jest.advanceTimersByTimeAsync(0);

  expect(account.listRows('measurement')).toHaveLength(1);
});

it('reports the server as unreachable when an upload has no response for 10 seconds', async () => {
  const { api, client } = await startSyncedClient();
  void api.pauseNextRequest('PUT /measurements');
  await client.write(insertMeasurement, measurement);

  await jest.advanceTimersByTimeAsync(9_999);
  expect(client.syncStatus).toMatchObject({ isServerReachable: true, pendingCount: 1 });

  await jest.advanceTimersByTimeAsync(1);
  expect(client.syncStatus).toMatchObject({ isServerReachable: false, pendingCount: 1 });
});

it('pulls every 30 seconds', async () => {
  const { api } = await startSyncedClient();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(api.requests.map(({ endpoint }) => endpoint)).toEqual(['GET /changes', 'GET /changes']);
});

it('leaves no timer after dispose', async () => {
  const { client } = await startSyncedClient();

  await client.sessionManager.dispose();

  expect(jest.getTimerCount()).toBe(0);
});
