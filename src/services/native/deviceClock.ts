import {systemClock} from '../systemClock';
import type {Clock} from '../types';
import {NativeAppEnvironment} from './specs/NativeAppEnvironment';

/**
 * React Native's `performance.now()` reads `mach_absolute_time`, which stops
 * while the device sleeps. The run logic would take that for a jump of the
 * wall clock and remove the interval from the run.
 */
export const deviceClock: Clock = {
  ...systemClock,
  getMonotonicTimeMs: () => NativeAppEnvironment.getContinuousTimeMs(),
};
