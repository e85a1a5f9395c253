import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { messages } from './chat';
import { createIdColumn, createTimestampColumn } from './columns';

export const toolCalls = sqliteTable(
  'tool_calls',
  {
    id: createIdColumn(),
    /** The reply that this call is a step of. */
    messageId: text()
      .notNull()
      .references(() => messages.id, { onDelete: 'cascade' }),
    stepIndex: integer().notNull(),
    /** What the model wrote before the call. */
    precedingText: text().notNull().default(''),
    /** The name that the model used, which is unique across servers. */
    functionName: text().notNull(),
    /** `built-in`, or the id of an MCP server. */
    server: text().notNull(),
    /** Null for a built-in tool. */
    serverName: text(),
    serverUrl: text(),
    tool: text().notNull(),
    argsJson: text().notNull(),
    status: text({
      enum: ['proposed', 'approved', 'denied', 'running', 'done', 'error'],
    }).notNull(),
    /** What the model is told, for status `done` or `error`. */
    resultJson: text({ mode: 'json' }).$type<{ text: string }>(),
    errorCode: text(),
    createdAt: createTimestampColumn(),
  },
  table => [uniqueIndex('tool_calls_by_step').on(table.messageId, table.stepIndex)]
);

export interface McpTool {
  name: string;
  description: string;
  inputSchema: object;
  isEnabled: boolean;
}

/** A server's headers are in the keychain, never here. */
export const mcpServers = sqliteTable('mcp_servers', {
  id: createIdColumn(),
  name: text().notNull(),
  transport: text({ enum: ['http', 'sse'] }).notNull(),
  url: text().notNull(),
  enabled: integer({ mode: 'boolean' }).notNull().default(true),
  status: text({ enum: ['unknown', 'ok', 'unreachable'] })
    .notNull()
    .default('unknown'),
  errorCode: text(),
  tools: text({ mode: 'json' }).$type<McpTool[]>().notNull().default([]),
  createdAt: createTimestampColumn(),
});
