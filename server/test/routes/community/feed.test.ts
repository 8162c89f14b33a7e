import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { PostModel } from '../../../src/models/post.js';
import { createPost, getFeed, listFeedIds, PHOTO } from '../../support/community.js';
import { createProfile } from '../../support/healthData.js';
import { startTestServer } from '../../support/testServer.js';

const { createMember, database } = await startTestServer();
const { client } = await createMember();

/** Returns the ids, newest first. */
async function createPosts(postCount: number) {
  const author = await createMember({ photoThumb: PHOTO });
  const ids: string[] = [];
  while (ids.length < postCount) ids.unshift((await createPost(author.client)).id);
  return ids;
}

beforeEach(async () => {
  await PostModel.destroy({ where: {} });
});

it('lists the 20 newest posts first', async () => {
  const ids = await createPosts(21);

  expect(await listFeedIds(client)).toEqual(ids.slice(0, 20));
});

it('has no nextCursor if the last page is full', async () => {
  await createPosts(20);

  expect((await getFeed(client)).nextCursor).toBeNull();
});

it('neither skips nor repeats a post when posts are added and deleted between pages', async () => {
  const ids = await createPosts(23);
  const { nextCursor } = await getFeed(client);
  await createPosts(3);
  await PostModel.destroy({ where: { id: ids.slice(18, 20) } });

  const { items } = await getFeed(client, nextCursor);

  expect(items.map((post) => post.id)).toEqual(ids.slice(20));
});

it('paginates posts with the same createdAt', async () => {
  const ids = await createPosts(23);
  await database.query('UPDATE posts SET created_at = now()');

  const firstPage = await getFeed(client);
  const secondPage = await getFeed(client, firstPage.nextCursor);

  const listedIds = [...firstPage.items, ...secondPage.items].map((post) => post.id);
  expect(listedIds.sort()).toEqual(ids.sort());
});

it.each([1, 20])('reads the session and a page of %i in 2 queries', async (postCount) => {
  await createPosts(postCount);
  const querySpy = vi.spyOn(database, 'query');
  onTestFinished(() => querySpy.mockRestore());

  await getFeed(client);

  expect(querySpy).toHaveBeenCalledTimes(2);
});

it('contains no image data', async () => {
  await createPosts(1);

  const response = await client.get('/posts').expect(200);

  expect(response.text).not.toContain(PHOTO.slice(0, 4));
});

it("returns the owner's current name", async () => {
  const author = await createMember({ name: 'Before' });
  await createProfile(author.client, { name: 'Family member' });
  await createPost(author.client);

  await author.client
    .put(`/profiles/${author.profile.id}`)
    .send({ ...author.profile, name: 'After' })
    .expect(200);

  expect((await getFeed(client)).items).toMatchObject([{ authorName: 'After' }]);
});
