import type { ImageEmbedder } from '../../imageEmbedder';
import type { ClipDependencies } from './loadClipModel';

/** The pipeline loads on first use. */
export function createClipEmbedder(dependencies: ClipDependencies): ImageEmbedder {
  return {
    loadModel: async model => (await import('./loadClipModel')).loadClipModel(dependencies, model),
  };
}
