export interface Random {
  /** Uniform in [min, max). */
  generateUniform(min: number, max: number): number;
  /** Normal with mean 0. */
  generateGaussian(standardDeviation: number): number;
}

/** A deterministic generator (Mulberry32). `seed` is a 32-bit integer. */
export function createRandom(seed: number): Random {
  let state = seed;

  /* eslint-disable no-bitwise -- the algorithm is defined on 32-bit words */
  function generateFraction(): number {
    state = (state + 0x6d2b79f5) | 0;
    let hash = Math.imul(state ^ (state >>> 15), state | 1);
    hash ^= hash + Math.imul(hash ^ (hash >>> 7), hash | 61);
    return ((hash ^ (hash >>> 14)) >>> 0) / 2 ** 32;
  }
  /* eslint-enable no-bitwise */

  return {
    generateUniform: (min, max) => min + (max - min) * generateFraction(),
    // Box–Muller transform
    generateGaussian: standardDeviation =>
      standardDeviation *
      Math.sqrt(-2 * Math.log(1 - generateFraction())) *
      Math.cos(2 * Math.PI * generateFraction()),
  };
}
