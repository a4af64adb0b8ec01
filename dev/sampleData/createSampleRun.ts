import {createRunRecord} from '../../src/domain/runRecord';
import {quantizeSample} from '../../src/domain/samples';
import {DEFAULT_SETTINGS} from '../../src/domain/settings';
import {getCrossingSeconds, getShadowMeters} from '../../src/domain/track';
import {createLoop} from './createLoop';
import {createGapCurve, createPaceCurve} from './distanceCurves';
import type {DistanceCurve} from './distanceCurves';
import type {
  RunRecord,
  RunResult,
  Sample,
  ShadowRecord,
  TrackPoint,
} from '../../src/domain/models';

const {shadowDelaySeconds} = DEFAULT_SETTINGS;
/** The loop is longer than the run, so the start and finish markers differ. */
const LOOP_LENGTH_FACTOR = 1.03;
const PAUSE_SECONDS = 180;
/** The share of the loop that is covered during the pause, and not counted. */
const PAUSE_LOOP_FRACTION = 0.025;

export interface SampleRunOptions {
  id: string;
  /** Selects the route and the pace variation. */
  seed: number;
  startMs: number;
  utcOffsetMinutes: number;
  /** A race that is lost ends before this distance. */
  distanceMeters: number;
  /** The mean pace; unused with `gapsMeters`. */
  secondsPerKm: number;
  name?: string;
  pauseAtMeters?: number;
  /** Default 1. A larger value makes a long history faster to generate. */
  intervalSeconds?: number;
  /** Makes the run a race. The outcome follows from the two tracks. */
  shadow?: ShadowRecord;
  /**
   * The gap at evenly spaced times, the last at the end of the Shadow's track.
   * A negative value makes the race a loss.
   */
  gapsMeters?: number[];
}

function createDistanceCurve(options: SampleRunOptions): DistanceCurve {
  const {seed, distanceMeters, secondsPerKm, shadow, gapsMeters} = options;
  const totalSeconds = Math.round((distanceMeters * secondsPerKm) / 1000);
  return shadow && gapsMeters
    ? createGapCurve(shadow, shadowDelaySeconds, gapsMeters)
    : createPaceCurve(seed, distanceMeters, totalSeconds);
}

function createTrack(options: SampleRunOptions): TrackPoint[] {
  const {distanceMeters, intervalSeconds = 1} = options;
  const getMeters = createDistanceCurve(options);
  const track: TrackPoint[] = [];
  let point = {t: 0, cumMeters: 0};
  do {
    track.push(point);
    const t = track.length * intervalSeconds;
    point = {t, cumMeters: getMeters(t)};
    // The margin keeps floating-point error from adding a duplicate end point.
  } while (point.cumMeters < distanceMeters - 0.005);
  const t = getCrossingSeconds(track[track.length - 1], point, distanceMeters);
  return [...track, {t, cumMeters: distanceMeters}];
}

function createSamples(options: SampleRunOptions): Sample[] {
  const {seed, distanceMeters, pauseAtMeters = Infinity} = options;
  const getPosition = createLoop(seed, distanceMeters * LOOP_LENGTH_FACTOR);
  return createTrack(options).map(({t, cumMeters}) => {
    const segmentIndex = cumMeters > pauseAtMeters ? 1 : 0;
    const skippedMeters = segmentIndex * distanceMeters * PAUSE_LOOP_FRACTION;
    const position = getPosition(cumMeters + skippedMeters);
    return quantizeSample({
      t,
      cumMeters,
      lat: position?.lat ?? null,
      lon: position?.lon ?? null,
      accuracy: 5,
      segmentIndex,
    });
  });
}

function getGapMeters(sample: Sample, shadow: ShadowRecord): number {
  const {t, cumMeters} = sample;
  return cumMeters - getShadowMeters(shadow.track, t, shadowDelaySeconds);
}

/** The index of the second consecutive sample behind the Shadow, or -1. */
function findLossIndex(samples: Sample[], shadow: ShadowRecord): number {
  const isBehind = samples.map(sample => getGapMeters(sample, shadow) < 0);
  return isBehind.findIndex((value, index) => value && isBehind[index - 1]);
}

/** One seeded free run or race on a loop, as the app would store it. */
export function createSampleRun(options: SampleRunOptions): RunRecord {
  const {startMs, shadow} = options;
  const allSamples = createSamples(options);
  const lossIndex = shadow ? findLossIndex(allSamples, shadow) : -1;
  const isLoss = lossIndex >= 0;
  const samples = isLoss ? allSamples.slice(0, lossIndex + 1) : allSamples;
  const lastSample = samples[samples.length - 1];
  const raceOutcome = isLoss ? 'loss' : 'win';
  const result: RunResult = {
    outcome: shadow ? raceOutcome : 'free',
    distanceMeters: lastSample.cumMeters,
    movingSeconds: lastSample.t,
    finalGapMeters: shadow ? getGapMeters(lastSample, shadow) : null,
  };
  const elapsedSeconds = lastSample.t + lastSample.segmentIndex * PAUSE_SECONDS;
  return createRunRecord({
    header: {
      id: options.id,
      startedAt: new Date(startMs).toISOString(),
      utcOffsetMinutes: options.utcOffsetMinutes,
      endMode: 'manual',
      targetSeconds: null,
      targetMeters: null,
      shadowId: shadow?.summary.id ?? null,
      shadowDelaySeconds,
      autoPause: true,
    },
    result,
    samples,
    source: 'recorded',
    name: options.name ?? null,
    endedAt: new Date(startMs + elapsedSeconds * 1000).toISOString(),
    shadowTrack: shadow?.track ?? null,
  });
}
