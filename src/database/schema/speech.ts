import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createIdColumn, createTimestampColumn } from './columns';

export const transcripts = sqliteTable(
  'transcripts',
  {
    id: createIdColumn(),
    title: text().notNull(),
    /** The title without case and accents, which SQLite can ignore only in ASCII. */
    searchText: text().notNull(),
    audioPath: text().notNull(),
    /** Null asks for detection. */
    chosenLanguage: text(),
    /** Null until speech is recognized. */
    language: text(),
    status: text({ enum: ['recording', 'transcribing', 'done', 'canceled', 'failed'] }).notNull(),
    errorCode: text(),
    durationSec: real().notNull().default(0),
    /** Where a stopped transcription continues. */
    transcribedSec: real().notNull().default(0),
    createdAt: createTimestampColumn(),
  },
  // A search reads transcripts in this order, and stops when it has a page.
  table => [index('transcripts_by_time').on(table.createdAt)]
);

export const transcriptSegments = sqliteTable(
  'transcript_segments',
  {
    id: integer().primaryKey(),
    transcriptId: text()
      .notNull()
      .references(() => transcripts.id, { onDelete: 'cascade' }),
    startSec: real().notNull(),
    endSec: real().notNull(),
    text: text().notNull(),
    searchText: text().notNull(),
  },
  table => [index('transcript_segments_by_start').on(table.transcriptId, table.startSec)]
);
