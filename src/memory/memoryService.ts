import { and, desc, eq, gt, isNull, lt, or } from 'drizzle-orm';
import { assertNotAborted } from '../common';
import { memoryChunks } from '../database/schema/memory';
import { findTaskModel } from '../models';
import { chunkNextMessages } from './chunkQueries';
import { createTextEmbedder, type EmbeddingDependencies } from './embeddingModels';
import type { Embedding } from './searchChunks';

const EMBEDDING_BATCH_SIZE = 32;
/** More characters than an embedding model reads. */
const MAX_QUERY_LENGTH = 2000;

export interface MemoryService {
  /** Chunks the finished messages of one conversation, or of all. */
  chunkMessages(conversationId?: string, signal?: AbortSignal): Promise<void>;
  /** Chunks and embeds all that is pending, at background priority. A later call resumes the work. */
  updateIndex(signal?: AbortSignal): Promise<void>;
  /** Returns null when no embedding model can run, which leaves retrieval to keywords. */
  embedQuery(text: string, signal?: AbortSignal): Promise<Embedding | null>;
}

export function createMemoryService(dependencies: EmbeddingDependencies): MemoryService {
  const { database } = dependencies;
  const embedText = createTextEmbedder(dependencies);

  async function chunkMessages(conversationId?: string, signal?: AbortSignal): Promise<void> {
    while (await chunkNextMessages(database, conversationId)) assertNotAborted(signal);
  }

  /** Returns false when no chunk was left. */
  async function embedNextChunks(signal: AbortSignal | undefined): Promise<boolean> {
    const model = await findTaskModel(database, 'memory');
    if (!model) return false;
    const { id, text, embeddingModelId, isForgotten } = memoryChunks;
    const isRemembered = eq(isForgotten, false);
    // Unlike "not equal", two ranges can use the index.
    const isPending = or(
      isNull(embeddingModelId),
      lt(embeddingModelId, model.id),
      gt(embeddingModelId, model.id)
    );
    const chunks = await database
      .select({ id, text })
      .from(memoryChunks)
      .where(and(isRemembered, isPending))
      .orderBy(desc(id))
      .limit(EMBEDDING_BATCH_SIZE);
    for (const chunk of chunks) {
      const { bytes } = await embedText(model, chunk.text, { priority: 'background', signal });
      await database
        .update(memoryChunks)
        .set({ embedding: bytes, embeddingModelId: model.id })
        .where(and(eq(id, chunk.id), isRemembered));
    }
    return chunks.length > 0;
  }

  return {
    chunkMessages,
    async updateIndex(signal) {
      await chunkMessages(undefined, signal);
      while (await embedNextChunks(signal)) assertNotAborted(signal);
    },
    async embedQuery(text, signal) {
      const model = await findTaskModel(database, 'memory');
      if (!model) return null;
      try {
        return await embedText(model, text.slice(-MAX_QUERY_LENGTH), { signal });
      } catch {
        assertNotAborted(signal);
        return null;
      }
    },
  };
}
