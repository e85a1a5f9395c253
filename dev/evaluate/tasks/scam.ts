import { getErrorText } from '../../../src/common';
import { checkMessage, listFindings, SCAM_ERROR_TEXTS, SIGNALS } from '../../../src/scam';
import type { EvaluationTask } from '../evaluationTask';
import { readTextLines } from '../readTextLines';

export const evaluateFile: EvaluationTask = async ({ database }, absolutePath) => {
  const rows: object[] = [];
  for (const text of readTextLines(absolutePath)) {
    const row = await checkMessage(database, text).then(
      check => ({
        score: check.score,
        verdict: check.verdict,
        reasons: listFindings(check).map(finding => SIGNALS[finding.signal].title),
      }),
      error => ({ error: getErrorText(error, SCAM_ERROR_TEXTS) })
    );
    rows.push(row);
  }
  return rows;
};
