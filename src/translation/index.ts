export * from './detectLanguage';
export * from './languages';
export * from './translateText';
