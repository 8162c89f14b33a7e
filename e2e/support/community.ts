import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import { TestAccount } from './TestAccount';

export const POSTS_URL_PATTERN = '**/api/posts';

/** Rasterizes one of the demo drawings. */
export function renderPhoto(name: string) {
  return sharp(`dev/demo/community/photos/${name}.svg`).jpeg();
}

export async function createMember(name: string) {
  const account = await TestAccount.create();
  await account.addProfile({ name });
  return account;
}

/** All tests share one feed, so each finds its post by a text that no other post has. */
export function generatePostText() {
  return `Morning walk ${randomUUID().slice(0, 8)}`;
}

export async function publishPost(author: TestAccount, text = generatePostText()) {
  const id = randomUUID();
  const photo = await renderPhoto('forest').toBuffer();
  await author.api.post('/posts', { id, text, photos: [photo.toString('base64')] });
  return { id, text };
}

async function listAllPosts(viewer: TestAccount) {
  const posts = [];
  let cursor = null;
  do {
    const { data } = await viewer.api.get('/posts', { params: { cursor } });
    posts.push(...data.items);
    cursor = data.nextCursor;
  } while (cursor !== null);
  return posts;
}

/** Scrolls down the virtualized feed until the post is rendered. */
export async function findPostCard(page: Page, text: string) {
  const card = page.getByRole('article').filter({ hasText: text });
  await expect(page.getByRole('article').first()).toBeVisible();
  await expect(async () => {
    if ((await card.count()) === 0) {
      await page.getByTestId('feed').evaluate((feed) => (feed.scrollTop += feed.clientHeight));
    }
    await expect(card).toBeAttached({ timeout: 500 });
  }).toPass({ intervals: [0], timeout: 60_000 });
  await card.scrollIntoViewIfNeeded();
  return card;
}

/** Removes the posts of other tests from the feed that `page` receives. */
export async function filterFeed(page: Page, viewer: TestAccount, posts: { id: string }[]) {
  const postIds = new Set(posts.map(({ id }) => id));
  await page.route(POSTS_URL_PATTERN, async (route) => {
    const items = (await listAllPosts(viewer)).filter(({ id }) => postIds.has(id));
    await route.fulfill({ json: { items, nextCursor: null } });
  });
}

export async function throttleUploads(page: Page, bytesPerSecond: number) {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: bytesPerSecond,
  });
}

export async function chooseGalleryPhotos(page: Page, jpegs: Buffer[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Gallery' }).click();
  const files = jpegs.map((buffer, index) => ({
    name: `${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer,
  }));
  await (await fileChooser).setFiles(files);
}
