import { assertNotAborted, getErrorCode } from '../../common';
import type { Queryable } from '../../database';
import type { ImageEmbedderSession } from '../../inference';
import type { Model } from '../../models';
import type { FileSystem, PhotoLibrary } from '../../native';
import type { EmbedderRunner } from '../embedderEngine';
import { PHOTO_CACHE_DIRECTORY } from './photoFiles';
import { listNewestPhotos, type Photo } from './photoQueries';
import { storePhotoEmbeddings, type PhotoEmbedding } from './photoVectors';

const BATCH_SIZE = 16;
const THUMBNAIL_PATH = `${PHOTO_CACHE_DIRECTORY}/indexing.jpg`;

export interface IndexingDependencies {
  database: Queryable;
  fileSystem: FileSystem;
  photoLibrary: PhotoLibrary;
  runWithEmbedder: EmbedderRunner;
}

/** Returns null for a photo that cannot be read. */
async function embedPhoto(
  { fileSystem, photoLibrary }: IndexingDependencies,
  session: ImageEmbedderSession,
  photo: Photo
): Promise<Float32Array | null> {
  try {
    await photoLibrary.writePhotoCopy(photo.assetId, 'thumbnail', THUMBNAIL_PATH);
    return await session.embedImage(THUMBNAIL_PATH);
  } catch (error) {
    if (getErrorCode(error) === 'image_unreadable') return null;
    throw error;
  } finally {
    await fileSystem.deletePath(THUMBNAIL_PATH);
  }
}

/** Ends after the current photo when `signal` aborts, and keeps what it has. */
async function indexBatch(
  dependencies: IndexingDependencies,
  session: ImageEmbedderSession,
  batch: Photo[],
  signal: AbortSignal
): Promise<void> {
  const results: PhotoEmbedding[] = [];
  for (const photo of batch) {
    if (signal.aborted) break;
    results.push({ photoId: photo.id, embedding: await embedPhoto(dependencies, session, photo) });
  }
  await storePhotoEmbeddings(dependencies.database, results);
}

/** Indexes newest first, and only while no other model is at work. */
export async function indexPendingPhotos(
  dependencies: IndexingDependencies,
  model: Model,
  signal: AbortSignal
): Promise<void> {
  const { database, fileSystem, runWithEmbedder } = dependencies;
  await fileSystem.createDirectory(PHOTO_CACHE_DIRECTORY);
  while (true) {
    assertNotAborted(signal);
    const batch = await listNewestPhotos(database, 'pending', BATCH_SIZE);
    if (batch.length === 0) return;
    try {
      await runWithEmbedder(model, { priority: 'background', signal }, (session, batchSignal) =>
        indexBatch(dependencies, session, batch, batchSignal)
      );
    } catch (error) {
      // Foreground work preempted the batch. The next one waits for it.
      if (getErrorCode(error) !== 'aborted') throw error;
    }
  }
}
