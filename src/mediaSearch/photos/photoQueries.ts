import { count, desc, eq } from 'drizzle-orm';
import type { Queryable } from '../../database';
import { photoIndexes, photos, photoVectors } from '../../database/schema/mediaSearch';

export type Photo = typeof photos.$inferSelect;
export type PhotoIndex = typeof photoIndexes.$inferSelect;
export type PhotoCounts = Record<Photo['status'], number>;

const PHOTO_INDEX_ID = 1;

export async function findPhotoIndex(database: Queryable): Promise<PhotoIndex | null> {
  return (await database.select().from(photoIndexes).get()) ?? null;
}

export async function createPhotoIndex(database: Queryable): Promise<void> {
  await database.insert(photoIndexes).values({ id: PHOTO_INDEX_ID }).onConflictDoNothing();
}

/** Drops the vectors of the previous model, and queues every photo for `modelId`. */
export function resetPhotoIndex(database: Queryable, modelId: string): Promise<void> {
  return database.transaction(async transaction => {
    await transaction.delete(photoVectors);
    await transaction.update(photos).set({ status: 'pending' });
    await transaction.update(photoIndexes).set({ modelId, meanEmbedding: null });
  });
}

export function deleteIndexedPhotos(database: Queryable): Promise<void> {
  return database.transaction(async transaction => {
    await transaction.delete(photos);
    await transaction.update(photoIndexes).set({ meanEmbedding: null });
  });
}

export async function findPhoto(database: Queryable, photoId: number): Promise<Photo | null> {
  return (await database.select().from(photos).where(eq(photos.id, photoId)).get()) ?? null;
}

export function listNewestPhotos(
  database: Queryable,
  status: Photo['status'],
  limit: number
): Promise<Photo[]> {
  return database
    .select()
    .from(photos)
    .where(eq(photos.status, status))
    .orderBy(desc(photos.takenAt))
    .limit(limit);
}

export async function countPhotos(database: Queryable): Promise<PhotoCounts> {
  const rows = await database
    .select({ status: photos.status, photoCount: count() })
    .from(photos)
    .groupBy(photos.status);
  return {
    pending: 0,
    indexed: 0,
    skipped: 0,
    ...Object.fromEntries(rows.map(row => [row.status, row.photoCount])),
  };
}
