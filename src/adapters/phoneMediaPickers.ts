import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type { FilePicker, ImagePicker, PickedFile, VideoPicker } from '../native';
import { deleteIfExists } from './phoneFileSystem';
import { convertUriToPath } from './phonePaths';

function getPickedFile(
  { assets, errorCode, errorMessage }: ImagePickerResponse,
  defaultName: string
): PickedFile | null {
  if (errorCode) throw new Error(`The media picker failed with ${errorCode}: ${errorMessage}`);
  const asset = assets?.[0];
  return asset?.uri
    ? { uri: asset.uri, name: asset.fileName ?? defaultName, sizeBytes: asset.fileSize ?? null }
    : null;
}

export function createPhoneImagePicker(): ImagePicker {
  return {
    async pickImage(source) {
      const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
      return getPickedFile(await launchPicker({ mediaType: 'photo' }), 'Photo');
    },
  };
}

export function createPhoneVideoPicker(filePicker: FilePicker): VideoPicker {
  // On Android the image picker copies a video twice, whereas the file picker opens it in place.
  if (Platform.OS === 'android') {
    return {
      async pickVideo() {
        const [file] = await filePicker.pickFiles({ contentType: 'video', allowsMultiple: false });
        return file ?? null;
      },
      releaseVideo: async () => undefined,
    };
  }
  return {
    async pickVideo() {
      // Any other representation mode can transcode the whole video first.
      const response = await launchImageLibrary({
        mediaType: 'video',
        assetRepresentationMode: 'current',
      });
      return getPickedFile(response, 'Video');
    },
    releaseVideo: uri => deleteIfExists(convertUriToPath(uri)),
  };
}
