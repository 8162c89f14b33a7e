import { randomUUID } from 'node:crypto';

import { startOfMonth } from 'date-fns/startOfMonth';
import { set } from 'date-fns/set';
import { subMonths } from 'date-fns/subMonths';

import { toReadingTime } from '@/domain/time/localTime';

import { seedDemoFamily } from '../../dev/demo/seedDemoFamily';
import { buildGoal, buildMeasurement } from '../../test/support/builders';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

function getTimeInLastMonth(dayOfMonth: number) {
  return toReadingTime(set(startOfMonth(subMonths(new Date(), 1)), { date: dayOfMonth, hours: 7 }));
}

test.describe('with two years of history', () => {
  test.beforeEach(async ({ app, account }) => {
    await seedDemoFamily(account.api, randomUUID);
    await app.launchSignedIn(account);
    await expect(app.getText(/^Trend /)).toBeVisible();
  });

  test('stats periods', async ({ app, page }) => {
    await app.openTab('Stats');
    await app.getButton('Previous month').click();
    await page.getByRole('slider').click({ position: { x: 200, y: 120 } });
    await captureScreen(page, 'stats');

    await page.getByRole('radio', { name: 'Week' }).click();
    await page.getByRole('radio', { name: 'Body fat' }).click();
    await captureScreen(page, 'stats-week-body-fat');

    await page.getByRole('radio', { name: 'Weight', exact: true }).click();
    await page.getByRole('radio', { name: 'Year' }).click();
    await captureScreen(page, 'stats-year');

    await page.getByRole('radio', { name: 'All' }).click();
    await captureScreen(page, 'stats-all');
  });

  test('report periods', async ({ app, page }) => {
    await app.openTab('Report');
    await app.getButton('Previous month').click();
    await captureScreen(page, 'report');

    await app.getButton(/open calendar$/).click();
    await captureScreen(page, 'report-calendar');

    await app.getButton('Go to today').click();
    await app.setOffline(true);
    await app.stepOn();
    await app.openTab('Report');
    await page.getByRole('radio', { name: 'Day' }).click();
    await captureScreen(page, 'report-day-offline');
  });

  test('goal forecast', async ({ app, page }) => {
    await app.getButton(/^Goal 70.0 kg/).click();
    await captureScreen(page, 'goal');

    await page.getByLabel('Target weight (kg)').fill('52');
    await app.getButton('Save goal').click();
    await captureScreen(page, 'goal-warning');
  });

  test('stone units', async ({ app, page }) => {
    await app.openTab('Me');
    await app.getButton(/^Units/).click();
    await page.getByRole('radio', { name: /^Stone/ }).click();
    await app.getButton('Back').click();
    await app.openTab('Stats');
    await captureScreen(page, 'stats-stone');

    await app.openTab('Report');
    await captureScreen(page, 'report-stone');

    await app.openTab('Home');
    await app.getButton(/^Goal 11 st/).click();
    await captureScreen(page, 'goal-stone');
  });
});

test('sparse history with a distant goal', async ({ app, account, page }) => {
  const profile = await account.addProfile({ name: 'Daniel' });
  await account.addGoal(buildGoal(profile, { startKg: 98, targetKg: 78 }));
  await account.addMeasurements(
    Object.entries({ 2: 97.6, 3: 97.9, 5: 97.2, 22: 96.4, 24: 96.6, 27: 95.9 }).map(
      ([day, weightKg]) =>
        buildMeasurement(profile, { ...getTimeInLastMonth(Number(day)), weightKg }),
    ),
  );
  await app.launchSignedIn(account);
  await app.openTab('Stats');
  await captureScreen(page, 'stats-empty');

  await app.getButton('Show the latest').click();
  await captureScreen(page, 'stats-gap');

  await page.getByRole('radio', { name: 'Day' }).click();
  await captureScreen(page, 'stats-one-point');
});

test('first goal', async ({ app, account, page }) => {
  await account.addProfile({ name: 'Daniel' });
  await account.pairScale();
  await app.launchSignedIn(account);
  await app.openTab('Report');
  await captureScreen(page, 'report-empty');

  await app.openTab('Home');
  await app.stepOn({ weightKg: 72.4 });
  await app.getButton('Set a goal').click();
  await app.getButton('Save goal').click();
  await captureScreen(page, 'goal-new');

  await page.getByLabel('Target weight (kg)').fill('70');
  await app.getButton('Save goal').click();
  await expect(app.getText('0%')).toBeVisible();
  await app.stepOn({ weightKg: 69.9 });
  await expect(app.getText('You did it, Daniel!')).toBeVisible();
  await captureScreen(page, 'goal-reached');
});

test('goal without a measurement', async ({ app, account, page }) => {
  await account.addProfile({ name: 'Daniel' });
  await page.route('**/api/goals/*', (route) =>
    route.fulfill({
      status: 400,
      json: { error: { code: 'invalid_request', message: 'targetDate is invalid' } },
    }),
  );
  await app.launchSignedIn(account);
  await app.getButton('Set a goal').click();
  await page.getByLabel('Current weight (kg)').fill('58');
  await page.getByLabel('Target weight (kg)').fill('64');
  await captureScreen(page, 'goal-no-measurement');

  await app.getButton('Save goal').click();
  await expect(app.getButton('Retry')).toBeVisible();
  await captureScreen(page, 'goal-sync-failed');
});
