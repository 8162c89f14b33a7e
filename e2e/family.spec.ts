import { expect, test } from './support/fixtures';

test('disables Add profile and shows the limit at 16 profiles', async ({ account, app }) => {
  for (let memberNumber = 1; memberNumber <= 15; memberNumber += 1) {
    await account.addProfile({ name: `Member ${memberNumber}` });
  }
  await app.launchSignedIn(account);
  await app.openTab('Me');
  await app.getButton(/^Family/).click();

  await app.getButton('Add profile').click();
  await app.fillProfileForm({ name: 'Priya' });
  await app.getButton('Save').click();

  await expect(app.getButton('Add profile')).toBeDisabled();
  await expect(app.getText('Maximum 16 profiles.')).toBeVisible();
  await expect.poll(() => account.selectRows('profiles')).toHaveLength(16);
});
