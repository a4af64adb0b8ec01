import {METERS_PER_DEGREE, RADIANS_PER_DEGREE} from '../../src/domain/geo';
import {advanceAxisNoise, createAxisNoise} from './noise';
import {createRandom} from './random';
import type {Fix, Position} from '../../src/domain/models';
import type {NoiseProfile} from './noise';

const DEFAULT_ORIGIN: Position = {lat: 52.5145, lon: 13.3501};
const MIN_LEG_METERS = 50;
const MAX_LEG_METERS = 250;
const MAX_TURN_RADIANS = Math.PI / 2;

export interface SimulatedRunnerOptions {
  seed: number;
  origin?: Position;
  noiseProfile: NoiseProfile;
}

export interface SimulatedRunner {
  /** Moves along the route at a constant speed, and advances the noise. */
  advanceRunner(seconds: number, speedMetersPerSecond: number): void;
  /** The current position and speed, as a noisy receiver reports them. */
  readFix(timestamp: number): Fix;
  /** The current error decays towards the new profile; it does not jump. */
  setNoiseProfile(profile: NoiseProfile): void;
}

/** A runner on a route of straight legs. The route depends only on `seed`. */
export function createSimulatedRunner({
  seed,
  origin = DEFAULT_ORIGIN,
  noiseProfile,
}: SimulatedRunnerOptions): SimulatedRunner {
  const routeRandom = createRandom(seed);
  const noiseRandom = createRandom(
    Math.floor(routeRandom.generateUniform(0, 2 ** 32)),
  );
  const metersPerLongitudeDegree =
    METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);

  let profile = noiseProfile;
  let eastNoise = createAxisNoise(profile, noiseRandom);
  let northNoise = createAxisNoise(profile, noiseRandom);
  let eastMeters = 0;
  let northMeters = 0;
  let speed = 0;
  let headingRadians = routeRandom.generateUniform(0, 2 * Math.PI);
  let legMeters = routeRandom.generateUniform(MIN_LEG_METERS, MAX_LEG_METERS);

  function moveStraight(meters: number): void {
    eastMeters += meters * Math.sin(headingRadians);
    northMeters += meters * Math.cos(headingRadians);
    legMeters -= meters;
  }

  function moveAlongRoute(meters: number): void {
    let remainingMeters = meters;
    while (remainingMeters > legMeters) {
      remainingMeters -= legMeters;
      moveStraight(legMeters);
      headingRadians += routeRandom.generateUniform(
        -MAX_TURN_RADIANS,
        MAX_TURN_RADIANS,
      );
      legMeters = routeRandom.generateUniform(MIN_LEG_METERS, MAX_LEG_METERS);
    }
    moveStraight(remainingMeters);
  }

  return {
    advanceRunner(seconds, speedMetersPerSecond) {
      speed = speedMetersPerSecond;
      if (seconds > 0) {
        moveAlongRoute(seconds * speed);
        eastNoise = advanceAxisNoise(eastNoise, seconds, profile, noiseRandom);
        northNoise = advanceAxisNoise(
          northNoise,
          seconds,
          profile,
          noiseRandom,
        );
      }
    },

    readFix(timestamp) {
      const eastErrorMeters =
        eastNoise.filteredPositionMeters +
        noiseRandom.generateGaussian(profile.whiteSigmaMeters);
      const northErrorMeters =
        northNoise.filteredPositionMeters +
        noiseRandom.generateGaussian(profile.whiteSigmaMeters);
      return {
        timestamp,
        latitude:
          origin.lat + (northMeters + northErrorMeters) / METERS_PER_DEGREE,
        longitude:
          origin.lon +
          (eastMeters + eastErrorMeters) / metersPerLongitudeDegree,
        accuracy: profile.reportedAccuracyMeters,
        speed: Math.hypot(
          speed * Math.sin(headingRadians) + eastNoise.velocityMetersPerSecond,
          speed * Math.cos(headingRadians) + northNoise.velocityMetersPerSecond,
        ),
      };
    },

    setNoiseProfile(nextProfile) {
      profile = nextProfile;
    },
  };
}
