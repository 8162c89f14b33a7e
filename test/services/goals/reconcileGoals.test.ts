import { getGoal, updateGoal } from '@/services/database/goals';
import {
  deleteMeasurement,
  editManualMeasurement,
  insertMeasurement,
  moveMeasurement,
} from '@/services/database/measurements';
import { reconcileGoals } from '@/services/goals/reconcileGoals';
import { pullNextPage } from '@/services/sync/pullNextPage';
import type { Goal } from '@/types/goal';
import type { Measurement } from '@/types/measurement';

import type { FakeAccount } from '../../fakeApi/FakeAccount';
import type { FakeApi } from '../../fakeApi/FakeApi';
import { buildGoal, buildMeasurement } from '../../support/builders';
import type { TestClient } from '../../support/TestClient';
import {
  alex,
  EMAIL,
  listWriteEndpoints,
  priya,
  startClient,
  startSyncedClient,
} from '../sync/syncFixture';

const REACHED_AT = '2026-05-04T07:10:00.000Z';
const CHANGE_PAGE_SIZE = 1000;

let api: FakeApi;
let account: FakeAccount;
let client: TestClient;
let goal: Goal;

beforeEach(async () => {
  ({ api, account, client } = await startSyncedClient());
  goal = buildGoal(alex, { startKg: 80, targetKg: 70 });
  account.saveRow('goal', goal.id, goal);
  await client.sync();
  await client.write(reconcileGoals);
});

async function addMeasurement(overrides: Partial<Measurement> = {}) {
  const measurement = buildMeasurement(alex, {
    weightKg: 70,
    takenAt: REACHED_AT,
    source: 'manual',
    ...overrides,
  });
  await client.write(insertMeasurement, measurement);
  await client.sync();
  return measurement;
}

function addServerMeasurement(weightKg: number) {
  const measurement = buildMeasurement(alex, { weightKg, takenAt: REACHED_AT });
  account.saveRow('measurement', measurement.id, measurement);
}

function setServerReachedAt() {
  account.saveRow('goal', goal.id, { ...goal, reachedAt: REACHED_AT });
}

async function reconcileReachedAt(profile = alex) {
  await client.write(reconcileGoals);
  return (await client.read(getGoal, profile.id))?.reachedAt;
}

describe('reachedAt', () => {
  it('is the time of the first measurement that meets the target', async () => {
    await addMeasurement({ weightKg: 69, takenAt: '2026-05-09T07:00:00.000Z' });
    await addMeasurement({ weightKg: 70 });

    expect(await reconcileReachedAt()).toBe(REACHED_AT);
  });

  it.each<[string, Partial<Measurement>]>([
    ['above the target', { weightKg: 70.05 }],
    ['that was imported', { source: 'import' }],
    ['from before the goal', { takenAt: '2026-01-01T07:59:00.000Z' }],
  ])('ignores a measurement %s', async (_description, overrides) => {
    await addMeasurement(overrides);

    expect(await reconcileReachedAt()).toBeNull();
  });

  it.each([
    [58, null],
    [61, null],
    [64, REACHED_AT],
  ])('of a gain from 58 to 64 kg at %i kg is %p', async (weightKg, expectedReachedAt) => {
    const gainGoal = buildGoal(priya, { startKg: 58, targetKg: 64 });
    account.saveRow('goal', gainGoal.id, gainGoal);

    await addMeasurement({ profileId: priya.id, weightKg });

    expect(await reconcileReachedAt(priya)).toBe(expectedReachedAt);
  });

  it.each([
    ['deleted', (id: string) => client.write(deleteMeasurement, id)],
    ['moved', (id: string) => client.write(moveMeasurement, id, priya.id)],
    ['edited', (id: string) => client.write(editManualMeasurement, id, { weightKg: 76 })],
  ])('is cleared when its measurement is %s', async (_description, changeMeasurement) => {
    const { id } = await addMeasurement();
    await reconcileReachedAt();

    await changeMeasurement(id);

    expect(await reconcileReachedAt()).toBeNull();
  });
});

describe('with another phone', () => {
  it('uploads nothing after pulling a reached goal', async () => {
    addServerMeasurement(70);
    setServerReachedAt();
    await client.sync();

    await reconcileReachedAt();
    await client.sync();

    expect(listWriteEndpoints(api)).toEqual([]);
  });

  it('keeps reachedAt while its measurement is on a page that is not pulled yet', async () => {
    setServerReachedAt();
    for (let index = 0; index < CHANGE_PAGE_SIZE; index += 1) addServerMeasurement(75);
    addServerMeasurement(70);

    await pullNextPage(client.httpClient, client.session.database);

    expect(await reconcileReachedAt()).toBe(REACHED_AT);
  });

  it('keeps reachedAt when a conflict delivers it before its measurement', async () => {
    addServerMeasurement(70);
    setServerReachedAt();
    const pausedPull = api.pauseNextRequest('GET /changes');

    await client.write(updateGoal, goal.id, { targetDate: '2026-12-01' });
    const resumePull = await pausedPull;

    expect(await reconcileReachedAt()).toBe(REACHED_AT);
    resumePull();
  });

  it('does not set reachedAt from a measurement that the server refused', async () => {
    api.failNextRequest('PUT /measurements', 400, 'invalid_request');

    await addMeasurement();

    expect(await reconcileReachedAt()).toBeNull();
  });

  it('does not clear reachedAt for an edit that the server refused', async () => {
    const { id } = await addMeasurement();
    await reconcileReachedAt();
    api.failNextRequest('PUT /measurements', 400, 'invalid_request');

    await client.write(editManualMeasurement, id, { weightKg: 76 });
    await client.sync();

    expect(await reconcileReachedAt()).toBe(REACHED_AT);
  });
});

describe('goalsToAnnounce', () => {
  it('contains a reached goal once, also across a restart', async () => {
    await addMeasurement();

    const firstResult = await client.write(reconcileGoals);
    await client.restart();
    const secondResult = await client.write(reconcileGoals);

    expect(firstResult.goalsToAnnounce).toMatchObject([{ id: goal.id }]);
    expect(secondResult.goalsToAnnounce).toEqual([]);
  });

  it('is empty after a restore', async () => {
    await addMeasurement();
    const newClient = await startClient(api);
    await newClient.signIn(EMAIL);
    await newClient.sync();

    expect((await newClient.write(reconcileGoals)).goalsToAnnounce).toEqual([]);
  });
});
