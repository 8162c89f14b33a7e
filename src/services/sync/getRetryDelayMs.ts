const FIRST_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Doubles per consecutive failure up to the cap; jitter then removes up to half. */
export function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (1 - Math.random() / 2);
}
