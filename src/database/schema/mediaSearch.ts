import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createBytesColumn, createIdColumn, createTimestampColumn } from './columns';

/** Has one row once the user has turned photo search on. */
export const photoIndexes = sqliteTable('photo_indexes', {
  id: integer().primaryKey(),
  /** The model that made every stored vector. */
  modelId: text(),
  /** Float32 values: the mean of the first vectors. */
  meanEmbedding: createBytesColumn(),
  isPaused: integer({ mode: 'boolean' }).notNull().default(false),
});

export const photos = sqliteTable(
  'photos',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    assetId: text().notNull().unique(),
    takenAt: integer({ mode: 'timestamp_ms' }).notNull(),
    modifiedAt: integer({ mode: 'timestamp_ms' }).notNull(),
    status: text({ enum: ['pending', 'indexed', 'skipped'] })
      .notNull()
      .default('pending'),
  },
  table => [index('photos_by_status').on(table.status, table.takenAt)]
);

export const photoVectors = sqliteTable(
  'photo_vectors',
  {
    photoId: integer()
      .primaryKey()
      .references(() => photos.id, { onDelete: 'cascade' }),
    /** One bit a dimension: whether `embedding` is above `meanEmbedding` there. */
    signBits: createBytesColumn().notNull(),
    /** Float32 values. */
    embedding: createBytesColumn().notNull(),
    indexedAt: createTimestampColumn(),
  },
  // A search scans this covering index, which is a fiftieth of the size of the table.
  table => [index('photo_vectors_by_bits').on(table.photoId, table.signBits)]
);

export const videos = sqliteTable('videos', {
  id: createIdColumn(),
  /** Recognizes the video when it is picked again. */
  fingerprint: text().notNull(),
  modelId: text().notNull(),
  durationSec: real().notNull(),
  /** How many of the sample times are done, including those without a readable frame. */
  sampledCount: integer().notNull().default(0),
  openedAt: createTimestampColumn(),
});

export const videoFrames = sqliteTable(
  'video_frames',
  {
    videoId: text()
      .notNull()
      .references(() => videos.id, { onDelete: 'cascade' }),
    timeSec: integer().notNull(),
    /** Float32 values. */
    embedding: createBytesColumn().notNull(),
  },
  table => [primaryKey({ columns: [table.videoId, table.timeSec] })]
);
