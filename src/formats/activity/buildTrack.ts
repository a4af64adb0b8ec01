import {quantizeSample} from '../../domain/samples';
import {TRACK_ORIGIN} from '../../domain/track';
import {ImportError} from '../ImportError';
import {orderPoints} from './orderPoints';
import {mergeSimultaneousPoints} from './partialPoints';
import {applyPauses} from './pauses';
import {isTooFast, limitStepSpeeds, removePositionSpikes} from './spikes';
import {createSteps, getElapsedSeconds} from './steps';
import {applyLapDistances, applyTotalDistance} from './totalDistance';
import type {Incremental} from '../../domain/incremental';
import type {Position, Sample, TrackPoint} from '../../domain/models';
import type {Activity, ActivityPoint, Step, TimedPoint} from './types';

const MIN_ELAPSED_SECONDS = 1;
const MAX_MOVING_SECONDS = 7 * 24 * 60 * 60;

export interface ImportedTrack {
  /** Starts at `t` 0 and `cumMeters` 0, and ends at the totals of the run. */
  samples: Sample[];
  startMs: number;
  endMs: number;
}

interface ExportedPoint extends TimedPoint {
  deviceMeters: number;
  movingSeconds: number;
}

function hasTime(point: ActivityPoint): point is TimedPoint {
  return point.timeMs !== null;
}

function isExportedPoint(point: TimedPoint): point is ExportedPoint {
  return (
    point.deviceMeters !== null &&
    point.movingSeconds !== null &&
    point.movingSeconds >= 0
  );
}

function createSample(
  {t, cumMeters}: TrackPoint,
  position: Position | null,
  segmentIndex: number,
): Sample {
  return quantizeSample({
    t,
    cumMeters,
    lat: position && position.lat,
    lon: position && position.lon,
    accuracy: 0,
    segmentIndex,
  });
}

/** A Yesterpace export is already filtered, so its values are not measured again. */
function restoreExportedTrack(
  points: readonly ExportedPoint[],
  {totalMeters, timerSeconds}: Activity,
): ImportedTrack {
  const first = points[0];
  const last = points[points.length - 1];
  const samples = [createSample(TRACK_ORIGIN, first.position, 0)];
  let segmentIndex = 0;

  function appendSample(
    seconds: number,
    meters: number,
    position: Position | null,
  ): void {
    const previous = samples[samples.length - 1];
    const t = Math.max(previous.t, seconds);
    const cumMeters = Math.max(previous.cumMeters, meters);
    if (
      t > previous.t ||
      cumMeters > previous.cumMeters ||
      segmentIndex > previous.segmentIndex
    ) {
      samples.push(createSample({t, cumMeters}, position, segmentIndex));
    }
  }

  for (const point of points) {
    if (point.startsSegment && point !== first) {
      segmentIndex += 1;
    }
    appendSample(point.movingSeconds, point.deviceMeters, point.position);
  }
  // A run can continue after its last position: a stop, or no GPS signal.
  appendSample(timerSeconds ?? 0, totalMeters ?? 0, last.position);

  const tailSeconds = samples[samples.length - 1].t - last.movingSeconds;
  return {
    samples,
    startMs: Math.round(first.timeMs - first.movingSeconds * 1000),
    endMs: Math.round(last.timeMs + tailSeconds * 1000),
  };
}

/** Starts a segment after each pause. Pauses at either end are left out. */
function accumulateSteps(steps: readonly Step[]): ImportedTrack {
  const movingSteps = steps.filter(step => step.seconds > 0);
  const samples: Sample[] = [];
  const progress = {t: 0, cumMeters: 0};
  let segmentIndex = 0;
  let followsPause = false;

  for (const step of steps) {
    if (step.seconds === 0) {
      followsPause ||= step.hasPause;
      continue;
    }
    if (samples.length === 0) {
      samples.push(createSample(progress, step.from.position, segmentIndex));
    } else if (followsPause) {
      segmentIndex += 1;
      samples.push(createSample(progress, step.from.position, segmentIndex));
    }
    followsPause = false;
    if (step.hasPause) {
      segmentIndex += 1;
    }
    progress.t += step.seconds;
    progress.cumMeters += step.meters;
    samples.push(createSample(progress, step.to.position, segmentIndex));
  }
  if (progress.cumMeters === 0) {
    throw new ImportError('no_distance');
  }
  // Measured from the inner point, so that paused time moves neither bound.
  const firstStep = movingSteps[0];
  const lastStep = movingSteps[movingSteps.length - 1];
  return {
    samples,
    startMs: Math.round(firstStep.to.timeMs - firstStep.seconds * 1000),
    endMs: Math.round(lastStep.from.timeMs + lastStep.seconds * 1000),
  };
}

function* measureTrack(
  timedPoints: readonly TimedPoint[],
  activity: Activity,
): Incremental<ImportedTrack> {
  if (activity.points.length === 1) {
    throw new ImportError('no_distance');
  }
  const points = orderPoints(mergeSimultaneousPoints(timedPoints));
  const lastPoint = points[points.length - 1];
  if (getElapsedSeconds(points[0], lastPoint) < MIN_ELAPSED_SECONDS) {
    throw new ImportError('timestamps_do_not_advance');
  }
  yield;
  const plausiblePoints = removePositionSpikes(points);
  yield;
  const steps = createSteps(plausiblePoints);
  yield;
  applyPauses(steps, activity);
  applyLapDistances(steps, activity);
  limitStepSpeeds(steps);
  applyTotalDistance(steps, activity);
  yield;
  return accumulateSteps(steps);
}

/** Turns the points of a file into the samples of an ordinary run. */
export function* buildTrackIncrementally(
  activity: Activity,
): Incremental<ImportedTrack> {
  if (activity.points.length === 0) {
    throw new ImportError('no_track_points');
  }
  const timedPoints = activity.points.filter(hasTime);
  if (timedPoints.length === 0) {
    throw new ImportError('no_timestamps');
  }
  const track = timedPoints.every(isExportedPoint)
    ? restoreExportedTrack(timedPoints, activity)
    : yield* measureTrack(timedPoints, activity);

  // Totals that the file states have not passed the checks on single steps.
  const {t, cumMeters} = track.samples[track.samples.length - 1];
  if (t > MAX_MOVING_SECONDS) {
    throw new ImportError('implausible_duration');
  }
  if (isTooFast(cumMeters, t)) {
    throw new ImportError('implausible_speed');
  }
  return track;
}
