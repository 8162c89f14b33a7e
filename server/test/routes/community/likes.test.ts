import { expect, it } from 'vitest';
import { createPost, getPost, likePost } from '../../support/community.js';
import { countConcurrentStatuses } from '../../support/concurrency.js';
import { startTestServer } from '../../support/testServer.js';

const { createMember, createMembers } = await startTestServer();
const author = await createMember();
const { client } = await createMember();

it('increments the count with a like', async () => {
  const { id } = await createPost(author.client);

  await client.post(`/posts/${id}/like`).expect(200, { likeCount: 1, isLiked: true });
});

it('decrements the count with an unlike', async () => {
  const { id } = await createPost(author.client);
  await likePost(client, id);

  await client.delete(`/posts/${id}/like`).expect(200, { likeCount: 0, isLiked: false });
});

it('counts a like that follows an unlike', async () => {
  const { id } = await createPost(author.client);
  await likePost(client, id);
  await client.delete(`/posts/${id}/like`).expect(200);

  await likePost(client, id);

  expect(await getPost(client, id)).toMatchObject({ likeCount: 1, isLiked: true });
});

it("does not remove another account's like", async () => {
  const { id } = await createPost(author.client);
  await likePost(client, id);

  await author.client.delete(`/posts/${id}/like`).expect(200, { likeCount: 1, isLiked: false });
});

it('counts concurrent likes of one account once', async () => {
  const { id } = await createPost(author.client);

  await countConcurrentStatuses(10, () => likePost(client, id));

  expect((await getPost(client, id)).likeCount).toBe(1);
});

it('counts the concurrent likes of 50 accounts', async () => {
  const { id } = await createPost(author.client);
  const members = await createMembers(50);

  await Promise.all(members.map((member) => likePost(member.client, id)));

  expect(await getPost(client, id)).toMatchObject({ likeCount: 50, isLiked: false });
});
