import type {Clock} from '../../src/services/types';

export const DEFAULT_WALL_TIME_MS = Date.UTC(2026, 5, 10, 7, 0, 0);

// Captured at import, so that jest.useFakeTimers() does not replace it.
const scheduleTask = globalThis.setImmediate;

interface Timer {
  dueTimeMs: number;
  callback(): void;
}

export interface FakeClock extends Clock {
  /** Fires due timers in order and flushes promises after each one. */
  advanceTime(durationMs: number): Promise<void>;
  /** Resolves when no promise callback or `yieldToEventLoop` call is pending. */
  flushPromises(): Promise<void>;
  /** Shifts the wall time only, as setting the system clock does. */
  jumpWallTime(deltaMs: number): void;
  setUtcOffsetMinutes(minutes: number): void;
  getPendingTimerCount(): number;
}

function waitForImmediate(): Promise<void> {
  return new Promise(resolve => scheduleTask(() => resolve()));
}

/** A runtime without `setImmediate` passes its own `waitForNextTask`. */
export function createFakeClock(
  startWallTimeMs = DEFAULT_WALL_TIME_MS,
  waitForNextTask = waitForImmediate,
): FakeClock {
  const timers = new Set<Timer>();
  let monotonicTimeMs = 0;
  let wallTimeOriginMs = startWallTimeMs;
  let utcOffsetMinutes = 0;
  let pendingYieldCount = 0;

  function findNextTimer(endTimeMs: number): Timer | undefined {
    return [...timers]
      .filter(timer => timer.dueTimeMs <= endTimeMs)
      .sort((first, second) => first.dueTimeMs - second.dueTimeMs)[0];
  }

  async function flushPromises(): Promise<void> {
    do {
      await waitForNextTask();
    } while (pendingYieldCount > 0);
  }

  return {
    getWallTimeMs: () => wallTimeOriginMs + monotonicTimeMs,
    getMonotonicTimeMs: () => monotonicTimeMs,
    getUtcOffsetMinutes: () => utcOffsetMinutes,
    startTimer(delayMs, callback) {
      const timer = {
        dueTimeMs: monotonicTimeMs + Math.max(0, delayMs),
        callback,
      };
      timers.add(timer);
      return () => {
        timers.delete(timer);
      };
    },
    async yieldToEventLoop() {
      pendingYieldCount += 1;
      await waitForNextTask();
      pendingYieldCount -= 1;
    },
    async advanceTime(durationMs) {
      const endTimeMs = monotonicTimeMs + durationMs;
      await flushPromises();
      let timer = findNextTimer(endTimeMs);
      while (timer) {
        timers.delete(timer);
        monotonicTimeMs = timer.dueTimeMs;
        timer.callback();
        await flushPromises();
        timer = findNextTimer(endTimeMs);
      }
      monotonicTimeMs = endTimeMs;
    },
    flushPromises,
    jumpWallTime(deltaMs) {
      wallTimeOriginMs += deltaMs;
    },
    setUtcOffsetMinutes(minutes) {
      utcOffsetMinutes = minutes;
    },
    getPendingTimerCount: () => timers.size,
  };
}
