import { AgentError, createStepMessages, MAX_RESULT_LENGTH, type ToolCall } from '../../agent';
import type { LlmSession, Prompt } from '../../inference';
import { getPromptBudget } from './createPrompt';
import { findLargestFit } from './findLargestFit';

/** Results are cut to a multiple of this length, which keeps the search to a few probes. */
const RESULT_BLOCK_LENGTH = 200;
/** With the shortest results, a prompt may exceed its budget as long as this much room remains. */
const MIN_REPLY_TOKEN_COUNT = 256;

/** Appends `calls` to `prompt`, with the longest results cut until it fits. */
export async function fitToolSteps(
  session: LlmSession,
  prompt: Prompt,
  calls: ToolCall[]
): Promise<{ prompt: Prompt; promptTokenCount: number }> {
  function appendSteps(extraBlockCount: number): Prompt {
    const steps = createStepMessages(calls, (1 + extraBlockCount) * RESULT_BLOCK_LENGTH);
    return { ...prompt, messages: [...prompt.messages, ...steps] };
  }
  const budget = getPromptBudget(session.contextLength);
  const fittedPrompt = appendSteps(
    await findLargestFit(
      MAX_RESULT_LENGTH / RESULT_BLOCK_LENGTH,
      async count => (await session.countPromptTokens(appendSteps(count))) <= budget
    )
  );
  const promptTokenCount = await session.countPromptTokens(fittedPrompt);
  if (promptTokenCount > Math.max(budget, session.contextLength - MIN_REPLY_TOKEN_COUNT))
    throw new AgentError(
      'tools_too_large',
      `promptTokenCount is ${promptTokenCount} with ${calls.length} calls`
    );
  return { prompt: fittedPrompt, promptTokenCount };
}
