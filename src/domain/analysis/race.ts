import {SAMPLES_PER_INCREMENT} from '../incremental';
import {roundToScale} from '../samples';
import {getFraction, getShadowMeters, interpolateValue} from '../track';
import {roundSeconds} from './precision';
import {computeShadowSplitSeconds} from './splits';
import {getArrivalSeconds, getEndSeconds, getTotalMeters} from './trackEnd';
import type {Incremental} from '../incremental';
import type {
  GapPoint,
  Outcome,
  RaceAnalysis,
  RaceComparison,
  TrackPoint,
  Units,
} from '../models';

/** Each bucket keeps 2 points; with start, end and closest that is under 100. */
const GAP_BUCKET_COUNT = 48;
/** Stored steps per metre in the gap series. */
const GAP_SCALE = 10;
/** After the Shadow starts, the gap still grows while it accelerates. */
const CLOSEST_POINT_DELAY_SECONDS = 10;

export interface Race {
  runnerTrack: readonly TrackPoint[];
  shadowTrack: readonly TrackPoint[];
  shadowDelaySeconds: number;
  outcome: Outcome;
}

interface TimedGapPoint extends GapPoint {
  seconds: number;
}

/** Compares both moving times, without the head start, over the common distance. */
export function compareRace(race: Race): RaceComparison {
  const {runnerTrack, shadowTrack} = race;
  const shadowTotalMeters = getTotalMeters(shadowTrack);
  const comparedMeters = Math.min(
    getTotalMeters(runnerTrack),
    shadowTotalMeters,
  );
  // A runner who was passed while standing must not read as faster.
  const runnerSeconds =
    race.outcome === 'loss'
      ? getEndSeconds(runnerTrack)
      : getArrivalSeconds(runnerTrack, comparedMeters);
  const shadowSeconds = getArrivalSeconds(shadowTrack, comparedMeters);
  return {
    shadowTotalMeters,
    comparedMeters,
    gainedSeconds: roundSeconds(shadowSeconds - runnerSeconds),
  };
}

/** The gap at each runner point, up to the first one that beats the Shadow. */
function* computeGapPoints(race: Race): Incremental<TimedGapPoint[]> {
  const {runnerTrack, shadowTrack, shadowDelaySeconds} = race;
  const shadowTotalMeters = getTotalMeters(shadowTrack);
  const points: TimedGapPoint[] = [];
  let shadowIndex = 0;
  for (const {t, cumMeters} of runnerTrack) {
    // Both tracks are sorted by time, so a cursor replaces a search per point.
    while (
      shadowIndex + 1 < shadowTrack.length &&
      shadowTrack[shadowIndex + 1].t < t - shadowDelaySeconds
    ) {
      shadowIndex += 1;
    }
    const shadowInterval = shadowTrack.slice(shadowIndex, shadowIndex + 2);
    const shadowMeters = getShadowMeters(shadowInterval, t, shadowDelaySeconds);
    points.push({
      seconds: t,
      runnerMeters: cumMeters,
      gapMeters: cumMeters - shadowMeters,
    });
    if (cumMeters >= shadowTotalMeters) {
      break;
    }
    if (points.length % SAMPLES_PER_INCREMENT === 0) {
      yield;
    }
  }
  return points;
}

function selectSmallerGap(first: GapPoint, second: GapPoint): GapPoint {
  return second.gapMeters < first.gapMeters ? second : first;
}

function selectLargerGap(first: GapPoint, second: GapPoint): GapPoint {
  return second.gapMeters > first.gapMeters ? second : first;
}

function findClosestPoint(
  points: readonly TimedGapPoint[],
  shadowDelaySeconds: number,
): GapPoint | null {
  const candidates: GapPoint[] = points.filter(
    point => point.seconds >= shadowDelaySeconds + CLOSEST_POINT_DELAY_SECONDS,
  );
  return candidates.length > 0 ? candidates.reduce(selectSmallerGap) : null;
}

/** The runner's distance where the gap last crossed zero. */
function findPassMeters(points: readonly GapPoint[]): number {
  let leadIndex = points.length - 1;
  while (leadIndex >= 0 && points[leadIndex].gapMeters < 0) {
    leadIndex -= 1;
  }
  if (leadIndex < 0) {
    return 0;
  }
  const before = points[leadIndex];
  const after = points[leadIndex + 1] ?? before;
  const fraction = getFraction(before.gapMeters, after.gapMeters, 0);
  return interpolateValue(before.runnerMeters, after.runnerMeters, fraction);
}

/** Keeps both ends, `closestPoint`, and each bucket's minimum and maximum. */
function downsampleGapPoints(
  points: readonly GapPoint[],
  closestPoint: GapPoint | null,
): GapPoint[] {
  const keptPoints = new Set([points[0], points.at(-1), closestPoint]);
  const bucketSize = Math.ceil(points.length / GAP_BUCKET_COUNT);
  for (let index = 0; index < points.length; index += bucketSize) {
    const bucket = points.slice(index, index + bucketSize);
    keptPoints.add(bucket.reduce(selectSmallerGap));
    keptPoints.add(bucket.reduce(selectLargerGap));
  }
  return points.filter(point => keptPoints.has(point));
}

function roundGapPoint(point: GapPoint): GapPoint {
  return {
    runnerMeters: roundToScale(point.runnerMeters, GAP_SCALE),
    gapMeters: roundToScale(point.gapMeters, GAP_SCALE),
  };
}

function getStoredShadowSplits(race: Race, units: Units): (number | null)[] {
  const {runnerTrack, shadowTrack} = race;
  return computeShadowSplitSeconds(runnerTrack, shadowTrack, units).map(
    seconds => (seconds === null ? null : roundSeconds(seconds)),
  );
}

export function* analyzeRaceIncrementally(
  race: Race,
): Incremental<RaceAnalysis> {
  const points = yield* computeGapPoints(race);
  const isLoss = race.outcome === 'loss';
  const closestPoint = isLoss
    ? null
    : findClosestPoint(points, race.shadowDelaySeconds);
  return {
    gapSeries: downsampleGapPoints(points, closestPoint).map(roundGapPoint),
    closestPoint: closestPoint && roundGapPoint(closestPoint),
    passedAtMeters: isLoss
      ? roundToScale(findPassMeters(points), GAP_SCALE)
      : null,
    shadowSplitSeconds: {
      km: getStoredShadowSplits(race, 'km'),
      mi: getStoredShadowSplits(race, 'mi'),
    },
  };
}
