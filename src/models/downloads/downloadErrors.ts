import { AppError, type ErrorTexts } from '../../common';
import { HUB_ERROR_TEXTS } from '../../hub';
import { MODEL_ERROR_TEXTS } from '../modelErrors';

export type DownloadErrorCode =
  'interrupted' | 'mobile_data' | 'checksum_mismatch' | 'file_changed' | 'insufficient_storage';

export class DownloadError extends AppError<DownloadErrorCode> {}

export const DOWNLOAD_ERROR_TEXTS: ErrorTexts = {
  ...MODEL_ERROR_TEXTS,
  ...HUB_ERROR_TEXTS,
  interrupted: 'The download was interrupted. Tap Resume to continue.',
  mobile_data: 'Paused to save your mobile data.',
  checksum_mismatch: 'The file arrived damaged, so it was discarded.',
  file_changed: 'This file keeps changing on the hub. Try again later.',
  insufficient_storage: 'Not enough free space. A download needs its size plus 500 MB.',
} satisfies ErrorTexts<DownloadErrorCode>;
