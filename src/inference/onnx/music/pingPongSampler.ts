import type { NoiseSource } from '../seededNoise';

export const MUSIC_STEP_COUNT = 8;

/** Returns the noise levels from 1 to 0, evenly spaced in log signal-to-noise ratio between them. */
function listNoiseLevels(): number[] {
  const innerLevels = Array.from({ length: MUSIC_STEP_COUNT - 1 }, (_value, index) => {
    const position = 1 - (index + 1) / MUSIC_STEP_COUNT;
    return 1 / (1 + Math.exp(2 - 8.2 * position));
  });
  return [1, ...innerLevels, 0];
}

/** The sampler of Stable Audio: each step estimates the clean latent, then adds fresh noise. */
export async function sampleAudioLatent(
  length: number,
  getNoise: NoiseSource,
  predictVelocity: (
    latent: Float32Array,
    noiseLevel: number,
    stepIndex: number
  ) => Promise<Float32Array>
): Promise<Float32Array> {
  const levels = listNoiseLevels();
  const latent = getNoise(length);
  for (let stepIndex = 0; stepIndex < MUSIC_STEP_COUNT; stepIndex++) {
    const [level, nextLevel] = levels.slice(stepIndex);
    const velocity = await predictVelocity(latent, level, stepIndex);
    const noise = getNoise(length);
    for (let index = 0; index < length; index++) {
      latent[index] =
        (1 - nextLevel) * (latent[index] - level * velocity[index]) + nextLevel * noise[index];
    }
  }
  return latent;
}
