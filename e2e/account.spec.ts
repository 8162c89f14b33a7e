import { randomUUID } from 'node:crypto';

import { seedDemoFamily } from '../dev/demo/seedDemoFamily';
import { queryDatabase } from '../dev/tools/postgres';
import { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

test('deleting the account removes its rows from PostgreSQL', async ({ account, app }) => {
  await seedDemoFamily(account.api, randomUUID);
  await app.launchSignedIn(account);
  await app.openTab('Me');
  await app.getButton(/Account$/).click();

  await app.getButton('Delete account').click();
  await app.getButton('Delete everything').click();

  await expect(app.getText('Your account and its data have been deleted.')).toBeVisible();
  const accountSql = 'SELECT id FROM accounts WHERE id = $1';
  expect(await queryDatabase(process.env.E2E_DATABASE_URL, accountSql, [account.id])).toEqual([]);
  for (const tableName of ['profiles', 'measurements', 'goals', 'scales', 'sessions']) {
    expect(await account.selectRows(tableName), tableName).toEqual([]);
  }
});

test('a second phone restores the history and the first phone’s edit', async ({
  account,
  app,
  browser,
  page,
}) => {
  const { profiles, measurements } = await seedDemoFamily(account.api, randomUUID);
  const partner = profiles.find(({ name }) => name === 'Priya');
  const expectedCount = measurements.filter(({ profileId }) => profileId === partner.id).length;
  await app.launchSignedIn(account);
  await app.openTab('Me');
  await app.getButton(/^Family/).click();
  await app.getButton(/^Priya/).click();
  await page.getByLabel('Name', { exact: true }).fill('Mum');
  await Promise.all([page.waitForResponse('**/api/profiles/*'), app.getButton('Save').click()]);

  const secondContext = await browser.newContext();
  const secondApp = new AppDriver(await secondContext.newPage());
  await secondApp.launchSignedIn(account);

  await secondApp.openTab('Me');
  await secondApp.getButton('Family 4 of 16').click();
  await secondApp.getButton(/^Mum/).click();
  await secondApp.getButton('Delete profile').click();
  await expect(secondApp.getText(new RegExp(`its ${expectedCount} measurements`))).toBeVisible();
  await secondContext.close();
});
