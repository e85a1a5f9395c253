import { AppError, type ErrorTexts } from '../common';

export const MAX_DOCUMENT_MEBIBYTES = 50;
export const MAX_PDF_PAGE_COUNT = 1000;

export type DocumentErrorCode =
  | 'document_too_large'
  | 'document_too_long'
  | 'document_empty'
  | 'document_locked'
  | 'document_scanned'
  | 'document_damaged'
  | 'document_unsupported';

export class DocumentError extends AppError<DocumentErrorCode> {}

export const DOCUMENT_ERROR_TEXTS: ErrorTexts<DocumentErrorCode> = {
  document_too_large: `This file is larger than ${MAX_DOCUMENT_MEBIBYTES} MB. Attach a smaller one.`,
  document_too_long: `This PDF has more than ${MAX_PDF_PAGE_COUNT} pages. Attach a part of it.`,
  document_empty: 'This file is empty.',
  document_locked: 'This PDF needs a password. Save a copy without one, and attach that.',
  document_scanned:
    'This PDF has no text to read. Its pages are scanned images or blank. Scans need the “Text in images” model.',
  document_damaged: 'This PDF is damaged and can’t be opened. Try a new copy of it.',
  document_unsupported: 'This isn’t a PDF or a text file. Save it as one, and attach that.',
};
