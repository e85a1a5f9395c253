import type { RgbaImage } from '../native';

export interface RecognizerFile {
  absolutePath: string;
  /** The recognizer's classes, without the blank and the space. */
  characters: string[];
}

export interface OcrModelFiles {
  detectorPath: string;
  /** One per script. The first is tried first. */
  recognizers: RecognizerFile[];
}

export interface OcrOptions {
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

export interface OcrSession {
  /** Returns the text in reading order, with a blank line between blocks. */
  recognizeText(image: RgbaImage, options: OcrOptions): Promise<string>;
  release(): Promise<void>;
}
