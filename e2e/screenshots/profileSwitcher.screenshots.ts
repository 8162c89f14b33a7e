import { MAX_PROFILE_COUNT } from '@/domain/profiles/profileLimits';

import { buildMeasurement } from '../../test/support/builders';
import { captureScreen } from '../support/captureScreen';
import { renderPhoto } from '../support/community';
import { expect, test } from '../support/fixtures';
import { getMorningTime } from '../support/homeSteps';

const MEMBER_NAMES = ['Priya', 'Alexandria Wellesley'];

test.beforeEach(async ({ account }) => {
  const photo = await renderPhoto('sunrise').resize(256, 256).toBuffer();
  const owner = await account.addProfile({ name: 'Daniel', photoThumb: photo.toString('base64') });
  for (const name of MEMBER_NAMES) await account.addProfile({ name, isOwner: false });
  await account.pairScale();
  await account.addMeasurements([buildMeasurement(owner, getMorningTime(1))]);
});

test('profile with a photo', async ({ app, account, page }) => {
  await app.launchSignedIn(account);
  await expect(app.getButton('Details')).toBeVisible();
  await captureScreen(page, 'home-profile-photo');

  await app.getButton('Daniel, switch profile').click();
  await expect(app.getButton('Manage family')).toBeVisible();
  await captureScreen(page, 'profile-switcher');
});

test('switcher at the profile limit', async ({ app, account, page }) => {
  const cousinCount = MAX_PROFILE_COUNT - MEMBER_NAMES.length - 1;
  for (let index = 0; index < cousinCount; index++) {
    await account.addProfile({ name: `Cousin ${index + 1}`, isOwner: false });
  }
  await app.launchSignedIn(account);
  await app.getButton('Daniel, switch profile').click();
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveCount(MAX_PROFILE_COUNT);
  await captureScreen(page, 'profile-switcher-full');
});
