export * from './describeGgufModel';
export * from './readGgufHeader';
export * from './readSpecialTokens';
