import type { Queryable } from '../database';
import type { ImageEmbedder, ImageEmbedderSession } from '../inference';
import {
  getModelFilePaths,
  type LoadPlan,
  type Model,
  type ModelScheduler,
  type RunOptions,
  type SessionOperation,
} from '../models';
import type { FileSystem } from '../native';

/** The activations, and the float32 copy of the layer that is running. */
const WORKING_MEMORY_BYTES = 100e6;

export interface EmbedderDependencies {
  database: Queryable;
  fileSystem: FileSystem;
  imageEmbedder: ImageEmbedder;
  scheduler: ModelScheduler;
}

export type EmbedderRunner = <Result>(
  model: Model,
  options: RunOptions,
  operation: SessionOperation<ImageEmbedderSession, Result>
) => Promise<Result>;

export function createEmbedderRunner({
  database,
  fileSystem,
  imageEmbedder,
  scheduler,
}: EmbedderDependencies): EmbedderRunner {
  const engine = scheduler.registerEngine<ImageEmbedderSession>();

  async function planLoad(model: Model): Promise<LoadPlan<ImageEmbedderSession>> {
    const paths = await getModelFilePaths(database, fileSystem, model.id);
    return {
      memoryBytes: model.sizeBytes + WORKING_MEMORY_BYTES,
      loadSession: () => imageEmbedder.loadModel(paths),
    };
  }

  return (model, options, operation) =>
    engine.runWithModel(
      { ...options, modelId: model.id, planLoad: () => planLoad(model) },
      operation
    );
}
