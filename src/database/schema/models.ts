import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { SamplingSettings } from '../../inference';
import { createIdColumn, createTimestampColumn } from './columns';

export const MODEL_KINDS = [
  'llm',
  'vision',
  'diffusion',
  'video',
  'music',
  'upscaler',
  'speech_to_text',
  'tts',
  'embedding',
  'translation',
  'ocr',
  'image_embedding',
] as const;

/** What a hub model is made of, and what to apply once its files are verified. */
export interface DownloadPlan {
  revision?: string;
  files: { name: string; sizeBytes: number; sha256: string; revision: string }[];
  kind?: (typeof MODEL_KINDS)[number];
  task?: string;
}

export const models = sqliteTable('models', {
  id: createIdColumn(),
  name: text().notNull(),
  kind: text({ enum: MODEL_KINDS }).notNull(),
  /** The id of a model format. Null for an incompatible model. */
  format: text(),
  source: text({ enum: ['hub', 'import'] }).notNull(),
  repoId: text(),
  fileName: text().notNull(),
  sizeBytes: integer().notNull(),
  quant: text(),
  contextLength: integer(),
  license: text(),
  /** The settings that differ from the defaults. */
  sampling: text({ mode: 'json' }).$type<Partial<SamplingSettings>>(),
  gated: integer({ mode: 'boolean' }).notNull().default(false),
  status: text({
    enum: ['not_downloaded', 'downloading', 'paused', 'ready', 'failed', 'incompatible'],
  }).notNull(),
  errorCode: text(),
  /** A model that is still `loading` at launch crashed the app. */
  loadState: text({ enum: ['idle', 'loading', 'crashed'] })
    .notNull()
    .default('idle'),
  /** Null for an imported model. */
  downloadPlan: text({ mode: 'json' }).$type<DownloadPlan>(),
  downloadedBytes: integer().notNull().default(0),
  /** The directory of the model's files. */
  localPath: text(),
  addedAt: createTimestampColumn(),
});

export const modelFiles = sqliteTable(
  'model_files',
  {
    modelId: text()
      .notNull()
      .references(() => models.id, { onDelete: 'cascade' }),
    /** What the model's format uses the file for, such as `weights`. */
    role: text().notNull(),
    localPath: text().notNull(),
    sizeBytes: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.modelId, table.role] })]
);

export const taskDefaults = sqliteTable('task_defaults', {
  task: text().primaryKey(),
  modelId: text()
    .notNull()
    .references(() => models.id, { onDelete: 'cascade' }),
});
