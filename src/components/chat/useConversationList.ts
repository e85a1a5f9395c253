import { useEffect } from 'react';
import { listConversations, searchConversations, type ConversationSummary } from '../../chat';
import { conversations, messages } from '../../database/schema/chat';
import { memoryChunks } from '../../database/schema/memory';
import { useActionRunner, useLiveQuery, useRuntime } from '../../state';

/** Lists the conversations that match `query`, or all for a blank one. Undefined while loading. */
export function useConversationList(
  query: string,
  limit: number
): ConversationSummary[] | undefined {
  const { memory } = useRuntime();
  const runAction = useActionRunner();
  const isSearching = query.trim() !== '';

  // Idle work may not have reached the newest messages yet.
  useEffect(() => {
    if (isSearching) runAction(() => memory.chunkMessages());
  }, [isSearching, memory, runAction]);

  return useLiveQuery(
    ['conversations', query, limit],
    isSearching ? [conversations, messages, memoryChunks] : [conversations, messages],
    database =>
      isSearching ? searchConversations(database, query, limit) : listConversations(database, limit)
  ).data;
}
