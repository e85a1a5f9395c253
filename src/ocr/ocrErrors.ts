import type { ErrorTexts } from '../common';
import { MODEL_ERROR_TEXTS } from '../models';

export const OCR_ERROR_TEXTS: ErrorTexts<'no_text_found' | 'text_cut_off' | 'image_unreadable'> = {
  ...MODEL_ERROR_TEXTS,
  no_text_found: 'No text was found in this image. Try a sharper or closer one.',
  text_cut_off: 'This image has more text than the model can read at once. Crop it.',
  image_unreadable: 'This image can’t be opened. Try another one.',
};
