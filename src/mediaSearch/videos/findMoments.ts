import { desc, eq } from 'drizzle-orm';
import type { Queryable } from '../../database';
import { videoFrames } from '../../database/schema/mediaSearch';
import { selectIsGoodMatch, type SearchQuery } from '../searchQuery';
import { selectSimilarity } from '../vectors';
import { getSampleIntervalSec } from './sampleTimes';
import { getFramePath, type Video } from './videoCache';

/** All frames of one scene resemble the query somewhat, so only those near the best one count. */
const MAX_SIMILARITY_DROP = 0.04;
/** One frame that does not match, such as a blurred one, does not split a moment. */
const MAX_GAP_INTERVALS = 2;
const MAX_MOMENT_COUNT = 20;
const CLOSEST_FRAME_COUNT = 5;

export interface Moment {
  startSec: number;
  endSec: number;
  /** The frame that matches best, and its similarity. */
  framePath: string;
  similarity: number;
}

export interface MomentResults {
  /** Best first. Without a good match, these are the closest frames. */
  moments: Moment[];
  hasGoodMatch: boolean;
}

interface ScoredFrame {
  timeSec: number;
  similarity: number;
}

function mergeFrames(video: Video, frames: ScoredFrame[]): Moment[] {
  const maxGapSec = MAX_GAP_INTERVALS * getSampleIntervalSec(video.durationSec);
  const moments: Moment[] = [];
  for (const { timeSec, similarity } of [...frames].sort(
    (left, right) => left.timeSec - right.timeSec
  )) {
    const frame = { similarity, framePath: getFramePath(video.id, timeSec) };
    const previous = moments.at(-1);
    if (previous && timeSec - previous.endSec <= maxGapSec) {
      previous.endSec = timeSec;
      if (similarity > previous.similarity) Object.assign(previous, frame);
    } else {
      moments.push({ ...frame, startSec: timeSec, endSec: timeSec });
    }
  }
  return moments.sort((left, right) => right.similarity - left.similarity);
}

export async function findMoments(
  database: Queryable,
  video: Video,
  query: SearchQuery
): Promise<MomentResults> {
  if (video.modelId !== query.modelId) return { moments: [], hasGoodMatch: false };
  const similarity = selectSimilarity(videoFrames.embedding, query.embedding);
  const frames = await database
    .select({
      timeSec: videoFrames.timeSec,
      similarity,
      isGoodMatch: selectIsGoodMatch(videoFrames.embedding, query),
    })
    .from(videoFrames)
    .where(eq(videoFrames.videoId, video.id))
    .orderBy(desc(similarity));

  const matches = frames.filter(frame => frame.isGoodMatch);
  const hasGoodMatch = matches.length > 0;
  const selected = hasGoodMatch
    ? matches.filter(frame => matches[0].similarity - frame.similarity <= MAX_SIMILARITY_DROP)
    : frames.slice(0, CLOSEST_FRAME_COUNT);
  return { moments: mergeFrames(video, selected).slice(0, MAX_MOMENT_COUNT), hasGoodMatch };
}
