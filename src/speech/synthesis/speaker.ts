import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Voice } from '../../inference';
import { detectLanguage } from '../../translation';
import type { SpeechDependencies } from '../speechDependencies';
import { SpeechError } from '../speechErrors';
import { listSentences } from './listSentences';
import { getDeviceLanguageTag, selectVoice } from './selectVoice';

/** The fallback language is a better guess than detection from a word or two. */
const MIN_DETECTION_LENGTH = 24;

export interface ReadingRequest {
  /** Identifies the control that asked, so that it can show Stop. */
  key: string;
  markdown: string;
  /** Detected from the text when omitted. */
  language?: string;
  voice?: Voice;
}

export interface Speaker {
  activeKey: StoreApi<string | null>;
  /** Replaces any reading in progress, and resolves when this one ends or is stopped. */
  readAloud(request: ReadingRequest): Promise<void>;
  stopReading(): void;
  /** Finds a voice for the language of `text`, or for `fallbackLanguage` when that is unclear. */
  findVoice(text: string, fallbackLanguage?: string): Promise<Voice>;
}

export function createSpeaker({ settings, tts }: SpeechDependencies): Speaker {
  const activeKey = createStore<string | null>(() => null);
  let activeController: AbortController | undefined;

  async function findVoice(text: string, fallbackLanguage?: string): Promise<Voice> {
    const voices = await tts.listVoices();
    const { speechVoiceId } = settings.store.getState();
    const language =
      (text.length >= MIN_DETECTION_LENGTH ? await detectLanguage(text) : null) ??
      fallbackLanguage ??
      voices.find(voice => voice.id === speechVoiceId)?.languageTag ??
      getDeviceLanguageTag();
    const voice = selectVoice(voices, language, speechVoiceId);
    if (!voice)
      throw new SpeechError('voice_missing', `No offline voice has language "${language}"`);
    return voice;
  }

  async function speakSentences(
    { markdown, language, voice }: ReadingRequest,
    signal: AbortSignal
  ): Promise<void> {
    const sentences = listSentences(markdown, true);
    if (sentences.length === 0) throw new SpeechError('nothing_to_read', 'markdown has no prose');
    const { id: voiceId } =
      voice ?? (await findVoice(language ? '' : sentences.join(' '), language));
    for (const text of sentences) {
      if (!signal.aborted) await tts.speakText({ text, voiceId, signal });
    }
  }

  function stopReading(): void {
    activeController?.abort();
    activeKey.setState(null, true);
  }

  return {
    activeKey,
    findVoice,
    stopReading,
    async readAloud(request) {
      stopReading();
      const controller = new AbortController();
      activeController = controller;
      activeKey.setState(request.key, true);
      try {
        await speakSentences(request, controller.signal);
      } finally {
        if (activeController === controller) activeKey.setState(null, true);
      }
    },
  };
}
