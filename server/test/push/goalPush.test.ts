import { beforeEach, expect, it } from 'vitest';
import { NOTIFICATION_PREFS } from '../support/fixtures.js';
import { createGoal } from '../support/healthData.js';
import {
  createReachedGoal,
  deletePushTokens,
  REACHED_AT,
  registerPushToken,
  runDueJobs,
} from '../support/push.js';
import { startTestServer } from '../support/testServer.js';

const { context, createMember } = await startTestServer();
let member: Awaited<ReturnType<typeof createMember>>;
let pushToken: string;

async function setReachedAt(goal: { id: string }, reachedAt: string | null) {
  await member.client
    .put(`/goals/${goal.id}`)
    .send({ ...goal, reachedAt })
    .expect(200);
}

beforeEach(async () => {
  await deletePushTokens();
  member = await createMember();
  pushToken = await registerPushToken(member.client);
});

it('notifies without a name or a weight when reachedAt is set', async () => {
  const goal = await createGoal(member.client, member.profile.id);

  await setReachedAt(goal, REACHED_AT);

  expect(await runDueJobs(context)).toEqual([
    {
      to: pushToken,
      title: 'Goal reached',
      body: 'Congratulations! Tap to see the progress.',
      data: { type: 'goal', profileId: member.profile.id },
      channelId: 'goals',
      priority: 'high',
      sound: 'default',
    },
  ]);
});

it('sends nothing while reachedAt is null', async () => {
  await createGoal(member.client, member.profile.id);

  expect(await runDueJobs(context)).toEqual([]);
});

it('notifies once if reachedAt is cleared and set again', async () => {
  const goal = await createReachedGoal(member);
  await setReachedAt(goal, null);

  await setReachedAt(goal, REACHED_AT);

  expect(await runDueJobs(context)).toHaveLength(1);
});

it("notifies again for the profile's next goal", async () => {
  await createReachedGoal(member);

  await createReachedGoal(member);

  expect(await runDueJobs(context)).toHaveLength(2);
});

it('sends nothing if goalOn is false', async () => {
  await member.client
    .put('/notification-prefs')
    .send({ ...NOTIFICATION_PREFS, goalOn: false })
    .expect(200);

  await createReachedGoal(member);

  expect(await runDueJobs(context)).toEqual([]);
});
