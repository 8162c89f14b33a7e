import { beforeEach, expect, it } from 'vitest';
import { setAccountSuspended } from '../../src/services/community/moderation.js';
import { createComment, createPost, likePost } from '../support/community.js';
import { NOTIFICATION_PREFS } from '../support/fixtures.js';
import { deletePushTokens, registerPushToken, runDueJobs } from '../support/push.js';
import { startTestServer } from '../support/testServer.js';

const { context, createMember } = await startTestServer();
const actor = await createMember({ name: 'Omar' });

async function createRecipient() {
  const { client } = await createMember();
  const post = await createPost(client, { text: 'Down to 72.4 kg' });
  return { client, postId: post.id, pushToken: await registerPushToken(client) };
}

beforeEach(deletePushTokens);

it('notifies the author of a like', async () => {
  const { postId, pushToken } = await createRecipient();

  await likePost(actor.client, postId);

  expect(await runDueJobs(context)).toEqual([
    {
      to: pushToken,
      title: 'New like',
      body: 'Omar liked your post.',
      data: { type: 'post', postId },
      channelId: 'community',
      priority: 'high',
      sound: 'default',
    },
  ]);
});

it('notifies the author of a comment', async () => {
  const { postId } = await createRecipient();

  await createComment(actor.client, postId);

  expect(await runDueJobs(context)).toMatchObject([
    { body: 'Omar commented on your post.', data: { postId } },
  ]);
});

it('omits the text of the post and of the comment', async () => {
  const { postId } = await createRecipient();
  await createComment(actor.client, postId, { text: '72.4 kg is great' });

  const messages = await runDueJobs(context);

  expect(messages).toHaveLength(1);
  expect(JSON.stringify(messages)).not.toContain('72.4');
});

it.each([
  ['like', likePost],
  ['comment', createComment],
])("does not notify the author of the author's own %s", async (_eventType, createEvent) => {
  const { client, postId } = await createRecipient();

  await createEvent(client, postId);

  expect(await runDueJobs(context)).toEqual([]);
});

it('does not notify again when an account likes again', async () => {
  const { postId } = await createRecipient();
  await likePost(actor.client, postId);
  await runDueJobs(context);
  await actor.client.delete(`/posts/${postId}/like`).expect(200);

  await likePost(actor.client, postId);

  expect(await runDueJobs(context)).toHaveLength(1);
});

it('does not notify again when a comment is retried', async () => {
  const { postId } = await createRecipient();
  const { id } = await createComment(actor.client, postId);

  await createComment(actor.client, postId, { id });

  expect(await runDueJobs(context)).toHaveLength(1);
});

it.each([
  [0, 'communityOn'],
  [1, 'goalOn'],
])('sends %i messages if %s is false', async (expectedCount, toggleName) => {
  const { client, postId } = await createRecipient();
  await client
    .put('/notification-prefs')
    .send({ ...NOTIFICATION_PREFS, [toggleName]: false })
    .expect(200);

  await likePost(actor.client, postId);

  expect(await runDueJobs(context)).toHaveLength(expectedCount);
});

it('sends nothing if the actor is blocked before the job runs', async () => {
  const { client, postId } = await createRecipient();
  await likePost(actor.client, postId);

  await client.put(`/blocks/${actor.account.id}`).expect(204);

  expect(await runDueJobs(context)).toEqual([]);
});

it('sends nothing if the post is deleted before the job runs', async () => {
  const { client, postId } = await createRecipient();
  await likePost(actor.client, postId);

  await client.delete(`/posts/${postId}`).expect(204);

  expect(await runDueJobs(context)).toEqual([]);
});

it('sends nothing for a like of a suspended account', async () => {
  const { postId } = await createRecipient();
  const suspended = await createMember();
  await setAccountSuspended(suspended.account.id, true);

  await likePost(suspended.client, postId);

  expect(await runDueJobs(context)).toEqual([]);
});
