import type {Incremental} from '../domain/incremental';
import type {Clock} from './types';

/** Two consecutive computations then stay well under 100 ms without a yield. */
const TIME_SLICE_MS = 20;

export type SliceClock = Pick<Clock, 'getMonotonicTimeMs' | 'yieldToEventLoop'>;

/** Yields to the UI after each time slice. A short computation never waits. */
export async function runInTimeSlices<Result>(
  computation: Incremental<Result>,
  clock: SliceClock,
): Promise<Result> {
  let sliceStartMs = clock.getMonotonicTimeMs();
  let step = computation.next();
  while (!step.done) {
    if (clock.getMonotonicTimeMs() - sliceStartMs >= TIME_SLICE_MS) {
      await clock.yieldToEventLoop();
      sliceStartMs = clock.getMonotonicTimeMs();
    }
    step = computation.next();
  }
  return step.value;
}
