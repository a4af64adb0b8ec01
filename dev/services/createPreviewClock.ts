import pLimit from 'p-limit';
import type {StoreApi} from 'zustand/vanilla';
import {systemClock} from '../../src/services/systemClock';
import type {Clock} from '../../src/services/types';
import {createFakeClock} from '../../test/fakes/createFakeClock';
import type {Controls} from '../device/types';
import {waitForNextTask} from './waitForNextTask';

const STEP_INTERVAL_MS = 50;
// When rendering cannot keep up with `timeScale`, time slows instead of lagging.
const MAX_STEP_MS = 5000;

export interface PreviewClock extends Clock {
  advanceTime(durationMs: number): Promise<void>;
}

interface PreviewClockOptions {
  wallTimeMs: number;
  controls: StoreApi<Controls>;
  signal: AbortSignal;
  /** Awaited between timers, so that results do not depend on I/O speed. */
  waitForPendingIo(): Promise<void>;
  onAdvance(wallTimeMs: number): void;
}

/** A fake clock that follows real time, multiplied by `timeScale`. */
export function createPreviewClock({
  wallTimeMs,
  controls,
  signal,
  waitForPendingIo,
  onAdvance,
}: PreviewClockOptions): PreviewClock {
  const clock = createFakeClock(wallTimeMs, async () => {
    await waitForNextTask();
    await waitForPendingIo();
  });
  const runExclusively = pLimit(1);

  async function advanceTime(durationMs: number): Promise<void> {
    await runExclusively(clock.advanceTime, durationMs);
    if (!signal.aborted) {
      onAdvance(clock.getWallTimeMs());
    }
  }

  async function advanceInRealTime(): Promise<void> {
    let previousTimeMs = Date.now();
    while (!signal.aborted) {
      const elapsedMs = Date.now() - previousTimeMs;
      previousTimeMs += elapsedMs;
      const stepMs = elapsedMs * controls.getState().timeScale;
      if (stepMs > 0) {
        await advanceTime(Math.min(stepMs, MAX_STEP_MS));
      }
      await new Promise(resolve => setTimeout(resolve, STEP_INTERVAL_MS));
    }
  }
  advanceInRealTime();

  return {
    getWallTimeMs: clock.getWallTimeMs,
    getMonotonicTimeMs: clock.getMonotonicTimeMs,
    getUtcOffsetMinutes: systemClock.getUtcOffsetMinutes,
    startTimer: (delayMs, callback) =>
      clock.startTimer(delayMs, () => {
        if (!signal.aborted) {
          callback();
        }
      }),
    yieldToEventLoop: waitForNextTask,
    advanceTime,
  };
}
