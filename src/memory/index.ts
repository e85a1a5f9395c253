export { forgetMessage, insertChunks, listCitedChunks, listDocumentChunks, listRecalledChunks, saveReplyChunks, type Chunk } from './chunkQueries';
export * from './findPassages';
export * from './memoryService';
export * from './recallMessages';
export { createAllWordsQuery, listWords } from './searchTerms';
export * from './splitText';
export { mergeRankings } from './searchChunks';
