import { getErrorCodeText } from '../../../src/common';
import { exceedsDeviceMemory, MODEL_ERROR_TEXTS } from '../../../src/models';
import { describePickedFile } from '../../node/nodeFilePicker';
import type { EvaluationTask } from '../evaluationTask';

export const evaluateFile: EvaluationTask = async (runtime, absolutePath) => {
  const { status, errorCode, sizeBytes } = await runtime.modelLibrary.importFiles([
    describePickedFile(absolutePath),
  ]);
  const warning = exceedsDeviceMemory(sizeBytes, runtime.totalMemoryBytes)
    ? 'May not run on this device'
    : null;
  return [
    { status, message: errorCode ? getErrorCodeText(errorCode, MODEL_ERROR_TEXTS) : warning },
  ];
};
