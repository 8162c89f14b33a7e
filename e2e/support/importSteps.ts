import type { Page } from '@playwright/test';

import type { AppDriver } from './AppDriver';

export async function openImportExport(app: AppDriver) {
  await app.openTab('Me');
  await app.getButton(/^Import and export/).click();
}

/** Presses whichever button opens the file chooser on the current step. */
export async function chooseFile(page: Page, fileName: string, text: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^(Choose a file|Choose another file|File )/ }).click();
  await (
    await fileChooser
  ).setFiles({ name: fileName, mimeType: 'text/csv', buffer: Buffer.from(text) });
}
