import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { generateEmail } from '../support/TestAccount';

const START_FAILURES = [
  { name: 'rejected-email', status: 400, code: 'invalid_request', text: /Check it for typos/ },
  { name: 'rate-limited', status: 429, code: 'rate_limited', text: 'Too many attempts' },
  { name: 'server-error', status: 500, code: 'internal_error', text: 'Something went wrong' },
];

test('sign-in', async ({ app, page }) => {
  await app.launch();
  await expect(app.getButton('Email me a code')).toBeVisible();
  await captureScreen(page, 'sign-in');

  await app.setOffline(true);
  await page.getByLabel('Email', { exact: true }).fill(generateEmail());
  await app.getButton('Email me a code').click();
  await captureScreen(page, 'sign-in-unreachable');

  await app.setOffline(false);
  await app.getButton('Try again').click();
  await page.getByLabel('Sign-in code').fill('481');
  await captureScreen(page, 'sign-in-code');

  await page.getByLabel('Sign-in code').fill('481000');
  await expect(app.getText(/That code is wrong/)).toBeVisible();
  await captureScreen(page, 'sign-in-wrong-code');
});

test('failed code requests', async ({ app, page }) => {
  await app.launch();
  await page.getByLabel('Email', { exact: true }).fill('daniel.example.com');
  await app.getButton('Email me a code').click();
  await expect(app.getText(/^Enter an email address/)).toBeVisible();
  await captureScreen(page, 'sign-in-invalid-email');

  await page.getByLabel('Email', { exact: true }).fill('daniel@example.com');
  for (const { name, status, code, text } of START_FAILURES) {
    await page.route('**/api/auth/start', (route) =>
      route.fulfill({ status, json: { error: { code, message: '' } } }),
    );
    await app.getButton('Email me a code').click();
    await expect(app.getText(text)).toBeVisible();
    await captureScreen(page, `sign-in-${name}`);
  }
});

test.describe('end of the session', () => {
  test.beforeEach(async ({ account, app }) => {
    await account.addProfile({ name: 'Daniel' });
    await app.launchSignedIn(account);
  });

  test('expired token', async ({ app, page }) => {
    await page.route('**/api/posts', (route) =>
      route.fulfill({ status: 401, json: { error: { code: 'unauthorized', message: '' } } }),
    );
    await app.openTab('Community');
    await expect(app.getText(/^You were signed out/)).toBeVisible();
    await captureScreen(page, 'sign-in-session-expired');
  });

  test('deleted account', async ({ app, page }) => {
    await app.openTab('Me');
    await app.getButton(/Account$/).click();
    await app.getButton('Delete account').click();
    await captureScreen(page, 'account-delete');

    await app.getButton('Delete everything').click();
    await expect(app.getText('Your account and its data have been deleted.')).toBeVisible();
    await captureScreen(page, 'sign-in-account-deleted');
  });
});
