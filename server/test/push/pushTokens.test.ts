import { beforeEach, expect, it } from 'vitest';
import { PushTokenModel } from '../../src/models/pushToken.js';
import {
  createReachedGoal,
  deletePushTokens,
  registerPushToken,
  runDueJobs,
} from '../support/push.js';
import { startTestServer } from '../support/testServer.js';

const { context, createMember, createMembers, signIn } = await startTestServer();

async function listNotifiedTokens() {
  return (await runDueJobs(context)).map((message) => message.to).sort();
}

beforeEach(deletePushTokens);

it('notifies each phone of the account', async () => {
  const member = await createMember();
  const secondSession = await signIn(member.email);
  const tokens = [
    await registerPushToken(member.client),
    await registerPushToken(secondSession.client),
  ];

  await createReachedGoal(member);

  expect(await listNotifiedTokens()).toEqual(tokens.sort());
});

it("replaces the session's previous token", async () => {
  const member = await createMember();
  await registerPushToken(member.client);
  const token = await registerPushToken(member.client);

  await createReachedGoal(member);

  expect(await listNotifiedTokens()).toEqual([token]);
});

it('keeps a queued notification when the same token is registered again', async () => {
  const member = await createMember();
  const token = await registerPushToken(member.client);
  await createReachedGoal(member);

  await registerPushToken(member.client, token);

  expect(await listNotifiedTokens()).toEqual([token]);
});

it('revokes the token at sign-out', async () => {
  const member = await createMember();
  await registerPushToken(member.client);
  await createReachedGoal(member);

  await member.client.post('/auth/sign-out').expect(204);

  expect(await listNotifiedTokens()).toEqual([]);
});

it('sends a reassigned token only the notifications of its new account', async () => {
  const [previousMember, currentMember] = await Promise.all([createMember(), createMember()]);
  const token = await registerPushToken(previousMember.client);
  await createReachedGoal(previousMember);

  await registerPushToken(currentMember.client, token);
  await createReachedGoal(previousMember);
  await createReachedGoal(currentMember);

  expect(await runDueJobs(context)).toMatchObject([
    { data: { profileId: currentMember.profile.id } },
  ]);
});

it('stores a token once when several sessions register it concurrently', async () => {
  const members = await createMembers(5);

  await Promise.all(members.map(({ client }) => registerPushToken(client, "ExpoPushToken[$1']")));

  expect(await PushTokenModel.count()).toBe(1);
});
