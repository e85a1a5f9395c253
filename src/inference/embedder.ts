export interface EmbedderLoadOptions {
  absolutePath: string;
  contextLength: number;
}

/** One loaded embedding model. The scheduler ensures that calls do not overlap. */
export interface EmbedderSession {
  /** Text beyond the model's context is ignored. */
  embedText(text: string): Promise<Float32Array>;
  release(): Promise<void>;
}

export interface Embedder {
  loadModel(options: EmbedderLoadOptions): Promise<EmbedderSession>;
}
