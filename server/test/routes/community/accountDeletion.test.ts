import { expect, it, onTestFinished } from 'vitest';
import {
  buildCommentInput,
  createComment,
  createPost,
  getPost,
  likePost,
} from '../../support/community.js';
import { holdLocks } from '../../support/database.js';
import { createMeasurement, getStoredRows } from '../../support/healthData.js';
import { registerPushToken } from '../../support/push.js';
import { startTestServer, type Client } from '../../support/testServer.js';

const { createMember, createMembers, environment } = await startTestServer();

async function likeAndComment(client: Client, postId: string) {
  await likePost(client, postId);
  await createComment(client, postId);
}

async function createAuthors(authorCount: number) {
  const members = await createMembers(authorCount);
  return Promise.all(
    members.map(async ({ client }) => {
      await registerPushToken(client);
      return { client, postId: (await createPost(client)).id };
    }),
  );
}

it("decrements the counts of another author's post", async () => {
  const author = await createMember();
  const { client } = await createMember();
  const { id } = await createPost(author.client);
  await likeAndComment(author.client, id);
  await likeAndComment(client, id);

  await client.delete('/account').expect(204);

  expect(await getPost(author.client, id)).toMatchObject({ likeCount: 1, commentCount: 1 });
});

it("concurrently deletes accounts that liked and commented on each other's posts", async () => {
  const authors = await createAuthors(8);
  for (const { client } of authors) {
    await Promise.all(authors.map(({ postId }) => likeAndComment(client, postId)));
  }

  const responses = await Promise.all(authors.map(({ client }) => client.delete('/account')));

  expect(responses.map(({ status }) => status)).toEqual(Array(8).fill(204));
});

it('returns no 5xx to writes that are concurrent with deletions', async () => {
  const authors = await createAuthors(6);

  const responses = await Promise.all(
    authors.flatMap(({ client }) => [
      client.delete('/account'),
      ...authors.flatMap(({ postId }) => [
        client.post(`/posts/${postId}/like`),
        client.post(`/posts/${postId}/comments`).send(buildCommentInput()),
      ]),
    ]),
  );

  expect(responses.map(({ status }) => status).filter((status) => status >= 500)).toEqual([]);
});

it("does not delay another account's like while it deletes measurements", async () => {
  const author = await createMember();
  const post = await createPost(author.client);
  const { client, profile } = await createMember();
  await createMeasurement(client, profile.id);
  const lock = await holdLocks(environment.DATABASE_URL, 'SELECT FROM measurements FOR UPDATE');
  const pendingDeletion = Promise.resolve(client.delete('/account'));
  await lock.waitUntilContended();

  const likeResponse = await author.client.post(`/posts/${post.id}/like`);
  await lock.release();

  expect([likeResponse.status, (await pendingDeletion).status]).toEqual([200, 204]);
});

it('rolls back with 503 instead of waiting for a stalled community write', async () => {
  const { client, profile } = await createMember();
  const lock = await holdLocks(
    environment.DATABASE_URL,
    "SELECT pg_advisory_xact_lock_shared(hashtextextended('community', 0))",
  );
  onTestFinished(lock.release);

  await client.delete('/account').expect(503, /database_unavailable/);

  expect(await getStoredRows(client)).toEqual([profile]);
});
