import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { startPushWorker } from '../../src/jobs/pushWorker.js';
import { fakeExpo, pauseNextExpoRequest } from '../support/fakeExpo.js';
import {
  createReachedGoal,
  deletePushTokens,
  listJobNames,
  registerPushToken,
} from '../support/push.js';
import { createTcpProxy } from '../support/tcpProxy.js';
import { startTestServer } from '../support/testServer.js';

const POLL_OPTIONS = { timeout: 15_000 };

const databaseProxy = createTcpProxy(5432);
const { context, createMember, logLines } = await startTestServer(async ({ DATABASE_URL }) => ({
  DATABASE_URL: await databaseProxy.start(DATABASE_URL),
}));
const member = await createMember();

function startWorker() {
  const worker = startPushWorker(context);
  onTestFinished(() => worker.stop());
}

function waitUntilWorkerFails() {
  return vi.waitUntil(() => logLines.join().includes('Push worker failed'), POLL_OPTIONS);
}

async function expectSentCount(expectedCount: number) {
  await expect
    .poll(() => listJobNames(context), POLL_OPTIONS)
    .toEqual(Array(expectedCount).fill('check_push_receipt'));
}

beforeEach(async () => {
  logLines.length = 0;
  await deletePushTokens();
  await registerPushToken(member.client);
  await createReachedGoal(member);
});

it('sends each message once when two workers share the queue', async () => {
  startWorker();
  startWorker();

  await Promise.all(Array.from({ length: 9 }, () => createReachedGoal(member)));

  await expectSentCount(10);
  expect(fakeExpo.messages).toHaveLength(10);
});

it('runs new jobs after a PostgreSQL outage', async () => {
  startWorker();
  await expectSentCount(1);
  await databaseProxy.runDuringOutage(waitUntilWorkerFails);

  await createReachedGoal(member);

  await expectSentCount(2);
});

it('runs jobs after starting during a PostgreSQL outage', async () => {
  await databaseProxy.runDuringOutage(() => {
    startWorker();
    return waitUntilWorkerFails();
  });

  await expectSentCount(1);
});

it('repeats a job that a PostgreSQL outage interrupted', async () => {
  const pausedRequest = pauseNextExpoRequest();
  startWorker();
  const resumeRequest = await pausedRequest;

  await databaseProxy.runDuringOutage(() => {
    resumeRequest();
    return waitUntilWorkerFails();
  });

  await expectSentCount(1);
});

it('stops during a PostgreSQL outage', async () => {
  const worker = startPushWorker(context);
  await expectSentCount(1);

  await expect(databaseProxy.runDuringOutage(() => worker.stop())).resolves.toBeUndefined();
});
