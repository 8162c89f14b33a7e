import type { Route } from '@playwright/test';

import { DEMO_POSTS } from '../../dev/demo/community/demoPosts';
import { seedDemoCommunity } from '../../dev/demo/community/seedDemoCommunity';
import { queryDatabase } from '../../dev/tools/postgres';
import { captureScreen } from '../support/captureScreen';
import {
  chooseGalleryPhotos,
  createMember,
  findPostCard,
  publishPost,
  renderPhoto,
} from '../support/community';
import { expect, test } from '../support/fixtures';

const FEED_URL_PATTERN = '**/api/posts';
const [LONG_POST, , , NEWEST_POST] = DEMO_POSTS;
const DEMO_POST_AGES = ['3 days', '26 hours', '2 hours', '12 minutes'];

async function backdateDemoPosts() {
  for (const [index, { id }] of DEMO_POSTS.entries()) {
    await queryDatabase(
      process.env.E2E_DATABASE_URL,
      'UPDATE posts SET created_at = now() - $2::interval WHERE id = $1',
      [id, DEMO_POST_AGES[index]],
    );
  }
}

// In order, so that the posts of one test do not appear in the pictures of another.
test.describe.configure({ mode: 'default' });

test.beforeEach(async ({ app, account }) => {
  await seedDemoCommunity(process.env.E2E_GATEWAY_URL);
  await backdateDemoPosts();
  await account.addProfile({ name: 'Daniel' });
  await app.launchSignedIn(account);
});

test('community feed', async ({ app, page }) => {
  await app.openTab('Community');
  const card = await findPostCard(page, NEWEST_POST.text);
  await card.getByRole('button', { name: /^Like/ }).click();
  await captureScreen(page, 'community');

  await card.getByRole('button', { name: 'View photo 1 of 3' }).click();
  await app.getButton('Next photo').click();
  await captureScreen(page, 'community-photo-viewer');
  await app.getButton('Close photo').click();

  await app.getButton('Options for Maya’s post').click();
  await captureScreen(page, 'community-post-menu');
  await app.getButton('Report post').click();
  await page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await captureScreen(page, 'community-report');
  await page.keyboard.press('Escape');

  await findPostCard(page, LONG_POST.text);
  await app.setOffline(true);
  await expect(app.getText('Offline')).toBeVisible();
  await page.getByTestId('feed').evaluate((feed) => (feed.scrollTop = feed.scrollHeight));
  await captureScreen(page, 'community-offline');
});

test('community feed without posts', async ({ app, page }) => {
  const feedRoute = new Promise<Route>((resolve) => page.route(FEED_URL_PATTERN, resolve));
  await app.openTab('Community');
  await captureScreen(page, 'community-loading');

  await (await feedRoute).abort();
  await expect(app.getText('Offline')).toBeVisible();
  await captureScreen(page, 'community-error');

  await page.route(FEED_URL_PATTERN, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await app.openTab('Me');
  await app.openTab('Community');
  await expect(app.getText('No posts yet')).toBeVisible();
  await captureScreen(page, 'community-empty');
});

test('compose post', async ({ app, page }) => {
  await app.openTab('Community');
  await app.getButton('New post').click();
  await captureScreen(page, 'compose-post-empty');

  const jpegs = await Promise.all(
    ['lake', 'forest', 'sunrise'].map((name) => renderPhoto(name).toBuffer()),
  );
  await chooseGalleryPhotos(page, jpegs);
  await expect(app.getText('3 of 4 photos')).toBeVisible();
  await page
    .getByLabel('Your story')
    .fill('Twelve kilometres around the lake with the whole family. Nobody asked to be carried!');
  await captureScreen(page, 'compose-post');

  const publishRoute = new Promise<Route>((resolve) => page.route(FEED_URL_PATTERN, resolve));
  await app.getButton('Publish').click();
  await captureScreen(page, 'compose-post-uploading');

  await (await publishRoute).abort();
  await expect(app.getText(/Your draft is saved/)).toBeVisible();
  await captureScreen(page, 'compose-post-failed');
});

test('post detail', async ({ app, page }) => {
  await app.openTab('Community');
  await app.getButton(NEWEST_POST.text).click();
  await expect(app.getText(NEWEST_POST.comments[0].text)).toBeVisible();
  await captureScreen(page, 'post-detail');

  await page.getByLabel('Comment', { exact: true }).fill('Which trail is this?');
  await app.getButton('Send comment').click();
  await app.getButton('Options for Daniel’s comment').click();
  await app.getButton('Edit comment').click();
  await page.getByLabel('Text', { exact: true }).fill('Which trail is this? I’d love to try it.');
  await captureScreen(page, 'post-detail-edit-comment');
});

test('unavailable post', async ({ app, page }) => {
  const author = await createMember('Maximiliana Wolfgang');
  const post = await publishPost(
    author,
    'مشيت اليوم خمسة كيلومترات في الغابة، وأشعر بتحسن كبير. خطوة بعد خطوة!',
  );
  await app.openTab('Community');
  await findPostCard(page, post.text);
  await app.setOffline(true);
  await app.getButton(post.text).click();
  await captureScreen(page, 'post-detail-offline');

  await author.api.delete(`/posts/${post.id}`);
  await app.setOffline(false);
  await expect(app.getText('This post is no longer available')).toBeVisible();
  await captureScreen(page, 'post-detail-gone');
});

test('blocked members', async ({ app, account, page }) => {
  await app.openTab('Me');
  await app.getButton(/Account/).click();
  await app.getButton(/^Blocked/).click();
  await expect(app.getText('You haven’t blocked anyone')).toBeVisible();
  await captureScreen(page, 'blocked-members-empty');

  await app.getButton('Back').click();
  for (const name of ['Maximiliana Wolfgang', 'Rick']) {
    await account.api.put(`/blocks/${(await createMember(name)).id}`);
  }
  await app.getButton(/^Blocked/).click();
  await expect(app.getButton('Unblock Rick')).toBeVisible();
  await captureScreen(page, 'blocked-members');
});
