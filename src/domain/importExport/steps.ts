export const ROWS_PER_STEP = 500;

/** A long calculation that yields its progress, from 0 to 1, wherever it can be paused. */
export type Steps<Result> = Generator<number, Result, void>;

export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Maps the progress of `steps` onto the interval from `start` to `end`. */
export function* scaleProgress<Result>(
  steps: Steps<Result>,
  start: number,
  end: number,
): Steps<Result> {
  let step = steps.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = steps.next();
  }
  return step.value;
}

export function* forEachInSteps<Item>(
  items: readonly Item[],
  visitItem: (item: Item) => void,
): Steps<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += ROWS_PER_STEP) {
    yield startIndex / items.length;
    items.slice(startIndex, startIndex + ROWS_PER_STEP).forEach(visitItem);
  }
}

/** Runs the steps of each item in turn, each with an equal fraction of the progress. */
export function* chainSteps<Item>(
  items: readonly Item[],
  createSteps: (item: Item) => Steps<void>,
): Steps<void> {
  for (const [index, item] of items.entries()) {
    yield* scaleProgress(createSteps(item), index / items.length, (index + 1) / items.length);
  }
}
