import {NOISE_PROFILES} from '../../dev/simulation/noise';
import {createRandom} from '../../dev/simulation/random';
import {createRunPlan, DEFAULT_SETTINGS} from '../../src/domain/settings';
import {simulateRun} from './simulateRun';
import type {SimulatedRunnerOptions} from '../../dev/simulation/createSimulatedRunner';
import type {RunSetup} from '../../src/domain/run/types';
import type {Interval} from './simulateRun';

export const MEASURED_PROFILES = ['nominalNoise', 'highNoise'] as const;
export type MeasuredProfile = (typeof MEASURED_PROFILES)[number];

const SHADOW_SPEED = 3;
const RACE_SECONDS = 600;
const INTERRUPTION_START_SECONDS = 120;
const FREE_RUN: RunSetup = {
  plan: createRunPlan(DEFAULT_SETTINGS),
  shadowTrack: null,
};

export interface Bound {
  operator: '≤' | '≥';
  value: number;
}

export interface AccuracyCase {
  title: string;
  unit: '%' | ' m';
  /** Null when the value is only reported. */
  bounds: Record<MeasuredProfile, Bound | null>;
  /** Each call of `createRunnerOptions` gives an independent route and noise. */
  runTrial(createRunnerOptions: () => SimulatedRunnerOptions): number;
  summarizeTrials(values: number[]): number;
}

interface RaceOptions {
  createInterruption?(speedMetersPerSecond: number): Interval[];
  isSpeedUnknown?: boolean;
}

function createUpperBounds(
  nominalValue: number,
  highValue: number | null,
): AccuracyCase['bounds'] {
  return {
    nominalNoise: {operator: '≤', value: nominalValue},
    highNoise: highValue === null ? null : {operator: '≤', value: highValue},
  };
}

function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value) / values.length;
}

/** By the nearest-rank method. */
function getPercentile95(values: number[]): number {
  const sortedValues = [...values].sort((a, b) => a - b);
  return sortedValues[Math.ceil(0.95 * values.length) - 1];
}

/** `RACE_SECONDS` of movement, with `interruption` inserted at 2:00. */
function createRaceIntervals(
  speedMetersPerSecond: number,
  interruption: readonly Interval[],
): Interval[] {
  const elapsedSeconds = interruption
    .filter(interval => interval.speedMetersPerSecond > 0)
    .reduce((sum, {seconds}) => sum + seconds, INTERRUPTION_START_SECONDS);
  return [
    {seconds: INTERRUPTION_START_SECONDS, speedMetersPerSecond},
    ...interruption,
    {seconds: RACE_SECONDS - elapsedSeconds, speedMetersPerSecond},
  ];
}

/** A stop between 4 s of uniform deceleration and 4 s of acceleration. */
function createGradualStop(speed: number, seconds: number): Interval[] {
  const acceleration = [1 / 8, 3 / 8, 5 / 8, 7 / 8].map(fraction => ({
    seconds: 1,
    speedMetersPerSecond: speed * fraction,
  }));
  const deceleration = [...acceleration].reverse();
  return [...deceleration, {seconds, speedMetersPerSecond: 0}, ...acceleration];
}

function createRaceCase(
  title: string,
  bounds: AccuracyCase['bounds'],
  speedRatio: number,
  {createInterruption, isSpeedUnknown}: RaceOptions = {},
): AccuracyCase {
  const speed = SHADOW_SPEED * speedRatio;
  const intervals = createRaceIntervals(
    speed,
    createInterruption?.(speed) ?? [],
  ).map(interval => ({...interval, isSpeedUnknown}));
  return {
    title,
    unit: '%',
    bounds,
    runTrial(createRunnerOptions) {
      const shadow = simulateRun(FREE_RUN, createRunnerOptions(), [
        {seconds: RACE_SECONDS, speedMetersPerSecond: SHADOW_SPEED},
      ]);
      const setup = {...FREE_RUN, shadowTrack: shadow.samples};
      const {result} = simulateRun(setup, createRunnerOptions(), intervals);
      return result.outcome === 'loss' ? 100 : 0;
    },
    summarizeTrials: getMean,
  };
}

function createDistanceCase(
  title: string,
  bounds: AccuracyCase['bounds'],
  interval: Interval,
): AccuracyCase {
  const trueMeters = interval.seconds * interval.speedMetersPerSecond;
  return {
    title,
    unit: '%',
    bounds,
    runTrial(createRunnerOptions) {
      const {result} = simulateRun(FREE_RUN, createRunnerOptions(), [interval]);
      return (100 * Math.abs(result.distanceMeters - trueMeters)) / trueMeters;
    },
    summarizeTrials: getPercentile95,
  };
}

const STANDSTILL_CASE: AccuracyCase = {
  title: 'Distance in a 5 min standstill, auto-pause off, p95',
  unit: ' m',
  bounds: createUpperBounds(5, 15),
  runTrial(createRunnerOptions) {
    const setup = {...FREE_RUN, plan: {...FREE_RUN.plan, autoPause: false}};
    return simulateRun(setup, createRunnerOptions(), [
      {seconds: 300, speedMetersPerSecond: 0},
    ]).result.distanceMeters;
  },
  summarizeTrials: getPercentile95,
};

export const ACCURACY_CASES: readonly AccuracyCase[] = [
  createRaceCase('Runner 2% faster loses', createUpperBounds(2, null), 1.02),
  createRaceCase('Runner 5% faster loses', createUpperBounds(0.5, 5), 1.05),
  createRaceCase(
    'Runner 5% slower loses',
    {
      nominalNoise: {operator: '≥', value: 99},
      highNoise: {operator: '≥', value: 99},
    },
    0.95,
  ),
  createRaceCase(
    'Runner 3% faster, 60 s stop at 2:00, loses',
    createUpperBounds(5, null),
    1.03,
    {createInterruption: () => [{seconds: 60, speedMetersPerSecond: 0}]},
  ),
  createRaceCase(
    'The same with a gradual stop and no reported speed',
    {nominalNoise: null, highNoise: null},
    1.03,
    {
      createInterruption: speed => createGradualStop(speed, 60),
      isSpeedUnknown: true,
    },
  ),
  createRaceCase(
    'Runner 5% faster, 45 s outage at 2:00, loses',
    createUpperBounds(8, null),
    1.05,
    {
      createInterruption: speed => [
        {seconds: 45, speedMetersPerSecond: speed, isOutage: true},
      ],
    },
  ),
  createDistanceCase(
    'Distance error, 20 min at 3 m/s, p95',
    createUpperBounds(2, 3),
    {seconds: 1200, speedMetersPerSecond: 3},
  ),
  createDistanceCase(
    'Distance error, 300 m at 1.4 m/s, p95',
    createUpperBounds(6, 10),
    {seconds: 214, speedMetersPerSecond: 1.4},
  ),
  STANDSTILL_CASE,
];

export function measureCase(
  accuracyCase: AccuracyCase,
  profileName: MeasuredProfile,
  {seed, trialCount}: {seed: number; trialCount: number},
): number {
  const random = createRandom(seed);
  const values = Array.from({length: trialCount}, () =>
    accuracyCase.runTrial(() => ({
      seed: Math.floor(random.generateUniform(0, 2 ** 32)),
      noiseProfile: NOISE_PROFILES[profileName],
    })),
  );
  return accuracyCase.summarizeTrials(values);
}

export function isWithinBound(value: number, bound: Bound | null): boolean {
  if (!bound) {
    return true;
  }
  return bound.operator === '≤' ? value <= bound.value : value >= bound.value;
}
