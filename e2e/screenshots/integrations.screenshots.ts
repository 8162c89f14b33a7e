import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

function setHealthState(page: Page, state: object) {
  return page.evaluate((value) => devControls.healthSink.store.setState(value), state);
}

test.beforeEach(async ({ app, account }) => {
  await account.addProfile({ name: 'Daniel' });
  await account.pairScale();
  await app.launchSignedIn(account);
  await app.openTab('Me');
});

test('notifications', async ({ app, page }) => {
  await app.getButton(/^Notifications/).click();
  await captureScreen(page, 'notifications-permission');

  await page.getByRole('switch', { name: 'Daily weigh-in reminder' }).click();
  await captureScreen(page, 'notifications');

  await app.getButton(/^Reminder time/).click();
  await captureScreen(page, 'notifications-time');
  await app.getButton('Done').click();

  await page.evaluate(() =>
    devControls.notificationService.store.setState({ permission: 'denied' }),
  );
  await app.setOffline(true);
  await captureScreen(page, 'notifications-denied-offline');
});

test('linked apps setup', async ({ app, page }) => {
  await app.getButton(/^Linked Apps/).click();
  await captureScreen(page, 'linked-apps-connect');

  await setHealthState(page, { status: 'installRequired' });
  await captureScreen(page, 'linked-apps-install');

  await setHealthState(page, { status: 'denied' });
  await captureScreen(page, 'linked-apps-denied');

  await setHealthState(page, { status: 'unavailable' });
  await captureScreen(page, 'linked-apps-unavailable');

  await page.evaluate(() => {
    devControls.healthSink.getAccess = () => Promise.reject(new Error('Service is updating'));
  });
  await setHealthState(page, { status: 'granted' });
  await app.setOffline(true);
  await captureScreen(page, 'linked-apps-error-offline');
});

test('linked apps connected', async ({ app, page }) => {
  await app.getButton(/^Linked Apps/).click();
  await setHealthState(page, { isFailing: true, isBodyFatDenied: true });
  await app.getButton('Connect').click();
  await app.stepOn();
  await expect(app.getText('1 weigh-in is waiting')).toBeVisible();
  await expect(app.getText('Saved 72.4 kg')).toBeHidden();
  await captureScreen(page, 'linked-apps-warnings');

  await setHealthState(page, { isFailing: false, isBodyFatDenied: false });
  await expect(app.getText(/^Last saved/)).toBeVisible();
  await captureScreen(page, 'linked-apps');

  await setHealthState(page, { status: 'permissionRequired' });
  await captureScreen(page, 'linked-apps-new-phone');

  await app.getButton('Disconnect').click();
  await captureScreen(page, 'linked-apps-disconnect');
});
