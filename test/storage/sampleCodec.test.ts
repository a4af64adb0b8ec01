import fc from 'fast-check';
import {createSimulatedRunner} from '../../dev/simulation/createSimulatedRunner';
import {NOISE_PROFILES} from '../../dev/simulation/noise';
import {createRandom} from '../../dev/simulation/random';
import {decodeSamples, encodeSamples} from '../../src/storage/sampleCodec';
import {buildSamples} from '../builders';
import {samplesArbitrary} from './arbitraries';

test('decodes any quantized samples exactly', () => {
  fc.assert(
    fc.property(samplesArbitrary, samples => {
      expect(decodeSamples(encodeSamples(samples))).toEqual(samples);
    }),
    {seed: 1},
  );
});

test('encodes an hour of noisy fixes in under 55,000 bytes', () => {
  const random = createRandom(1);
  const runner = createSimulatedRunner({
    seed: 1,
    noiseProfile: NOISE_PROFILES.highNoise,
  });
  const samples = Array.from({length: 3600}, (_, index) => {
    runner.advanceRunner(1, 3);
    const fix = runner.readFix(0);
    return {
      t: index + random.generateUniform(0, 0.1),
      cumMeters: index * 3 + random.generateUniform(0, 3),
      lat: fix.latitude,
      lon: fix.longitude,
      accuracy: random.generateUniform(3, 30),
      segmentIndex: 0,
    };
  });

  expect(JSON.stringify(encodeSamples(samples)).length).toBeLessThan(55_000);
});

test.each([NaN, Infinity, 1e300])(
  'refuses to encode a distance of %p',
  value => {
    const samples = [{...buildSamples()[0], cumMeters: value}];

    expect(() => encodeSamples(samples)).toThrow(`Sample field 1 is ${value}`);
  },
);

test('refuses to decode deltas that end inside a sample', () => {
  const encoded = encodeSamples(buildSamples());

  expect(() =>
    decodeSamples({...encoded, deltas: encoded.deltas.slice(0, 8)}),
  ).toThrow('deltas ends inside a sample');
});

test('refuses to decode deltas with one changed character', () => {
  const encoded = encodeSamples(buildSamples());
  const deltas = `B${encoded.deltas.slice(1)}`;

  expect(() => decodeSamples({...encoded, deltas})).toThrow('checksum is');
});
