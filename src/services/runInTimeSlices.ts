import type {Incremental} from '../domain/incremental';
import type {Clock} from './types';

/** Two consecutive computations then stay well under 100 ms without a yield. */
const TIME_SLICE_MS = 20;

export type SliceClock = Pick<Clock, 'getMonotonicTimeMs' | 'yieldToEventLoop'>;

/** The time that work has held the JavaScript thread since its last yield. */
export interface TimeSlice {
  isExpired(): boolean;
  /** Yields to the UI, then restarts the slice. */
  yieldAndRestart(): Promise<void>;
}

export function startTimeSlice(clock: SliceClock): TimeSlice {
  let startMs = clock.getMonotonicTimeMs();
  return {
    isExpired: () => clock.getMonotonicTimeMs() - startMs >= TIME_SLICE_MS,
    async yieldAndRestart() {
      await clock.yieldToEventLoop();
      startMs = clock.getMonotonicTimeMs();
    },
  };
}

/** Yields to the UI after each time slice. A short computation never waits. */
export async function runInTimeSlices<Result>(
  computation: Incremental<Result>,
  clock: SliceClock,
): Promise<Result> {
  const timeSlice = startTimeSlice(clock);
  let step = computation.next();
  while (!step.done) {
    if (timeSlice.isExpired()) {
      await timeSlice.yieldAndRestart();
    }
    step = computation.next();
  }
  return step.value;
}
