export * from './llm';
export * from './embedder';
export * from './imageEmbedder';
export * from './media';
export type { OnnxBinding } from './onnx/onnxBinding';
export * from './textRecognizer';
export * from './stt';
export * from './tts';
