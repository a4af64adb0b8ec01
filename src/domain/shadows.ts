import {getArrivalSeconds, getTotalMeters} from './analysis/trackEnd';
import {quantizeSample} from './samples';
import {MAX_TARGET_METERS, MAX_TARGET_SECONDS} from './targets';
import {METERS_PER_UNIT} from './units';
import type {
  RunRecord,
  RunSummary,
  Sample,
  ShadowRecord,
  ShadowSummary,
} from './models';

export const MIN_SHADOW_METERS = 200;
export const MIN_SHADOW_SECONDS = 60;
export const MAX_PACE_SHADOW_METERS = MAX_TARGET_METERS;
export const MAX_PACE_SHADOW_SECONDS = MAX_TARGET_SECONDS;
/** Faster than the 1 km world record. */
export const MIN_PACE_SHADOW_SECONDS_PER_KM = 2 * 60;
/** A slow walk, still clearly above the speed that counts as a stop. */
export const MAX_PACE_SHADOW_SECONDS_PER_KM = 20 * 60;

export type ShadowIdentity = Pick<
  ShadowSummary,
  'id' | 'name' | 'character' | 'createdAt'
>;

export type ShadowIneligibility = 'distance' | 'duration';
export type PaceShadowViolation = ShadowIneligibility | 'tooFast' | 'tooSlow';

/** The minimum that `run` misses, or null when it can become a Shadow. */
export function getShadowIneligibility(
  run: RunSummary,
): ShadowIneligibility | null {
  if (run.distanceMeters < MIN_SHADOW_METERS) {
    return 'distance';
  }
  return run.movingSeconds < MIN_SHADOW_SECONDS ? 'duration' : null;
}

function createShadow(
  identity: ShadowIdentity,
  track: Sample[],
  sourceRun: RunSummary | null,
): ShadowRecord {
  const totalMeters = getTotalMeters(track);
  return {
    summary: {
      ...identity,
      sourceRunId: sourceRun?.id ?? null,
      totalMeters,
      // The time that races are compared with: it excludes a final standstill.
      totalSeconds: getArrivalSeconds(track, totalMeters),
      updatedAt: identity.createdAt,
      wins: 0,
      losses: 0,
      thumbnail: sourceRun?.thumbnail ?? null,
    },
    track,
  };
}

/** Throws a RangeError when `getShadowIneligibility` rejects `run`. */
export function createShadowFromRun(
  identity: ShadowIdentity,
  run: RunRecord,
): ShadowRecord {
  const {id, distanceMeters, movingSeconds} = run.summary;
  const ineligibility = getShadowIneligibility(run.summary);
  if (ineligibility) {
    throw new RangeError(
      `Run ${id} is below the minimum Shadow ${ineligibility}: distanceMeters=${distanceMeters}, movingSeconds=${movingSeconds}`,
    );
  }
  return createShadow(identity, [...run.samples], run.summary);
}

/** False for NaN. */
function isInRange(value: number, minimum: number, maximum: number): boolean {
  return value >= minimum && value <= maximum;
}

/** The first limit that the values violate, or null when they are valid. */
export function getPaceShadowViolation(
  totalMeters: number,
  totalSeconds: number,
): PaceShadowViolation | null {
  if (!isInRange(totalMeters, MIN_SHADOW_METERS, MAX_PACE_SHADOW_METERS)) {
    return 'distance';
  }
  if (!isInRange(totalSeconds, MIN_SHADOW_SECONDS, MAX_PACE_SHADOW_SECONDS)) {
    return 'duration';
  }
  const secondsPerKm = (totalSeconds * METERS_PER_UNIT.km) / totalMeters;
  if (secondsPerKm < MIN_PACE_SHADOW_SECONDS_PER_KM) {
    return 'tooFast';
  }
  return secondsPerKm > MAX_PACE_SHADOW_SECONDS_PER_KM ? 'tooSlow' : null;
}

function createPaceSample(t: number, cumMeters: number): Sample {
  return quantizeSample({
    t,
    cumMeters,
    lat: null,
    lon: null,
    accuracy: 0,
    segmentIndex: 0,
  });
}

/**
 * A Shadow with a constant speed and no route. Throws a RangeError when
 * `getPaceShadowViolation` rejects the values.
 */
export function createPaceShadow(
  identity: ShadowIdentity,
  totalMeters: number,
  totalSeconds: number,
): ShadowRecord {
  const violation = getPaceShadowViolation(totalMeters, totalSeconds);
  if (violation) {
    throw new RangeError(
      `Invalid pace Shadow (${violation}): totalMeters=${totalMeters}, totalSeconds=${totalSeconds}`,
    );
  }
  const track = [
    createPaceSample(0, 0),
    createPaceSample(totalSeconds, totalMeters),
  ];
  return createShadow(identity, track, null);
}
