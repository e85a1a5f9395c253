import { Mutex } from 'async-mutex';
import { assertNotAborted } from '../../common';
import type { FileSystem, PhotoLibrary, PhotoSize } from '../../native';
import type { Photo } from './photoQueries';

export const PHOTO_CACHE_DIRECTORY = 'photoCache';

/** Screens show copies, because an image view would download a cloud photo from its library URI. */
export interface PhotoFiles {
  /** Returns the path of a copy that lasts until the next launch. */
  loadPhotoFile(photo: Photo, size: PhotoSize, signal?: AbortSignal): Promise<string>;
  deletePhotoFiles(): Promise<void>;
}

export function createPhotoFiles(fileSystem: FileSystem, photoLibrary: PhotoLibrary): PhotoFiles {
  const mutex = new Mutex();

  async function writePhotoFile(
    photo: Photo,
    size: PhotoSize,
    signal?: AbortSignal
  ): Promise<string> {
    assertNotAborted(signal);
    const path = `${PHOTO_CACHE_DIRECTORY}/${photo.id}-${photo.modifiedAt.getTime()}-${size}.jpg`;
    if ((await fileSystem.getFileSize(path)) !== null) return path;
    await fileSystem.createDirectory(PHOTO_CACHE_DIRECTORY);
    try {
      await photoLibrary.writePhotoCopy(photo.assetId, size, path);
    } catch (error) {
      await fileSystem.deletePath(path);
      throw error;
    }
    return path;
  }

  return {
    // An opened photo goes ahead of the thumbnails that are waiting.
    loadPhotoFile: (photo, size, signal) =>
      mutex.runExclusive(() => writePhotoFile(photo, size, signal), size === 'full' ? 1 : 0),
    deletePhotoFiles: () => mutex.runExclusive(() => fileSystem.deletePath(PHOTO_CACHE_DIRECTORY)),
  };
}
