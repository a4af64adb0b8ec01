import type {ShadowIdentity} from '../../src/domain/shadows';
import type {SampleRunOptions} from './createSampleRun';

export interface ScheduledRun extends Pick<
  SampleRunOptions,
  'seed' | 'secondsPerKm' | 'name' | 'pauseAtMeters' | 'gapsMeters'
> {
  /** The run's id is `sample-run-<key>`; the default is its `daysAgo`. */
  key?: string;
  daysAgo: number;
  meters: number;
  /** The Shadow that is made from this run. */
  newShadow?: Omit<ShadowIdentity, 'createdAt'>;
  /** The Shadow that this run races. */
  shadowId?: string;
}

export const SAMPLE_SHADOW_IDS = {
  morning: 'sample-shadow-morning',
  hillLoop: 'sample-shadow-hill-loop',
  sundayLong: 'sample-shadow-sunday-long',
  pace: 'sample-shadow-pace',
} as const;

const MORNING_RUN = {seed: 3, meters: 5020, secondsPerKm: 331};
const MORNING_RACE = {...MORNING_RUN, shadowId: SAMPLE_SHADOW_IDS.morning};
const HILL_RUN = {seed: 8, meters: 8400, secondsPerKm: 351.4};
const HILL_RACE = {...HILL_RUN, shadowId: SAMPLE_SHADOW_IDS.hillLoop};

/** Oldest first, so each Shadow is created before its races. */
export const SCHEDULE: readonly ScheduledRun[] = [
  {
    daysAgo: 68,
    seed: 11,
    meters: 3120,
    secondsPerKm: 378,
    name: 'First run back',
  },
  {daysAgo: 65, seed: 12, meters: 4060, secondsPerKm: 371},
  {daysAgo: 63, seed: 13, meters: 6480, secondsPerKm: 384},
  {daysAgo: 60, seed: 14, meters: 4310, secondsPerKm: 362},
  {daysAgo: 56, seed: 15, meters: 7540, secondsPerKm: 379},
  {daysAgo: 54, seed: 16, meters: 4720, secondsPerKm: 355},
  {daysAgo: 52, seed: 17, meters: 5230, secondsPerKm: 349},
  {
    daysAgo: 49,
    seed: 18,
    meters: 9050,
    secondsPerKm: 376,
    pauseAtMeters: 5200,
    name: 'Coffee stop loop',
  },
  {daysAgo: 45, seed: 19, meters: 3840, secondsPerKm: 338},
  {daysAgo: 42, seed: 20, meters: 10_260, secondsPerKm: 372},
  {
    key: 'morning-source',
    daysAgo: 40,
    ...MORNING_RUN,
    newShadow: {
      id: SAMPLE_SHADOW_IDS.morning,
      name: 'Morning',
      character: 'rival',
    },
  },
  {daysAgo: 38, seed: 21, meters: 4450, secondsPerKm: 352},
  {
    key: 'hill-loop-source',
    daysAgo: 35,
    ...HILL_RUN,
    newShadow: {
      id: SAMPLE_SHADOW_IDS.hillLoop,
      name: 'Hill loop',
      character: 'coach',
    },
  },
  {
    key: 'morning-1',
    daysAgo: 33,
    ...MORNING_RACE,
    gapsMeters: [24, 31, 18, 9, 14, 27],
  },
  {daysAgo: 31, seed: 22, meters: 6120, secondsPerKm: 358},
  {
    daysAgo: 28,
    seed: 23,
    meters: 12_080,
    secondsPerKm: 369,
    name: 'Along the river',
  },
  {
    key: 'hill-loop-1',
    daysAgo: 26,
    ...HILL_RACE,
    gapsMeters: [28, 16, -14, -40, -60, -80],
  },
  {daysAgo: 24, seed: 24, meters: 3050, secondsPerKm: 296, name: 'Fast 3K'},
  {
    key: 'sunday-long-source',
    daysAgo: 21,
    seed: 25,
    meters: 14_110,
    secondsPerKm: 366,
    newShadow: {
      id: SAMPLE_SHADOW_IDS.sundayLong,
      name: 'Sunday long',
      character: 'calm',
    },
  },
  {
    key: 'morning-2',
    daysAgo: 19,
    ...MORNING_RACE,
    gapsMeters: [38, 47, 29, 12, -16, -30],
  },
  {daysAgo: 17, seed: 26, meters: 5570, secondsPerKm: 347},
  {daysAgo: 14, seed: 27, meters: 11_240, secondsPerKm: 359},
  {
    key: 'hill-loop-2',
    daysAgo: 12,
    ...HILL_RACE,
    gapsMeters: [22, 41, 33, 11, -18, -35],
  },
  {
    key: 'morning-3',
    daysAgo: 10,
    ...MORNING_RACE,
    gapsMeters: [11, 19, 34, 25, 31, 44],
  },
  {daysAgo: 9, seed: 28, meters: 8100, secondsPerKm: 348},
  {
    key: 'hill-loop-3',
    daysAgo: 7,
    ...HILL_RACE,
    gapsMeters: [26, 14, 8, 29, 42, 37, 55],
  },
  {daysAgo: 5, seed: 29, meters: 3590, secondsPerKm: 324},
  {daysAgo: 2, seed: 30, meters: 5610, secondsPerKm: 353},
  {
    key: 'morning-4',
    daysAgo: 0,
    ...MORNING_RACE,
    gapsMeters: [35, 31, 24, 13, 6, 30, 59],
  },
];
