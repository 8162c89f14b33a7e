import type { Locator } from '@playwright/test';

/** Scrolls `anchor` to the top after each viewport change, which would otherwise clamp the offset. */
export function anchorScrollPosition(anchor: Locator) {
  return anchor.evaluate((element) =>
    window.addEventListener('resize', () => element.scrollIntoView()),
  );
}
