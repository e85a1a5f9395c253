import { desc, eq, getTableColumns, inArray, isNotNull, max, or, sql } from 'drizzle-orm';
import type { Queryable } from '../database';
import { conversations, messages } from '../database/schema/chat';
import { memoryChunks } from '../database/schema/memory';
import { createAllWordsQuery, listWords } from '../memory';
import type { ConversationSummary } from './conversationQueries';

/** The characters that a preview shows before the match. */
const PREVIEW_LEAD_LENGTH = 32;

function createPreview(text: string, query: string): string {
  const matchIndex = text.toLowerCase().indexOf(listWords(query)[0]);
  if (matchIndex <= PREVIEW_LEAD_LENGTH) return text;
  const lead = text.slice(matchIndex - PREVIEW_LEAD_LENGTH, matchIndex).replace(/^\S*\s/, '');
  return `…${lead}${text.slice(matchIndex)}`;
}

/** Lists the conversations whose title or chunked messages match, with the newest match as `preview`. */
export async function searchConversations(
  database: Queryable,
  query: string,
  limit: number
): Promise<ConversationSummary[]> {
  const matchQuery = createAllWordsQuery(query) ?? '""';
  // Beside max(), SQLite takes the other columns from the row that has the maximum.
  const matches = database
    .select({
      conversationId: messages.conversationId,
      text: memoryChunks.text,
      sequence: max(messages.sequence).as('sequence'),
    })
    .from(memoryChunks)
    .innerJoin(messages, eq(messages.id, memoryChunks.sourceMessageId))
    .where(
      inArray(
        memoryChunks.id,
        sql`(select rowid from memory_search where memory_search match ${matchQuery})`
      )
    )
    .groupBy(messages.conversationId)
    .as('matches');
  const rows = await database
    .select({ ...getTableColumns(conversations), preview: matches.text })
    .from(conversations)
    .leftJoin(matches, eq(matches.conversationId, conversations.id))
    .where(
      or(
        isNotNull(matches.text),
        sql`instr(lower(${conversations.title}), lower(${query.trim()})) > 0`
      )
    )
    .orderBy(desc(conversations.updatedAt))
    .limit(limit);
  return rows.map(row => ({ ...row, preview: row.preview && createPreview(row.preview, query) }));
}
