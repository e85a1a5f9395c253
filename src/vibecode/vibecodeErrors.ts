import { AppError, type ErrorTexts } from '../common';
import { MODEL_ERROR_TEXTS } from '../models';
import { PREMIUM_ERROR_TEXTS } from '../premium';

export type VibecodeErrorCode =
  | 'no_code'
  | 'output_cut_off'
  | 'edit_not_applied'
  | 'invalid_code'
  | 'unsafe_path'
  | 'too_many_files'
  | 'project_too_large'
  | 'request_too_long'
  | 'generation_in_progress';

export class VibecodeError extends AppError<VibecodeErrorCode> {}

export const VIBECODE_ERROR_TEXTS: ErrorTexts<VibecodeErrorCode | 'aborted' | 'interrupted'> = {
  ...MODEL_ERROR_TEXTS,
  ...PREMIUM_ERROR_TEXTS,
  no_code: 'The model didn’t write any changes. Try describing it another way.',
  output_cut_off: 'The model ran out of room, so nothing was changed. Ask for something smaller.',
  edit_not_applied: 'The model’s edit didn’t match your code, so nothing was changed.',
  invalid_code: 'The model’s code was broken, so nothing was changed.',
  unsafe_path: 'The model used a file name that isn’t allowed, so nothing was changed.',
  too_many_files: 'An app can have at most 20 files.',
  project_too_large: 'An app can have at most 200,000 characters, and 50,000 in one file.',
  request_too_long: 'This request is too long for this model. Shorten it.',
  generation_in_progress: 'Wait for the current change to finish, or stop it.',
  aborted: 'You stopped this request. Nothing was changed.',
  interrupted: 'This request was interrupted. Nothing was changed.',
};
