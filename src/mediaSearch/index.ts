export * from './clipFormat';
export * from './mediaSearchErrors';
export * from './mediaSearchService';
export {
  countPhotos,
  findPhoto,
  findPhotoIndex,
  listNewestPhotos,
  type Photo,
  type PhotoCounts,
} from './photos/photoQueries';
export { searchPhotos, searchSimilarPhotos, type PhotoMatch } from './photos/photoVectors';
export { MAX_QUERY_LENGTH, type SearchQuery } from './searchQuery';
export * from './videos/findMoments';
export * from './videos/sampleTimes';
export { findVideo, type Video } from './videos/videoCache';
