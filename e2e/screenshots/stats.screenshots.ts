import { randomUUID } from 'node:crypto';

import { set } from 'date-fns/set';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';

import { toReadingTime } from '@/domain/time/localTime';

import { seedDemoFamily } from '../../dev/demo/seedDemoFamily';
import { buildGoal, buildMeasurement } from '../../test/support/builders';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getMorningTime } from '../support/homeSteps';

function getTimeInLastMonth(dayOfMonth: number) {
  return toReadingTime(set(startOfMonth(subMonths(new Date(), 1)), { date: dayOfMonth, hours: 7 }));
}

test('stats periods', async ({ app, account, page }) => {
  await seedDemoFamily(account.api, randomUUID);
  await app.launchSignedIn(account);
  await expect(app.getText(/^Trend /)).toBeVisible();
  await app.openTab('Stats');
  await app.getButton('Previous month').click();
  await page.getByRole('slider').click({ position: { x: 200, y: 120 } });
  await captureScreen(page, 'stats');

  await page.getByRole('radio', { name: 'Week' }).click();
  await page.getByRole('radio', { name: 'Body fat' }).click();
  await captureScreen(page, 'stats-week-body-fat');

  await app.getButton(/open calendar$/).click();
  await captureScreen(page, 'stats-calendar-week');

  await page.keyboard.press('Escape');
  await page.getByRole('radio', { name: 'Weight', exact: true }).click();
  await page.getByRole('radio', { name: 'Year' }).click();
  await captureScreen(page, 'stats-year');

  await page.getByRole('radio', { name: 'All' }).click();
  await captureScreen(page, 'stats-all');
});

test('five years of manual measurements', async ({ app, account, page }) => {
  const profile = await account.addProfile({ name: 'Daniel' });
  await account.addMeasurements(
    Array.from({ length: 60 }, (_, elapsedMonths) =>
      buildMeasurement(profile, {
        ...getMorningTime(1 + elapsedMonths * 30),
        source: 'manual',
        scaleId: null,
        impedanceOhm: null,
        weightKg: Number((72 + 0.2 * elapsedMonths + Math.sin(elapsedMonths / 2)).toFixed(1)),
      }),
    ),
  );
  await app.launchSignedIn(account);
  await app.openTab('Stats');
  await page.getByRole('radio', { name: 'All' }).click();
  await expect(page.getByRole('slider')).toBeVisible();
  await captureScreen(page, 'stats-all-five-years');

  await page.getByRole('radio', { name: 'Body fat' }).click();
  await expect(app.getText(/^Body fat needs /)).toBeVisible();
  await captureScreen(page, 'stats-empty-body-fat');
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
