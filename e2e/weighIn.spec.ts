import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { generateEmail } from './support/TestAccount';

async function completeProfileSetup(app: AppDriver) {
  await app.submitSignIn(generateEmail());
  await app.fillProfileForm({ heightCm: 175 });
  await app.getButton('Continue').click();
  await expect(app.getText('Pair your scale')).toBeVisible();
}

/** Waits until the dial shows the latest measurement and the server has it. */
async function waitForSyncedResult(app: AppDriver) {
  await expect(app.getButton(/^Today, /)).toBeVisible();
  await expect(app.getText('not synced')).toBeHidden();
}

test('a first sign-in leads through setup and pairing to the empty Home', async ({ app }) => {
  await app.launch();
  await completeProfileSetup(app);

  await app.getButton(/Mi Body Composition/).click();

  await expect(app.getText('Step on the scale to take your first measurement.')).toBeVisible();
});

test('a denied permission shows its card and the Settings button', async ({ app, page }) => {
  await app.launch();
  await page.evaluate(() => devControls.scaleLink.setPermissionDenied(true));

  await completeProfileSetup(app);

  await expect(app.getText('Bluetooth/location needed')).toBeVisible();
  await expect(app.getButton('Open Settings')).toBeVisible();
});

test.describe('with a paired scale', () => {
  test.beforeEach(async ({ app, account }) => {
    await account.addProfile({ heightCm: 175 });
    await account.pairScale();
    await app.launchSignedIn(account);
    await app.wakeScale();
  });

  test('a weigh-in shows ten tiles and is stored once', async ({ app, account, page }) => {
    await app.stepOn({ weightKg: 72.4, impedanceOhm: 512 });
    await waitForSyncedResult(app);

    await expect(page.getByTestId('metric-tile')).toHaveCount(10);
    await expect(app.getButton('BMI, 23.6, Normal')).toBeVisible();
    expect(await account.selectRows('measurements')).toMatchObject([
      { weight_kg: 72.4, impedance_ohm: 512, bmi: 23.6 },
    ]);
  });

  test('a duplicate reading creates no second record', async ({ app, account }) => {
    await app.stepOn({ weightKg: 72.4 });
    await app.stepOn({ weightKg: 72.5 });
    await waitForSyncedResult(app);

    expect(await account.selectRows('measurements')).toMatchObject([{ weight_kg: 72.4 }]);
  });

  test('a reading without impedance has only weight and BMI', async ({ app, account }) => {
    await app.stepOn({ impedanceOhm: null });
    await waitForSyncedResult(app);

    await expect(app.getText('72.4 kg')).toBeVisible();
    await expect(app.getText('23.6')).toBeVisible();
    await expect(app.getText('—')).toHaveCount(9);
    expect(await account.selectRows('measurements')).toMatchObject([{ bmi: 23.6, fat_pct: null }]);
  });

  test('an offline reading is not synced until the phone reconnects', async ({ app, account }) => {
    await app.setOffline(true);
    await app.stepOn();
    await expect(app.getText('not synced')).toBeVisible();
    expect(await account.selectRows('measurements')).toEqual([]);

    await app.setOffline(false);

    await expect(app.getText('not synced')).toBeHidden();
    expect(await account.selectRows('measurements')).toMatchObject([{ weight_kg: 72.4 }]);
  });

  test('late impedance, repeats and a reload give one record', async ({ app, account, page }) => {
    const frames = await page.evaluateHandle(() => {
      const receivedFrames = [];
      devControls.scaleLink.frames('', (frame) => receivedFrames.push(frame));
      return receivedFrames;
    });
    await Promise.all([
      app.stepOn({ hasRealTiming: true }),
      expect(app.getText('Measuring body composition…')).toBeVisible(),
    ]);
    await waitForSyncedResult(app);
    const impedanceFrame = (await frames.jsonValue()).findLast((frame) => !frame.isLoadRemoved);

    await page.reload();
    await expect(app.getButton('Scale: Searching')).toBeVisible();
    await page.evaluate(
      (frame) => void setInterval(() => devControls.scaleLink.emitFrame(frame), 200),
      impedanceFrame,
    );
    await expect(app.getButton('Scale: Connected')).toBeVisible();
    await waitForSyncedResult(app);

    expect(await account.selectRows('measurements')).toMatchObject([
      { weight_kg: 72.4, impedance_ohm: 512 },
    ]);
  });
});
