import { createId } from '../common';
import type { FileSystem, ImageResizer, ImageSize } from '../native';
import { CREATIONS_DIRECTORY } from './creationFiles';

export const MAX_PHOTO_LENGTH = 1024;
/** No creation has this name, so the directory is deleted as an orphan at launch. */
const PICKED_DIRECTORY = `${CREATIONS_DIRECTORY}/picked`;
/** Platforms round a reduced size differently, so the limit can come out one pixel short. */
const ROUNDING_MARGIN = 1;

/** An upright PNG within `MAX_PHOTO_LENGTH`. */
export interface Photo extends ImageSize {
  path: string;
  isReduced: boolean;
}

export async function preparePhoto(
  { fileSystem, imageResizer }: { fileSystem: FileSystem; imageResizer: ImageResizer },
  sourceUri: string
): Promise<Photo> {
  function writeCopy(path: string, maxLength: number, format: 'png' | 'jpeg'): Promise<ImageSize> {
    return imageResizer.writeUprightCopy(sourceUri, path, {
      maxWidth: maxLength,
      maxHeight: maxLength,
      format,
    });
  }

  await fileSystem.createDirectory(PICKED_DIRECTORY);
  const path = `${PICKED_DIRECTORY}/${createId()}.png`;
  const size = await writeCopy(path, MAX_PHOTO_LENGTH, 'png');
  if (Math.max(size.width, size.height) < MAX_PHOTO_LENGTH - ROUNDING_MARGIN)
    return { ...size, path, isReduced: false };

  // The resizer does not report the original size, but a higher limit shows whether it was larger.
  const probePath = `${path}.jpg`;
  const probe = await writeCopy(probePath, MAX_PHOTO_LENGTH + 16, 'jpeg');
  await fileSystem.deletePath(probePath);
  return { ...size, path, isReduced: Math.max(probe.width, probe.height) > MAX_PHOTO_LENGTH };
}
