import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { launchWithFamily } from '../support/homeSteps';

test('manual measurement', async ({ app, account, page }) => {
  await launchWithFamily(app, account);
  await app.getButton('Enter a weight').click();
  await page.getByLabel('Weight (kg)').fill('721');
  await app.getButton('Save').click();
  await captureScreen(page, 'weight-entry-error');

  await page.getByLabel('Weight (kg)').fill('72.1');
  await page.getByLabel('Weight (kg)').blur();
  await captureScreen(page, 'weight-entry');

  await app.getButton('Save').click();
  await expect(app.getText('Weight and BMI only')).toBeVisible();
  await expect(app.getText('Weight saved')).toBeHidden();
  await captureScreen(page, 'home-typed-weight');

  await app.getButton(/72\.1 kg Change/).click();
  await expect(app.getText('Daniel · Typed in')).toBeVisible();
  await captureScreen(page, 'measurement-weight-only');

  await app.getButton('More options').click();
  await app.getButton('Edit weight or time').click();
  await expect(app.getText('Edit weight')).toBeVisible();
  await captureScreen(page, 'weight-entry-edit');

  await page.getByLabel('Weight (kg)').fill('72.3');
  await app.getButton('Back').click();
  await expect(app.getText('Discard your changes?')).toBeVisible();
  await captureScreen(page, 'weight-entry-discard');
});

test('profile field', async ({ app, account, page }) => {
  const { priya } = await launchWithFamily(app, account);
  await app.setOffline(true);
  await app.getButton('Enter a weight').click();
  await page.getByLabel('Weight (kg)').fill('70.6');
  await app.getButton('Profile, Daniel').click();
  await expect(app.getText('Whose weight?')).toBeVisible();
  await captureScreen(page, 'weight-entry-profiles');

  await page.getByRole('radio', { name: 'Priya' }).click();
  await account.api.delete(`/profiles/${priya.id}`);
  await app.setOffline(false);
  await expect(app.getText(/^Priya’s profile was deleted/)).toBeVisible();
  await captureScreen(page, 'weight-entry-profile-deleted');
});
