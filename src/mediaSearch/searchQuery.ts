import { sql, type Column, type SQL } from 'drizzle-orm';
import type { ImageEmbedderSession } from '../inference';
import { selectSimilarity } from './vectors';

export const MAX_QUERY_LENGTH = 200;
const NEUTRAL_TEXT = 'a photo';
const MIN_SIMILARITY_MARGIN = 0.02;

export interface SearchQuery {
  modelId: string;
  embedding: Float32Array;
  /** The embedding of a text that fits any picture. Null for a query that is itself a picture. */
  neutralEmbedding: Float32Array | null;
}

export async function embedQueryText(
  session: ImageEmbedderSession,
  modelId: string,
  text: string
): Promise<SearchQuery> {
  return {
    modelId,
    embedding: await session.embedText(text.slice(0, MAX_QUERY_LENGTH)),
    neutralEmbedding: await session.embedText(NEUTRAL_TEXT),
  };
}

/**
 * Similarities have another range in each model, so no fixed threshold tells a good match. A
 * picture matches when the query describes it better than the neutral text does.
 */
export function selectIsGoodMatch(
  column: Column,
  { embedding, neutralEmbedding }: SearchQuery
): SQL<boolean> {
  const condition = neutralEmbedding
    ? sql`${selectSimilarity(column, embedding)} - ${selectSimilarity(column, neutralEmbedding)} >= ${MIN_SIMILARITY_MARGIN}`
    : sql`1`;
  return condition.mapWith(Boolean);
}
