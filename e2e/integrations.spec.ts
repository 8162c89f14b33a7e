import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, account }) => {
  await account.addProfile();
  await account.pairScale();
  await app.launchSignedIn(account);
  await app.openTab('Me');
});

test('a weigh-in reaches the health store, and its write time reaches PostgreSQL', async ({
  app,
  account,
  page,
}) => {
  await app.getButton(/^Linked Apps/).click();
  await app.getButton('Connect').click();

  await app.stepOn({ weightKg: 72.4, impedanceOhm: 512 });

  await expect
    .poll(() => page.evaluate(() => devControls.healthSink.store.getState().samples))
    .toMatchObject([{ metricKey: 'weightKg', value: 72.4 }, { metricKey: 'fatPct' }]);
  await expect
    .poll(() => account.selectRows('health_links'))
    .toMatchObject([{ enabled: true, last_written_at: expect.any(Date) }]);
});

test('a reminder that is switched on offline reaches PostgreSQL after reconnecting', async ({
  app,
  account,
  page,
}) => {
  await app.getButton(/^Notifications/).click();
  await app.setOffline(true);
  await page.getByRole('switch', { name: 'Daily weigh-in reminder' }).click();

  await app.setOffline(false);

  await expect
    .poll(() => account.selectRows('notification_prefs'))
    .toMatchObject([{ reminder_on: true }]);
});
