import { randomUUID } from 'node:crypto';

import type { Page, Route } from '@playwright/test';

import { DEMO_POSTS } from '../../dev/demo/community/demoPosts';
import { seedDemoCommunity } from '../../dev/demo/community/seedDemoCommunity';
import { queryDatabase } from '../../dev/tools/postgres';
import { anchorScrollPosition } from '../support/anchorScrollPosition';
import { captureScreen } from '../support/captureScreen';
import {
  POSTS_URL_PATTERN,
  createMember,
  filterFeed,
  findPostCard,
  publishPost,
} from '../support/community';
import { expect, test } from '../support/fixtures';
import type { TestAccount } from '../support/TestAccount';

const [LONG_POST, , , NEWEST_POST] = DEMO_POSTS;
const DEMO_POST_AGES = ['3 days', '26 hours', '2 hours', '12 minutes'];

/** Each test gets its own copy, so that its likes and comments affect no other test. */
async function seedDemoFeed(page: Page, viewer: TestAccount) {
  const posts = DEMO_POSTS.map((post) => ({ ...post, id: randomUUID() }));
  await seedDemoCommunity(process.env.E2E_GATEWAY_URL, posts);
  for (const [index, { id }] of posts.entries()) {
    await queryDatabase(
      process.env.E2E_DATABASE_URL,
      'UPDATE posts SET created_at = now() - $2::interval WHERE id = $1',
      [id, DEMO_POST_AGES[index]],
    );
  }
  await filterFeed(page, viewer, posts);
}

test.beforeEach(async ({ app, account }) => {
  await account.addProfile({ name: 'Daniel' });
  await app.launchSignedIn(account);
});

test('community feed', async ({ app, account, page }) => {
  await seedDemoFeed(page, account);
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
  const feedRoute = new Promise<Route>((resolve) => page.route(POSTS_URL_PATTERN, resolve));
  await app.openTab('Community');
  await captureScreen(page, 'community-loading');

  await (await feedRoute).abort();
  await expect(app.getText('Offline')).toBeVisible();
  await captureScreen(page, 'community-error');

  await page.route(POSTS_URL_PATTERN, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await app.openTab('Me');
  await app.openTab('Community');
  await expect(app.getText('No posts yet')).toBeVisible();
  await captureScreen(page, 'community-empty');
});

test('post detail', async ({ app, account, page }) => {
  await seedDemoFeed(page, account);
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

test('post detail without comments', async ({ app, account, page }) => {
  const post = await publishPost(account, 'A quiet hour in the woods before work.');
  await filterFeed(page, account, [post]);
  await page.route('**/api/posts/*/comments', (route) => route.abort());
  await app.openTab('Community');
  await app.getButton(post.text).click();
  await expect(app.getButton('Try again')).toBeVisible();
  await anchorScrollPosition(app.getButton('Try again'));
  await captureScreen(page, 'post-detail-comments-error');

  await page.unroute('**/api/posts/*/comments');
  await app.getButton('Back').click();
  await app.getButton(post.text).click();
  await expect(app.getText(/^No comments yet/)).toBeVisible();
  await page.getByLabel('Comment', { exact: true }).fill('One step at a time. '.repeat(26));
  await captureScreen(page, 'post-detail-long-comment');
});

test('unavailable post', async ({ app, account, page }) => {
  const author = await createMember('Maximiliana Wolfgang');
  const post = await publishPost(
    author,
    'مشيت اليوم خمسة كيلومترات في الغابة، وأشعر بتحسن كبير. خطوة بعد خطوة!',
  );
  await filterFeed(page, account, [post]);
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

test('post opened from a notification', async ({ app, account, page }) => {
  const post = await publishPost(account, 'A quiet hour in the woods before work.');
  const postUrlPattern = `${POSTS_URL_PATTERN}/${post.id}`;
  const postRoute = new Promise<Route>((resolve) => page.route(postUrlPattern, resolve));
  await page.route('**/api/photos/*', (route) => route.abort());
  await page.evaluate(
    (postId) => devControls.notificationService.tapNotification({ type: 'post', postId }),
    post.id,
  );
  await captureScreen(page, 'post-detail-loading');

  await page.route(postUrlPattern, (route) => route.abort());
  await (await postRoute).abort();
  await expect(app.getText('Offline')).toBeVisible();
  await captureScreen(page, 'post-detail-error');

  await page.unroute(postUrlPattern);
  await app.getButton('Try again').click();
  await expect(app.getText('Photo not available')).toBeVisible();
  await captureScreen(page, 'post-detail-photo-unavailable');
});
