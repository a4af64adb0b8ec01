import {startOfDay, subDays} from 'date-fns';
import {millisecondsInMinute} from 'date-fns/constants';
import {getLocalDate} from '../../src/domain/localDate';
import {createPaceShadow, createShadowFromRun} from '../../src/domain/shadows';
import {createSampleRun} from './createSampleRun';
import {SAMPLE_SHADOW_IDS, SCHEDULE} from './schedule';
import type {RunRecord, ShadowRecord} from '../../src/domain/models';

/** Local start times in minutes after midnight, used in rotation. */
const START_MINUTES = [432, 1085, 518, 407, 1121];
/** Longer than the run of today, so that it has ended before `nowMs`. */
const MIN_START_AGE_MS = 30 * millisecondsInMinute;

export interface SampleHistoryOptions {
  nowMs: number;
  utcOffsetMinutes: number;
}

export interface SampleHistory {
  /** Oldest first. */
  runs: RunRecord[];
  /** Each has a 0–0 record; committing `runs` adds the wins and losses. */
  shadows: ShadowRecord[];
}

function getStartMs(options: SampleHistoryOptions, daysAgo: number): number {
  const {nowMs, utcOffsetMinutes} = options;
  const today = getLocalDate(new Date(nowMs).toISOString(), utcOffsetMinutes);
  const localMidnightMs = subDays(startOfDay(today), daysAgo).getTime();
  const minutes = START_MINUTES[daysAgo % START_MINUTES.length];
  const startMs =
    localMidnightMs + (minutes - utcOffsetMinutes) * millisecondsInMinute;
  return Math.min(startMs, nowMs - MIN_START_AGE_MS);
}

/** Ten weeks of runs up to `nowMs`, three recorded Shadows and a pace Shadow. */
export function createSampleHistory(
  options: SampleHistoryOptions,
): SampleHistory {
  const runs: RunRecord[] = [];
  const shadows: ShadowRecord[] = [];
  for (const entry of SCHEDULE) {
    const {key, daysAgo, meters, newShadow, shadowId, ...runOptions} = entry;
    const run = createSampleRun({
      ...runOptions,
      id: `sample-run-${key ?? daysAgo}`,
      startMs: getStartMs(options, daysAgo),
      utcOffsetMinutes: options.utcOffsetMinutes,
      distanceMeters: meters,
      shadow: shadows.find(shadow => shadow.summary.id === shadowId),
    });
    runs.push(run);
    if (newShadow) {
      const createdAt = run.summary.endedAt;
      shadows.push(createShadowFromRun({...newShadow, createdAt}, run));
    }
  }
  const paceShadow = createPaceShadow(
    {
      id: SAMPLE_SHADOW_IDS.pace,
      name: '5K in 25:00',
      character: 'friend',
      createdAt: runs[0].summary.endedAt,
    },
    5000,
    1500,
  );
  return {runs, shadows: [...shadows, paceShadow]};
}
