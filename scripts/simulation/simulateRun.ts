import {createSimulatedRunner} from '../../dev/simulation/createSimulatedRunner';
import {replayFixes} from '../replay/replayFixes';
import type {SimulatedRunnerOptions} from '../../dev/simulation/createSimulatedRunner';
import type {Fix} from '../../src/domain/models';
import type {RunSetup} from '../../src/domain/run/types';
import type {ReplayedRun} from '../replay/replayFixes';

const START_TIMESTAMP = Date.UTC(2026, 0, 1, 8);

export interface Interval {
  seconds: number;
  speedMetersPerSecond: number;
  /** The runner moves, but no fix arrives. */
  isOutage?: boolean;
  /** Each fix reports a speed of -1. */
  isSpeedUnknown?: boolean;
}

/** Records `intervals` at 1 Hz, after a first fix at the initial speed. */
export function simulateRun(
  setup: RunSetup,
  runnerOptions: SimulatedRunnerOptions,
  intervals: readonly Interval[],
): ReplayedRun {
  const runner = createSimulatedRunner(runnerOptions);
  let timestamp = START_TIMESTAMP;
  runner.advanceRunner(0, intervals[0].speedMetersPerSecond);
  const fixes: Fix[] = [runner.readFix(timestamp)];
  for (const interval of intervals) {
    const {seconds, speedMetersPerSecond, isOutage, isSpeedUnknown} = interval;
    for (let second = 0; second < seconds; second += 1) {
      runner.advanceRunner(1, speedMetersPerSecond);
      timestamp += 1000;
      if (!isOutage) {
        const fix = runner.readFix(timestamp);
        fixes.push(isSpeedUnknown ? {...fix, speed: -1} : fix);
      }
    }
  }
  const run = replayFixes(setup, START_TIMESTAMP, fixes);
  if (!run) {
    throw new Error(`No fix was accepted: seed=${runnerOptions.seed}`);
  }
  return run;
}
