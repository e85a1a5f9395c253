import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { attachments, messages } from './chat';
import { createBytesColumn, createTimestampColumn } from './columns';

/** A passage of a message or of a document. Triggers mirror it into the FTS5 table `memory_search`. */
export const memoryChunks = sqliteTable(
  'memory_chunks',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    sourceMessageId: text().references(() => messages.id, { onDelete: 'cascade' }),
    attachmentId: text().references(() => attachments.id, { onDelete: 'cascade' }),
    pageNumber: integer(),
    text: text().notNull(),
    /** `text` in the form that FTS5 can split into words. */
    searchText: text().notNull(),
    /** Float32 values. */
    embedding: createBytesColumn(),
    embeddingModelId: text(),
    /** A forgotten chunk is never recalled, but chat search still finds it. */
    isForgotten: integer({ mode: 'boolean' }).notNull().default(false),
    createdAt: createTimestampColumn(),
  },
  table => [
    index('memory_chunks_by_message').on(table.sourceMessageId),
    index('memory_chunks_by_attachment').on(table.attachmentId),
    index('memory_chunks_by_model').on(table.isForgotten, table.embeddingModelId),
  ]
);

/** The chunks that were in the prompt of a reply. */
export const replyChunks = sqliteTable(
  'reply_chunks',
  {
    replyId: text()
      .notNull()
      .references(() => messages.id, { onDelete: 'cascade' }),
    chunkId: integer()
      .notNull()
      .references(() => memoryChunks.id, { onDelete: 'cascade' }),
  },
  table => [
    primaryKey({ columns: [table.replyId, table.chunkId] }),
    index('reply_chunks_by_chunk').on(table.chunkId),
  ]
);
