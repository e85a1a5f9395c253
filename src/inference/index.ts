export * from './llm';
export * from './embedder';
