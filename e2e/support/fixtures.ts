import { expect, test as baseTest } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { recordStatements } from './interceptQueries';
import { TestAccount } from './TestAccount';

// Chromium logs every failed request itself, also those that a test causes.
const FAILED_REQUEST_PATTERN = /^Failed to load resource/;

export const test = baseTest.extend<{ app: AppDriver; account: TestAccount }>({
  baseURL: process.env.E2E_GATEWAY_URL,

  /** Fails the test when the app throws or logs a warning. */
  app: async ({ page }, provide) => {
    const unexpectedMessages: string[] = [];
    page.on('pageerror', (error) => unexpectedMessages.push(error.message));
    page.on('console', (message) => {
      const isWarningOrError = ['warning', 'error'].includes(message.type());
      if (isWarningOrError && !FAILED_REQUEST_PATTERN.test(message.text()))
        unexpectedMessages.push(message.text());
    });
    await page.addInitScript(recordStatements);
    await provide(new AppDriver(page));
    expect(unexpectedMessages).toEqual([]);
  },

  account: async ({}, provide) => provide(await TestAccount.create()),
});

export { expect };
