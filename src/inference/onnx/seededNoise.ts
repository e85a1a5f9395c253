/** Returns the next `length` samples of a standard normal distribution. */
export type NoiseSource = (length: number) => Float32Array;

/** Mulberry32 with the Box-Muller transform. A change here changes the result of every seed. */
export function createNoiseSource(seed: number): NoiseSource {
  let state = seed;
  function getUniformSample(): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  }

  return length => {
    const samples = new Float32Array(length);
    for (let index = 0; index < length; index += 2) {
      const radius = Math.sqrt(-2 * Math.log(1 - getUniformSample()));
      const angle = 2 * Math.PI * getUniformSample();
      samples[index] = radius * Math.cos(angle);
      samples[index + 1] = radius * Math.sin(angle);
    }
    return samples;
  };
}
