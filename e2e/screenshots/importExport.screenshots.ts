import { lightFormat } from 'date-fns/lightFormat';
import { subDays } from 'date-fns/subDays';

import { anchorScrollPosition } from '../support/anchorScrollPosition';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { chooseFile, openImportExport } from '../support/importSteps';
import { interceptQueries } from '../support/interceptQueries';
import { suspendAfterSteps } from '../support/suspendAfterSteps';

const STORED_WEIGHTS_SQL = 'SELECT taken_at AS takenAt, utc_offset_minutes';

/** Returns one `time,weight` line every other day, ending yesterday at about `lastWeightKg`. */
function buildLines(lineCount: number, lastWeightKg: number) {
  return Array.from({ length: lineCount }, (_, index) => {
    const date = lightFormat(subDays(new Date(), 1 + 2 * index), 'yyyy-MM-dd');
    const weightKg = lastWeightKg + index * 0.014 + Math.sin(index / 30) + Math.sin(index) * 0.2;
    return `${date} 07:12:00,${weightKg.toFixed(1)}`;
  });
}

test.beforeEach(async ({ app, account }) => {
  await account.addProfile({ name: 'Daniel' });
  await account.addProfile({ name: 'Priya', sex: 'female', heightCm: 164 });
  await account.addProfile({ name: 'Maximiliana-Theodora', sex: 'female', heightCm: 158 });
  await app.launchSignedIn(account);
  await openImportExport(app);
});

test('import and export of one person', async ({ app, page }) => {
  await app.getButton('Import history').click();
  const lines = buildLines(412, 72.4);
  const invalidLines = [
    '2025-02-30 07:00:00,74.0',
    '2025-03-02 07:00:00,741',
    '2025-03-04 07:00:00,0',
  ];
  const fileLines = [
    'Date,Weight (kg),Muscle mass (kg)',
    ...lines,
    ...lines.slice(0, 2),
    ...invalidLines,
  ];
  await chooseFile(page, 'weight.csv', fileLines.join('\n'));
  await expect(app.getButton('Import 412 measurements')).toBeVisible();
  await captureScreen(page, 'import-preview');

  await app.getButton(/^Duplicates/).click();
  await captureScreen(page, 'import-duplicate-rows');

  await app.getButton('Done').click();
  await app.getButton(/^Unreadable/).click();
  await captureScreen(page, 'import-unreadable-rows');

  await app.getButton('Done').click();
  await app.getButton('Import 412 measurements').click();
  await expect(app.getText('412 measurements added')).toBeVisible();
  await captureScreen(page, 'import-result');

  await app.getButton('Undo import').click();
  await captureScreen(page, 'import-undo');

  await app.getButton('Keep').click();
  await app.getButton('Done').click();
  await captureScreen(page, 'import-export');
});

test('import of a family', async ({ app, page }) => {
  await app.getButton('Import history').click();
  const fileLines = [
    'Time,WEIGHT (kg),Family Members',
    ...buildLines(120, 72.4).map((line) => `${line},Daniel`),
    ...buildLines(64, 55.1).map((line) => `${line},Maximiliana-Theodora`),
    ...buildLines(31, 61.3).map((line) => `${line},Mum`),
  ];
  await chooseFile(page, 'EufyLife_export.csv', fileLines.join('\n'));
  await captureScreen(page, 'import-family');

  await app.getButton(/^Mum/).click();
  await captureScreen(page, 'import-choose-profile');
});

test('import questions', async ({ app, page }) => {
  await anchorScrollPosition(app.getText('No measurements to export'));
  await captureScreen(page, 'import-export-empty');

  await app.getButton('Import history').click();
  await captureScreen(page, 'import-start');

  await chooseFile(page, 'weights.csv', 'Date,Weight\n03/04/2025,159.6');
  await page.getByRole('radio', { name: /^Pounds/ }).click();
  await captureScreen(page, 'import-unit-question');

  await app.getButton('Continue').click();
  await captureScreen(page, 'import-date-question');
});

test('reading a file', async ({ app, page }) => {
  await page.evaluate(() => {
    devAppServices.fileService.pickFile = async () => ({
      name: 'BODY_1712000000000.csv',
      sizeBytes: 1,
      readText: () => new Promise(() => {}),
    });
  });
  await app.getButton('Import history').click();
  await app.getButton('Choose a file').click();
  await captureScreen(page, 'import-reading');
});

test('stone notation', async ({ app, page }) => {
  await app.getButton('Import history').click();
  await chooseFile(page, 'weights.csv', 'Date,Weight (st)\n2025-05-17,12.9');
  await page.getByRole('radio', { name: /^Pounds/ }).click();
  await captureScreen(page, 'import-stone-question');
});

test('failed and pending preview', async ({ app, page }) => {
  await app.getButton('Import history').click();
  await interceptQueries(page, STORED_WEIGHTS_SQL, 'fail');
  await chooseFile(page, 'weight.csv', 'Date,Weight (kg)\n2025-05-17,80');
  await expect(app.getButton('Try again')).toBeVisible();
  await captureScreen(page, 'import-preview-error');

  await interceptQueries(page, STORED_WEIGHTS_SQL, 'suspend');
  await app.getButton('Try again').click();
  await captureScreen(page, 'import-preview-loading');
});

test('pending duplicate check', async ({ app, page }) => {
  const lines = buildLines(2_000, 61.3).map((line) => `${line},Mum`);
  await app.getButton('Import history').click();
  await chooseFile(page, 'weight.csv', ['Date,Weight (kg),Name', ...lines].join('\n'));
  await app.getButton(/^Mum/).click();
  await suspendAfterSteps(page, 4);
  await page.getByRole('radio', { name: /Priya/ }).click();
  await expect(app.getText(/^Checking for duplicates/)).toBeVisible();
  await captureScreen(page, 'import-checking-duplicates');
});

test('pending import', async ({ app, page }) => {
  const lastNote = 'Last row of the file';
  await app.getButton('Import history').click();
  await chooseFile(
    page,
    'weight.csv',
    `Date,Weight (kg),Note\n${buildLines(800, 72.4).join('\n')},${lastNote}`,
  );
  await interceptQueries(page, lastNote, 'suspend');
  await app.getButton('Import 800 measurements').click();
  await expect(app.getText('66%')).toBeVisible();
  await captureScreen(page, 'import-progress');
});
