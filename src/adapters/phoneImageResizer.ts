import NativeResizer from '@bam.tech/react-native-image-resizer';
import RNFS from 'react-native-fs';
import { AppError } from '../common';
import type { ImageResizer } from '../native';
import { convertPathToUri, resolvePath } from './phonePaths';

const JPEG_QUALITY = 90;

export function createPhoneImageResizer(): ImageResizer {
  return {
    async writeUprightCopy(sourceUri, destinationPath, { maxWidth, maxHeight, format }) {
      const uri = sourceUri.startsWith('/') ? convertPathToUri(sourceUri) : sourceUri;
      const { path, width, height } = await NativeResizer.createResizedImage(
        uri,
        maxWidth,
        maxHeight,
        format === 'png' ? 'PNG' : 'JPEG',
        JPEG_QUALITY,
        0,
        null,
        false,
        { mode: 'contain', onlyScaleDown: true }
      ).catch(cause => {
        throw new AppError('image_unreadable', `Cannot decode ${sourceUri}: ${cause}`, { cause });
      });
      await RNFS.moveFile(path, resolvePath(destinationPath));
      return { width, height };
    },
  };
}
