import type {RunRecord, ShadowRecord} from '../../src/domain/models';
import {createPaceShadow, createShadowFromRun} from '../../src/domain/shadows';
import {
  createSampleRun,
  type SampleRunOptions,
} from '../sampleData/createSampleRun';

export const SCENARIO_TIME = '2027-01-10T09:41:00.000Z';
export const LONGEST_NAME = 'Wednesday Windmill Marathon 30';
export const SHADOW_SPEED_METERS_PER_SECOND = 3;

const HOUR_MS = 3_600_000;

export function createRun(
  id: string,
  hoursAgo: number,
  options: Partial<SampleRunOptions>,
): RunRecord {
  return createSampleRun({
    id,
    seed: 3,
    startMs: Date.parse(SCENARIO_TIME) - hoursAgo * HOUR_MS,
    utcOffsetMinutes: 0,
    distanceMeters: 5000,
    secondsPerKm: 330,
    ...options,
  });
}

/** A constant speed lets a scenario set the gap exactly. */
export function createSteadyShadow(totalMeters: number): ShadowRecord {
  return createPaceShadow(
    {
      id: 'steady',
      name: 'Morning',
      character: 'rival',
      createdAt: SCENARIO_TIME,
    },
    totalMeters,
    totalMeters / SHADOW_SPEED_METERS_PER_SECOND,
  );
}

/** The longest name, 100 km, 10 hours and a four-digit gap. */
export function createExtremeRecords(): {
  runs: RunRecord[];
  shadows: ShadowRecord[];
} {
  const course = {
    distanceMeters: 100_000,
    intervalSeconds: 30,
    name: LONGEST_NAME,
  };
  const sourceRun = createRun('extreme-source', 60, {
    ...course,
    secondsPerKm: 368,
  });
  const shadow = createShadowFromRun(
    {
      id: 'extreme',
      name: LONGEST_NAME,
      character: 'friend',
      createdAt: SCENARIO_TIME,
    },
    sourceRun,
  );
  const race = createRun('extreme-race', 12, {
    ...course,
    shadow,
    gapsMeters: [300, 120, 900, 1850],
  });
  return {
    runs: [sourceRun, race],
    shadows: [{...shadow, summary: {...shadow.summary, wins: 127, losses: 64}}],
  };
}
