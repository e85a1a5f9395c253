import type { Queryable } from '../database';
import { DEFAULT_SAMPLING, type Llm, type LlmSession } from '../inference';
import { getAbsolutePath, type FileSystem } from '../native';
import { describeGgufModel, readGgufHeader, readSpecialTokens } from './gguf';
import { ModelError } from './modelErrors';
import { getModelFilePaths, type Model } from './modelQueries';
import type {
  LoadPlan,
  ModelScheduler,
  RunOptions,
  SessionOperation,
} from './scheduler/modelScheduler';

/** Longer contexts cost a phone more memory and prompt time than they return. */
const DEFAULT_CONTEXT_LENGTH = 4096;

/** A caller whose prompts share a prefix, such as one conversation. */
export interface KvCacheOwner {
  id: string;
  /** Called first when the model was just loaded, or another caller used it last. */
  restoreCache(session: LlmSession): Promise<void>;
}

export interface LanguageModels {
  runWithModel<Result>(
    model: Model,
    options: RunOptions & { cacheOwner?: KvCacheOwner },
    operation: SessionOperation<LlmSession, Result>
  ): Promise<Result>;
}

interface LanguageModelDependencies {
  database: Queryable;
  fileSystem: FileSystem;
  llm: Llm;
  scheduler: ModelScheduler;
}

/** The context length that `model` is loaded with. */
export function getActiveContextLength(model: Model): number {
  return Math.min(model.contextLength ?? DEFAULT_CONTEXT_LENGTH, DEFAULT_CONTEXT_LENGTH);
}

export function createLanguageModels({
  database,
  fileSystem,
  llm,
  scheduler,
}: LanguageModelDependencies): LanguageModels {
  const engine = scheduler.registerEngine<LlmSession>();
  const cacheOwnerIds = new WeakMap<LlmSession, string | undefined>();

  async function planLoad(model: Model): Promise<LoadPlan<LlmSession>> {
    const { weights, projector } = await getModelFilePaths(database, fileSystem, model.id);
    const header = await readGgufHeader(fileSystem, weights);
    if (!header) throw new ModelError('file_corrupt', `${weights} has no GGUF magic`);

    const contextLength = getActiveContextLength(model);
    const specialTokens = await readSpecialTokens(header);
    return {
      memoryBytes: model.sizeBytes + contextLength * describeGgufModel(header).kvCacheBytesPerToken,
      loadSession: () =>
        llm.loadModel({
          absolutePath: getAbsolutePath(fileSystem, weights),
          projectorPath: projector ? getAbsolutePath(fileSystem, projector) : undefined,
          contextLength,
          sampling: { ...DEFAULT_SAMPLING, ...model.sampling },
          specialTokens,
        }),
    };
  }

  return {
    runWithModel: (model, { cacheOwner, ...options }, operation) =>
      engine.runWithModel(
        {
          ...options,
          modelId: model.id,
          configurationKey: JSON.stringify([model.sampling, model.sizeBytes]),
          planLoad: () => planLoad(model),
        },
        async (session, signal) => {
          if (cacheOwnerIds.get(session) !== cacheOwner?.id)
            await cacheOwner?.restoreCache(session);
          cacheOwnerIds.set(session, cacheOwner?.id);
          return operation(session, signal);
        }
      ),
  };
}
