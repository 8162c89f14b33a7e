import { AppDriver } from '../support/AppDriver';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('startup error', async ({ page }) => {
  // The `app` fixture would fail this test for the logged error.
  const app = new AppDriver(page);
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key === 'kinscale.sessionToken') throw new Error('The token store is unreadable');
      return getItem.call(this, key);
    };
  });
  await app.launch();
  await expect(app.getButton('Try again')).toBeVisible();
  await captureScreen(page, 'startup-error');
});

test('database of a newer app version', async ({ app, page }) => {
  await app.launch();
  await expect(app.getButton('Email me a code')).toBeVisible();
  await page.evaluate(() =>
    devAppServices.deviceDatabase.write((transaction) =>
      transaction.runAsync('PRAGMA user_version = 999', []),
    ),
  );
  await page.reload();
  await expect(app.getText('Update the app')).toBeVisible();
  await captureScreen(page, 'startup-update-required');
});
