import { anchorScrollPosition } from '../support/anchorScrollPosition';
import { captureScreen } from '../support/captureScreen';
import {
  POSTS_URL_PATTERN,
  chooseGalleryPhotos,
  renderPhoto,
  throttleUploads,
} from '../support/community';
import { expect, test } from '../support/fixtures';
import { interceptQueries } from '../support/interceptQueries';

const DRAFT_SQL = 'SELECT value FROM key_values';

test.beforeEach(async ({ app, account }) => {
  await account.addProfile({ name: 'Daniel' });
  await app.launchSignedIn(account);
  await app.openTab('Community');
});

test('compose post', async ({ app, page }) => {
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

  await page.route(POSTS_URL_PATTERN, (route) => route.abort(), { times: 1 });
  await app.getButton('Publish').click();
  await expect(app.getText(/Your draft is saved/)).toBeVisible();
  await captureScreen(page, 'compose-post-failed');

  await throttleUploads(page, 1_500);
  await app.getButton('Publish').click();
  await expect(app.getText(/^Uploading… \d{2}%$/)).toBeVisible();
  await captureScreen(page, 'compose-post-uploading');
});

test('invalid draft', async ({ app, page }) => {
  await app.getButton('New post').click();
  await app.getButton('Publish').click();
  await anchorScrollPosition(app.getText('Photos'));
  await captureScreen(page, 'compose-post-errors');

  await page.getByLabel('Your story').fill('One step at a time. '.repeat(51));
  await captureScreen(page, 'compose-post-long-text');

  await app.getButton('Discard draft').click();
  await captureScreen(page, 'compose-post-discard');
});

test('denied camera permission', async ({ app, page }) => {
  await app.getButton('New post').click();
  await expect(app.getButton('Camera')).toBeVisible();
  await page.evaluate(() => devControls.cameraPermission.setDenied(true));
  await app.getButton('Camera').click();
  await app.getButton('Dismiss message').click();
  await expect(app.getText(/allow the camera in Settings/)).toBeVisible();
  await captureScreen(page, 'compose-post-camera-denied');
});

test('lost publish response', async ({ app, page }) => {
  await app.getButton('New post').click();
  await chooseGalleryPhotos(page, [await renderPhoto('lake').toBuffer()]);
  await expect(app.getText('1 of 4 photos')).toBeVisible();
  await page.getByLabel('Your story').fill('Twelve kilometres around the lake.');
  await page.route(
    POSTS_URL_PATTERN,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await app.getButton('Publish').click();
  await expect(app.getText(/Your draft is saved/)).toBeVisible();
  await app.getButton('Back').click();
  await app.getButton('New post').click();
  await expect(app.getText('Your earlier try got through')).toBeVisible();
  await captureScreen(page, 'compose-post-already-published');

  await app.getButton('Publish').click();
  await app.getButton('New post').click();
  await expect(app.getText('Post published')).toBeHidden();
  await captureScreen(page, 'compose-post-after-first-post');
});

test('failed and pending draft query', async ({ app, page }) => {
  await interceptQueries(page, DRAFT_SQL, 'fail');
  await app.getButton('New post').click();
  await expect(app.getText('We couldn’t open your draft.')).toBeVisible();
  await captureScreen(page, 'compose-post-error');

  await interceptQueries(page, DRAFT_SQL, 'suspend');
  await app.getButton('Try again').click();
  await captureScreen(page, 'compose-post-loading');
});
