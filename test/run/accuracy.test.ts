import {createSimulatedRunner} from '../../dev/simulation/createSimulatedRunner';
import {NOISE_PROFILES} from '../../dev/simulation/noise';
import {
  ACCURACY_CASES,
  isWithinBound,
  measureCase,
} from '../../scripts/simulation/accuracyCases';
import {getDistanceMeters} from '../../src/domain/geo';

const BOUNDED_CASES = ACCURACY_CASES.filter(({bounds}) => bounds.nominalNoise);

// 25 trials resolve 4%, which catches regressions. `npm run simulate` measures.
test.each(BOUNDED_CASES)('nominal noise meets the bound: $title', testCase => {
  const options = {seed: 1, trialCount: 25};
  const value = measureCase(testCase, 'nominalNoise', options);
  expect(isWithinBound(value, testCase.bounds.nominalNoise)).toBe(true);
});

test('high noise has a position error of 4 m per axis', () => {
  const origin = {lat: 52.5, lon: 13.4};
  const noiseProfile = NOISE_PROFILES.highNoise;
  const runner = createSimulatedRunner({seed: 1, origin, noiseProfile});
  const fixCount = 5000;
  let squaredErrorSum = 0;
  for (let index = 0; index < fixCount; index += 1) {
    runner.advanceRunner(30, 0);
    const {latitude: lat, longitude: lon} = runner.readFix(0);
    squaredErrorSum += getDistanceMeters(origin, {lat, lon}) ** 2;
  }
  expect(Math.sqrt(squaredErrorSum / fixCount / 2)).toBeCloseTo(4, 0);
});
