import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { chooseFile, openImportExport } from '../support/importSteps';

const GUEST_LINES = Array.from({ length: 101 }, (_, index) => `2025-05-17,80,Guest ${index}`);
const REJECTED_FILES = [
  { name: 'zip', fileName: 'export.zip', text: 'PK', title: 'Unzip this file first' },
  { name: 'workbook', fileName: 'weights.xlsx', text: 'PK', title: /^Save this workbook/ },
  { name: 'too-large', text: ' '.repeat(21 * 1024 * 1024), title: 'This file is over 20 MB' },
  { name: 'not-utf8', text: 'D\0a\0t\0e\0', title: 'This file isn’t a UTF-8 CSV' },
  { name: 'no-header', text: 'Date,Anna,Jan\n2025-05-17,61,80', title: /^No date and weight/ },
  { name: 'no-rows', text: 'Date,Weight (kg)\n', title: 'This file has no measurements' },
  {
    name: 'ambiguous-columns',
    text: 'Date,Weight (kg),Weight (kg)\n2025-05-17,61,80',
    title: 'This file has two weight columns',
  },
  {
    name: 'too-many-people',
    text: ['Date,Weight (kg),Name', ...GUEST_LINES].join('\n'),
    title: 'This file names too many people',
  },
];

test.beforeEach(async ({ app, account }) => {
  await account.addProfile();
  await app.launchSignedIn(account);
  await openImportExport(app);
  await app.getButton('Import history').click();
});

test('rejected files', async ({ app, page }) => {
  for (const { name, fileName = 'weights.csv', text, title } of REJECTED_FILES) {
    await chooseFile(page, fileName, text);
    await expect(app.getText(title)).toBeVisible();
    await captureScreen(page, `import-${name}`);
  }
});

test('unreadable file', async ({ app, page }) => {
  await page.evaluate(() => {
    devAppServices.fileService.pickFile = async () => ({
      name: 'weights.csv',
      sizeBytes: 1,
      readText: () => Promise.reject(new Error('I/O error')),
    });
  });
  await app.getButton('Choose a file').click();
  await expect(app.getText('This file couldn’t be opened')).toBeVisible();
  await captureScreen(page, 'import-unreadable-file');
});
