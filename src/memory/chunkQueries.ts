import { and, asc, eq, getTableColumns, inArray, ne, notInArray, sql, type SQL } from 'drizzle-orm';
import { splitText } from '../common';
import type { Queryable } from '../database';
import { messages } from '../database/schema/chat';
import { memoryChunks, replyChunks } from '../database/schema/memory';
import { createSearchText } from './searchTerms';

const MAX_CHUNK_LENGTH = 480;
const MESSAGE_BATCH_SIZE = 20;

export interface Chunk {
  id: number;
  text: string;
  sourceMessageId: string | null;
  /** Of the source message. */
  sequence: number | null;
  role: (typeof messages.$inferSelect)['role'] | null;
  attachmentId: string | null;
  pageNumber: number | null;
}

type ChunkSource = { sourceMessageId: string } | { attachmentId: string; pageNumber: number };

const { id, text, sourceMessageId, attachmentId, pageNumber } = getTableColumns(memoryChunks);

/** Select these from `memoryChunks` with a left join of `messages` on `SOURCE_MESSAGE_JOIN`. */
export const CHUNK_COLUMNS = {
  id,
  text,
  sourceMessageId,
  attachmentId,
  pageNumber,
  sequence: messages.sequence,
  role: messages.role,
};
export const SOURCE_MESSAGE_JOIN = eq(messages.id, sourceMessageId);

type NewChunk = typeof memoryChunks.$inferInsert;

function createChunkRows(source: ChunkSource, sourceText: string): NewChunk[] {
  return splitText(sourceText, MAX_CHUNK_LENGTH)
    .map(part => part.trim())
    .map(part => ({ ...source, text: part, searchText: createSearchText(part) }));
}

export async function insertChunks(
  database: Queryable,
  source: ChunkSource,
  sourceText: string
): Promise<void> {
  await database.insert(memoryChunks).values(createChunkRows(source, sourceText));
}

/** Chunks a batch of finished messages that have no chunk yet. Returns false when none was left. */
export function chunkNextMessages(database: Queryable, conversationId?: string): Promise<boolean> {
  return database.transaction(async transaction => {
    const pendingMessages = await transaction
      .select({ id: messages.id, text: messages.text })
      .from(messages)
      .where(
        and(
          eq(messages.isChunked, false),
          conversationId === undefined ? undefined : eq(messages.conversationId, conversationId),
          inArray(messages.role, ['user', 'assistant']),
          notInArray(messages.status, ['streaming', 'awaiting_approval']),
          ne(messages.text, '')
        )
      )
      .orderBy(messages.conversationId, messages.sequence)
      .limit(MESSAGE_BATCH_SIZE);
    const rows = pendingMessages.flatMap(message =>
      createChunkRows({ sourceMessageId: message.id }, message.text)
    );
    if (rows.length > 0) await transaction.insert(memoryChunks).values(rows);
    return rows.length > 0;
  });
}

/** Lists the chunks in `scope` in the order of their source. */
export function listChunks(
  database: Queryable,
  scope: SQL | undefined,
  limit: number = Number.MAX_SAFE_INTEGER
): Promise<Chunk[]> {
  return database
    .select(CHUNK_COLUMNS)
    .from(memoryChunks)
    .leftJoin(messages, SOURCE_MESSAGE_JOIN)
    .where(scope)
    .orderBy(asc(messages.sequence), asc(id))
    .limit(limit);
}

export function listDocumentChunks(
  database: Queryable,
  documentIds: string[],
  limit?: number
): Promise<Chunk[]> {
  return listChunks(database, inArray(attachmentId, documentIds), limit);
}

export async function saveReplyChunks(
  database: Queryable,
  replyId: string,
  chunkIds: number[]
): Promise<void> {
  if (chunkIds.length === 0) return;
  // Selecting skips a chunk whose message was deleted since its retrieval.
  await database.insert(replyChunks).select(
    database
      .select({ replyId: sql<string>`${replyId}`.as('reply_id'), chunkId: id })
      .from(memoryChunks)
      .where(inArray(id, chunkIds))
  );
}

export interface RecalledChunk extends Chunk {
  sourceMessageId: string;
  isForgotten: boolean;
}

/** Lists the chunks of messages that were in the prompt of a reply. */
export function listRecalledChunks(database: Queryable, replyId: string): Promise<RecalledChunk[]> {
  return database
    .select({
      ...CHUNK_COLUMNS,
      sourceMessageId: messages.id,
      isForgotten: memoryChunks.isForgotten,
    })
    .from(replyChunks)
    .innerJoin(memoryChunks, eq(id, replyChunks.chunkId))
    .innerJoin(messages, SOURCE_MESSAGE_JOIN)
    .where(eq(replyChunks.replyId, replyId))
    .orderBy(asc(id));
}

/** A forgotten message stays in its conversation, but is not recalled. */
export async function setMessageForgotten(
  database: Queryable,
  messageId: string,
  isForgotten: boolean
): Promise<void> {
  await database
    .update(memoryChunks)
    .set({ isForgotten, embedding: null, embeddingModelId: null })
    .where(eq(sourceMessageId, messageId));
}
