import { setTimeout as waitMs } from 'node:timers/promises';
import { open } from 'node:fs/promises';
import { assertNotAborted, subscribeToAbort } from '../../src/common';
import type { Recognition, RecognitionRequest, Stt } from '../../src/inference';
import { SAMPLE_RATE } from '../../src/native';
import { buildScriptedWhisperModel } from '../../test/models/scriptedWhisperModel';
import { SAMPLE_MARKER } from './sampleMarker';

/** Inside the mel filter bank, whose values a scripted model ignores. */
const SAMPLE_MARKER_OFFSET = 56;
const STEPS_PER_CHUNK = 20;
const SAMPLE_SENTENCES = [
  'What can I cook with eggs, rice and half an onion?',
  'I have about twenty minutes, and one pan.',
  'There is some soy sauce in the cupboard too.',
];

export interface FakeSttOptions {
  sampleDelayMs?: number;
  onSampleResponse?(): void;
  onRequest?(request: RecognitionRequest): void;
  sentences?: string[];
  /** Recognition stalls after this many chunks, until it is aborted. */
  stallAfterChunkCount?: number;
}

/** Answers each chunk with the next canned sentence. */
export function createFakeStt({
  sampleDelayMs = 0,
  onSampleResponse,
  onRequest,
  sentences = SAMPLE_SENTENCES,
  stallAfterChunkCount,
}: FakeSttOptions = {}): Stt {
  let chunkCount = 0;

  async function recognizeSpeech(request: RecognitionRequest): Promise<Recognition> {
    const { samples, language, signal } = request;
    onRequest?.(request);
    onSampleResponse?.();
    if (chunkCount === stallAfterChunkCount)
      await new Promise<void>(resolve => subscribeToAbort(signal, resolve));
    await waitMs(sampleDelayMs * STEPS_PER_CHUNK);
    assertNotAborted(signal);
    const text = sentences[chunkCount++ % sentences.length];
    return {
      language: language ?? 'en',
      segments: [{ startSec: 0, endSec: samples.length / SAMPLE_RATE, text }],
    };
  }

  return { loadModel: async () => ({ recognizeSpeech, release: async () => undefined }) };
}

/** A valid Whisper file, marked so that the fake answers for it. */
export function buildSampleSpeechModel(): Buffer {
  const bytes = buildScriptedWhisperModel();
  bytes.write(SAMPLE_MARKER, SAMPLE_MARKER_OFFSET);
  return bytes;
}

/** The fake answers for sample models, and the real engine for every other file. */
export function routeSampleSpeechModels(fakeStt: Stt, realStt: Stt): Stt {
  return {
    async loadModel(absolutePath) {
      const marker = Buffer.alloc(SAMPLE_MARKER.length);
      const file = await open(absolutePath);
      await file.read(marker, 0, marker.length, SAMPLE_MARKER_OFFSET).finally(() => file.close());
      return (marker.toString() === SAMPLE_MARKER ? fakeStt : realStt).loadModel(absolutePath);
    },
  };
}
