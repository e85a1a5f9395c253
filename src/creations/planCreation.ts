import { AppError, createId } from '../common';
import type { creations } from '../database/schema/creations';
import type { ImageSize } from '../native';
import { getCreationDirectory } from './creationFiles';
import type { CreationSettings } from './creationSettings';
import { getImageSize } from './imagePresets';
import { MAX_PHOTO_LENGTH } from './preparePhoto';

/** H.264 encodes blocks of this size, and some Android encoders accept only whole blocks. */
const MACROBLOCK_SIZE = 16;
const MIN_VIDEO_LENGTH = 128;

function requirePhoto(photo: ImageSize | undefined): ImageSize {
  if (photo && Math.max(photo.width, photo.height) <= MAX_PHOTO_LENGTH) return photo;
  throw new AppError('image_unreadable', `photo must be given, and within ${MAX_PHOTO_LENGTH} px`);
}

function getVideoSize({ width, height }: ImageSize): ImageSize {
  const scale = MAX_PHOTO_LENGTH / Math.max(width, height);
  function getLength(length: number): number {
    return Math.max(
      MIN_VIDEO_LENGTH,
      MACROBLOCK_SIZE * Math.round((length * scale) / MACROBLOCK_SIZE)
    );
  }
  return { width: getLength(width), height: getLength(height) };
}

/** Returns the row of a new job, with the paths and the size that its result will have. */
export function planCreation(
  settings: CreationSettings,
  photo?: ImageSize
): typeof creations.$inferInsert & { id: string } {
  const id = createId();
  const directory = getCreationDirectory(id);
  const row = {
    id,
    type: settings.type,
    params: settings,
    status: 'queued',
    outputPath: `${directory}/output.png`,
  } as const;
  const sourcePath = `${directory}/source.png`;
  const thumbnailPath = `${directory}/thumbnail.jpg`;

  switch (settings.type) {
    case 'image':
      return { ...row, ...getImageSize(settings), thumbnailPath, prompt: settings.prompt };
    case 'upscale': {
      const { width, height } = requirePhoto(photo);
      // A PNG thumbnail keeps the transparency.
      return {
        ...row,
        sourcePath,
        thumbnailPath: `${directory}/thumbnail.png`,
        width: width * settings.factor,
        height: height * settings.factor,
      };
    }
    case 'video':
      return {
        ...row,
        ...getVideoSize(requirePhoto(photo)),
        sourcePath,
        thumbnailPath,
        outputPath: `${directory}/output.mp4`,
        durationSec: settings.durationSec,
      };
    case 'music':
      return {
        ...row,
        outputPath: `${directory}/output.wav`,
        prompt: settings.prompt,
        durationSec: settings.durationSec,
      };
  }
}
