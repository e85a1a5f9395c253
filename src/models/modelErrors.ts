import { AppError, type ErrorTexts } from '../common';
import type { LlmErrorCode } from '../inference';

export type ModelErrorCode =
  | 'not_gguf'
  | 'file_truncated'
  | 'file_corrupt'
  | 'unsupported_architecture'
  | 'unsupported_version'
  | 'split_model'
  | 'projector_only'
  | 'projector_mismatch'
  | 'multiple_models'
  | 'files_missing'
  | 'insufficient_storage'
  | 'model_missing'
  | 'model_file_missing'
  | 'model_crashed'
  | 'insufficient_memory';

export class ModelError extends AppError<ModelErrorCode> {}

export const MODEL_ERROR_TEXTS: ErrorTexts<ModelErrorCode | LlmErrorCode> = {
  not_gguf: 'Not a GGUF model',
  file_truncated: 'This file is incomplete. Download it again.',
  file_corrupt: 'This file is damaged. Download it again.',
  unsupported_architecture: 'Atoll can’t run this type of model.',
  unsupported_version: 'This version of the GGUF format isn’t supported.',
  split_model: 'This is one part of a split model. Use a single-file version.',
  projector_only: 'This file only adds photos to a model. Import it together with that model.',
  projector_mismatch: 'This mmproj file belongs to a different model.',
  multiple_models: 'These are several models. Import one at a time.',
  files_missing: 'This model has more files. Select all of them together.',
  insufficient_storage: 'There isn’t enough free space for this model.',
  model_missing: 'This needs a model. Get one in Models.',
  model_file_missing: 'This model’s file is missing. Delete it in Models and add it again.',
  model_crashed:
    'Atoll closed while loading this model. It may be too large for this device. You can switch it back on in Models.',
  insufficient_memory: 'This needs more memory than this device has.',
  model_load_failed: 'The model couldn’t be loaded. Close other apps or choose a smaller model.',
  generation_failed: 'The model couldn’t finish this answer.',
};
