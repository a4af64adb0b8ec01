/**
 * A computation over a whole run. It yields where it may be suspended, so that
 * a long run does not block the UI: see `runInTimeSlices`.
 */
export type Incremental<Result> = Generator<void, Result, void>;

/** A loop over samples yields after this many, which take a few milliseconds. */
export const SAMPLES_PER_INCREMENT = 1000;

/** For a small input, or a caller without a UI. */
export function runToCompletion<Result>(
  computation: Incremental<Result>,
): Result {
  let step = computation.next();
  while (!step.done) {
    step = computation.next();
  }
  return step.value;
}
