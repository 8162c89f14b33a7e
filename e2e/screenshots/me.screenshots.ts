import { randomUUID } from 'node:crypto';

import { seedDemoFamily } from '../../dev/demo/seedDemoFamily';
import { anchorScrollPosition } from '../support/anchorScrollPosition';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ account, app }) => {
  await seedDemoFamily(account.api, randomUUID);
  await account.api.put('/notification-prefs', {
    reminderOn: true,
    reminderTime: '07:30',
    communityOn: true,
    goalOn: true,
  });
  await app.launchSignedIn(account);
  await app.openTab('Me');
});

test('Me and settings', async ({ app, page }) => {
  await expect(app.getText('Paired')).toBeVisible();
  await captureScreen(page, 'me');

  await app.getButton(/^Units/).click();
  await captureScreen(page, 'units');
  await app.getButton('Back').click();

  await app.getButton(/^Appearance/).click();
  await captureScreen(page, 'appearance');
});

test('My Scale', async ({ app, page }) => {
  await app.getButton(/^My Scale/).click();
  await captureScreen(page, 'my-scale');

  await page.evaluate(() => devControls.scaleLink.setBluetoothOn(false));
  await captureScreen(page, 'my-scale-bluetooth-off');

  await app.getButton('Replace scale').click();
  await captureScreen(page, 'my-scale-replace');

  await app.getButton('Unpair and continue').click();
  await expect(app.getButton('Pair later')).toBeVisible();
  await app.getButton('Back').click();
  await captureScreen(page, 'my-scale-empty');
});

test('Family', async ({ app, page }) => {
  await app.getButton(/^Family/).click();
  await expect(app.getButton(/^Priya/)).toBeVisible();
  await captureScreen(page, 'family');

  await app.getButton('Add profile').click();
  await captureScreen(page, 'profile-new');
  await app.getButton('Back').click();

  await app.getButton(/^Priya/).click();
  await captureScreen(page, 'profile-edit');

  await app.getButton('Delete profile').click();
  await captureScreen(page, 'profile-delete');
});

test('sync failure at the profile limit', async ({ account, app, page }) => {
  for (let number = 1; number <= 12; number += 1)
    await account.addProfile({ name: `Guest ${number}` });
  await page.route('**/api/profiles/*', (route) =>
    route.fulfill({ status: 400, json: { error: { code: 'invalid_image', message: '' } } }),
  );
  await app.getButton(/^Units/).click();
  await page.getByRole('radio', { name: /^Stones/ }).click();
  await app.getButton('Back').click();
  await app.getButton(/^Family/).click();
  await app.getButton(/^Daniel/).click();
  await page.getByLabel('Name', { exact: true }).fill('Maximiliano Wolfgang');
  await app.getButton('Save').click();
  await expect(app.getText('Maximum 16 profiles.')).toBeVisible();
  await expect(app.getText('Profile saved')).toBeHidden();
  await captureScreen(page, 'family-limit-and-failure');

  await app.getButton('Back').click();
  await captureScreen(page, 'me-sync-failure');

  await app.getButton(/Account$/).click();
  await anchorScrollPosition(app.getText('Cloud backup'));
  await captureScreen(page, 'account-sync-failure');

  await app.getButton('Sign out').click();
  await captureScreen(page, 'account-sign-out');
});

test('Account', async ({ app, page }) => {
  await app.getButton(/Account$/).click();
  await captureScreen(page, 'account');

  await app.getButton('Delete account').click();
  await app.setOffline(true);
  await app.getButton('Delete everything').click();
  await captureScreen(page, 'account-delete-error');

  await app.getButton('Cancel').click();
  await captureScreen(page, 'account-offline');
});

test('sign-out with an unassigned reading', async ({ app, page }) => {
  await app.getButton(/Account$/).click();
  await app.stepOn({ weightKg: 50 });
  await app.getButton('Decide later').click();
  await app.getButton('Sign out').click();
  await expect(app.getText('Sign out?')).toBeVisible();
  await captureScreen(page, 'account-sign-out-reading');
});

test('sign-out without and with a post draft', async ({ app, page }) => {
  await app.getButton(/Account$/).click();
  await app.getButton('Sign out').click();
  await expect(app.getText(/^Your family’s history is backed up/)).toBeVisible();
  await captureScreen(page, 'account-sign-out-synced');

  await app.getButton('Cancel').click();
  await app.getButton('Back').click();
  await app.openTab('Community');
  await app.getButton('New post').click();
  await page.getByLabel('Your story').fill('Twelve kilometres around the lake.');
  await app.getButton('Back').click();
  await app.openTab('Me');
  await app.getButton(/Account$/).click();
  await app.getButton('Sign out').click();
  await expect(app.getText(/^Your unpublished post/)).toBeVisible();
  await captureScreen(page, 'account-sign-out-draft');
});

test('Shop', async ({ app, page }) => {
  const productsRoute = new Promise((resolve) =>
    page.route('**/api/products', resolve, { times: 1 }),
  );
  await app.getButton('Shop').click();
  await captureScreen(page, 'shop-loading');

  await (await productsRoute).abort();
  await captureScreen(page, 'shop-offline');

  await page.route('**/api/products', (route) => route.fulfill({ status: 500 }), { times: 1 });
  await app.getButton('Try again').click();
  await captureScreen(page, 'shop-error');

  await page.route('**/api/products', (route) => route.fulfill({ json: { items: [] } }), {
    times: 1,
  });
  await app.getButton('Try again').click();
  await captureScreen(page, 'shop-empty');

  await app.getButton('Back').click();
  await app.getButton('Shop').click();
  await expect(app.getText('Smart Scale')).toBeVisible();
  await captureScreen(page, 'shop');
});

test('About', async ({ app, page }) => {
  await app.getButton('About').click();
  await captureScreen(page, 'about');

  for (const title of ['Medical notice', 'Community rules', 'Terms of use', 'Privacy policy']) {
    await app.getButton(title).click();
    await captureScreen(page, title.toLowerCase().replaceAll(' ', '-'));
    await app.getButton('Back').click();
  }

  await app.getButton('Sources').click();
  await captureScreen(page, 'sources');

  await app.getButton(/^Pace/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'sources-publications');
});
