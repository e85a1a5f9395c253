import { requireTaskModel } from '../models';
import { createEmbedderRunner, type EmbedderDependencies } from './embedderEngine';
import { createPhotoFiles, type PhotoFiles } from './photos/photoFiles';
import {
  createPhotoIndexer,
  type PhotoIndexer,
  type PhotoIndexerDependencies,
} from './photos/photoIndexer';
import { embedQueryText, type SearchQuery } from './searchQuery';
import {
  createMomentFinder,
  type MomentFinder,
  type MomentFinderDependencies,
} from './videos/momentFinder';
import { deleteUnstoredFrames } from './videos/sampleFrames';
import { pruneVideoCache } from './videos/videoCache';

type MediaSearchDependencies = Omit<
  PhotoIndexerDependencies & MomentFinderDependencies,
  'runWithEmbedder'
> &
  EmbedderDependencies;

export interface MediaSearchService {
  photoIndexer: PhotoIndexer;
  momentFinder: MomentFinder;
  loadPhotoFile: PhotoFiles['loadPhotoFile'];
  /** The result serves `searchPhotos` and `findMoments`. */
  embedQuery(text: string, signal?: AbortSignal): Promise<SearchQuery>;
  reconcileState(): Promise<void>;
  stopWork(): Promise<void>;
}

export function createMediaSearchService(
  dependencies: MediaSearchDependencies
): MediaSearchService {
  const runWithEmbedder = createEmbedderRunner(dependencies);
  const photoIndexer = createPhotoIndexer({ ...dependencies, runWithEmbedder });
  const momentFinder = createMomentFinder({ ...dependencies, runWithEmbedder });
  const { loadPhotoFile, deletePhotoFiles } = createPhotoFiles(
    dependencies.fileSystem,
    dependencies.photoLibrary
  );
  return {
    photoIndexer,
    momentFinder,
    loadPhotoFile,
    async embedQuery(text, signal) {
      const model = await requireTaskModel(dependencies.database, 'photo_search');
      return runWithEmbedder(model, { signal }, session => embedQueryText(session, model.id, text));
    },
    async reconcileState() {
      await deletePhotoFiles();
      await pruneVideoCache(dependencies);
      await deleteUnstoredFrames(dependencies);
      photoIndexer.startWatching();
    },
    async stopWork() {
      await Promise.all([photoIndexer.stopWork(), momentFinder.closeVideo()]);
      await deletePhotoFiles();
    },
  };
}
