import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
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
      enum: ['complete', 'streaming', 'stopped', 'truncated', 'interrupted', 'failed'],
    })
      .notNull()
      .default('complete'),
    errorCode: text(),
    toolCallId: text(),
    tokens: integer().notNull().default(0),
    tokensPerSecond: real(),
    createdAt: createTimestampColumn(),
  },
  table => [
    uniqueIndex('messages_by_sequence').on(table.conversationId, table.sequence),
    index('messages_by_status').on(table.status),
  ]
);

/** Unsent text. `key` is a conversation id, or a fixed key for an input that has no row yet. */
export const drafts = sqliteTable('drafts', {
  key: text().primaryKey(),
  text: text().notNull(),
});
