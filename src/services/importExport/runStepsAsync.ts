import type { Steps } from '@/domain/importExport/steps';

const TIME_SLICE_MS = 50;

export type ProgressListener = (progress: number) => void;

/** Runs `steps`, and lets the event loop render and handle input after each time slice. */
export async function runStepsAsync<Result>(
  steps: Steps<Result>,
  onProgress?: ProgressListener,
): Promise<Result> {
  let sliceStartMs = performance.now();
  let step = steps.next();
  while (!step.done) {
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress?.(step.value);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    }
    step = steps.next();
  }
  return step.value;
}
