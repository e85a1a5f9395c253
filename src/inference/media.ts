// The engines behind Create. All paths are relative to the app's directory.

import type { ImageSize } from '../native';

/** The path of each of a model's files, by the role that its format gives it. */
export type ModelFilePaths = Record<string, string>;

export interface MediaProgress {
  stage: 'loading' | 'sampling' | 'decoding' | 'upscaling' | 'depth' | 'rendering' | 'saving';
  /** Of the whole job, from 0 to 1. */
  fraction: number;
  /** The step, tile or frame that is being worked on, counted from 1. */
  step?: { number: number; count: number };
  previewPath?: string;
}

export interface MediaTask {
  outputPath: string;
  /** Exists, and is deleted after the task. */
  temporaryDirectory: string;
  signal: AbortSignal;
  onProgress(progress: MediaProgress): void;
}

/** `width` and `height` are multiples of 64. */
export interface ImageRequest extends ImageSize {
  prompt: string;
  /** Text other than '' turns guidance on, which doubles the time of each step. */
  negativePrompt: string;
  stepCount: number;
  seed: number;
}

export interface Diffusion {
  /** Writes a PNG. */
  generateImage(model: ModelFilePaths, request: ImageRequest, task: MediaTask): Promise<void>;
}

export interface UpscaleRequest {
  sourcePath: string;
  factor: 2 | 4;
}

export interface Upscaler {
  /** Writes a PNG. A null `model` selects the bundled one. */
  upscaleImage(
    model: ModelFilePaths | null,
    request: UpscaleRequest,
    task: MediaTask
  ): Promise<void>;
}

export const CAMERA_MOVES = [
  'zoom_in',
  'zoom_out',
  'pan_left',
  'pan_right',
  'rise',
  'orbit',
] as const;
export type CameraMove = (typeof CAMERA_MOVES)[number];

/** `width` and `height` are those of the video, and are even. */
export interface VideoRequest extends ImageSize {
  sourcePath: string;
  durationSec: number;
  move: CameraMove;
}

export interface CameraMotion {
  /** Writes an MP4. */
  renderVideo(model: ModelFilePaths, request: VideoRequest, task: MediaTask): Promise<void>;
}

export interface MusicRequest {
  prompt: string;
  mode: 'track' | 'effect';
  durationSec: number;
  seed: number;
}

export interface MusicGenerator {
  /** Writes a WAV. */
  generateAudio(model: ModelFilePaths, request: MusicRequest, task: MediaTask): Promise<void>;
}

export interface MediaEngines {
  diffusion: Diffusion;
  upscaler: Upscaler;
  cameraMotion: CameraMotion;
  musicGenerator: MusicGenerator;
}
