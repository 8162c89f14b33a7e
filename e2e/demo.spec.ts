import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1100, height: 880 } });

test('each demo sign-in opens a new account with the demo family', async ({ app, page }) => {
  const phone = page.frameLocator('iframe');

  async function signInAndReadEmail() {
    await app.getButton('Sign in as demo family').click();
    await expect(phone.getByRole('tab', { name: 'Home', selected: true })).toBeVisible({
      timeout: 90_000,
    });
    await phone.getByRole('tab', { name: 'Me', exact: true }).click();
    await expect(phone.getByText('4 of 16')).toBeVisible();
    await phone.getByRole('button', { name: /Account$/ }).click();
    return phone.getByText(/@example\.com$/).textContent();
  }

  await page.goto('/');
  await expect(phone.getByLabel('Email', { exact: true })).toBeVisible();

  const firstEmail = await signInAndReadEmail();
  const secondEmail = await signInAndReadEmail();

  expect(secondEmail).not.toBe(firstEmail);
});
