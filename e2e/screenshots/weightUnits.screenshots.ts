import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import { subDays } from 'date-fns/subDays';

import { toReadingTime } from '@/domain/time/localTime';

import { seedDemoFamily } from '../../dev/demo/seedDemoFamily';
import { buildMeasurement } from '../../test/support/builders';
import type { AppDriver } from '../support/AppDriver';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { launchWithFamily } from '../support/homeSteps';

/** Ends on Home. */
async function selectWeightUnit(app: AppDriver, page: Page, unitName: RegExp) {
  await app.openTab('Me');
  await app.getButton(/^Units/).click();
  await page.getByRole('radio', { name: unitName }).click();
  await app.getButton('Back').click();
  await app.openTab('Home');
}

test.describe('with two years of history', () => {
  test.beforeEach(async ({ app, account }) => {
    await seedDemoFamily(account.api, randomUUID);
    await app.launchSignedIn(account);
    await expect(app.getText(/^Trend /)).toBeVisible();
  });

  test('pounds', async ({ app, page }) => {
    await selectWeightUnit(app, page, /^Pounds/);
    await captureScreen(page, 'home-pounds');

    await app.getButton(/lb Change/).click();
    await expect(app.getButton('More options')).toBeVisible();
    await captureScreen(page, 'measurement-detail-pounds');

    await app.getButton('Back').click();
    await app.getButton(/^Goal 154/).click();
    await captureScreen(page, 'goal-pounds');

    await app.getButton('Back').click();
    await app.openTab('Stats');
    await captureScreen(page, 'stats-pounds');

    await app.openTab('Report');
    await captureScreen(page, 'report-pounds');
  });

  test('stones', async ({ app, page }) => {
    await selectWeightUnit(app, page, /^Stones/);
    await app.getButton(/^Goal 11 st/).click();
    await captureScreen(page, 'goal-stone');

    await app.getButton('Back').click();
    await app.openTab('Stats');
    await captureScreen(page, 'stats-stone');

    await app.openTab('Report');
    await captureScreen(page, 'report-stone');
  });
});

test('stones and a long name', async ({ app, account, page }) => {
  await launchWithFamily(app, account, { name: 'Maximilian Alexander' });
  await selectWeightUnit(app, page, /^Stones/);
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

test('widest values', async ({ app, account, page }) => {
  const profile = await account.addProfile({ name: 'Daniel', heightCm: 192 });
  await account.addMeasurements(
    [131.8, 132.4, 132.9].map((weightKg, index) =>
      buildMeasurement(profile, {
        ...toReadingTime(subDays(new Date(), index)),
        weightKg,
        impedanceOhm: 420,
      }),
    ),
  );
  await app.launchSignedIn(account);
  await selectWeightUnit(app, page, /^Pounds/);
  await captureScreen(page, 'home-pounds-high');

  await app.openTab('Report');
  await captureScreen(page, 'report-pounds-high');

  await selectWeightUnit(app, page, /^Stones/);
  await app.openTab('Report');
  await captureScreen(page, 'report-stone-high');

  await page.mouse.move(250, 250);
  await page.mouse.wheel(2000, 0);
  await captureScreen(page, 'report-stone-high-scrolled');
});
