import type { ErrorTexts } from '../common';
import { MODEL_ERROR_TEXTS } from '../models';

export const MEDIA_SEARCH_ERROR_TEXTS: ErrorTexts = {
  ...MODEL_ERROR_TEXTS,
  generation_failed: 'The photo search model couldn’t run. Close other apps and try again.',
  image_unreadable:
    'This photo can’t be opened. It may have been deleted, or be only in the cloud.',
  video_unsupported:
    'Atoll can’t read this video. Choose one that plays on this phone, such as an MP4 or MOV.',
};
