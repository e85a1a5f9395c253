import NativeResizer from '@bam.tech/react-native-image-resizer';
import RNFS from 'react-native-fs';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { AppError } from '../common';
import type { ImagePicker, ImageResizer } from '../native';
import { resolvePath } from './phoneFileSystem';

const JPEG_QUALITY = 90;

export function createPhoneImagePicker(): ImagePicker {
  return {
    async pickImage(source) {
      const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
      const { assets, errorCode, errorMessage } = await launchPicker({ mediaType: 'photo' });
      if (errorCode) throw new Error(`The image picker failed with ${errorCode}: ${errorMessage}`);
      const asset = assets?.[0];
      return asset?.uri
        ? { uri: asset.uri, name: asset.fileName ?? 'Photo', sizeBytes: asset.fileSize ?? null }
        : null;
    },
  };
}

export function createPhoneImageResizer(): ImageResizer {
  return {
    async writeUprightCopy(sourceUri, destinationPath, { maxWidth, maxHeight, format }) {
      const uri = sourceUri.startsWith('/') ? `file://${sourceUri}` : sourceUri;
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
