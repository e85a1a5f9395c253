export {
  insertChunks,
  listDocumentChunks,
  listRecalledChunks,
  saveReplyChunks,
  setMessageForgotten,
  type Chunk,
  type RecalledChunk,
} from './chunkQueries';
export * from './findPassages';
export * from './matchChunks';
export * from './memoryService';
export * from './recallMessages';
export { createAllWordsQuery, listWords } from './searchTerms';
export { mergeRankings } from './searchChunks';
