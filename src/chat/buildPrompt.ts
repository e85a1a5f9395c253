import type { LlmSession, Prompt, PromptMessage } from '../inference';
import { ChatError } from './chatErrors';
import type { Message } from './messageQueries';

const SYSTEM_PROMPT =
  'You are Atoll, a helpful assistant that runs privately on this phone. Answer in the language of the user.';
const REPLY_CONTEXT_RATIO = 0.25;

type HistoryMessage = Pick<Message, 'role' | 'text'>;

export interface BudgetedPrompt {
  prompt: Prompt;
  promptTokenCount: number;
}

/** The tokens that a prompt may use. The rest of the context is reserved for the reply. */
export function getPromptBudget(contextLength: number): number {
  return Math.floor(contextLength * (1 - REPLY_CONTEXT_RATIO));
}

/** Many chat templates throw unless roles alternate, so neighbors of one role are merged. */
function createPrompt(history: HistoryMessage[]): Prompt {
  const messages: PromptMessage[] = [{ role: 'system', content: SYSTEM_PROMPT }];
  for (const { role, text } of history) {
    if (text === '' || (role !== 'user' && role !== 'assistant')) continue;
    const previous = messages[messages.length - 1];
    if (previous.role === role) previous.content += `\n\n${text}`;
    else messages.push({ role, content: text });
  }
  return { messages, allowsReasoning: true };
}

/** Drops the oldest exchanges until the prompt fits. `history` must end with a user message. */
export async function buildPrompt(
  session: LlmSession,
  history: HistoryMessage[]
): Promise<BudgetedPrompt> {
  const budget = getPromptBudget(session.contextLength);
  const startIndexes = history.flatMap((message, index) =>
    message.role === 'user' ? [index] : []
  );

  // A binary search, because each probe renders and tokenizes a whole prompt.
  let longestFit: BudgetedPrompt | null = null;
  let low = 0;
  let high = startIndexes.length - 1;
  while (low <= high) {
    const middle = Math.floor((low + high) / 2);
    const prompt = createPrompt(history.slice(startIndexes[middle]));
    const promptTokenCount = await session.countPromptTokens(prompt);
    if (promptTokenCount <= budget) {
      longestFit = { prompt, promptTokenCount };
      high = middle - 1;
    } else {
      low = middle + 1;
    }
  }
  if (!longestFit)
    throw new ChatError(
      'message_too_long',
      `The last message exceeds the budget of ${budget} tokens`
    );
  return longestFit;
}
