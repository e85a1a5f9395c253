import type { Queryable } from '../database';
import type { Embedder, EmbedderSession } from '../inference';
import {
  getModelFilePaths,
  type LoadPlan,
  type Model,
  type ModelScheduler,
  type RunOptions,
} from '../models';
import { getAbsolutePath, type FileSystem } from '../native';
import type { Embedding } from './searchChunks';

const MAX_CONTEXT_LENGTH = 512;
/** Weights plus the buffers of one batch. */
const MEMORY_RATIO = 1.2;

export interface EmbeddingDependencies {
  database: Queryable;
  embedder: Embedder;
  fileSystem: FileSystem;
  scheduler: ModelScheduler;
}

export type TextEmbedder = (model: Model, text: string, options: RunOptions) => Promise<Embedding>;

export function createTextEmbedder({
  database,
  embedder,
  fileSystem,
  scheduler,
}: EmbeddingDependencies): TextEmbedder {
  const engine = scheduler.registerEngine<EmbedderSession>();

  async function planLoad(model: Model): Promise<LoadPlan<EmbedderSession>> {
    const { weights } = await getModelFilePaths(database, fileSystem, model.id);
    return {
      memoryBytes: model.sizeBytes * MEMORY_RATIO,
      loadSession: () =>
        embedder.loadModel({
          absolutePath: getAbsolutePath(fileSystem, weights),
          contextLength: Math.min(model.contextLength ?? MAX_CONTEXT_LENGTH, MAX_CONTEXT_LENGTH),
        }),
    };
  }

  return async (model, text, options) => {
    const request = { ...options, modelId: model.id, planLoad: () => planLoad(model) };
    const vector = await engine.runWithModel(request, session => session.embedText(text));
    return {
      modelId: model.id,
      bytes: new Uint8Array(vector.buffer, vector.byteOffset, vector.byteLength),
    };
  };
}
