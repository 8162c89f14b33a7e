import { expect, it } from 'vitest';
import {
  createPost,
  listFeedIds,
  reportConcurrently,
  reportPost,
} from '../../support/community.js';
import { startTestServer } from '../../support/testServer.js';

const { createMember, createMembers } = await startTestServer();
const author = await createMember();
const reader = await createMember();
const reporters = await createMembers(3);

it('removes a post from the feed after 3 accounts report it', async () => {
  const { id } = await createPost(author.client);

  await reportConcurrently(reporters, id);

  expect(await listFeedIds(reader.client)).not.toContain(id);
});

it('keeps a post in the feed after 2 accounts report it', async () => {
  const { id } = await createPost(author.client);

  await reportConcurrently(reporters.slice(0, 2), id);

  expect(await listFeedIds(reader.client)).toContain(id);
});

it('counts repeated reports of one account once', async () => {
  const { id } = await createPost(author.client);

  await reportConcurrently([reader, reader, reader], id);

  expect(await listFeedIds(author.client)).toContain(id);
});

it("removes a post from the reporter's feed immediately", async () => {
  const { id } = await createPost(author.client);

  await reportPost(reader.client, id);

  expect(await listFeedIds(reader.client)).not.toContain(id);
});

it("returns 403 for the account's own post", async () => {
  const { id } = await createPost(author.client);

  await author.client.post(`/posts/${id}/report`).send({ reason: 'spam' }).expect(403);
});

it('lets the author delete a hidden post', async () => {
  const { id } = await createPost(author.client);
  await reportConcurrently(reporters, id);

  await author.client.delete(`/posts/${id}`).expect(204);
});
