import { depthFormat, diffusionFormat, musicFormat, upscalerFormat } from './creations';
import { ggufFormat, type ModelFormat } from './models';

/** Import, Hub Browse and the catalog all use this registry. The first matching format applies. */
export const MODEL_FORMATS: ModelFormat[] = [
  ggufFormat,
  diffusionFormat,
  musicFormat,
  upscalerFormat,
  depthFormat,
];
