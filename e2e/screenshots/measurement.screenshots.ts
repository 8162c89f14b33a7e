import { buildMeasurement } from '../../test/support/builders';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getMorningTime, launchWithFamily, rejectRequests } from '../support/homeSteps';

test('measurement detail', async ({ app, account, page }) => {
  await launchWithFamily(app, account);
  await app.getButton(/72\.4 kg Change/).click();
  await expect(app.getButton('Add a note')).toBeVisible();
  await captureScreen(page, 'measurement-detail');

  await app.getButton(/^BMR/).click();
  await captureScreen(page, 'measurement-explanation');

  await app.getButton('Done').click();
  await app.getButton('Back').click();
  await app.getButton('Details').click();
  await captureScreen(page, 'measurement-detailed-indices');
});

test('imported measurement', async ({ app, account, page }) => {
  const profile = await account.addProfile({ name: 'Daniel' });
  await account.addMeasurements([
    buildMeasurement(profile, {
      ...getMorningTime(40),
      source: 'import',
      scaleId: null,
      impedanceOhm: null,
      fatPct: 19.4,
    }),
  ]);
  await app.launchSignedIn(account);
  await app.getButton(/72\.4 kg/).click();
  await expect(app.getText('Daniel · Imported')).toBeVisible();
  await captureScreen(page, 'measurement-imported');

  await app.getButton(/^Body fat,/).click();
  await expect(app.getText('From the file that you imported.')).toBeVisible();
  await captureScreen(page, 'measurement-imported-explanation');
});

test('measurement menu', async ({ app, account, page }) => {
  await launchWithFamily(app, account);
  await app.getButton('Details').click();
  await app.getButton('More options').click();
  await captureScreen(page, 'measurement-menu');

  await app.getButton('Move to another profile').click();
  await expect(app.getButton('Priya')).toBeVisible();
  await captureScreen(page, 'measurement-move');

  await app.getButton('Cancel').click();
  await app.getButton('More options').click();
  await app.getButton('Delete measurement').click();
  await expect(app.getText('Delete this measurement?')).toBeVisible();
  await captureScreen(page, 'measurement-delete');
});

test('note that the server rejects', async ({ app, account, page }) => {
  const { latestMeasurement } = await launchWithFamily(app, account);
  await app.getButton('Details').click();
  await app.getButton('Add a note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('After a long run');
  await captureScreen(page, 'measurement-note');

  await app.getButton('Close').click({ position: { x: 10, y: 10 } });
  await expect(app.getText('Discard this note?')).toBeVisible();
  await captureScreen(page, 'measurement-note-discard');

  await app.getButton('Keep editing').click();
  await rejectRequests(page, '**/api/measurements/*');
  await app.getButton('Save').click();
  await expect(app.getButton('Retry')).toBeVisible();
  await captureScreen(page, 'measurement-sync-failed');

  await account.api.delete(`/measurements/${latestMeasurement.id}`);
  await page.unrouteAll();
  await app.getButton('Retry').click();
  await expect(app.getText('This measurement is gone')).toBeVisible();
  await captureScreen(page, 'measurement-gone');
});
