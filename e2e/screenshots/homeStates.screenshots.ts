import { MAX_PROFILE_COUNT } from '@/domain/profiles/profileLimits';

import { buildMeasurement } from '../../test/support/builders';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { interceptQueries } from '../support/interceptQueries';

const PREVIOUS_MEASUREMENT_SQL = '(taken_at, id) <';
const LONG_NAME = 'Alexandria Wellesley';

test.beforeEach(async ({ account }) => {
  const owner = await account.addProfile({ name: 'Daniel' });
  const member = await account.addProfile({ name: LONG_NAME, isOwner: false });
  await account.pairScale();
  await account.addMeasurements([buildMeasurement(owner), buildMeasurement(member)]);
});

test('failed and pending read on home', async ({ app, account, page }) => {
  await app.launchSignedIn(account);
  await expect(app.getButton('Details')).toBeVisible();
  await interceptQueries(page, PREVIOUS_MEASUREMENT_SQL, 'fail');
  await app.getButton('Daniel, switch profile').click();
  await app.getText(LONG_NAME).click();
  await expect(app.getButton('Try again')).toBeVisible();
  await captureScreen(page, 'home-error');

  await interceptQueries(page, PREVIOUS_MEASUREMENT_SQL, 'suspend');
  await app.getButton('Try again').click();
  await captureScreen(page, 'home-loading');
});

test('failed and pending read of a measurement', async ({ app, account, page }) => {
  await app.launchSignedIn(account);
  await expect(app.getButton('Details')).toBeVisible();
  await interceptQueries(page, PREVIOUS_MEASUREMENT_SQL, 'fail');
  await app.getButton('Details').click();
  await expect(app.getButton('Try again')).toBeVisible();
  await captureScreen(page, 'measurement-error');

  await interceptQueries(page, PREVIOUS_MEASUREMENT_SQL, 'suspend');
  await app.getButton('Try again').click();
  await captureScreen(page, 'measurement-loading');
});

test('chooser at the profile limit', async ({ app, account, page }) => {
  for (let profileCount = 2; profileCount < MAX_PROFILE_COUNT; profileCount++) {
    await account.addProfile({ name: `Cousin ${profileCount - 1}`, isOwner: false });
  }
  await app.launchSignedIn(account);
  await expect(app.getButton('Details')).toBeVisible();
  await app.stepOn({ weightKg: 54.2 });
  await expect(page.getByRole('heading', { name: 'Whose 54.2 kg is this?' })).toBeVisible();
  await captureScreen(page, 'profile-chooser-full');
});
