export interface SpeechSegment {
  startSec: number;
  endSec: number;
  text: string;
}

export interface Recognition {
  /** An ISO 639 code, as Whisper names it. */
  language: string;
  segments: SpeechSegment[];
}

export interface RecognitionRequest {
  /** Mono, at 16 kHz. */
  samples: Int16Array;
  /** Null detects the language. */
  language: string | null;
  signal?: AbortSignal;
}

export interface SttSession {
  /** Rejects with code `aborted` when `signal` aborts. */
  recognizeSpeech(request: RecognitionRequest): Promise<Recognition>;
  release(): Promise<void>;
}

export interface Stt {
  loadModel(absolutePath: string): Promise<SttSession>;
}
