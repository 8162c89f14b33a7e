import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { interceptQueries } from '../support/interceptQueries';

const FAMILY_SQL = 'AS lastWeightKg';
const SCALE_SQL = 'FROM paired_scale';
const NOTIFICATION_PREFS_SQL = 'FROM notification_prefs';

async function captureErrorAndRetry(page: Page, screenName: string, sqlFragment: string) {
  const retryButton = page.getByRole('button', { name: 'Try again' });
  await expect(retryButton).toBeVisible();
  await captureScreen(page, `${screenName}-error`);

  await interceptQueries(page, sqlFragment, 'suspend');
  await retryButton.click();
  await captureScreen(page, `${screenName}-loading`);
}

test.beforeEach(async ({ account }) => {
  await account.addProfile({ name: 'Daniel' });
  await account.addProfile({ name: 'Priya', sex: 'female', heightCm: 164 });
  await account.pairScale();
});

test('failed and pending Family query', async ({ account, app, page }) => {
  await app.launchSignedIn(account);
  await app.waitForFrameListener();
  await app.openTab('Me');
  await interceptQueries(page, FAMILY_SQL, 'fail');
  await app.getButton(/^Family/).click();
  await captureErrorAndRetry(page, 'family', FAMILY_SQL);
});

test('failed and pending My Scale query', async ({ account, app, page }) => {
  await app.launchSignedIn(account);
  await app.waitForFrameListener();
  await app.openTab('Me');
  await interceptQueries(page, SCALE_SQL, 'fail');
  await app.getButton(/^My Scale/).click();
  await captureErrorAndRetry(page, 'my-scale', SCALE_SQL);
});

test('failed and pending Notifications query', async ({ account, app, page }) => {
  await app.launch();
  await page.evaluate(() => devControls.notificationService.requestPermission());
  // The reminder schedule caches this query at sign-in.
  await interceptQueries(page, NOTIFICATION_PREFS_SQL, 'fail');
  await app.submitSignIn(account.email);
  await app.openTab('Me');
  await app.getButton(/^Notifications/).click();
  await captureErrorAndRetry(page, 'notifications', NOTIFICATION_PREFS_SQL);
});

test('deleted profile opened from a stale list', async ({ account, app, page }) => {
  await app.launchSignedIn(account);
  await app.waitForFrameListener();
  await app.openTab('Me');
  await app.getButton(/^Family/).click();
  await app.getButton(/^Priya/).click();
  await interceptQueries(page, FAMILY_SQL, 'fail');
  await app.getButton('Delete profile').click();
  await app.getButton('Delete').click();
  await app.getButton(/^Priya/).click();
  await expect(app.getText('This profile was deleted')).toBeVisible();
  await expect(app.getText('Priya’s profile was deleted')).toBeHidden();
  await captureScreen(page, 'profile-deleted');
});
