export interface Random {
  /** Uniform in [min, max). */
  nextUniform(min: number, max: number): number;
  /** Normal with mean 0. */
  nextGaussian(standardDeviation: number): number;
}

/** A deterministic generator (Mulberry32). `seed` is a 32-bit integer. */
export function createRandom(seed: number): Random {
  let state = seed;

  /* eslint-disable no-bitwise -- the algorithm is defined on 32-bit words */
  function nextFraction(): number {
    state = (state + 0x6d2b79f5) | 0;
    let hash = Math.imul(state ^ (state >>> 15), state | 1);
    hash ^= hash + Math.imul(hash ^ (hash >>> 7), hash | 61);
    return ((hash ^ (hash >>> 14)) >>> 0) / 2 ** 32;
  }
  /* eslint-enable no-bitwise */

  return {
    nextUniform: (min, max) => min + (max - min) * nextFraction(),
    // Box–Muller transform
    nextGaussian: standardDeviation =>
      standardDeviation *
      Math.sqrt(-2 * Math.log(1 - nextFraction())) *
      Math.cos(2 * Math.PI * nextFraction()),
  };
}
