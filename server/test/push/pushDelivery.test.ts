import { beforeEach, describe, expect, it } from 'vitest';
import { PushDeliveryModel } from '../../src/models/pushDelivery.js';
import { PushTokenModel } from '../../src/models/pushToken.js';
import { dumpRows } from '../support/database.js';
import { fakeExpo, pauseNextExpoRequest } from '../support/fakeExpo.js';
import {
  createReachedGoal,
  deletePushTokens,
  listJobNames,
  registerPushToken,
  runDueJobs,
  runScheduledJobs,
} from '../support/push.js';
import { startTestServer } from '../support/testServer.js';

const { context, createMember, database, logLines } = await startTestServer();
let member: Awaited<ReturnType<typeof createMember>>;

async function expectEmptyQueue() {
  expect(await listJobNames(context)).toEqual([]);
  expect(await PushDeliveryModel.count()).toBe(0);
}

beforeEach(async () => {
  await deletePushTokens();
  member = await createMember();
  await registerPushToken(member.client);
  await createReachedGoal(member);
});

describe('sending', () => {
  it('makes one request, with EXPO_ACCESS_TOKEN', async () => {
    await runDueJobs(context);

    expect(fakeExpo.requests).toEqual([
      { path: '/--/api/v2/push/send', authorization: 'Bearer test-access-token' },
    ]);
  });

  it.each([
    ['status 503', { errorStatuses: [503] }],
    // The SDK itself makes 3 attempts.
    ['status 429', { errorStatuses: [429, 429, 429] }],
    ['MessageRateExceeded', { ticketErrorCodes: ['MessageRateExceeded'] }],
  ])('retries later after %s', async (_description, faults) => {
    Object.assign(fakeExpo, faults);

    expect(await runDueJobs(context)).toHaveLength(0);
    expect(await runScheduledJobs(context)).toHaveLength(1);
  });

  describe.each([
    ['status 400', () => fakeExpo.errorStatuses.push(400)],
    ['InvalidCredentials', () => fakeExpo.ticketErrorCodes.push('InvalidCredentials')],
  ])('after %s', (_description, injectFault) => {
    beforeEach(async () => {
      injectFault();
      await runDueJobs(context);
    });

    it('discards the message', async () => {
      await expectEmptyQueue();
    });

    it('keeps the token', async () => {
      expect(await PushTokenModel.count()).toBe(1);
    });
  });

  it('discards the message after 10 attempts', async () => {
    fakeExpo.errorStatuses = Array(10).fill(500);

    for (let attempt = 0; attempt < 10; attempt++) await runScheduledJobs(context);

    expect(fakeExpo.requests).toHaveLength(10);
    await expectEmptyQueue();
  });

  it('discards a message that is older than 24 hours', async () => {
    await database.query("UPDATE push_deliveries SET created_at = now() - interval '25 hours'");

    expect(await runDueJobs(context)).toEqual([]);
  });

  it('deletes the token after DeviceNotRegistered', async () => {
    fakeExpo.ticketErrorCodes = ['DeviceNotRegistered'];

    await runDueJobs(context);

    expect(await PushTokenModel.count()).toBe(0);
  });

  it("keeps Expo's error message out of the log and the queue", async () => {
    fakeExpo.errorStatuses = [500];

    await runDueJobs(context);

    expect([...logLines, ...(await dumpRows(database))].join()).not.toContain('PushToken[quoted]');
  });

  it.each([
    ['succeeds', []],
    ['fails', [500]],
  ])(
    'leaves no job if the account is deleted during a request that %s',
    async (_outcome, statuses) => {
      fakeExpo.errorStatuses = statuses;
      const pausedRequest = pauseNextExpoRequest();
      const jobRun = runDueJobs(context);
      const resumeRequest = await pausedRequest;

      await member.client.delete('/account').expect(204);
      resumeRequest();
      await jobRun;

      await expectEmptyQueue();
    },
  );
});

describe('checking the receipt', () => {
  beforeEach(async () => {
    await runDueJobs(context);
  });

  it('completes the delivery if the status is ok', async () => {
    await runScheduledJobs(context);

    await expectEmptyQueue();
  });

  it('retries while Expo has no receipt', async () => {
    fakeExpo.hasReceipts = false;

    await runScheduledJobs(context);

    expect(await listJobNames(context)).toEqual(['check_push_receipt']);
  });

  it('deletes the token after DeviceNotRegistered', async () => {
    fakeExpo.receiptErrorCodes = ['DeviceNotRegistered'];

    await runScheduledJobs(context);

    expect(await PushTokenModel.count()).toBe(0);
  });

  it('sends the message again after MessageRateExceeded', async () => {
    fakeExpo.receiptErrorCodes = ['MessageRateExceeded'];

    expect(await runScheduledJobs(context)).toHaveLength(2);
  });
});
