/** A smaller difference is the delay between reading the two clocks. */
const MIN_CLOCK_JUMP_MS = 100;

export interface ClockReading {
  wallTimeMs: number;
  monotonicTimeMs: number;
}

/** Run time is wall time with every jump of the system clock removed. */
export interface RunClock {
  /** The current run time. Never decreases. */
  nowMs: number;
  /** Wall time minus monotonic time at the start. */
  initialOffsetMs: number;
  /** The sum of all jumps since the start. */
  jumpMs: number;
}

export function createRunClock(reading: ClockReading): RunClock {
  return {
    nowMs: Math.round(reading.wallTimeMs),
    initialOffsetMs: reading.wallTimeMs - reading.monotonicTimeMs,
    jumpMs: 0,
  };
}

export function advanceRunClock(
  clock: RunClock,
  reading: ClockReading,
): RunClock {
  const measuredJumpMs =
    reading.wallTimeMs - reading.monotonicTimeMs - clock.initialOffsetMs;
  const hasJumped = Math.abs(measuredJumpMs - clock.jumpMs) > MIN_CLOCK_JUMP_MS;
  const adjustedClock = hasJumped ? {...clock, jumpMs: measuredJumpMs} : clock;
  const readingMs = getRunTimeMs(adjustedClock, reading.wallTimeMs);
  return {...adjustedClock, nowMs: Math.max(clock.nowMs, readingMs)};
}

/** Whole milliseconds, so that differences of run times are exact. */
export function getRunTimeMs(clock: RunClock, wallTimeMs: number): number {
  return Math.round(wallTimeMs - clock.jumpMs);
}
