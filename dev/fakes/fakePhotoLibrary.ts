import { AppError } from '../../src/common';
import {
  getAbsolutePath,
  PHOTO_SIZE_PIXELS,
  type FileSystem,
  type LibraryPhoto,
  type PhotoLibrary,
} from '../../src/native';
import { drawSampleScene, SCENE_NAMES, type SceneName } from './drawSampleScene';

const PAGE_SIZE = 20;
const NEWEST_PHOTO_MS = Date.UTC(2025, 5, 30, 12);
const DAY_MS = 24 * 60 * 60 * 1000;

export interface FakePhoto extends LibraryPhoto {
  scene: SceneName;
  seed: number;
  /** What is on the phone of a photo that is stored in the cloud. */
  localCopy?: 'none' | 'thumbnail';
}

/** One photo a day, newest first, cycling through the scenes. The ids do not name the scenes. */
export function createSamplePhotos(count: number): FakePhoto[] {
  return Array.from({ length: count }, (_value, index) => ({
    assetId: `asset-${index}`,
    takenAtMs: NEWEST_PHOTO_MS - index * DAY_MS,
    modifiedAtMs: NEWEST_PHOTO_MS,
    scene: SCENE_NAMES[(index + 1) % SCENE_NAMES.length],
    seed: index + Math.floor(index / SCENE_NAMES.length),
  }));
}

/** Follows changes to `photos`. With `selectedCount`, it lists that many until the user chooses more. */
export function createFakePhotoLibrary(
  fileSystem: FileSystem,
  photos: FakePhoto[] = createSamplePhotos(66),
  selectedCount: number = Infinity
): PhotoLibrary {
  let visibleCount = selectedCount;
  return {
    async listPhotos(cursor) {
      const visiblePhotos = photos.slice(0, visibleCount);
      const end = Number(cursor) + PAGE_SIZE;
      return {
        photos: visiblePhotos
          .slice(Number(cursor), end)
          .map(({ assetId, takenAtMs, modifiedAtMs }) => ({ assetId, takenAtMs, modifiedAtMs })),
        nextCursor: end < visiblePhotos.length ? String(end) : null,
      };
    },
    async writePhotoCopy(assetId, size, destinationPath) {
      const photo = photos.find(candidate => candidate.assetId === assetId);
      if (!photo || (photo.localCopy && photo.localCopy !== size))
        throw new AppError('image_unreadable', `No local image for ${assetId}`);
      const height = PHOTO_SIZE_PIXELS[size];
      await drawSampleScene(photo.scene, photo.seed, { width: height * 0.75, height })
        .jpeg({ quality: 92 })
        .toFile(getAbsolutePath(fileSystem, destinationPath));
    },
    async chooseMorePhotos() {
      visibleCount = Infinity;
    },
  };
}
