import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createIdColumn, createTimestampColumn } from './columns';

export const scamChecks = sqliteTable(
  'scam_checks',
  {
    id: createIdColumn(),
    inputText: text().notNull(),
    verdict: text({ enum: ['safe', 'suspicious', 'scam'] }).notNull(),
    score: integer().notNull(),
    /** Findings, which the scam module parses. */
    reasons: text({ mode: 'json' }).notNull(),
    /** False when neither the signals nor a model could read the message's language. */
    isWordingChecked: integer({ mode: 'boolean' }).notNull(),
    createdAt: createTimestampColumn(),
  },
  table => [index('scam_checks_by_time').on(table.createdAt)]
);
