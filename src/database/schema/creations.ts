import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createIdColumn, createTimestampColumn } from './columns';

export const creations = sqliteTable(
  'creations',
  {
    id: createIdColumn(),
    type: text({ enum: ['image', 'video', 'music', 'upscale'] }).notNull(),
    prompt: text(),
    /** Read it with `getCreationSettings`. */
    params: text({ mode: 'json' }).notNull(),
    /** The job's own copy of its photo. */
    sourcePath: text(),
    /** The file exists only when `status` is `done`, as does the thumbnail. */
    outputPath: text().notNull(),
    thumbnailPath: text(),
    durationSec: real(),
    width: integer(),
    height: integer(),
    status: text({ enum: ['queued', 'running', 'done', 'canceled', 'failed'] }).notNull(),
    errorCode: text(),
    createdAt: createTimestampColumn(),
  },
  table => [
    index('creations_by_status').on(table.status, table.createdAt),
    index('creations_by_type').on(table.type, table.status, table.createdAt),
  ]
);
