import { describe, it } from 'vitest';
import {
  buildCommentInput,
  createComment,
  createPost,
  reportConcurrently,
} from '../../support/community.js';
import { startTestServer } from '../../support/testServer.js';

const { createMember, createMembers } = await startTestServer();

async function createPostWithComment() {
  const [author, reader] = await Promise.all([createMember(), createMember()]);
  const post = await createPost(author.client);
  return { author, reader, post, comment: await createComment(author.client, post.id) };
}

const reported = await createPostWithComment();
await reportConcurrently(await createMembers(3), reported.post.id);

const blocked = await createPostWithComment();
await blocked.reader.client.put(`/blocks/${blocked.author.account.id}`).expect(204);

const blocking = await createPostWithComment();
await blocking.author.client.put(`/blocks/${blocking.reader.account.id}`).expect(204);

describe.each([
  ['a post that 3 accounts reported', reported],
  ['a post of a blocked author', blocked],
  ['a post whose author blocked the reader', blocking],
])('%s', (_description, { reader: { client }, post, comment }) => {
  const postPath = `/posts/${post.id}`;
  const commentPath = `/comments/${comment.id}`;

  it.each([
    ['reading it', () => client.get(postPath)],
    ['reading its photo', () => client.get(String(post.photos[0]))],
    ['editing it', () => client.patch(postPath).send({ text: 'Edited' })],
    ['deleting it', () => client.delete(postPath)],
    ['liking it', () => client.post(`${postPath}/like`)],
    ['unliking it', () => client.delete(`${postPath}/like`)],
    ['reporting it', () => client.post(`${postPath}/report`).send({ reason: 'spam' })],
    ['listing its comments', () => client.get(`${postPath}/comments`)],
    ['commenting on it', () => client.post(`${postPath}/comments`).send(buildCommentInput())],
    ['editing its comment', () => client.patch(commentPath).send({ text: 'Edited' })],
    ['deleting its comment', () => client.delete(commentPath)],
  ])('returns 404 for %s', async (_action, sendRequest) => {
    await sendRequest().expect(404, /does not exist or is hidden/);
  });
});
