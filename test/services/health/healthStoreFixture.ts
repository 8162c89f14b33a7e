import type { Transaction } from '@/services/database/Database';
import { updateHealthLink } from '@/services/database/healthLink';
import { insertMeasurement } from '@/services/database/measurements';
import { startHealthStoreWorker } from '@/services/health/startHealthStoreWorker';
import type { HealthMetricKey } from '@/types/healthStore';
import type { Measurement } from '@/types/measurement';

import { FakeHealthSink } from '../../../dev/fakes/FakeHealthSink';
import { buildMeasurement } from '../../support/builders';
import type { TestClient } from '../../support/TestClient';
import { alex, startSyncedClient } from '../sync/syncFixture';

const WORKER_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 60_000;

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date('2026-06-01T08:00:30.000Z'),
    doNotFake: ['nextTick', 'setImmediate'],
  });
});

afterEach(() => jest.useRealTimers());

export const waitForWorker = () => jest.advanceTimersByTimeAsync(WORKER_DELAY_MS);

export const waitForRetry = () => jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

export function buildCurrentMeasurement(overrides: Partial<Measurement> = {}, profile = alex) {
  return buildMeasurement(profile, { takenAt: new Date().toISOString(), ...overrides });
}

/** A signed-in client with the health store worker and a fake health store. */
export class HealthStoreClient {
  readonly sink = new FakeHealthSink();
  stopWorker: () => void;

  constructor(readonly client: TestClient) {
    this.sink.store.setState({ status: 'granted' });
  }

  async startWorker() {
    this.stopWorker = startHealthStoreWorker(this.client.session.database, this.sink);
    await waitForWorker();
  }

  /** Calls a storage function, then lets the worker process the change. */
  async write<Args extends unknown[]>(
    mutate: (transaction: Transaction, ...args: Args) => Promise<unknown>,
    ...args: Args
  ) {
    await this.client.write(mutate, ...args);
    await waitForWorker();
  }

  async sync() {
    await this.client.sync();
    await waitForWorker();
  }

  async addMeasurement(overrides: Partial<Measurement> = {}, profile = alex) {
    const measurement = buildCurrentMeasurement(overrides, profile);
    await this.write(insertMeasurement, measurement);
    return measurement;
  }

  addManualMeasurement(overrides: Partial<Measurement> = {}) {
    return this.addMeasurement({
      source: 'manual',
      scaleId: null,
      impedanceOhm: null,
      ...overrides,
    });
  }

  listValues(metricKey: HealthMetricKey) {
    const { samples } = this.sink.store.getState();
    return samples.filter((sample) => sample.metricKey === metricKey).map(({ value }) => value);
  }
}

export async function startHealthStoreClient({ enabled = true } = {}) {
  const { api, account, client } = await startSyncedClient();
  const phone = new HealthStoreClient(client);
  await phone.startWorker();
  await phone.write(updateHealthLink, { enabled });
  return { api, account, phone };
}
