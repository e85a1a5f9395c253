import {
  and,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNotNull,
  max,
  or,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import type { Queryable } from '../database';
import { conversations, messages } from '../database/schema/chat';
import { memoryChunks } from '../database/schema/memory';
import { createAllWordsQuery, createMatchCondition, hasAtLeastMatches, listWords } from '../memory';
import type { ConversationSummary } from './conversationQueries';

/** The characters that a preview shows before the match. */
const PREVIEW_LEAD_LENGTH = 32;
/** Fewer matches are read faster than a search of the recent conversations takes. */
const COMMON_WORD_MATCH_COUNT = 8000;
/** The recent conversations that are searched first, for each requested result. */
const RECENT_CONVERSATION_RATIO = 2;

function createPreview(text: string, query: string): string {
  const matchIndex = text.toLowerCase().indexOf(listWords(query)[0]);
  if (matchIndex <= PREVIEW_LEAD_LENGTH) return text;
  const lead = text.slice(matchIndex - PREVIEW_LEAD_LENGTH, matchIndex).replace(/^\S*\s/, '');
  return `…${lead}${text.slice(matchIndex)}`;
}

function createMatchQuery(query: string): string {
  return createAllWordsQuery(query) ?? '""';
}

/** Searches the conversations that `conversationIds` selects, or all. */
async function listMatches(
  database: Queryable,
  query: string,
  limit: number,
  conversationIds?: SQLWrapper
): Promise<ConversationSummary[]> {
  const scope =
    conversationIds &&
    inArray(
      memoryChunks.sourceMessageId,
      database
        .select({ id: messages.id })
        .from(messages)
        .where(inArray(messages.conversationId, conversationIds))
    );
  const isMatch = await createMatchCondition(database, createMatchQuery(query), scope);
  // Beside max(), SQLite takes the other columns from the row that has the maximum.
  const matches = database
    .select({
      conversationId: messages.conversationId,
      text: memoryChunks.text,
      sequence: max(messages.sequence).as('sequence'),
    })
    .from(memoryChunks)
    .innerJoin(messages, eq(messages.id, memoryChunks.sourceMessageId))
    .where(inArray(memoryChunks.id, sql`(select rowid from memory_search where ${isMatch})`))
    .groupBy(messages.conversationId)
    .as('matches');
  const rows = await database
    .select({ ...getTableColumns(conversations), preview: matches.text })
    .from(conversations)
    .leftJoin(matches, eq(matches.conversationId, conversations.id))
    .where(
      and(
        conversationIds && inArray(conversations.id, conversationIds),
        or(
          isNotNull(matches.text),
          sql`instr(lower(${conversations.title}), lower(${query.trim()})) > 0`
        )
      )
    )
    .orderBy(desc(conversations.updatedAt))
    .limit(limit);
  return rows.map(row => ({ ...row, preview: row.preview && createPreview(row.preview, query) }));
}

/** Lists the conversations whose title or chunked messages match, with the newest match as `preview`. */
export async function searchConversations(
  database: Queryable,
  query: string,
  limit: number
): Promise<ConversationSummary[]> {
  // Results are newest first, so a common word fills the page without a read of its older matches.
  if (await hasAtLeastMatches(database, createMatchQuery(query), COMMON_WORD_MATCH_COUNT)) {
    const recentIds = database
      .select({ id: conversations.id })
      .from(conversations)
      .orderBy(desc(conversations.updatedAt))
      .limit(limit * RECENT_CONVERSATION_RATIO);
    const recentMatches = await listMatches(database, query, limit, recentIds);
    if (recentMatches.length === limit) return recentMatches;
  }
  return listMatches(database, query, limit);
}
