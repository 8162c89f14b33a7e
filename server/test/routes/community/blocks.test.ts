import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import {
  createComment,
  createPost,
  getComments,
  getPost,
  listFeedIds,
} from '../../support/community.js';
import { startTestServer } from '../../support/testServer.js';

const { createMember } = await startTestServer();
const blockedMember = await createMember({ name: 'Omar' });
const blockedPost = await createPost(blockedMember.client);
const blockPath = `/blocks/${blockedMember.account.id}`;

async function createBlockingClient() {
  const { client } = await createMember();
  await client.put(blockPath).expect(204);
  return client;
}

it("removes the blocked author's posts from the feed", async () => {
  const client = await createBlockingClient();

  expect(await listFeedIds(client)).not.toContain(blockedPost.id);
});

it('does not affect the feed of a third account', async () => {
  await createBlockingClient();
  const { client } = await createMember();

  expect(await listFeedIds(client)).toContain(blockedPost.id);
});

it("does not list the blocked author's comments", async () => {
  const { id } = await createPost((await createMember()).client);
  await createComment(blockedMember.client, id);

  const client = await createBlockingClient();

  expect((await getComments(client, id)).items).toEqual([]);
});

it("does not count the blocked author's comments", async () => {
  const { id } = await createPost((await createMember()).client);
  await createComment(blockedMember.client, id);

  const client = await createBlockingClient();

  expect((await getPost(client, id)).commentCount).toBe(0);
});

it('lists an account once after it is blocked twice', async () => {
  const client = await createBlockingClient();
  await client.put(blockPath).expect(204);

  const { body } = await client.get('/blocks').expect(200);

  expect(body).toEqual({
    items: [
      {
        accountId: blockedMember.account.id,
        name: 'Omar',
        thumb: null,
        createdAt: expect.any(String),
      },
    ],
    nextCursor: null,
  });
});

it('lists the blocks that are older than the cursor', async () => {
  const client = await createBlockingClient();
  await client.put(`/blocks/${(await createMember()).account.id}`).expect(204);
  const [newest, oldest] = (await client.get('/blocks')).body.items;

  await client
    .get('/blocks')
    .query({ cursor: `${newest.createdAt}_${newest.accountId}` })
    .expect(200, { items: [oldest], nextCursor: null });
});

it('shows the posts again after unblocking', async () => {
  const client = await createBlockingClient();

  await client.delete(blockPath).expect(204);

  expect(await listFeedIds(client)).toContain(blockedPost.id);
});

it("rejects the account's own id", async () => {
  await blockedMember.client.put(blockPath).expect(400, /cannot block itself/);
});

it('returns 404 for an unknown account', async () => {
  await blockedMember.client.put(`/blocks/${randomUUID()}`).expect(404);
});
