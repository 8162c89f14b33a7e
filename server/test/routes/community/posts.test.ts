import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  buildPostInput,
  createPost,
  getPost,
  listFeedIds,
  EDGE_CASE_TEXTS,
} from '../../support/community.js';
import { startTestServer } from '../../support/testServer.js';

const { context, createMember, signIn } = await startTestServer();
const author = await createMember({ name: 'Priya' });
const reader = await createMember();

describe('POST /posts', () => {
  it("publishes under the name of the account's owner", async () => {
    const { id } = await createPost(author.client, { text: 'First 5k' });

    expect(await getPost(reader.client, id)).toEqual({
      id,
      authorAccountId: author.account.id,
      authorName: 'Priya',
      authorThumb: null,
      text: 'First 5k',
      photos: [expect.stringMatching(/^\/photos\/[\da-f-]{36}$/)],
      likeCount: 0,
      isLiked: false,
      commentCount: 0,
      createdAt: expect.any(String),
      editedAt: null,
    });
  });

  it.each(EDGE_CASE_TEXTS)('stores %s unchanged', async (_description, text) => {
    const { id } = await createPost(author.client, { text });

    expect((await getPost(reader.client, id)).text).toBe(text);
  });

  it('accepts 1,000 code points of text', async () => {
    await author.client
      .post('/posts')
      .send(buildPostInput({ text: '🏃'.repeat(1000) }))
      .expect(201);
  });

  it.each([
    ['1,001 code points of text', { text: '🏃'.repeat(1001) }],
    ['blank text', { text: ' \n' }],
    ['no photo', { photos: [] }],
    ['5 photos', { photos: Array(5).fill('AAAA') }],
  ])('rejects %s', async (_description, overrides) => {
    await author.client
      .post('/posts')
      .send(buildPostInput(overrides))
      .expect(400, /invalid_request/);
  });

  it('returns the same post to concurrent retries', async () => {
    const id = randomUUID();

    const posts = await Promise.all([1, 2, 3].map(() => createPost(author.client, { id })));

    expect(posts).toEqual(Array(3).fill(await getPost(author.client, id)));
  });

  it('does not recreate a deleted post', async () => {
    const { id } = await createPost(author.client);
    await author.client.delete(`/posts/${id}`).expect(204);

    await author.client
      .post('/posts')
      .send(buildPostInput({ id }))
      .expect(410, /row_deleted/);
  });

  it("does not reveal another author's post with the same id", async () => {
    const { id, text } = await createPost(author.client);

    const response = await reader.client.post('/posts').send(buildPostInput({ id })).expect(403);

    expect(response.text).not.toContain(text);
  });

  it('requires an owner profile', async () => {
    const { client } = await signIn();

    await client
      .post('/posts')
      .send(buildPostInput())
      .expect(409, /owner_profile_required/);
  });

  it('returns 429 after 60 posts in an hour', async () => {
    const { client, account } = await createMember();
    await context.rateLimiters.postsPerAccount.consume(account.id, 59);
    await createPost(client);

    await client.post('/posts').send(buildPostInput()).expect(429);
  });
});

describe('PATCH /posts/{id}', () => {
  it('changes the text and sets editedAt', async () => {
    const post = await createPost(author.client);

    const { body } = await author.client.patch(`/posts/${post.id}`).send({ text: 'Edited $1' });

    expect(body).toEqual({ ...post, text: 'Edited $1', editedAt: expect.any(String) });
    expect(await getPost(reader.client, post.id)).toEqual(body);
  });

  it('leaves editedAt null if the text is unchanged', async () => {
    const post = await createPost(author.client);

    await author.client.patch(`/posts/${post.id}`).send({ text: post.text }).expect(200, post);
  });

  it("returns 403 for another author's post", async () => {
    const post = await createPost(author.client);

    await reader.client.patch(`/posts/${post.id}`).send({ text: 'Edited' }).expect(403);

    expect(await getPost(author.client, post.id)).toEqual(post);
  });
});

describe('DELETE /posts/{id}', () => {
  it('removes the post from the feed', async () => {
    const { id } = await createPost(author.client);

    await author.client.delete(`/posts/${id}`).expect(204);

    expect(await listFeedIds(reader.client)).not.toContain(id);
  });

  it('succeeds when retried', async () => {
    const { id } = await createPost(author.client);
    await author.client.delete(`/posts/${id}`).expect(204);

    await author.client.delete(`/posts/${id}`).expect(204);
  });

  it("returns 403 for another author's post", async () => {
    const { id } = await createPost(author.client);

    await reader.client.delete(`/posts/${id}`).expect(403);

    expect(await listFeedIds(reader.client)).toContain(id);
  });
});
