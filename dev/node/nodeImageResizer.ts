import { join } from 'node:path';
import sharp from 'sharp';
import { AppError } from '../../src/common';
import type { ImageResizer } from '../../src/native';

export function createNodeImageResizer(rootDirectory: string): ImageResizer {
  return {
    async writeUprightCopy(sourceUri, destinationPath, { maxWidth, maxHeight, format }) {
      try {
        const { width, height } = await sharp(sourceUri)
          .autoOrient()
          .resize(maxWidth, maxHeight, { fit: 'inside', withoutEnlargement: true })
          .toFormat(format)
          .toFile(join(rootDirectory, destinationPath));
        return { width, height };
      } catch (cause) {
        throw new AppError('image_unreadable', `Cannot decode ${sourceUri}: ${cause}`, { cause });
      }
    },
  };
}
