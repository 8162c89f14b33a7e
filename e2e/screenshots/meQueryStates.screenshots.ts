import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { interceptQueries } from '../support/interceptQueries';

const FAMILY_SQL = 'AS lastWeightKg';
const SCREENS = [
  { name: 'family', rowName: /^Family/, sql: FAMILY_SQL },
  { name: 'my-scale', rowName: /^My Scale/, sql: 'FROM paired_scale' },
  { name: 'notifications', rowName: /^Notifications/, sql: 'FROM notification_prefs' },
];

test.beforeEach(async ({ account }) => {
  await account.addProfile({ name: 'Daniel' });
  await account.addProfile({ name: 'Priya', sex: 'female', heightCm: 164 });
});

for (const { name, rowName, sql } of SCREENS) {
  test(`failed and pending ${name} query`, async ({ account, app, page }) => {
    await app.launch();
    await expect(app.getButton('Email me a code')).toBeVisible();
    // Before sign-in, because a query that has data no longer shows its loading state.
    if (name === 'notifications') await interceptQueries(page, sql, 'fail');
    await app.submitSignIn(account.email);
    await app.openTab('Me');
    await interceptQueries(page, sql, 'fail');
    await app.getButton(rowName).click();
    await expect(app.getButton('Try again')).toBeVisible();
    await captureScreen(page, `${name}-error`);

    await interceptQueries(page, sql, 'suspend');
    await app.getButton('Try again').click();
    await captureScreen(page, `${name}-loading`);
  });
}

test('deleted profile opened from a stale list', async ({ account, app, page }) => {
  await app.launchSignedIn(account);
  await app.openTab('Me');
  await app.getButton(/^Family/).click();
  await app.getButton(/^Priya/).click();
  await interceptQueries(page, FAMILY_SQL, 'fail');
  await app.getButton('Delete profile').click();
  await app.getButton('Delete').click();
  await app.getButton(/^Priya/).click();
  await expect(app.getText('This profile was deleted')).toBeVisible();
  await expect(app.getText('Priya’s profile was deleted')).toBeHidden();
  await captureScreen(page, 'profile-deleted');
});
