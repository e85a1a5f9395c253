import type { ErrorTexts } from '../common';
import { MODEL_ERROR_TEXTS } from '../models';
import { PREMIUM_ERROR_TEXTS } from '../premium';

export const CREATION_ERROR_TEXTS: ErrorTexts = {
  ...MODEL_ERROR_TEXTS,
  ...PREMIUM_ERROR_TEXTS,
  insufficient_memory: 'This needs more memory than this device has. Try a smaller size or model.',
  generation_failed: 'The model couldn’t finish this. Close other apps and try again.',
  encoding_failed: 'The video couldn’t be saved. Check your free space and try again.',
  image_unreadable: 'This photo can’t be opened. Choose another one.',
  interrupted: 'Stopped when Atoll left the screen.',
};
