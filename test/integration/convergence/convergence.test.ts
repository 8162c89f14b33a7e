import fc from 'fast-check';

import { generateEmail, setUpBackend } from '../backendFixture';
import { NETWORK_FAULTS } from '../FakeNetwork';
import { assertConvergence } from './assertConvergence';
import { connectionActions } from './connectionActions';
import { ExpectedState } from './ExpectedState';
import { measurementActions } from './measurementActions';
import { profileActions } from './profileActions';
import type { StepInputs } from './StepContext';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 15);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_MS = 120_000 + SCHEDULE_COUNT * 5_000;

const ACTIONS = { ...measurementActions, ...profileActions, ...connectionActions };

type ActionName = keyof typeof ACTIONS;
type Step = StepInputs & { actionName: ActionName };

/** Every other action has weight 1. */
const ACTION_WEIGHTS = {
  sync: 10,
  receiveWeighIn: 5,
  moveMeasurement: 4,
  setNote: 2,
  receiveLateImpedance: 2,
};

const stepArbitrary = fc.record<Step>({
  actionName: fc.oneof(
    ...(Object.keys(ACTIONS) as ActionName[]).map((name) => ({
      arbitrary: fc.constant(name),
      weight: ACTION_WEIGHTS[name] ?? 1,
    })),
  ),
  clientIndex: fc.nat(1),
  profileIndex: fc.nat(11),
  rowIndex: fc.nat(11),
  hasImpedance: fc.boolean(),
  faults: fc.array(fc.option(fc.constantFrom(...NETWORK_FAULTS), { freq: 2 }), { maxLength: 3 }),
});

function buildStep(actionName: ActionName, clientIndex: number): Step {
  return { actionName, clientIndex, profileIndex: 0, rowIndex: 0, hasImpedance: false, faults: [] };
}

const SETUP_STEPS = [
  ...[0, 0, 0].map((clientIndex) => buildStep('createProfile', clientIndex)),
  ...[0, 1].map((clientIndex) => buildStep('sync', clientIndex)),
];

/** Each client syncs twice: a pull can give it a change to send, such as merged impedance. */
const RECONNECTION_STEPS = [
  ...[0, 1].map((clientIndex) => buildStep('sync', clientIndex)),
  ...[0, 1].map((clientIndex) => buildStep('deliverDelayedRequests', clientIndex)),
  ...[0, 1].map((clientIndex) => buildStep('sync', clientIndex)),
];

const { startSyncedClient, uninstallClients } = setUpBackend();

async function runSchedule(randomSteps: Step[]) {
  const account = { email: generateEmail(), signInCount: 2 };
  const clients = [await startSyncedClient(account.email), await startSyncedClient(account.email)];
  const expected = new ExpectedState();

  for (const [stepIndex, step] of [
    ...SETUP_STEPS,
    ...randomSteps,
    ...RECONNECTION_STEPS,
  ].entries()) {
    const client = clients[step.clientIndex];
    const timestamp = new Date(Date.UTC(2026, 4, 4, 7, stepIndex)).toISOString();
    await ACTIONS[step.actionName]({ ...step, client, expected, account, stepIndex, timestamp });
    await client.network.waitUntilIdle();
  }

  await assertConvergence(clients, expected);
}

it(
  'brings two clients and the server to the same data, with no row lost or resurrected',
  async () => {
    const schedule = fc.array(stepArbitrary, { maxLength: 80, size: 'max' });
    const property = fc.asyncProperty(schedule, runSchedule).afterEach(uninstallClients);

    await fc.assert(property, { seed: SEED, numRuns: SCHEDULE_COUNT, unbiased: true });
  },
  TIMEOUT_MS,
);
