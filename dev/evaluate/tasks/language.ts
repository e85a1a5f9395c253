import { detectLanguage } from '../../../src/translation';
import type { EvaluationTask } from '../evaluationTask';
import { readTextLines } from '../readTextLines';

export const evaluateFile: EvaluationTask = (_runtime, absolutePath) =>
  Promise.all(
    readTextLines(absolutePath).map(async text => ({ language: await detectLanguage(text) }))
  );
