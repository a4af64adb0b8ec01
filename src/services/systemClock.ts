import type {Clock} from './types';

// React Native, browsers and Node all define it; React Native's types omit it.
declare const performance: {now(): number};

/**
 * The clock of the JavaScript runtime. On iOS, `performance.now()` stops while
 * the device sleeps, so the phone uses `deviceClock` in native/ instead.
 */
export const systemClock: Clock = {
  getWallTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => performance.now(),
  // Subtraction, unlike negation, gives 0 rather than -0 in UTC.
  getUtcOffsetMinutes: wallTimeMs =>
    0 - new Date(wallTimeMs).getTimezoneOffset(),
  startTimer(delayMs, callback) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
  yieldToEventLoop: () => new Promise(resolve => setTimeout(resolve, 0)),
};
