/** The rate of all audio that crosses these interfaces, which is the rate that Whisper needs. */
export const SAMPLE_RATE = 16_000;

export interface CaptureOptions {
  /** `conversation` lets the speaker play during the capture. */
  mode: 'recording' | 'conversation';
  /** Receives mono samples from -1 to 1. */
  onSamples(samples: Float32Array): void;
  /** A call or another app took the microphone. The capture must still be released. */
  onInterruption(): void;
}

export interface Capture {
  /** Whether the platform removes the speaker's output from the samples. */
  cancelsEcho: boolean;
  release(): Promise<void>;
}

export type CaptureResult =
  { status: 'started'; capture: Capture } | { status: 'denied' } | { status: 'unavailable' };

export interface Microphone {
  /** Never shows the permission prompt. */
  startCapture(options: CaptureOptions): Promise<CaptureResult>;
}

/** Decodes compressed audio. Paths are relative to the app's directory. */
export interface AudioDecoder {
  readDurationSec(path: string): Promise<number>;
  /** Returns the samples of each channel, and so holds the whole file in memory. */
  decodeChannels(path: string): Promise<Float32Array[]>;
}
