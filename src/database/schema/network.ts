import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createTimestampColumn } from './columns';

export const NETWORK_PURPOSES = [
  'hub_search',
  'hub_files',
  'model_download',
  'web_search',
  'web_fetch',
  'mcp',
] as const;

/** Holds no path or query, because those can contain what the user typed. */
export const networkRequests = sqliteTable(
  'network_requests',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    host: text().notNull(),
    purpose: text({ enum: NETWORK_PURPOSES }).notNull(),
    /** Requests to one host for one purpose share a row for a minute after `startedAt`. */
    requestCount: integer().notNull().default(1),
    startedAt: createTimestampColumn(),
  },
  table => [index('network_requests_by_start').on(table.startedAt)]
);
