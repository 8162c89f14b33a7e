import { buildMeasurement } from '../../test/support/builders';
import { anchorScrollPosition } from '../support/anchorScrollPosition';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { openImportExport } from '../support/importSteps';
import { interceptQueries } from '../support/interceptQueries';

const HISTORY_EXTENT_SQL = 'AS measurementCount, MIN(local_date)';
const LONG_NAME = 'Maximiliana-Theodora';

test.beforeEach(async ({ app, account }) => {
  for (const name of ['Daniel', 'Priya', LONG_NAME]) {
    const profile = await account.addProfile({ name });
    await account.addMeasurements([
      buildMeasurement(profile, { takenAt: new Date().toISOString() }),
    ]);
  }
  await app.launchSignedIn(account);
});

test('share sheet of Report', async ({ app, page }) => {
  await app.openTab('Report');
  await app.getButton('Share report').click();
  await captureScreen(page, 'export-report-sheet');
});

test('export pickers', async ({ app, page }) => {
  await openImportExport(app);
  await app.getButton(/^Profile/).click();
  await captureScreen(page, 'export-profile-picker');

  await page.getByRole('radio', { name: LONG_NAME }).click();
  await captureScreen(page, 'export-long-name');

  await app.getButton(/^Period/).click();
  await captureScreen(page, 'export-period-picker');
});

test('failed and pending export summary', async ({ app, page }) => {
  await interceptQueries(page, HISTORY_EXTENT_SQL, 'fail');
  await openImportExport(app);
  await expect(app.getButton('Try again')).toBeVisible();
  await anchorScrollPosition(app.getButton(/^Period/));
  await captureScreen(page, 'export-error');

  await interceptQueries(page, HISTORY_EXTENT_SQL, 'suspend');
  await app.getButton('Try again').click();
  await captureScreen(page, 'export-loading');
});
