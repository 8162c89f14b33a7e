import type { Route } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { createMember, filterFeed, publishPost, renderPhoto } from '../support/community';
import { expect, test } from '../support/fixtures';
import { TestAccount } from '../support/TestAccount';

const LONG_NAME = 'Maximiliana Wolfgang';

async function addProfileWithPhoto(account: TestAccount, name: string, photoName: string) {
  const jpeg = await renderPhoto(photoName).resize(128, 128).toBuffer();
  await account.addProfile({ name, photoThumb: jpeg.toString('base64') });
}

test.beforeEach(async ({ app, account }) => {
  await addProfileWithPhoto(account, 'Daniel', 'bicycle');
  await app.launchSignedIn(account);
});

test('menus of the viewer’s post and comment', async ({ app, account, page }) => {
  const post = await publishPost(account, 'A quiet hour in the woods before work.');
  await filterFeed(page, account, [post]);
  await app.openTab('Community');
  await app.getButton('Options for Daniel’s post').click();
  await captureScreen(page, 'community-own-post-menu');

  await app.getButton('Edit post').click();
  await page.getByLabel('Text', { exact: true }).fill(`${post.text} Same again tomorrow.`);
  await captureScreen(page, 'community-edit-post');

  await app.getButton('Close').click({ position: { x: 10, y: 10 } });
  await expect(app.getText('Discard your changes?')).toBeVisible();
  await captureScreen(page, 'community-discard-edit');

  await app.getButton('Discard').click();
  await app.getButton('Options for Daniel’s post').click();
  await app.getButton('Delete post').click();
  await expect(app.getText('Delete this post?')).toBeVisible();
  await captureScreen(page, 'community-delete-post');

  await app.getButton('Cancel').click();
  await app.getButton(post.text).click();
  await page.getByLabel('Comment', { exact: true }).fill('The trail starts behind the station.');
  await app.getButton('Send comment').click();
  await app.getButton('Options for Daniel’s comment').click();
  await app.getButton('Delete comment').click();
  await expect(app.getText('Delete this comment?')).toBeVisible();
  await captureScreen(page, 'post-detail-delete-comment');
});

test('blocking an author with a photo', async ({ app, account, page }) => {
  const author = await TestAccount.create();
  await addProfileWithPhoto(author, LONG_NAME, 'sunrise');
  const post = await publishPost(author, 'Five kilometres through the forest, without a break.');
  await filterFeed(page, account, [post]);
  await app.openTab('Community');
  await expect(app.getButton(post.text)).toBeVisible();
  await captureScreen(page, 'community-author-photo');

  await app.getButton(`Options for ${LONG_NAME}’s post`).click();
  await app.getButton(`Block ${LONG_NAME}`).click();
  await expect(app.getText(`Block ${LONG_NAME}?`)).toBeVisible();
  await captureScreen(page, 'community-block');
});

test('blocked members', async ({ app, account, page }) => {
  const blocksRoute = new Promise<Route>((resolve) =>
    page.route('**/api/blocks', resolve, { times: 1 }),
  );
  await app.openTab('Me');
  await app.getButton(/Account/).click();
  await app.getButton(/^Blocked/).click();
  await captureScreen(page, 'blocked-members-loading');

  await (await blocksRoute).abort();
  await expect(app.getButton('Try again')).toBeVisible();
  await captureScreen(page, 'blocked-members-error');

  await app.getButton('Back').click();
  await app.getButton(/^Blocked/).click();
  await expect(app.getText('You haven’t blocked anyone')).toBeVisible();
  await captureScreen(page, 'blocked-members-empty');

  await app.getButton('Back').click();
  for (const name of [LONG_NAME, 'Rick']) {
    await account.api.put(`/blocks/${(await createMember(name)).id}`);
  }
  await app.getButton(/^Blocked/).click();
  await expect(app.getButton('Unblock Rick')).toBeVisible();
  await captureScreen(page, 'blocked-members');
});
