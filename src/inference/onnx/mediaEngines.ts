import type { MediaEngines } from '../media';
import type { PipelineDependencies } from './pipelineDependencies';

/** Each pipeline loads on first use. */
export function createOnnxMediaEngines(dependencies: PipelineDependencies): MediaEngines {
  return {
    diffusion: {
      generateImage: async (...parameters) =>
        (await import('./diffusion/generateImage')).generateImage(dependencies, ...parameters),
    },
    upscaler: {
      upscaleImage: async (...parameters) =>
        (await import('./upscale/upscaleImage')).upscaleImage(dependencies, ...parameters),
    },
    cameraMotion: {
      renderVideo: async (...parameters) =>
        (await import('./video/renderVideo')).renderVideo(dependencies, ...parameters),
    },
    musicGenerator: {
      generateAudio: async (...parameters) =>
        (await import('./music/generateAudio')).generateAudio(dependencies, ...parameters),
    },
  };
}
