import { assertNotAborted, subscribeToAbort } from '../../common';
import type { WebResult, WebSearch } from '../../native';
import type { ChatDependencies } from '../chatDependencies';
import { findConversation } from '../conversationQueries';
import { updateMessage, type Message } from '../messageQueries';

const TIMEOUT_MS = 10_000;
const MAX_QUERY_LENGTH = 300;
const MAX_RESULT_COUNT = 4;
const MAX_SNIPPET_LENGTH = 400;
const WEB_URL_PATTERN = /^https?:\/\/[^\s/]/i;

interface WebSearchRequest {
  question: Message;
  reply: Message;
  signal: AbortSignal;
  onStart(): void;
}

/** Returns null when the search fails or times out. */
async function searchWeb(
  webSearch: WebSearch,
  text: string,
  signal: AbortSignal
): Promise<WebResult[] | null> {
  const controller = new AbortController();
  const unsubscribe = subscribeToAbort(signal, () => controller.abort());
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  try {
    const results = await webSearch.searchWeb(text.slice(0, MAX_QUERY_LENGTH), controller.signal);
    return results
      .filter(result => WEB_URL_PATTERN.test(result.url))
      .slice(0, MAX_RESULT_COUNT)
      .map(result => ({ ...result, snippet: result.snippet.slice(0, MAX_SNIPPET_LENGTH) }));
  } catch {
    assertNotAborted(signal);
    return null;
  } finally {
    clearTimeout(timer);
    unsubscribe();
  }
}

/** Searches only when the setting and the conversation's toggle are both on. A failure is noted on `reply`. */
export async function findWebResults(
  { database, settings, webSearch }: ChatDependencies,
  { question, reply, signal, onStart }: WebSearchRequest
): Promise<WebResult[]> {
  if (!webSearch || !settings.store.getState().isWebSearchEnabled) return [];
  if (!(await findConversation(database, reply.conversationId))?.webSearch) return [];
  onStart();
  const results = await searchWeb(webSearch, question.text, signal);
  if (!results) await updateMessage(database, reply.id, { hasWebSearchFailed: true });
  return results ?? [];
}
