export * from './llamaBinding';
export * from './llamaLlm';
