import { and, desc, eq, notInArray } from 'drizzle-orm';
import { createId } from '../../common';
import type { Queryable } from '../../database';
import { videos } from '../../database/schema/mediaSearch';
import {
  deleteOrphanEntries,
  type FileSystem,
  type FrameSampler,
  type PickedFile,
} from '../../native';

const FRAME_DIRECTORY = 'videoFrames';
const CACHED_VIDEO_COUNT = 3;

export type Video = typeof videos.$inferSelect;

export interface VideoCacheDependencies {
  database: Queryable;
  fileSystem: FileSystem;
  frameSampler: FrameSampler;
}

export function getFrameDirectory(videoId: string): string {
  return `${FRAME_DIRECTORY}/${videoId}`;
}

export function getFramePath(videoId: string, timeSec: number): string {
  return `${getFrameDirectory(videoId)}/${timeSec}.jpg`;
}

export async function findVideo(database: Queryable, videoId: string): Promise<Video | null> {
  return (await database.select().from(videos).where(eq(videos.id, videoId)).get()) ?? null;
}

/** Deletes all but the most recently opened videos, and every file that belongs to none. */
export async function pruneVideoCache({
  database,
  fileSystem,
}: VideoCacheDependencies): Promise<void> {
  const rows = await database
    .select({ id: videos.id })
    .from(videos)
    .orderBy(desc(videos.openedAt))
    .limit(CACHED_VIDEO_COUNT);
  const videoIds = rows.map(row => row.id);
  await database.delete(videos).where(notInArray(videos.id, videoIds));
  await deleteOrphanEntries(fileSystem, FRAME_DIRECTORY, videoIds);
}

/** A picker gives a new URI each time, and hashing a long video would take too long. */
async function computeFingerprint(
  { fileSystem, frameSampler }: VideoCacheDependencies,
  file: PickedFile,
  durationSec: number
): Promise<string> {
  const path = `${FRAME_DIRECTORY}/${createId()}.jpg`;
  await fileSystem.createDirectory(FRAME_DIRECTORY);
  await frameSampler.writeFrame(file.uri, 0, path);
  const frameHash = await fileSystem.computeSha256(path);
  await fileSystem.deletePath(path);
  return `${file.sizeBytes} ${durationSec} ${frameHash}`;
}

/** Returns the cache entry of `file`, which has frames already if the video was opened before. */
export async function openCachedVideo(
  dependencies: VideoCacheDependencies,
  file: PickedFile,
  modelId: string
): Promise<Video> {
  const { database, frameSampler } = dependencies;
  const durationSec = await frameSampler.readDurationSec(file.uri);
  const fingerprint = await computeFingerprint(dependencies, file, durationSec);

  const [cached] = await database
    .update(videos)
    .set({ openedAt: new Date() })
    .where(and(eq(videos.fingerprint, fingerprint), eq(videos.modelId, modelId)))
    .returning();
  if (cached) return cached;
  const [created] = await database
    .insert(videos)
    .values({ fingerprint, modelId, durationSec })
    .returning();
  await pruneVideoCache(dependencies);
  return created;
}
