import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { seedDemoFamily } from '../../dev/demo/seedDemoFamily';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

async function scrollTable(page: Page, { deltaX = 0, deltaY = 0 }) {
  await page.mouse.move(250, 400);
  await page.mouse.wheel(deltaX, deltaY);
}

test.describe('with two years of history', () => {
  test.beforeEach(async ({ app, account }) => {
    await seedDemoFamily(account.api, randomUUID);
    await app.launchSignedIn(account);
    await expect(app.getText(/^Trend /)).toBeVisible();
    await app.openTab('Report');
  });

  test('month report', async ({ app, page }) => {
    await app.getButton('Previous month').click();
    await captureScreen(page, 'report');

    await scrollTable(page, { deltaX: 250 });
    await captureScreen(page, 'report-scrolled-1');

    await scrollTable(page, { deltaX: 260 });
    await captureScreen(page, 'report-scrolled-2');

    await scrollTable(page, { deltaX: 1000 });
    await scrollTable(page, { deltaY: 2000 });
    await captureScreen(page, 'report-scrolled-end');

    await app.getButton(/open calendar$/).click();
    await captureScreen(page, 'report-calendar');
  });

  test('day report', async ({ app, page }) => {
    await app.setOffline(true);
    await app.stepOn();
    await app.getButton('Dismiss message').click();
    await page.getByRole('radio', { name: 'Day' }).click();
    await expect(app.getText('not synced')).toBeVisible();
    await captureScreen(page, 'report-day-offline');

    await app.getButton('Previous day').click();
    await app.getButton(/open calendar$/).click();
    await captureScreen(page, 'report-calendar-day');
  });
});

test('report without a measurement', async ({ app, account, page }) => {
  await account.addProfile({ name: 'Daniel' });
  await app.launchSignedIn(account);
  await app.openTab('Report');
  await captureScreen(page, 'report-empty');
});
