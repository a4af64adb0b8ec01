import {getMetersAtSeconds, interpolateValue} from '../../src/domain/track';
import {createRandom} from '../simulation/random';
import type {ShadowRecord} from '../../src/domain/models';

/** The runner's distance in metres at a moving time. It never decreases. */
export type DistanceCurve = (seconds: number) => number;

/** Relative speed variations: terrain, effort and stride. */
const SPEED_WAVES = [
  {periodSeconds: 1500, amplitude: 0.03},
  {periodSeconds: 520, amplitude: 0.035},
  {periodSeconds: 90, amplitude: 0.02},
];

/** A varying speed that reaches `totalMeters` at exactly `totalSeconds`. */
export function createPaceCurve(
  seed: number,
  totalMeters: number,
  totalSeconds: number,
): DistanceCurve {
  const random = createRandom(seed);
  const waves = SPEED_WAVES.map(({periodSeconds, amplitude}) => {
    // A whole number of cycles leaves the total time unchanged.
    const cycleCount = Math.ceil(totalSeconds / periodSeconds);
    const frequency = (2 * Math.PI * cycleCount) / totalSeconds;
    return {
      frequency,
      amplitude,
      phase: random.generateUniform(0, 2 * Math.PI),
    };
  });
  return seconds => {
    let evenPaceSeconds = seconds;
    for (const {frequency, amplitude, phase} of waves) {
      const integral = Math.cos(phase) - Math.cos(frequency * seconds + phase);
      evenPaceSeconds += (amplitude * integral) / frequency;
    }
    return (totalMeters * evenPaceSeconds) / totalSeconds;
  };
}

/** Eases through evenly spaced `values` as `fraction` goes from 0 to 1. */
function interpolateSmoothly(values: number[], fraction: number): number {
  const offset = fraction * (values.length - 1);
  const index = Math.min(Math.floor(offset), values.length - 2);
  const easedFraction = (1 - Math.cos(Math.PI * (offset - index))) / 2;
  return interpolateValue(values[index], values[index + 1], easedFraction);
}

/** A runner whose gap to `shadow` goes from the head start through `gapsMeters`. */
export function createGapCurve(
  shadow: ShadowRecord,
  shadowDelaySeconds: number,
  gapsMeters: number[],
): DistanceCurve {
  const {totalMeters, totalSeconds} = shadow.summary;
  const headStartMeters = getMetersAtSeconds(shadow.track, shadowDelaySeconds);
  const gaps = [headStartMeters, ...gapsMeters];
  return seconds => {
    if (seconds <= shadowDelaySeconds) {
      return getMetersAtSeconds(shadow.track, seconds);
    }
    const shadowSeconds = seconds - shadowDelaySeconds;
    const fraction = shadowSeconds / totalSeconds;
    // Beyond the Shadow's track, the runner continues at its mean speed.
    const baseMeters =
      fraction < 1
        ? getMetersAtSeconds(shadow.track, shadowSeconds)
        : totalMeters * fraction;
    return baseMeters + interpolateSmoothly(gaps, Math.min(1, fraction));
  };
}
