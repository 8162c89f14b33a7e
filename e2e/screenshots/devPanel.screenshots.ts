import { expect, test } from '../support/fixtures';

test('dev panel beside the app', async ({ app, page }) => {
  await page.setViewportSize({ width: 900, height: 880 });
  await page.goto('/');
  const phone = page.frameLocator('iframe');
  await expect(phone.getByLabel('Email', { exact: true })).toBeVisible();

  await app.getButton('Sign in as demo family').click();

  await expect(phone.getByText('2.7 kg to go')).toBeVisible({
    timeout: 90_000,
  });
  await page.screenshot({ path: 'screenshots/dev-panel/side.png' });
});

test('dev panel docked below the app', async ({ app, page }) => {
  await page.goto('/');
  await expect(app.getButton('Email me a code')).toBeVisible();

  await app.getButton('Dev controls').click();

  await expect(app.getButton('Sign in as demo family')).toBeVisible();
  await page.screenshot({ path: 'screenshots/dev-panel/docked.png' });
});
