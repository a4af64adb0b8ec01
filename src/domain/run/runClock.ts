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
    nowMs: getRunTimeMs(reading.wallTimeMs, 0),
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
  const jumpMs = hasJumped ? measuredJumpMs : clock.jumpMs;
  return {
    nowMs: Math.max(clock.nowMs, getRunTimeMs(reading.wallTimeMs, jumpMs)),
    initialOffsetMs: clock.initialOffsetMs,
    jumpMs,
  };
}

/** Whole milliseconds, so that differences of run times are exact. */
export function getRunTimeMs(wallTimeMs: number, jumpMs: number): number {
  return Math.round(wallTimeMs - jumpMs);
}
