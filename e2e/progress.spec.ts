import { set } from 'date-fns/set';

import { toReadingTime } from '@/domain/time/localTime';

import { buildMeasurement } from '../test/support/builders';
import { expect, test } from './support/fixtures';

test('a reading halfway to the target shows 50%', async ({ app, account, page }) => {
  const profile = await account.addProfile({ name: 'Daniel' });
  await account.addMeasurements([buildMeasurement(profile, { weightKg: 80 })]);
  await account.pairScale();
  await app.launchSignedIn(account);
  await app.getButton('Set a goal').click();
  await page.getByLabel('Target weight (kg)').fill('70');
  await app.getButton('Save goal').click();
  await expect(app.getText('0%')).toBeVisible();
  await app.getButton('Back').click();

  await app.stepOn({ weightKg: 75 });
  await app.getButton(/Daniel 80.0 kg/).click();

  await expect(app.getText('50% · goal 70.0 kg')).toBeVisible();
  await expect
    .poll(() => account.selectRows('goals'))
    .toMatchObject([{ start_kg: 80, target_kg: 70 }]);
});

test.describe('the month report of two readings on one day', () => {
  test.beforeEach(async ({ app, account }) => {
    const profile = await account.addProfile();
    const getTimeToday = (seconds: number) =>
      toReadingTime(set(new Date(), { hours: 0, minutes: 0, seconds }));
    await account.addMeasurements([
      buildMeasurement(profile, { ...getTimeToday(0), weightKg: 70 }),
      buildMeasurement(profile, { ...getTimeToday(40), weightKg: 72 }),
    ]);
    await app.launchSignedIn(account);
    await app.openTab('Report');
  });

  test('has one row with their average', async ({ app, page }) => {
    await expect(page.getByText('71.0', { exact: true })).toBeVisible();
    await expect(app.getButton(/, Weight \d/)).toHaveCount(1);
  });

  test('scrolls the header with the values and keeps the date column fixed', async ({
    app,
    page,
  }) => {
    await page.getByText('71.0', { exact: true }).hover({ force: true });

    await page.mouse.wheel(2000, 0);

    await expect(page.getByText('Protein kg', { exact: true })).toBeInViewport();
    await expect(page.getByText('Weight kg', { exact: true })).not.toBeInViewport();
    await expect(app.getButton(/, Weight \d/)).toBeInViewport();
  });
});

test('the year chart has three points for readings in three months', async ({
  app,
  account,
  page,
}) => {
  const profile = await account.addProfile();
  const lastYear = new Date().getFullYear() - 1;
  await account.addMeasurements(
    ['02-10', '02-20', '05-10', '09-10'].map((monthDay) =>
      buildMeasurement(profile, { takenAt: `${lastYear}-${monthDay}T07:00:00.000Z` }),
    ),
  );
  await app.launchSignedIn(account);
  await app.openTab('Stats');

  await page.getByRole('radio', { name: 'Year' }).click();
  await app.getButton('Previous year').click();

  await expect(page.getByTestId('chart-point')).toHaveCount(3);
});
