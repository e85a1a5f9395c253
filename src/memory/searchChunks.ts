import { and, desc, eq, gte, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../database';
import { messages } from '../database/schema/chat';
import { memoryChunks } from '../database/schema/memory';
import { CHUNK_COLUMNS, SOURCE_MESSAGE_JOIN, type Chunk } from './chunkQueries';
import { createMatchCondition } from './matchChunks';
import { createAnyKeywordQuery } from './searchTerms';

const MIN_SIMILARITY = 0.3;

export interface Embedding {
  modelId: string;
  /** Float32 values. */
  bytes: Uint8Array;
}

export interface ChunkQuery {
  text: string;
  /** Null when no embedding model can run. */
  embedding: Embedding | null;
  /** A condition on `memoryChunks` and the source row of `messages`. */
  scope: SQL | undefined;
}

export interface ScoredChunk extends Chunk {
  score: number;
}

/** Cosine similarity, and 0 for a chunk that this model has not embedded. */
function createSimilarityExpression(embedding: Embedding | null): SQL<number> {
  if (!embedding) return sql`0`;
  return sql`case when ${memoryChunks.embeddingModelId} = ${embedding.modelId}
    then coalesce(1 - vec_distance_cosine(${memoryChunks.embedding}, ${embedding.bytes}), 0) else 0 end`;
}

export async function findSimilarChunks(
  database: Queryable,
  { embedding, scope }: ChunkQuery,
  limit: number
): Promise<ScoredChunk[]> {
  if (!embedding) return [];
  const score = createSimilarityExpression(embedding).as('score');
  return database
    .select({ ...CHUNK_COLUMNS, score })
    .from(memoryChunks)
    .leftJoin(messages, SOURCE_MESSAGE_JOIN)
    .where(and(scope, gte(score, MIN_SIMILARITY)))
    .orderBy(desc(score))
    .limit(limit);
}

/** Ranks by BM25. Among similar keyword matches, the one closer in meaning wins. */
export async function findKeywordChunks(
  database: Queryable,
  { text, embedding, scope }: ChunkQuery,
  limit: number
): Promise<ScoredChunk[]> {
  const matchQuery = createAnyKeywordQuery(text);
  if (!matchQuery) return [];
  const isMatch = await createMatchCondition(database, matchQuery, scope);
  const score =
    sql<number>`-bm25(memory_search) * (1 + max(0, ${createSimilarityExpression(embedding)}))`.as(
      'score'
    );
  // A cross join makes SQLite run the full-text query once, not once for each chunk in scope.
  return database
    .select({ ...CHUNK_COLUMNS, score })
    .from(sql`memory_search`)
    .crossJoin(memoryChunks)
    .leftJoin(messages, SOURCE_MESSAGE_JOIN)
    .where(and(isMatch, eq(memoryChunks.id, sql`memory_search.rowid`)))
    .orderBy(desc(score))
    .limit(limit);
}

/** Alternates between two rankings without repeats, so that cutting the end favors neither. */
export function mergeRankings(first: Chunk[], second: Chunk[]): Chunk[] {
  const chunksById = new Map<number, Chunk>();
  for (let index = 0; index < Math.max(first.length, second.length); index++) {
    for (const chunk of [first[index], second[index]]) {
      if (chunk) chunksById.set(chunk.id, chunk);
    }
  }
  return [...chunksById.values()];
}
