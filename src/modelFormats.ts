import { depthFormat, diffusionFormat, musicFormat, upscalerFormat } from './creations';
import { clipFormat } from './mediaSearch';
import { ggufFormat, type ModelFormat } from './models';
import { ocrFormat } from './ocr';
import { whisperFormat } from './speech';

/** Import, Hub Browse and the catalog all use this registry. The first matching format applies. */
export const MODEL_FORMATS: ModelFormat[] = [
  ggufFormat,
  whisperFormat,
  diffusionFormat,
  clipFormat,
  musicFormat,
  ocrFormat,
  upscalerFormat,
  depthFormat,
];
