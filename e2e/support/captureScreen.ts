import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const ANIMATION_DURATION_MS = 600;
const LAYOUT_DELAY_MS = 350;
const SMALL_VIEWPORT = { width: 320, height: 568 };
const REGULAR_VIEWPORT = { width: 390, height: 844 };

async function expectNoSeriousViolation(page: Page, screenName: string) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect.soft(descriptions, `Accessibility of ${screenName}`).toEqual([]);
}

/** Saves the current screen in both themes at two sizes, and checks its accessibility. */
export async function captureScreen(page: Page, screenName: string) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of [SMALL_VIEWPORT, REGULAR_VIEWPORT]) {
      await page.setViewportSize(viewport);
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({
        path: `screenshots/${colorScheme}-${viewport.width}/${screenName}.png`,
      });
    }
    await expectNoSeriousViolation(page, `${screenName} (${colorScheme})`);
  }
}
