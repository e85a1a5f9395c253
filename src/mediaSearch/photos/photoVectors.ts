import { count, desc, eq, inArray, sql, type Column, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../database';
import { photoIndexes, photos, photoVectors } from '../../database/schema/mediaSearch';
import { selectIsGoodMatch, type SearchQuery } from '../searchQuery';
import {
  computeMeanVector,
  convertBytesToVector,
  convertVectorToBytes,
  removeProjection,
  selectSimilarity,
} from '../vectors';
import { findPhotoIndex, type Photo } from './photoQueries';

/** This many photos pass from the bit comparison to exact scoring, so a smaller library is searched exactly. */
const CANDIDATE_COUNT = 800;
const MEAN_SAMPLE_COUNT = 400;
const RESULT_COUNT = 90;

export interface PhotoEmbedding {
  photoId: number;
  /** Null for a photo that could not be read. */
  embedding: Float32Array | null;
}

export interface PhotoMatch {
  photo: Photo;
  isGoodMatch: boolean;
}

function selectSignBits(embedding: Column | Uint8Array, meanEmbedding: Uint8Array | null): SQL {
  return meanEmbedding
    ? sql`vec_quantize_binary(vec_sub(${embedding}, ${meanEmbedding}))`
    : sql`vec_quantize_binary(${embedding})`;
}

/** The embeddings of a model share a large offset, which would give most of them the same sign bits. */
async function centerSignBitsWhenReady(database: Queryable): Promise<void> {
  const [{ vectorCount }] = await database.select({ vectorCount: count() }).from(photoVectors);
  if (vectorCount < MEAN_SAMPLE_COUNT) return;
  const rows = await database.select({ embedding: photoVectors.embedding }).from(photoVectors);
  const meanEmbedding = convertVectorToBytes(
    computeMeanVector(rows.map(row => convertBytesToVector(row.embedding)))
  );
  await database.update(photoIndexes).set({ meanEmbedding });
  await database
    .update(photoVectors)
    .set({ signBits: selectSignBits(photoVectors.embedding, meanEmbedding) });
}

export function storePhotoEmbeddings(
  database: Queryable,
  results: PhotoEmbedding[]
): Promise<void> {
  return database.transaction(async transaction => {
    const meanEmbedding = (await findPhotoIndex(transaction))?.meanEmbedding ?? null;
    const rows = results.flatMap(({ photoId, embedding }) => {
      if (!embedding) return [];
      const bytes = convertVectorToBytes(embedding);
      return { photoId, embedding: bytes, signBits: selectSignBits(bytes, meanEmbedding) };
    });
    const photoIds = results.map(result => result.photoId);
    const indexedIds = rows.map(row => row.photoId);

    // An edited photo still has the vector of its earlier version.
    await transaction.delete(photoVectors).where(inArray(photoVectors.photoId, photoIds));
    if (rows.length > 0) await transaction.insert(photoVectors).values(rows);
    await transaction
      .update(photos)
      .set({ status: sql`iif(${inArray(photos.id, indexedIds)}, 'indexed', 'skipped')` })
      .where(inArray(photos.id, photoIds));
    if (!meanEmbedding) await centerSignBitsWhenReady(transaction);
  });
}

/** Selects candidates by the Hamming distance of their sign bits, then ranks them by exact similarity. */
export async function searchPhotos(database: Queryable, query: SearchQuery): Promise<PhotoMatch[]> {
  const index = await findPhotoIndex(database);
  if (index?.modelId !== query.modelId) return [];

  // Unit vectors barely differ along their mean, so that part of the query would only add noise to its bits.
  const residual = index.meanEmbedding
    ? removeProjection(query.embedding, convertBytesToVector(index.meanEmbedding))
    : query.embedding;
  const candidateIds = sql`(
    select photo_id from photo_vectors indexed by photo_vectors_by_bits
    order by vec_distance_hamming(vec_bit(sign_bits), vec_quantize_binary(${convertVectorToBytes(residual)}))
    limit ${CANDIDATE_COUNT})`;
  const similarity = selectSimilarity(photoVectors.embedding, query.embedding);
  return database
    .select({ photo: photos, isGoodMatch: selectIsGoodMatch(photoVectors.embedding, query) })
    .from(photoVectors)
    .innerJoin(photos, eq(photos.id, photoVectors.photoId))
    .where(inArray(photoVectors.photoId, candidateIds))
    .orderBy(desc(similarity))
    .limit(RESULT_COUNT);
}

/** Ranks the other photos by their similarity to `photoId`. */
export async function searchSimilarPhotos(
  database: Queryable,
  photoId: number
): Promise<PhotoMatch[]> {
  const index = await findPhotoIndex(database);
  const row = await database
    .select()
    .from(photoVectors)
    .where(eq(photoVectors.photoId, photoId))
    .get();
  if (!index?.modelId || !row) return [];
  const matches = await searchPhotos(database, {
    modelId: index.modelId,
    embedding: convertBytesToVector(row.embedding),
    neutralEmbedding: null,
  });
  return matches.filter(match => match.photo.id !== photoId);
}
