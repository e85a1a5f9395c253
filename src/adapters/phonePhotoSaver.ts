import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import type { PhotoSaver } from '../native';
import { getFileUri } from './phonePaths';

export function createPhonePhotoSaver(): PhotoSaver {
  return {
    async saveToPhotos(path, type) {
      await CameraRoll.saveAsset(getFileUri(path), { type });
    },
  };
}
