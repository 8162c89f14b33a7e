import { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

test('a second tab waits until the first one closes', async ({ app, page, context }) => {
  await app.launch();
  await expect(app.getButton('Email me a code')).toBeVisible();
  const secondTab = new AppDriver(await context.newPage());
  await secondTab.launch();
  await expect(secondTab.getText('Kinscale is open in another tab')).toBeVisible();

  await page.close();

  await expect(secondTab.getButton('Email me a code')).toBeVisible();
});
