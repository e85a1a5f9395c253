import type { ModelFilePaths } from './media';

/** Images and texts share one space of unit vectors. The scheduler ensures that calls do not overlap. */
export interface ImageEmbedderSession {
  /** Takes an upright image in the app's directory. Rejects with `image_unreadable` if it cannot be decoded. */
  embedImage(path: string): Promise<Float32Array>;
  /** Text beyond the model's context is ignored. */
  embedText(text: string): Promise<Float32Array>;
  release(): Promise<void>;
}

export interface ImageEmbedder {
  loadModel(model: ModelFilePaths): Promise<ImageEmbedderSession>;
}
