import type { PromptMessage } from '../inference';
import type { ToolCall } from './toolCallQueries';
import { truncateText } from './truncateText';

export const DENIAL_TEXT = 'User denied';
/** Mistral's template requires ids of exactly this length. */
const CALL_ID_LENGTH = 9;

function getResultText({ status, resultJson }: ToolCall): string {
  if (status === 'denied') return DENIAL_TEXT;
  const text = resultJson?.text || '(no output)';
  return status === 'error' ? `Error: ${text}` : text;
}

/** Renders each call and its result. A result has role `tool`, so the model reads it as data. */
export function createStepMessages(calls: ToolCall[], maxResultLength: number): PromptMessage[] {
  return calls.flatMap(call => {
    const toolCall = {
      id: call.id.slice(0, CALL_ID_LENGTH),
      name: call.functionName,
      argumentsJson: call.argsJson,
    };
    return [
      { role: 'assistant', content: call.precedingText, toolCall },
      { role: 'tool', content: truncateText(getResultText(call), maxResultLength), toolCall },
    ];
  });
}
