import { readFile } from 'node:fs/promises';

import { buildMeasurement } from '../test/support/builders';
import { WITHINGS_POUNDS_CSV } from '../test/support/historyFiles';
import { expect, test } from './support/fixtures';
import { chooseFile, openImportExport } from './support/importSteps';
import type { TestAccount } from './support/TestAccount';

async function selectStoredWeights(account: TestAccount) {
  const rows = await account.selectRows('measurements');
  return rows
    .filter((row) => row.weight_kg !== null)
    .map((row) => Number(row.weight_kg))
    .sort((a, b) => a - b);
}

test.describe('an imported file', () => {
  const expectedWeights = [72.57, 72.85, 73.03, 73.3, 73.48, 73.94];

  test.beforeEach(async ({ app, account, page }) => {
    await account.addProfile();
    await app.launchSignedIn(account);
    await openImportExport(app);
    await app.getButton('Import history').click();
    await chooseFile(page, 'weight.csv', WITHINGS_POUNDS_CSV);
    await app.getButton('Import 6 measurements').click();
    await expect(app.getText('6 measurements added')).toBeVisible();
  });

  test('reaches PostgreSQL in kilograms', async ({ account }) => {
    await expect.poll(() => selectStoredWeights(account)).toEqual(expectedWeights);
  });

  test('is deleted from PostgreSQL by its undo', async ({ app, account }) => {
    await expect.poll(() => selectStoredWeights(account)).toEqual(expectedWeights);

    await app.getButton('Undo import').click();
    await app.getButton('Remove').click();

    await expect.poll(() => selectStoredWeights(account)).toEqual([]);
  });
});

test('exports a measurement with its local time and offset', async ({ app, account, page }) => {
  const profile = await account.addProfile({ name: 'Daniel' });
  await account.addMeasurements([
    buildMeasurement(profile, { takenAt: '2026-03-02T02:05:00.000Z', utcOffsetMinutes: -300 }),
  ]);
  await app.launchSignedIn(account);
  await openImportExport(app);

  const download = page.waitForEvent('download');
  await app.getButton(/^CSV file/).click();

  const text = await readFile(await (await download).path(), 'utf8');
  expect(text).toContain('Daniel,2026-03-01,21:05:00,UTC-05:00,72.4,23.6,');
});
