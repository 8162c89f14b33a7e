import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';

import { toCalendarDate } from '@/domain/time/localTime';
import type { Goal } from '@/types/goal';

import { seedDemoFamily } from '../../dev/demo/seedDemoFamily';
import { buildGoal, buildMeasurement } from '../../test/support/builders';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getMorningTime, rejectRequests } from '../support/homeSteps';
import type { TestAccount } from '../support/TestAccount';

/** Adds a goal of 70 kg, and four weeks of measurements that approach 74 kg at `weeklyRateKg`. */
async function seedGoal(account: TestAccount, weeklyRateKg: number, overrides?: Partial<Goal>) {
  const profile = await account.addProfile({ name: 'Daniel' });
  await account.addGoal(buildGoal(profile, overrides));
  await account.addMeasurements(
    [26, 21, 16, 11, 6, 1].map((elapsedDays) =>
      buildMeasurement(profile, {
        ...getMorningTime(elapsedDays),
        weightKg: Number((74 - (weeklyRateKg * elapsedDays) / 7).toFixed(1)),
      }),
    ),
  );
}

test('goal on track', async ({ app, account, page }) => {
  await seedDemoFamily(account.api, randomUUID);
  await app.launchSignedIn(account);
  await expect(app.getText(/^Trend /)).toBeVisible();
  await app.getButton(/^Goal 70.0 kg/).click();
  await captureScreen(page, 'goal');

  await app.getButton('Remove goal').click();
  await expect(app.getText('Remove this goal?')).toBeVisible();
  await captureScreen(page, 'goal-remove');

  await app.getButton('Cancel').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByLabel('Target weight (kg)').fill('52');
  await app.getButton('Save goal').click();
  await expect(app.getText('Check this target')).toBeVisible();
  await captureScreen(page, 'goal-warning');
});

test('forecast after the target date', async ({ app, account, page }) => {
  await seedGoal(account, -0.3, { targetDate: toCalendarDate(addDays(new Date(), 30)) });
  await app.launchSignedIn(account);
  await app.getButton(/^Goal 70.0 kg/).click();
  await expect(app.getText(/^Heading for /)).toBeVisible();
  await captureScreen(page, 'goal-late-forecast');
});

test('steady weight without a forecast', async ({ app, account, page }) => {
  await seedGoal(account, 0);
  await app.launchSignedIn(account);
  await app.getButton(/^Goal 70.0 kg/).click();
  await expect(app.getText('No forecast right now')).toBeVisible();
  await captureScreen(page, 'goal-no-forecast');
});

test('first goal', async ({ app, account, page }) => {
  await account.addProfile({ name: 'Daniel' });
  await account.pairScale();
  await app.launchSignedIn(account);
  await app.stepOn({ weightKg: 72.4 });
  await expect(app.getButton(/72\.4 kg/)).toBeVisible();
  await app.getButton('Set a goal').click();
  await expect(app.getButton('Save goal')).toBeVisible();
  await captureScreen(page, 'goal-new');

  await app.getButton('Save goal').click();
  await captureScreen(page, 'goal-new-error');

  await page.getByLabel('Target weight (kg)').fill('70');
  await app.getButton('Save goal').click();
  await expect(app.getText('0%')).toBeVisible();
  await app.stepOn({ weightKg: 69.9 });
  await expect(app.getText('You did it, Daniel!')).toBeVisible();
  await expect(page.getByText('Saved 69.9 kg')).toBeHidden();
  await captureScreen(page, 'goal-reached');

  await app.getButton('Done').click();
  await expect(app.getText(/^Reached on /)).toBeVisible();
  await captureScreen(page, 'goal-reached-overview');
});

test('goal without a measurement', async ({ app, account, page }) => {
  await account.addProfile({ name: 'Daniel' });
  await rejectRequests(page, '**/api/goals/*');
  await app.launchSignedIn(account);
  await app.getButton('Set a goal').click();
  await page.getByLabel('Current weight (kg)').fill('58');
  await page.getByLabel('Target weight (kg)').fill('64');
  await captureScreen(page, 'goal-no-measurement');

  await app.getButton('Save goal').click();
  await expect(app.getButton('Retry')).toBeVisible();
  await expect(app.getText('Goal saved')).toBeHidden();
  await captureScreen(page, 'goal-sync-failed');
});
