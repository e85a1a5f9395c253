export interface Voice {
  id: string;
  name: string;
  /** A BCP 47 tag, such as en-US. */
  languageTag: string;
  isEnhanced: boolean;
}

export interface UtteranceRequest {
  text: string;
  voiceId: string;
  signal?: AbortSignal;
  /** Called as each word starts, with the index in `text` at which that word ends. */
  onWord?(endIndex: number): void;
}

export interface Tts {
  /** Lists only the installed voices that work without a network. */
  listVoices(): Promise<Voice[]>;
  /** Resolves when the utterance ends, or when `signal` has stopped it. */
  speakText(request: UtteranceRequest): Promise<void>;
}
