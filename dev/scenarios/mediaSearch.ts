import { setTimeout as waitMs } from 'node:timers/promises';
import { AppError } from '../../src/common';
import type { Model } from '../../src/models';
import type { PhotoSize } from '../../src/native';
import type { Runtime } from '../../src/runtime';
import { buildSampleClipFiles } from '../fakes/fakeImageEmbedder';
import { createFakePhotoLibrary, createSamplePhotos } from '../fakes/fakePhotoLibrary';
import { importModelBytes } from '../node/importModelBytes';
import { importSampleChatModel } from './common';
import type { Scenario } from './scenario';

const SLOW_IMAGE_DELAY_MS = 150;

export function importSampleClipModel(runtime: Runtime): Promise<Model> {
  const { 'model.safetensors': weights, ...files } = buildSampleClipFiles();
  return importModelBytes(runtime, { 'Sample photo search.safetensors': weights, ...files });
}

export const ready: Scenario = {
  async seedData(runtime) {
    await importSampleChatModel(runtime);
    await importSampleClipModel(runtime);
  },
};

export const denied: Scenario = { ...ready, phoneState: { permissionAnswer: 'denied' } };

export const limited: Scenario = {
  ...ready,
  phoneState: { permissionAnswer: 'limited' },
  overrideServices: ({ fileSystem }) => ({
    photoLibrary: createFakePhotoLibrary(fileSystem, createSamplePhotos(12), 5),
  }),
};

export const noPhotos: Scenario = {
  ...ready,
  overrideServices: ({ fileSystem }) => ({ photoLibrary: createFakePhotoLibrary(fileSystem, []) }),
};

/** Only the thumbnails are on the phone, and for three photos not even those. */
export const cloudPhotos: Scenario = {
  ...ready,
  overrideServices: ({ fileSystem }) => ({
    photoLibrary: createFakePhotoLibrary(
      fileSystem,
      createSamplePhotos(12).map((photo, index) => ({
        ...photo,
        localCopy: index < 3 ? 'none' : 'thumbnail',
      }))
    ),
  }),
};

export const slowModel: Scenario = {
  ...ready,
  overrideServices: ({ fileSystem, imageEmbedder }) => ({
    photoLibrary: createFakePhotoLibrary(fileSystem, createSamplePhotos(240)),
    imageEmbedder: {
      async loadModel(model) {
        const session = await imageEmbedder.loadModel(model);
        return {
          ...session,
          embedImage: path => waitMs(SLOW_IMAGE_DELAY_MS, path).then(session.embedImage),
        };
      },
    },
  }),
};

export const failingModel: Scenario = {
  ...ready,
  overrideServices: () => ({
    imageEmbedder: {
      loadModel: () => Promise.reject(new AppError('model_load_failed', 'createSession failed')),
    },
  }),
};

/** The photos are indexed, and then leave the phone before any is shown. */
export const offloadedPhotos: Scenario = {
  ...ready,
  overrideServices({ fileSystem }) {
    const library = createFakePhotoLibrary(fileSystem, createSamplePhotos(3));
    const indexedIds = new Set<string>();
    async function writePhotoCopy(assetId: string, size: PhotoSize, path: string): Promise<void> {
      if (indexedIds.has(assetId))
        throw new AppError('image_unreadable', `Asset ${assetId} has no local copy`);
      indexedIds.add(assetId);
      await library.writePhotoCopy(assetId, size, path);
    }
    return { photoLibrary: { ...library, writePhotoCopy } };
  },
};
