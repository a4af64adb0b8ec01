import type {ClockReading} from '../../domain/run/runClock';
import type {Clock} from '../../services/types';

export function readClock(clock: Clock): ClockReading {
  return {
    wallTimeMs: clock.getWallTimeMs(),
    monotonicTimeMs: clock.getMonotonicTimeMs(),
  };
}
