import { inArray } from 'drizzle-orm';
import type { Queryable } from '../database';
import { memoryChunks } from '../database/schema/memory';
import { listDocumentChunks, type Chunk } from './chunkQueries';
import {
  findKeywordChunks,
  findSimilarChunks,
  mergeRankings,
  type ChunkQuery,
} from './searchChunks';

const MAX_PASSAGE_COUNT = 8;

export interface PassageRequest extends Omit<ChunkQuery, 'scope'> {
  documentIds: string[];
}

/** Returns the passages that match best. When none does, the documents' opening stands in. */
export async function findPassages(
  database: Queryable,
  { documentIds, text, embedding }: PassageRequest
): Promise<Chunk[]> {
  const query = { text, embedding, scope: inArray(memoryChunks.attachmentId, documentIds) };
  const matches = mergeRankings(
    await findKeywordChunks(database, query, MAX_PASSAGE_COUNT),
    await findSimilarChunks(database, query, MAX_PASSAGE_COUNT / 2)
  );
  const opening = await listDocumentChunks(database, documentIds, MAX_PASSAGE_COUNT + 1);
  const isOpeningComplete = opening.length <= MAX_PASSAGE_COUNT;
  const passages =
    isOpeningComplete || matches.length === 0
      ? mergeRankings([...matches, ...opening], [])
      : matches;
  return passages.slice(0, MAX_PASSAGE_COUNT);
}
