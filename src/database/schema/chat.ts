import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { WebResult } from '../../native';
import { createIdColumn, createTimestampColumn } from './columns';
import { models } from './models';

export const conversations = sqliteTable(
  'conversations',
  {
    id: createIdColumn(),
    title: text().notNull(),
    mode: text({ enum: ['chat', 'agent'] })
      .notNull()
      .default('chat'),
    modelId: text().references(() => models.id, { onDelete: 'set null' }),
    webSearch: integer({ mode: 'boolean' }).notNull().default(false),
    /** Messages before this sequence have left the prompt. */
    promptStartSequence: integer().notNull().default(0),
    createdAt: createTimestampColumn(),
    updatedAt: createTimestampColumn(),
  },
  table => [index('conversations_by_update').on(table.updatedAt)]
);

export const messages = sqliteTable(
  'messages',
  {
    id: createIdColumn(),
    conversationId: text()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    /** Orders the messages of one conversation. Timestamps cannot, because clocks change. */
    sequence: integer().notNull(),
    role: text({ enum: ['user', 'assistant', 'tool', 'system'] }).notNull(),
    text: text().notNull(),
    reasoning: text().notNull().default(''),
    reasoningMs: integer(),
    status: text({
      enum: [
        'complete',
        'streaming',
        'awaiting_approval',
        'stopped',
        'truncated',
        'interrupted',
        'failed',
      ],
    })
      .notNull()
      .default('complete'),
    errorCode: text(),
    toolCallId: text(),
    tokens: integer().notNull().default(0),
    tokensPerSecond: real(),
    /** The results that were in the prompt of this reply. */
    webResults: text({ mode: 'json' }).$type<WebResult[]>(),
    /** Set by a trigger on `memory_chunks`, so that finding new messages scans no old ones. */
    isChunked: integer({ mode: 'boolean' }).notNull().default(false),
    hasWebSearchFailed: integer({ mode: 'boolean' }).notNull().default(false),
    createdAt: createTimestampColumn(),
  },
  table => [
    uniqueIndex('messages_by_sequence').on(table.conversationId, table.sequence),
    index('messages_by_status').on(table.status),
    index('messages_by_chunked').on(table.isChunked, table.conversationId, table.sequence),
  ]
);

/** Unsent text. `key` is a conversation id, or a fixed key for an input that has no row yet. */
export const drafts = sqliteTable('drafts', {
  key: text().primaryKey(),
  text: text().notNull(),
});

/** An attachment belongs to the draft with `draftKey` until it is sent, and then to `messageId`. */
export const attachments = sqliteTable(
  'attachments',
  {
    id: createIdColumn(),
    messageId: text().references(() => messages.id, { onDelete: 'cascade' }),
    draftKey: text(),
    kind: text({ enum: ['image', 'pdf', 'text'] }).notNull(),
    name: text().notNull(),
    status: text({ enum: ['extracting', 'ready'] }).notNull(),
    /** Set for an image. A document is kept as its chunks. */
    localPath: text(),
    pageCount: integer().notNull().default(0),
    emptyPageCount: integer().notNull().default(0),
    /** The whole text of a short document. */
    extractedText: text(),
    /** Notes on the whole of a long document, kept from the first request for a summary. */
    summaryNotes: text(),
    createdAt: createTimestampColumn(),
  },
  table => [index('attachments_by_message').on(table.messageId)]
);

/** A conversation whose KV cache is in a file. */
export const kvStates = sqliteTable('kv_states', {
  conversationId: text()
    .primaryKey()
    .references(() => conversations.id, { onDelete: 'cascade' }),
  /** Identifies the model and the context length that the file is valid for. */
  modelKey: text().notNull(),
  sizeBytes: integer().notNull(),
  savedAt: createTimestampColumn(),
});
