const INT16_MAX = 32_767;
const LEVEL_RANGE_DB = 50;

export function joinSamples(blocks: Float32Array[]): Float32Array {
  const joined = new Float32Array(blocks.reduce((total, block) => total + block.length, 0));
  let offset = 0;
  for (const block of blocks) {
    joined.set(block, offset);
    offset += block.length;
  }
  return joined;
}

export function convertToInt16(samples: Float32Array): Int16Array {
  const converted = new Int16Array(samples.length);
  for (let index = 0; index < samples.length; index++) {
    const value = samples[index];
    converted[index] = (value > 1 ? 1 : value < -1 ? -1 : value) * INT16_MAX;
  }
  return converted;
}

/** Returns the loudness from 0 to 1, on a decibel scale. */
export function measureLevel(samples: Float32Array): number {
  const energy = samples.reduce((total, value) => total + value * value, 0);
  const decibels = 10 * Math.log10(energy / Math.max(1, samples.length));
  return Math.max(0, Math.min(1, 1 + decibels / LEVEL_RANGE_DB));
}

/** Averages `length` samples of every channel, from `startIndex`. */
export function mixToMono(
  channels: Float32Array[],
  startIndex: number,
  length: number
): Float32Array {
  const mono = new Float32Array(Math.min(length, channels[0].length - startIndex));
  for (const channel of channels) {
    for (let index = 0; index < mono.length; index++)
      mono[index] += channel[startIndex + index] / channels.length;
  }
  return mono;
}

/**
 * Reads `source` at `startPosition + index * step`. The triangular kernel widens with `step`, so it
 * interpolates when the rate rises and attenuates aliasing when the rate falls.
 */
export function resampleSamples(
  source: Float32Array,
  startPosition: number,
  step: number,
  length: number
): Float32Array {
  if (step === 1) return source.subarray(startPosition, startPosition + length);
  const output = new Float32Array(length);
  const radius = Math.max(1, step);
  for (let index = 0; index < length; index++) {
    const center = startPosition + index * step;
    const lastTap = Math.min(source.length - 1, center + radius);
    let sum = 0;
    let weightSum = 0;
    for (let tap = Math.max(0, Math.ceil(center - radius)); tap <= lastTap; tap++) {
      const weight = radius - (tap > center ? tap - center : center - tap);
      sum += source[tap] * weight;
      weightSum += weight;
    }
    output[index] = sum / weightSum;
  }
  return output;
}
