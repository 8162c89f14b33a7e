import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  buildCommentInput,
  createComment,
  createPost,
  getComments,
  getPost,
  EDGE_CASE_TEXTS,
} from '../../support/community.js';
import { countConcurrentStatuses } from '../../support/concurrency.js';
import { startTestServer } from '../../support/testServer.js';

const { createMember } = await startTestServer();
const postAuthor = await createMember();
const { client, account } = await createMember({ name: 'Omar' });
let postId: string;

function sendComment(overrides = {}) {
  return client.post(`/posts/${postId}/comments`).send(buildCommentInput(overrides));
}

beforeEach(async () => {
  postId = (await createPost(postAuthor.client)).id;
});

describe('POST /posts/{id}/comments', () => {
  it("stores the comment under the name of the account's owner", async () => {
    const { id } = await createComment(client, postId, { text: 'Nice' });

    expect((await getComments(postAuthor.client, postId)).items).toEqual([
      {
        id,
        postId,
        authorAccountId: account.id,
        authorName: 'Omar',
        authorThumb: null,
        text: 'Nice',
        createdAt: expect.any(String),
        editedAt: null,
      },
    ]);
  });

  it.each(EDGE_CASE_TEXTS)('stores %s unchanged', async (_description, text) => {
    await createComment(client, postId, { text });

    expect((await getComments(client, postId)).items).toMatchObject([{ text }]);
  });

  it.each([
    [201, 500],
    [400, 501],
    [400, 0],
  ])('returns %i for %i code points of text', async (expectedStatus, codePointCount) => {
    await sendComment({ text: '🏃'.repeat(codePointCount) }).expect(expectedStatus);
  });

  it('counts each of 20 concurrent comments', async () => {
    await countConcurrentStatuses(20, () => sendComment());

    expect((await getPost(client, postId)).commentCount).toBe(20);
  });

  it('stores concurrent retries once', async () => {
    const id = randomUUID();

    expect(await countConcurrentStatuses(5, () => sendComment({ id }))).toEqual({ 201: 5 });
    expect((await getPost(client, postId)).commentCount).toBe(1);
  });

  it('does not recreate a deleted comment', async () => {
    const { id } = await createComment(client, postId);
    await client.delete(`/comments/${id}`).expect(204);

    await sendComment({ id }).expect(410, /row_deleted/);
  });

  it("returns 403 for the id of another author's comment", async () => {
    const { id } = await createComment(postAuthor.client, postId);

    await sendComment({ id }).expect(403);
  });

  it('rejects the id of a comment on another post', async () => {
    const { id } = await createComment(client, (await createPost(client)).id);

    await sendComment({ id }).expect(400, /another post/);
  });
});

describe('GET /posts/{id}/comments', () => {
  it('lists the oldest comment first', async () => {
    const olderComment = await createComment(client, postId);
    const newerComment = await createComment(client, postId);

    expect((await getComments(client, postId)).items).toEqual([olderComment, newerComment]);
  });

  it('returns 30 comments per page', async () => {
    const comments = [];
    while (comments.length < 32) comments.push(await createComment(client, postId));

    const firstPage = await getComments(client, postId);
    const secondPage = await getComments(client, postId, firstPage.nextCursor);

    expect(firstPage.items).toEqual(comments.slice(0, 30));
    expect(secondPage).toEqual({ items: comments.slice(30), nextCursor: null });
  });
});

describe('PATCH /comments/{id}', () => {
  it('changes the text and sets editedAt', async () => {
    const comment = await createComment(client, postId);

    const { body } = await client.patch(`/comments/${comment.id}`).send({ text: 'Edited' });

    expect(body).toEqual({ ...comment, text: 'Edited', editedAt: expect.any(String) });
  });

  it("returns 403 even to the post's author", async () => {
    const comment = await createComment(client, postId);

    await postAuthor.client.patch(`/comments/${comment.id}`).send({ text: 'Edited' }).expect(403);

    expect((await getComments(client, postId)).items).toEqual([comment]);
  });
});

describe('DELETE /comments/{id}', () => {
  it('decrements the count once for concurrent retries', async () => {
    await createComment(client, postId);
    const { id } = await createComment(client, postId);

    const statuses = await countConcurrentStatuses(5, () => client.delete(`/comments/${id}`));

    expect(statuses).toEqual({ 204: 5 });
    expect((await getPost(client, postId)).commentCount).toBe(1);
  });

  it("returns 403 even to the post's author", async () => {
    const comment = await createComment(client, postId);

    await postAuthor.client.delete(`/comments/${comment.id}`).expect(403);

    expect((await getComments(client, postId)).items).toEqual([comment]);
  });
});
