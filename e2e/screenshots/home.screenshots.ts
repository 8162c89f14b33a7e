import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';

import { toReadingTime } from '@/domain/time/localTime';

import { buildGoal, buildMeasurement } from '../../test/support/builders';
import type { AppDriver } from '../support/AppDriver';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import type { TestAccount } from '../support/TestAccount';

function getMorningTime(elapsedDays: number) {
  return toReadingTime(set(subDays(new Date(), elapsedDays), { hours: 7, minutes: 41 }));
}

/** Returns the latest measurement of the selected profile. */
async function launchWithFamily(app: AppDriver, account: TestAccount, ownerName = 'Daniel') {
  const daniel = await account.addProfile({ name: ownerName, birthDate: '1996-03-14' });
  const priya = await account.addProfile({
    name: 'Priya',
    sex: 'female',
    heightCm: 168,
    isOwner: false,
  });
  const leo = await account.addProfile({
    name: 'Leo',
    heightCm: 130,
    birthDate: `${new Date().getFullYear() - 8}-01-01`,
    isOwner: false,
  });
  const latestMeasurement = buildMeasurement(daniel, toReadingTime(subMinutes(new Date(), 1)));
  await account.pairScale();
  await account.addGoal(buildGoal(daniel));
  await account.addMeasurements([
    buildMeasurement(daniel, { ...getMorningTime(6), weightKg: 73.1 }),
    buildMeasurement(daniel, { ...getMorningTime(2), weightKg: 72.7, impedanceOhm: 516 }),
    buildMeasurement(priya, { ...getMorningTime(3), weightKg: 70.9 }),
    buildMeasurement(leo, { ...getMorningTime(1), weightKg: 27.3 }),
    latestMeasurement,
  ]);
  await app.launchSignedIn(account);
  await expect(app.getText(/^Trend/)).toBeVisible();
  await app.wakeScale();
  return latestMeasurement;
}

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
  await captureScreen(page, 'home-measuring-composition');

  await app.emitFrame({ weightKg: 69.2, stable: true, impedanceOhm: 610 });
  await expect(app.getText('Saved to Priya')).toBeHidden();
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
  await captureScreen(page, 'home-child');
});

test('measurement detail', async ({ app, account, page }) => {
  await launchWithFamily(app, account);
  await app.getButton(/72\.4 kg Change/).click();
  await expect(app.getButton('Add a note')).toBeVisible();
  await captureScreen(page, 'measurement-detail');

  await app.getButton(/^BMR/).click();
  await captureScreen(page, 'measurement-explanation');

  await app.getButton('Done').click();
  await app.getButton('Back').click();
  await app.getButton('Details').click();
  await captureScreen(page, 'measurement-detailed-indices');
});

test('measurement actions', async ({ app, account, page }) => {
  const measurement = await launchWithFamily(app, account);
  await app.getButton('Details').click();
  await app.getButton('More options').click();
  await captureScreen(page, 'measurement-menu');

  await app.getButton('Move to another profile').click();
  await expect(app.getButton('Priya')).toBeVisible();
  await captureScreen(page, 'measurement-move');

  await app.getButton('Cancel').click();
  await app.getButton('Add a note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('After a long run');
  await captureScreen(page, 'measurement-note');

  await page.route('**/api/measurements/*', (route) =>
    route.fulfill({
      status: 400,
      json: { error: { code: 'invalid_request', message: 'note: Invalid' } },
    }),
  );
  await app.getButton('Save').click();
  await expect(app.getButton('Retry')).toBeVisible();
  await captureScreen(page, 'measurement-sync-failed');

  await account.api.delete(`/measurements/${measurement.id}`);
  await page.unrouteAll();
  await app.getButton('Retry').click();
  await expect(app.getText('This measurement is gone')).toBeVisible();
  await captureScreen(page, 'measurement-gone');
});

test('weight entry', async ({ app, account, page }) => {
  await launchWithFamily(app, account);
  await app.getButton('Enter a weight').click();
  await page.getByLabel('Weight (kg)').fill('721');
  await app.getButton('Save').click();
  await captureScreen(page, 'weight-entry-error');

  await page.getByLabel('Weight (kg)').fill('72.1');
  await captureScreen(page, 'weight-entry');

  await app.getButton('Save').click();
  await expect(app.getText('Weight and BMI only')).toBeVisible();
  await expect(app.getText('Weight saved')).toBeHidden();
  await captureScreen(page, 'home-typed-weight');
});

test('stones and a long name', async ({ app, account, page }) => {
  await launchWithFamily(app, account, 'Maximilian Alexander');
  await app.openTab('Me');
  await app.getButton(/^Units/).click();
  await page.getByRole('radio', { name: /^Stones/ }).click();
  await app.getButton('Back').click();
  await app.openTab('Home');
  await captureScreen(page, 'home-stones');

  await page.setViewportSize({ width: 320, height: 568 });
  await app.getButton(/^Metabolic age/).evaluate((tile) => tile.scrollIntoView());
  await captureScreen(page, 'home-tiles');

  await app.getButton(/lb Change/).click();
  await expect(app.getButton('Add a note')).toBeVisible();
  await captureScreen(page, 'measurement-detail-stones');

  await app.getButton(/^Subcutaneous fat.*normal range/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'measurement-detail-rows');
});
