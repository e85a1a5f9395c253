import { SAMPLE_RATE } from '../../native';
import { joinSamples } from '../audio/samples';

export const FRAME_LENGTH = 512;
const FRAMES_PER_SECOND = SAMPLE_RATE / FRAME_LENGTH;
/** Silero's thresholds. The gap between them keeps a fading word from ending the speech. */
const START_PROBABILITY = 0.5;
const END_PROBABILITY = 0.35;
/** Shorter sounds are clicks and coughs. */
const MIN_SPEECH_FRAME_COUNT = 6;
/** Kept on both sides, because the detector misses soft consonants. */
const PADDING_FRAME_COUNT = 10;

export interface SegmenterOptions {
  /** A silence of this length ends a chunk. */
  pauseSec: number;
  /** A chunk that reaches this length is cut where speech is least likely. */
  maxChunkSec: number;
}

export interface SpeechChunk {
  startSec: number;
  samples: Float32Array;
}

export interface SpeechSegmenter {
  /** Returns the chunk that `samples`, one frame, completes. */
  addFrame(samples: Float32Array, speechProbability: number): SpeechChunk | null;
  /** Returns the unfinished chunk, and forgets it. */
  takeChunk(): SpeechChunk | null;
  hasSpeech(): boolean;
}

interface Frame {
  samples: Float32Array;
  probability: number;
}

function countSpeechFrames(frames: Frame[]): number {
  return frames.filter(({ probability }) => probability >= START_PROBABILITY).length;
}

export function createSpeechSegmenter({
  pauseSec,
  maxChunkSec,
}: SegmenterOptions): SpeechSegmenter {
  const frames: Frame[] = [];
  let firstFrameIndex = 0;
  let speechFrameCount = 0;
  let silentFrameCount = 0;

  function removeFrames(count: number): Frame[] {
    const removed = frames.splice(0, count);
    firstFrameIndex += removed.length;
    speechFrameCount -= countSpeechFrames(removed);
    return removed;
  }

  function cutChunk(frameCount: number): SpeechChunk | null {
    const startSec = firstFrameIndex / FRAMES_PER_SECOND;
    const removed = removeFrames(frameCount);
    if (countSpeechFrames(removed) < MIN_SPEECH_FRAME_COUNT) return null;
    return { startSec, samples: joinSamples(removed.map(frame => frame.samples)) };
  }

  function takeChunk(): SpeechChunk | null {
    return cutChunk(frames.length - Math.max(0, silentFrameCount - PADDING_FRAME_COUNT));
  }

  function findCutIndex(): number {
    let cutIndex = frames.length - 1;
    for (let index = cutIndex; index > frames.length / 2; index--) {
      if (frames[index].probability < frames[cutIndex].probability) cutIndex = index;
    }
    return cutIndex;
  }

  return {
    takeChunk,
    hasSpeech: () => speechFrameCount >= MIN_SPEECH_FRAME_COUNT,
    addFrame(samples, probability) {
      frames.push({ samples, probability });
      if (probability >= START_PROBABILITY) {
        speechFrameCount++;
        silentFrameCount = 0;
      } else if (probability < END_PROBABILITY || silentFrameCount > 0) {
        silentFrameCount++;
      }

      if (speechFrameCount === 0) removeFrames(Math.max(0, frames.length - PADDING_FRAME_COUNT));
      else if (silentFrameCount >= pauseSec * FRAMES_PER_SECOND) return takeChunk();
      else if (frames.length >= maxChunkSec * FRAMES_PER_SECOND) return cutChunk(findCutIndex());
      return null;
    },
  };
}
