import type { LlmSession } from '../../inference';
import { createPrompt, type History } from './createPrompt';
import { findLargestFit } from './findLargestFit';

/** Dropping any message invalidates the KV cache, so a trim makes room for several turns. */
const TRIMMED_RATIO = 0.65;

/** Returns `history` whole while it fits `maxTokenCount`, and otherwise drops its oldest block. */
export async function trimHistory(
  session: LlmSession,
  history: History,
  maxTokenCount: number
): Promise<History> {
  const startIndexes = history.messages.flatMap((message, index) =>
    message.role === 'user' ? [index] : []
  );
  const maxExchangeCount = startIndexes.length - 1;

  /** Keeps the newest message, and `exchangeCount` exchanges before it. */
  function keepExchanges(exchangeCount: number): History {
    return {
      ...history,
      messages: history.messages.slice(startIndexes[maxExchangeCount - exchangeCount]),
    };
  }
  async function isFitting(exchangeCount: number, tokenCount: number): Promise<boolean> {
    return (
      (await session.countPromptTokens(createPrompt(keepExchanges(exchangeCount)))) <= tokenCount
    );
  }

  if (maxExchangeCount === 0 || (await isFitting(maxExchangeCount, maxTokenCount)))
    return keepExchanges(maxExchangeCount);
  const keptCount = await findLargestFit(maxExchangeCount - 1, count =>
    isFitting(count, maxTokenCount * TRIMMED_RATIO)
  );
  // A follow-up such as "go on" needs the last exchange, however long that is.
  return keepExchanges(keptCount === 0 && (await isFitting(1, maxTokenCount)) ? 1 : keptCount);
}
