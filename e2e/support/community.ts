import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import { TestAccount } from './TestAccount';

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
