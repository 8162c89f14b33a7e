import type { Page } from '@playwright/test';
import sharp from 'sharp';

import type { AppDriver } from './support/AppDriver';
import {
  chooseGalleryPhotos,
  createMember,
  findPostCard,
  generatePostText,
  publishPost,
  renderPhoto,
  throttleUploads,
} from './support/community';
import { expect, test } from './support/fixtures';

/** Returns a JPEG of over a megabyte with a GPS position, as a phone camera saves it. */
function createCameraPhoto() {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const;
  return sharp({ create: { width: 2000, height: 1500, channels: 3, background: 'gray', noise } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg({ quality: 90 })
    .toBuffer();
}

async function addReports(postId: string, reporterCount: number) {
  for (let index = 0; index < reporterCount; index++) {
    const reporter = await createMember('Priya');
    await reporter.api.post(`/posts/${postId}/report`, { reason: 'spam' });
  }
}

async function composeDraft(app: AppDriver, page: Page, jpeg: Buffer, text = generatePostText()) {
  await app.getButton('New post').click();
  await chooseGalleryPhotos(page, [jpeg]);
  await expect(app.getText('1 of 4 photos')).toBeVisible();
  await page.getByLabel('Your story').fill(text);
}

test('a like increments the count and a second tap decrements it', async ({ app, page }) => {
  const author = await createMember('Maya');
  const post = await publishPost(author);
  const fetchLikeCount = async () => (await author.api.get(`/posts/${post.id}`)).data.likeCount;
  await app.launchSignedIn(await createMember('Daniel'));
  await app.openTab('Community');
  const card = await findPostCard(page, post.text);

  await card.getByLabel('Like, 0 likes').click();
  await expect(card.getByLabel('Unlike, 1 like')).toHaveText('1');
  await expect.poll(fetchLikeCount).toBe(1);

  await card.getByLabel('Unlike, 1 like').click();
  await expect(card.getByLabel('Like, 0 likes')).toHaveText('0');
  await expect.poll(fetchLikeCount).toBe(0);
});

test('a post disappears from the feed after three accounts report it', async ({ app, page }) => {
  const author = await createMember('Maya');
  const olderPost = await publishPost(author);
  const post = await publishPost(author);
  await addReports(post.id, 2);
  await app.launchSignedIn(await createMember('Daniel'));
  await app.openTab('Community');
  const card = await findPostCard(page, post.text);

  await addReports(post.id, 1);
  await app.openTab('Me');
  await app.openTab('Community');

  // The list unmounts distant cards, so the absence counts only beside the adjacent post.
  await findPostCard(page, olderPost.text);
  await expect(card).toHaveCount(0);
});

test('a report from the app counts towards hiding the post', async ({ app, page }) => {
  const post = await publishPost(await createMember('Maya'));
  await addReports(post.id, 2);
  await app.launchSignedIn(await createMember('Daniel'));
  await app.openTab('Community');
  const card = await findPostCard(page, post.text);

  await card.getByLabel('Options for Maya’s post').click();
  await app.getButton('Report post').click();
  await page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await app.getButton('Send report').click();

  await expect(page.getByText(post.text)).toHaveCount(0);
  const reader = await createMember('Layla');
  await expect(reader.api.get(`/posts/${post.id}`)).rejects.toMatchObject({ status: 404 });
});

test.describe('a published camera photo', () => {
  let postText: string;
  let uploadedPhoto: string;

  test.beforeEach(async ({ app, page }) => {
    postText = generatePostText();
    await app.launchSignedIn(await createMember('Daniel'));
    await app.openTab('Community');
    await composeDraft(app, page, await createCameraPhoto(), postText);
    const uploadRequest = page.waitForRequest(
      (request) => request.method() === 'POST' && request.url().endsWith('/api/posts'),
    );
    await app.getButton('Publish').click();
    [uploadedPhoto] = (await uploadRequest).postDataJSON().photos;
  });

  test('is compressed to at most 300,000 base64 characters', () => {
    expect(uploadedPhoto.length).toBeLessThanOrEqual(300_000);
  });

  test('is uploaded without EXIF data', async () => {
    expect((await sharp(Buffer.from(uploadedPhoto, 'base64')).metadata()).exif).toBeUndefined();
  });

  test('is shown in the feed', async ({ page }) => {
    const photo = (await findPostCard(page, postText)).locator('img');

    await expect
      .poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth))
      .toBeGreaterThan(0);
  });
});

test('the progress bar advances during a slow upload', async ({ app, page }) => {
  const progressBar = page.getByRole('progressbar', { name: 'Upload progress' });
  const readPercentage = async () => Number(await progressBar.getAttribute('aria-valuenow'));
  await app.launchSignedIn(await createMember('Daniel'));
  await app.openTab('Community');
  await composeDraft(app, page, await createCameraPhoto());
  await throttleUploads(page, 3_000);

  await app.getButton('Publish').click();

  await expect.poll(readPercentage).toBeGreaterThan(0);
  const firstPercentage = await readPercentage();
  await expect.poll(readPercentage).toBeGreaterThan(firstPercentage);
});

test('a comment appears under the post and in the feed’s count', async ({ app, page }) => {
  const post = await publishPost(await createMember('Maya'));
  await app.launchSignedIn(await createMember('Daniel'));
  await app.openTab('Community');
  await (await findPostCard(page, post.text)).getByLabel('0 comments').click();

  await page.getByLabel('Comment', { exact: true }).fill('<b>Well done</b> 🎉');
  await app.getButton('Send comment').click();

  await expect(app.getButton('Options for Daniel’s comment')).toBeVisible();
  await expect(app.getText('<b>Well done</b> 🎉')).toBeVisible();
  await app.getButton('Back').click();
  await expect((await findPostCard(page, post.text)).getByLabel('1 comment')).toBeVisible();
});

test('a scrolled feed returns to its top after publishing', async ({ app, page }) => {
  const member = await createMember('Daniel');
  const oldestPost = await publishPost(member);
  for (let index = 0; index < 4; index++) await publishPost(member);
  await app.launchSignedIn(member);
  await app.openTab('Community');
  await findPostCard(page, oldestPost.text);
  await composeDraft(app, page, await renderPhoto('lake').toBuffer());

  await app.getButton('Publish').click();

  await expect(app.getButton('New post')).toBeVisible();
  await expect.poll(() => page.getByTestId('feed').evaluate((feed) => feed.scrollTop)).toBe(0);
});
