import { getErrorCode, getErrorText } from '../../../src/common';
import { OCR_ERROR_TEXTS } from '../../../src/ocr';
import { importOcrModel } from '../../node/importOcrModel';
import type { EvaluationTask } from '../evaluationTask';

export const evaluateFile: EvaluationTask = async (runtime, absolutePath) => {
  await importOcrModel(runtime);
  try {
    return [{ text: await runtime.ocr.readPhotoText(absolutePath, {}) }];
  } catch (error) {
    return [
      getErrorCode(error) === 'no_text_found'
        ? { text: '' }
        : { error: getErrorText(error, OCR_ERROR_TEXTS) },
    ];
  }
};
