import { readFile } from 'node:fs/promises';
import { beforeEach, describe, expect, it } from 'vitest';
import { PostModel } from '../../src/models/post.js';
import {
  buildCommentInput,
  buildPostInput,
  createComment,
  createPost,
  listFeedIds,
  reportConcurrently,
  reportPost,
} from '../support/community.js';
import { setUpOperator } from '../support/operator.js';
import { startTestServer } from '../support/testServer.js';

const { createMember, createMembers, database } = await startTestServer();
const { runOperator } = await setUpOperator(database);
const author = await createMember({ name: 'Priya' });
const reader = await createMember();
const reporters = await createMembers(3);

async function createHiddenPost() {
  const post = await createPost(author.client);
  await reportConcurrently(reporters, post.id);
  return post;
}

beforeEach(async () => {
  await PostModel.destroy({ where: {} });
});

describe('list-reports', () => {
  it('prints only the reported posts', async () => {
    await createPost(author.client);
    const post = await createHiddenPost();

    expect((await runOperator('list-reports')).split('\n')).toEqual([
      `Post     ${post.id} (hidden)`,
      `Created  ${post.createdAt}`,
      `Account  ${author.account.id}`,
      'Name     Priya',
      'Reports  spam, spam, spam',
      `Text     ${post.text}`,
    ]);
  });

  it('escapes control characters in the name and the text', async () => {
    const { client } = await createMember({ name: '\u001b[2J' });
    const { id } = await createPost(client, { text: 'a\u009b31m\r\nPost\u202e\u0007' });
    await reportPost(reader.client, id);

    const output = await runOperator('list-reports');

    expect(output).toContain('Name     \\u001b[2J');
    expect(output).toContain('Text     a\\u009b31m\\u000d\\nPost\\u202e\\u0007');
  });

  it('includes a hidden post whose reporters deleted their accounts', async () => {
    const { id } = await createPost(author.client);
    const formerReporters = await createMembers(3);
    await reportConcurrently(formerReporters, id);
    for (const { client } of formerReporters) await client.delete('/account').expect(204);

    expect(await runOperator('list-reports')).toContain(`${id} (hidden)`);
  });
});

describe('save-photos', () => {
  it('writes the photo of a hidden post to a file', async () => {
    const { id, photos } = await createPost(author.client);
    const { body: expectedJpeg } = await author.client.get(String(photos[0]));
    await reportConcurrently(reporters, id);

    const filePath = await runOperator('save-photos', id);

    expect(await readFile(filePath)).toEqual(expectedJpeg);
  });
});

describe('restore-post', () => {
  it('returns the post to the feed', async () => {
    const { id } = await createHiddenPost();

    await runOperator('restore-post', id);

    expect(await listFeedIds(reader.client)).toEqual([id]);
  });

  it('removes the post from list-reports', async () => {
    await runOperator('restore-post', (await createHiddenPost()).id);

    expect(await runOperator('list-reports')).toBe('No reported posts.');
  });

  it('does not count the dismissed reports again', async () => {
    const { id } = await createHiddenPost();
    await runOperator('restore-post', id);

    await reportConcurrently([...reporters, reader], id);

    expect(await listFeedIds(author.client)).toEqual([id]);
  });
});

describe('remove-post', () => {
  it('deletes the post permanently', async () => {
    const { id } = await createHiddenPost();

    await runOperator('remove-post', id);

    await author.client.post('/posts').send(buildPostInput({ id })).expect(410);
  });
});

describe('suspend-account', () => {
  async function createSuspendedMember() {
    const { client, account } = await createMember();
    const post = await createPost(client);
    const comment = await createComment(client, post.id);
    await runOperator('suspend-account', account.id);
    return { client, account, post, comment };
  }

  it.each([
    ['post', '/posts', buildPostInput()],
    ['patch', '/posts/{postId}', { text: 'Edited' }],
    ['post', '/posts/{postId}/comments', buildCommentInput()],
    ['patch', '/comments/{commentId}', { text: 'Edited' }],
  ] as const)('makes %s %s return account_suspended', async (method, pathPattern, body) => {
    const { client, post, comment } = await createSuspendedMember();
    const path = pathPattern.replace('{postId}', post.id).replace('{commentId}', comment.id);

    await client[method](path)
      .send(body)
      .expect(403, /account_suspended/);
  });

  it('still lets the account delete its post', async () => {
    const { client, post } = await createSuspendedMember();

    await client.delete(`/posts/${post.id}`).expect(204);
  });

  it('is reversed by unsuspend-account', async () => {
    const { client, account } = await createSuspendedMember();

    await runOperator('unsuspend-account', account.id);

    await client.post('/posts').send(buildPostInput()).expect(201);
  });
});
