import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { launchWithFamily } from '../support/homeSteps';

test('home without a measurement', async ({ app, account, page }) => {
  await account.addProfile({ name: 'Daniel' });
  await app.launchSignedIn(account);
  await expect(app.getButton('Pair a scale')).toBeVisible();
  await captureScreen(page, 'home-not-paired');

  await app.getButton('Scale: Offline').click();
  await captureScreen(page, 'home-connection-not-paired');

  await page.getByRole('dialog').getByRole('button', { name: 'Pair a scale' }).click();
  await app.getButton(/Mi Body Composition/).click();
  await expect(app.getButton('Scale: Searching')).toBeVisible();
  await captureScreen(page, 'home-empty');

  await app.getButton('Scale: Searching').click();
  await captureScreen(page, 'home-connection-searching');
});

test('home during a weigh-in', async ({ app, account, page }) => {
  await launchWithFamily(app, account);
  await captureScreen(page, 'home');

  const frameTimer = await page.evaluate(() =>
    window.setInterval(
      () => devControls.scaleLink.emitFrame({ weightKg: 68.9, stable: false, impedanceOhm: null }),
      100,
    ),
  );
  await captureScreen(page, 'home-live');
  await page.evaluate((timer) => clearInterval(timer), frameTimer);

  await app.setOffline(true);
  await app.emitFrame({
    weightKg: 69.2,
    stable: true,
    impedanceOhm: null,
    isImpedancePending: true,
  });
  await app.getButton('Dismiss message').click();
  await captureScreen(page, 'home-measuring-composition');

  await app.emitFrame({ weightKg: 69.2, stable: true, impedanceOhm: 610 });
  await expect(app.getButton(/69\.2 kg Change/)).toBeVisible();
  await captureScreen(page, 'home-offline');
});

test('readings without a profile', async ({ app, account, page }) => {
  await launchWithFamily(app, account);
  await app.stepOn({ weightKg: 72.1 });
  await expect(page.getByRole('heading', { name: 'Whose 72.1 kg is this?' })).toBeVisible();
  await captureScreen(page, 'profile-chooser');

  await app.getButton('Discard').click();
  await captureScreen(page, 'profile-chooser-discard');

  await app.getButton('Cancel').click();
  await app.getButton('Decide later').click();
  await page.evaluate(() => devControls.scaleLink.broadcastResult({ weightKg: 27.5 }));
  await expect(app.getButton('Dismiss')).toBeVisible();
  await captureScreen(page, 'home-waiting-readings');

  await app.getButton('Save').click();
  await expect(app.getText('Weight and BMI only')).toBeVisible();
  await app.getButton('Dismiss message').click();
  await captureScreen(page, 'home-child');
});
