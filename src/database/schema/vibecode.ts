import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { createIdColumn, createTimestampColumn } from './columns';

export const vibeProjects = sqliteTable('vibe_projects', {
  id: createIdColumn(),
  name: text().notNull(),
  /** The request that is running, or that ended with `errorCode`. */
  pendingPrompt: text(),
  errorCode: text(),
  createdAt: createTimestampColumn(),
  updatedAt: createTimestampColumn(),
});

export const vibeVersions = sqliteTable(
  'vibe_versions',
  {
    id: createIdColumn(),
    projectId: text()
      .notNull()
      .references(() => vibeProjects.id, { onDelete: 'cascade' }),
    number: integer().notNull(),
    files: text({ mode: 'json' }).$type<Record<string, string>>().notNull(),
    prompt: text().notNull(),
    createdAt: createTimestampColumn(),
  },
  table => [uniqueIndex('vibe_versions_by_number').on(table.projectId, table.number)]
);

/** The localStorage of a project's preview. */
export const vibeStorage = sqliteTable('vibe_storage', {
  projectId: text()
    .primaryKey()
    .references(() => vibeProjects.id, { onDelete: 'cascade' }),
  items: text({ mode: 'json' }).$type<Record<string, string>>().notNull(),
});
