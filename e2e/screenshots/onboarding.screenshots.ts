import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { generateEmail } from '../support/TestAccount';

test('restore', async ({ app, page }) => {
  const changesRoute = new Promise((resolve) => page.route('**/api/changes*', resolve));
  await app.launch();
  await app.submitSignIn(generateEmail());
  await expect(app.getText('Restoring your history')).toBeVisible();
  await captureScreen(page, 'restore');

  await (await changesRoute).abort();
  await expect(app.getButton('Try again')).toBeVisible();
  await captureScreen(page, 'restore-interrupted');
});

test('profile setup', async ({ app, page }) => {
  await app.launch();
  await app.submitSignIn(generateEmail());
  await app.getButton('Continue').click();
  await captureScreen(page, 'profile-setup-errors');

  await app.fillProfileForm();
  await captureScreen(page, 'profile-setup');

  await app.getButton(/^Birth date/).click();
  await captureScreen(page, 'profile-setup-birth-date');
  await app.getButton('Done').click();

  await page.getByRole('radio', { name: 'ft', exact: true }).click();
  await app.getButton('Add a photo').click();
  await captureScreen(page, 'profile-setup-photo');

  await page.evaluate(() => devControls.cameraPermission.setDenied(true));
  await app.getButton('Take a photo').click();
  await expect(app.getButton('Dismiss message')).toBeVisible();
  await captureScreen(page, 'profile-setup-camera-denied');
});

test('pair scale', async ({ app, page }) => {
  await app.launch();
  await page.evaluate(() => devControls.scaleLink.setPermissionRequired(true));
  await app.submitSignIn(generateEmail());
  await app.fillProfileForm();
  await app.getButton('Continue').click();
  await expect(app.getText('Let Kinscale find your scale')).toBeVisible();
  await captureScreen(page, 'pair-scale-explanation');

  await app.getButton('Continue').click();
  await captureScreen(page, 'pair-scale');

  await page.evaluate(() => devControls.scaleLink.setLocationServicesOn(false));
  await captureScreen(page, 'pair-scale-location-off');

  await page.evaluate(() => devControls.scaleLink.setBluetoothOn(false));
  await captureScreen(page, 'pair-scale-bluetooth-off');

  await page.evaluate(() => devControls.scaleLink.setPermissionDenied(true));
  await captureScreen(page, 'pair-scale-denied');

  await page.evaluate(() => devControls.scaleLink.setSupported(false));
  await captureScreen(page, 'pair-scale-unsupported');
});

test('no scale found', async ({ app, account, page }) => {
  await page.clock.install();
  await app.launch();
  await page.evaluate(() => devControls.scaleLink.setDiscoverable(false));
  await app.submitSignIn(account.email);
  await app.fillProfileForm();
  await app.getButton('Continue').click();
  await expect(app.getText('Looking for your scale…')).toBeVisible();
  await captureScreen(page, 'pair-scale-searching');

  await page.clock.fastForward(30_000);
  await expect(app.getText('No scale found')).toBeVisible();
  await captureScreen(page, 'pair-scale-not-found');
});

test('pairing from My Scale', async ({ app, account, page }) => {
  await page.clock.install();
  await account.addProfile();
  await app.launchSignedIn(account);
  await app.openTab('Me');
  await app.getButton(/^My Scale/).click();
  await app.getButton('Pair a scale').click();
  await expect(app.getText(/^Strong signal/)).toBeVisible();
  await captureScreen(page, 'pair-scale-back-button');

  await page.clock.fastForward(30_000);
  await expect(app.getText('Search finished')).toBeVisible();
  await captureScreen(page, 'pair-scale-finished');
});
