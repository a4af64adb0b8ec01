import type {Random} from './random';

export interface NoiseProfile {
  /** Standard deviation of the Gauss–Markov position error, per axis. */
  positionSigmaMeters: number;
  positionTauSeconds: number;
  /** Time constant of the low-pass filter on that error; 0 for none. */
  lowPassSeconds: number;
  whiteSigmaMeters: number;
  /** Standard deviation of the Gauss–Markov velocity error, per axis. */
  speedSigmaMetersPerSecond: number;
  reportedAccuracyMeters: number;
}

export const NOISE_PROFILES = {
  noNoise: {
    positionSigmaMeters: 0,
    positionTauSeconds: 60,
    lowPassSeconds: 0,
    whiteSigmaMeters: 0,
    speedSigmaMetersPerSecond: 0,
    reportedAccuracyMeters: 5,
  },
  nominalNoise: {
    positionSigmaMeters: 3,
    positionTauSeconds: 60,
    lowPassSeconds: 1.2,
    whiteSigmaMeters: 0.2,
    speedSigmaMetersPerSecond: 0.2,
    reportedAccuracyMeters: 5,
  },
  highNoise: {
    positionSigmaMeters: 4,
    positionTauSeconds: 30,
    lowPassSeconds: 0,
    whiteSigmaMeters: 0.5,
    speedSigmaMetersPerSecond: 0.3,
    reportedAccuracyMeters: 8,
  },
} satisfies Record<string, NoiseProfile>;

export type NoiseProfileName = keyof typeof NOISE_PROFILES;

const SPEED_TAU_SECONDS = 3;

/** The correlated errors along one axis. */
export interface AxisNoise {
  positionMeters: number;
  filteredPositionMeters: number;
  velocityMetersPerSecond: number;
}

/** Draws from the stationary distribution, so no warm-up is needed. */
export function createAxisNoise(
  profile: NoiseProfile,
  random: Random,
): AxisNoise {
  const positionMeters = random.generateGaussian(profile.positionSigmaMeters);
  return {
    positionMeters,
    filteredPositionMeters: positionMeters,
    velocityMetersPerSecond: random.generateGaussian(
      profile.speedSigmaMetersPerSecond,
    ),
  };
}

/** One step of a first-order Gauss–Markov process. */
function advanceGaussMarkov(
  value: number,
  sigma: number,
  secondsOverTau: number,
  random: Random,
): number {
  const decay = Math.exp(-secondsOverTau);
  return (
    value * decay + random.generateGaussian(sigma * Math.sqrt(1 - decay ** 2))
  );
}

/** `seconds` must be greater than 0. */
export function advanceAxisNoise(
  noise: AxisNoise,
  seconds: number,
  profile: NoiseProfile,
  random: Random,
): AxisNoise {
  const positionMeters = advanceGaussMarkov(
    noise.positionMeters,
    profile.positionSigmaMeters,
    seconds / profile.positionTauSeconds,
    random,
  );
  const filterDecay = Math.exp(-seconds / profile.lowPassSeconds);
  return {
    positionMeters,
    filteredPositionMeters:
      noise.filteredPositionMeters * filterDecay +
      positionMeters * (1 - filterDecay),
    velocityMetersPerSecond: advanceGaussMarkov(
      noise.velocityMetersPerSecond,
      profile.speedSigmaMetersPerSecond,
      seconds / SPEED_TAU_SECONDS,
      random,
    ),
  };
}
