import type { Page } from '@playwright/test';

import { buildMeasurement } from '../../test/support/builders';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getMorningTime, launchWithFamily, rejectRequests } from '../support/homeSteps';

const STABLE_WEIGHT_TIMEOUT_MS = 1500;
const ACTION_TOAST_TIMEOUT_MS = 8000;

/** Ignores each later `setTimeout` of `delayMs`, so that a transient state outlasts its capture. */
function suspendTimeouts(page: Page, delayMs: number) {
  return page.evaluate((suspendedDelayMs) => {
    const startTimeout = window.setTimeout.bind(window);
    Object.assign(window, {
      setTimeout: (handler, timeoutMs, ...args) =>
        timeoutMs === suspendedDelayMs ? 0 : startTimeout(handler, timeoutMs, ...args),
    });
  }, delayMs);
}

test('weigh-in confirmation', async ({ app, account, page }) => {
  await launchWithFamily(app, account, { name: 'Maximilian Alexander' });
  await suspendTimeouts(page, ACTION_TOAST_TIMEOUT_MS);
  await app.stepOn({ weightKg: 74.2 });
  await expect(app.getText('Saved to Maximilian Alexander')).toBeVisible();
  await expect(app.getButton(/74\.2 kg Change/)).toBeVisible();
  await captureScreen(page, 'home-saved-toast');
});

test.describe('with one profile', () => {
  test.beforeEach(async ({ app, account }) => {
    const profile = await account.addProfile({ name: 'Daniel' });
    await account.pairScale();
    await account.addMeasurements([buildMeasurement(profile, getMorningTime(1))]);
    await app.launchSignedIn(account);
    await expect(app.getButton('Details')).toBeVisible();
  });

  test('completed weigh-in', async ({ app, page }) => {
    await suspendTimeouts(page, STABLE_WEIGHT_TIMEOUT_MS);
    await app.stepOn({ weightKg: 72.1 });
    await expect(app.getText('You can step off')).toBeVisible();
    await captureScreen(page, 'home-all-done');
  });

  test('weigh-in without an impedance', async ({ app, page }) => {
    await app.stepOn({ weightKg: 72.1, impedanceOhm: null });
    await expect(app.getText('Weight and BMI only')).toBeVisible();
    await expect(app.getButton(/72\.1 kg Change/)).toBeVisible();
    await captureScreen(page, 'home-no-impedance');
  });

  test('weigh-in that the server rejects', async ({ app, page }) => {
    await rejectRequests(page, '**/api/measurements/*');
    await app.stepOn({ weightKg: 72.1 });
    await expect(app.getButton(/72\.1 kg Change/)).toBeVisible();
    await expect(app.getButton('Retry')).toBeVisible();
    await captureScreen(page, 'home-sync-failed');
  });

  test('connection sheet', async ({ app, page }) => {
    await app.getButton('Scale: Searching').click();
    await page.evaluate(() => {
      const frame = { weightKg: 0, stable: false, impedanceOhm: null };
      window.setInterval(() => devControls.scaleLink.emitFrame(frame), 500);
    });
    await expect(app.getText('Your scale is connected')).toBeVisible();
    await captureScreen(page, 'home-connection-connected');

    await page.evaluate(() => devControls.scaleLink.setBluetoothOn(false));
    await expect(app.getText('Bluetooth is off')).toBeVisible();
    await captureScreen(page, 'home-connection-bluetooth-off');
  });
});
