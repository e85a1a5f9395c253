import { setTimeout as waitMs } from 'node:timers/promises';
import { subscribeToAbort } from '../../src/common';
import type { Tts, UtteranceRequest, Voice } from '../../src/inference';

const SAMPLE_VOICES: Voice[] = [
  { id: 'ava', name: 'Ava', languageTag: 'en-US', isEnhanced: true },
  { id: 'daniel', name: 'Daniel', languageTag: 'en-GB', isEnhanced: false },
  { id: 'karen', name: 'Karen', languageTag: 'en-AU', isEnhanced: false },
  { id: 'anna', name: 'Anna', languageTag: 'de-DE', isEnhanced: false },
  { id: 'monica', name: 'Mónica', languageTag: 'es-ES', isEnhanced: false },
  { id: 'thomas', name: 'Thomas', languageTag: 'fr-FR', isEnhanced: true },
];

export interface FakeTtsOptions {
  voices?: Voice[];
  wordMs?: number;
  /** An utterance stalls after this many words, until it is aborted. */
  stallAfterWordCount?: number;
  onUtterance?(request: UtteranceRequest): void;
}

/** Makes no sound, and reports each word as if it were spoken. */
export function createFakeTts({
  voices = SAMPLE_VOICES,
  wordMs = 0,
  stallAfterWordCount,
  onUtterance,
}: FakeTtsOptions = {}): Tts {
  return {
    listVoices: async () => voices,
    async speakText(request) {
      const { text, signal, onWord } = request;
      onUtterance?.(request);
      for (const [wordIndex, word] of [...text.matchAll(/\S+/g)].entries()) {
        if (wordIndex === stallAfterWordCount)
          await new Promise<void>(resolve => subscribeToAbort(signal, resolve));
        if (signal?.aborted) return;
        onWord?.(word.index + word[0].length);
        await waitMs(wordMs);
      }
    },
  };
}
