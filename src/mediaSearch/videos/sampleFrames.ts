import { eq } from 'drizzle-orm';
import { assertNotAborted, getErrorCode } from '../../common';
import { videoFrames, videos } from '../../database/schema/mediaSearch';
import type { ImageEmbedderSession } from '../../inference';
import type { Model } from '../../models';
import type { EmbedderRunner } from '../embedderEngine';
import { convertVectorToBytes } from '../vectors';
import { listSampleTimesSec } from './sampleTimes';
import {
  findVideo,
  getFrameDirectory,
  getFramePath,
  type VideoCacheDependencies,
} from './videoCache';

/** A query waits for at most one batch. */
const BATCH_SIZE = 4;

export interface SamplingDependencies extends VideoCacheDependencies {
  runWithEmbedder: EmbedderRunner;
}

interface SamplingRequest {
  videoId: string;
  uri: string;
  model: Model;
  signal: AbortSignal;
}

type NewFrame = typeof videoFrames.$inferInsert;

/** Returns null when there is no frame at `timeSec`, as where the sound outlasts the picture. */
async function embedFrame(
  { fileSystem, frameSampler }: SamplingDependencies,
  session: ImageEmbedderSession,
  { videoId, uri }: SamplingRequest,
  timeSec: number
): Promise<NewFrame | null> {
  const path = getFramePath(videoId, timeSec);
  // A canceled batch may have left this file.
  await fileSystem.deletePath(path);
  try {
    await frameSampler.writeFrame(uri, timeSec, path);
  } catch (error) {
    if (getErrorCode(error) !== 'video_unsupported') throw error;
    // This throws if the whole video has become unreadable, which must not be cached as a gap.
    await frameSampler.readDurationSec(uri);
    return null;
  }
  return { videoId, timeSec, embedding: convertVectorToBytes(await session.embedImage(path)) };
}

/** Embeds the frames that are not cached yet. The video's `sampledCount` shows the progress. */
export async function sampleFrames(
  dependencies: SamplingDependencies,
  request: SamplingRequest
): Promise<void> {
  const { database, fileSystem, runWithEmbedder } = dependencies;
  const { videoId, model, signal } = request;
  const video = await findVideo(database, videoId);
  if (!video) return;
  await fileSystem.createDirectory(getFrameDirectory(videoId));

  const timesSec = listSampleTimesSec(video.durationSec);
  for (let start = video.sampledCount; start < timesSec.length; start += BATCH_SIZE) {
    const batch = timesSec.slice(start, start + BATCH_SIZE);
    const frames: NewFrame[] = [];
    await runWithEmbedder(model, { signal }, async (session, batchSignal) => {
      for (const timeSec of batch) {
        const frame = await embedFrame(dependencies, session, request, timeSec);
        assertNotAborted(batchSignal);
        if (frame) frames.push(frame);
      }
    });
    await database.transaction(async transaction => {
      if (frames.length > 0) await transaction.insert(videoFrames).values(frames);
      await transaction
        .update(videos)
        .set({ sampledCount: start + batch.length })
        .where(eq(videos.id, videoId));
    });
  }
}

/** Deletes the frames of each video's next batch, which an interruption leaves without rows. */
export async function deleteUnstoredFrames({
  database,
  fileSystem,
}: VideoCacheDependencies): Promise<void> {
  for (const { id, durationSec, sampledCount } of await database.select().from(videos)) {
    const batch = listSampleTimesSec(durationSec).slice(sampledCount, sampledCount + BATCH_SIZE);
    for (const timeSec of batch) await fileSystem.deletePath(getFramePath(id, timeSec));
  }
}
