export * from './llamaBinding';
export * from './llamaLlm';
export * from './llamaEmbedder';
