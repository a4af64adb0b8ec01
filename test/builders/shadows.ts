import {createShadowFromRun} from '../../src/domain/shadows';
import {buildRunRecord} from './runs';
import {buildSamples} from './samples';
import type {
  Sample,
  ShadowRecord,
  ShadowSummary,
} from '../../src/domain/models';

export interface ShadowRecordOptions extends Partial<ShadowSummary> {
  /** Default: `buildSamples` with `totalMeters` and `totalSeconds`. */
  track?: Sample[];
}

/** The rival "Morning", 1 km in 5:00; summary fields override. */
export function buildShadowRecord(
  options: ShadowRecordOptions = {},
): ShadowRecord {
  const {
    track = buildSamples({
      distanceMeters: options.totalMeters,
      movingSeconds: options.totalSeconds,
    }),
    ...overrides
  } = options;
  const shadow = createShadowFromRun(
    {
      id: 'shadow-1',
      name: 'Morning',
      character: 'rival',
      createdAt: overrides.createdAt ?? '2026-01-05T09:00:00.000Z',
    },
    buildRunRecord({samples: track}),
  );
  return {...shadow, summary: {...shadow.summary, ...overrides}};
}
