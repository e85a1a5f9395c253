import { FULL_DIFFUSION_CONFIG, SMALL_DIFFUSION_CONFIG } from './diffusionShapes';

/** `small` is compared with diffusers in a test, and `full` is the benchmark. */
export const DIFFUSION_CASES = {
  small: {
    config: SMALL_DIFFUSION_CONFIG,
    request: {
      prompt: "Red kite over the café’s sea, it's 42 trees 🪁",
      negativePrompt: 'blurry',
      stepCount: 3,
      seed: 7,
      width: 192,
      height: 128,
    },
  },
  full: {
    config: FULL_DIFFUSION_CONFIG,
    request: {
      prompt: 'red kite over sea',
      negativePrompt: '',
      stepCount: 4,
      seed: 7,
      width: 512,
      height: 512,
    },
  },
};
