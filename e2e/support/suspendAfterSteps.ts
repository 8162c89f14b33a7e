import type { Page } from '@playwright/test';

/** Makes the next `runStepsAsync` call yield after every step, and stops it at `stepCount`. */
export function suspendAfterSteps(page: Page, stepCount: number) {
  return page.evaluate((initialStepCount) => {
    const timeSliceMs = 50;
    const getRealTime = performance.now.bind(performance);
    let remainingStepCount = initialStepCount;
    let offsetMs = 0;

    performance.now = () => {
      if (remainingStepCount > 0) offsetMs += timeSliceMs;
      return getRealTime() + offsetMs;
    };
    window.setTimeout = new Proxy(window.setTimeout, {
      apply(setRealTimeout, _, args) {
        // `runStepsAsync` resumes through a promise's `resolve`, which is a native function.
        const isResumption = args[0].name === '' && String(args[0]).includes('[native code]');
        if (isResumption) remainingStepCount -= 1;
        if (isResumption && remainingStepCount === 0) return undefined;
        return Reflect.apply(setRealTimeout, window, args);
      },
    });
  }, stepCount);
}
