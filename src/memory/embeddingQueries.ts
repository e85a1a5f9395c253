import { and, desc, eq, gt, isNull, lt } from 'drizzle-orm';
import type { Queryable } from '../database';
import { memoryChunks } from '../database/schema/memory';
import type { Embedding } from './searchChunks';

const { id, text, embeddingModelId, isForgotten } = memoryChunks;

/** Lists the newest of the chunks that have no embedding, or else of those that have another model's. */
export async function listUnembeddedChunks(
  database: Queryable,
  modelId: string,
  limit: number
): Promise<{ id: number; text: string }[]> {
  // Each condition is one range of the index. Joined by "or", they make SQLite read every chunk.
  const ranges = [
    isNull(embeddingModelId),
    lt(embeddingModelId, modelId),
    gt(embeddingModelId, modelId),
  ];
  for (const isInRange of ranges) {
    const chunks = await database
      .select({ id, text })
      .from(memoryChunks)
      .where(and(eq(isForgotten, false), isInRange))
      .orderBy(desc(embeddingModelId), desc(id))
      .limit(limit);
    if (chunks.length > 0) return chunks;
  }
  return [];
}

/** Skips a chunk that was forgotten while it was being embedded. */
export async function saveEmbedding(
  database: Queryable,
  chunkId: number,
  { bytes, modelId }: Embedding
): Promise<void> {
  await database
    .update(memoryChunks)
    .set({ embedding: bytes, embeddingModelId: modelId })
    .where(and(eq(id, chunkId), eq(isForgotten, false)));
}
