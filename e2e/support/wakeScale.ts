import { expect } from '@playwright/test';

import type { AppDriver } from './AppDriver';

/** Sends frames without a load until Home shows that the app receives them. */
export async function wakeScale(app: AppDriver) {
  await expect(async () => {
    await app.emitFrame({ weightKg: 0, stable: false, impedanceOhm: null });
    await expect(app.getButton('Scale: Connected')).toBeVisible({ timeout: 500 });
  }).toPass();
}
