import { AppError, assertNotAborted, subscribeToAbort } from '../../common';
import { SAMPLE_RATE } from '../../native';
import type { Recognition, RecognitionRequest, Stt } from '../stt';

interface WhisperResult {
  language?: string;
  segments: { text: string; t0: number; t1: number }[];
}

/** The part of the API that whisper.rn and whisper.node share. */
export interface WhisperContext {
  /** `pcm` holds 16-bit samples. */
  transcribeData(
    pcm: ArrayBuffer,
    options: { language: string }
  ): { promise: Promise<WhisperResult>; stop(): Promise<void> };
  release(): Promise<void>;
}

export interface WhisperBinding {
  /** The unit of `t0` and `t1`, which differs between the two libraries. */
  ticksPerSecond: number;
  openContext(absolutePath: string): Promise<WhisperContext>;
}

/** whisper.cpp returns nothing for very short input, such as one word. */
const MIN_SAMPLE_COUNT = 1.2 * SAMPLE_RATE;
/** Whisper describes sounds in segments such as [BLANK_AUDIO], (wind) and ♪. */
const NON_SPEECH_PATTERN = /^(\[[^\]]*\]|\([^)]*\)|\*[^*]*\*|[^\p{L}\p{N}]*)$/u;

async function recognizeSpeech(
  context: WhisperContext,
  ticksPerSecond: number,
  { samples, language, signal }: RecognitionRequest
): Promise<Recognition> {
  assertNotAborted(signal);
  const padded = new Int16Array(Math.max(samples.length, MIN_SAMPLE_COUNT));
  padded.set(samples);
  const task = context.transcribeData(padded.buffer, { language: language ?? 'auto' });
  const unsubscribe = subscribeToAbort(signal, () => task.stop().catch(() => undefined));
  const result = await task.promise.finally(unsubscribe).catch(error => {
    assertNotAborted(signal);
    throw new AppError('recognition_failed', `transcribeData failed: ${error}`);
  });
  assertNotAborted(signal);

  const durationSec = samples.length / SAMPLE_RATE;
  return {
    language: language ?? result.language ?? 'en',
    segments: result.segments
      .map(({ text, t0, t1 }) => ({
        startSec: Math.min(t0 / ticksPerSecond, durationSec),
        endSec: Math.min(t1 / ticksPerSecond, durationSec),
        text: text.trim(),
      }))
      .filter(({ text }) => !NON_SPEECH_PATTERN.test(text)),
  };
}

export function createWhisperStt(binding: WhisperBinding): Stt {
  return {
    async loadModel(absolutePath) {
      const context = await binding.openContext(absolutePath).catch(error => {
        throw new AppError('model_load_failed', `openContext failed: ${error}`);
      });
      return {
        recognizeSpeech: request => recognizeSpeech(context, binding.ticksPerSecond, request),
        release: () => context.release(),
      };
    },
  };
}
