import { assertNotAborted } from '../common';
import { findTaskModel } from '../models';
import { chunkNextMessages } from './chunkQueries';
import { listUnembeddedChunks, saveEmbedding } from './embeddingQueries';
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
    const chunks = await listUnembeddedChunks(database, model.id, EMBEDDING_BATCH_SIZE);
    for (const { id, text } of chunks) {
      const embedding = await embedText(model, text, { priority: 'background', signal });
      await saveEmbedding(database, id, embedding);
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
