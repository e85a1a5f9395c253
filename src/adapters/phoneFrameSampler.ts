import { Platform } from 'react-native';
import { createThumbnail, type Thumbnail } from 'react-native-create-thumbnail';
import RNFS from 'react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';
import { AppError } from '../common';
import { FRAME_SIZE_PIXELS, type FrameSampler, type PickedFile, type VideoPicker } from '../native';
import { createPhoneFilePicker } from './phoneFilePicker';
import { resolvePath } from './phoneFileSystem';

declare module 'react-native-create-thumbnail' {
  interface Thumbnail {
    /** The duration of the video. The patch adds it. */
    durationMs: number;
  }
}

function convertFileUriToPath(uri: string): string {
  return uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri;
}

async function pickFromPhotos(): Promise<PickedFile | null> {
  // Any other representation mode can transcode the whole video first.
  const { assets, errorCode, errorMessage } = await launchImageLibrary({
    mediaType: 'video',
    assetRepresentationMode: 'current',
  });
  if (errorCode) throw new Error(`The video picker failed with ${errorCode}: ${errorMessage}`);
  const asset = assets?.[0];
  return asset?.uri
    ? { uri: asset.uri, name: asset.fileName ?? 'Video', sizeBytes: asset.fileSize ?? null }
    : null;
}

/** On Android the image picker copies a video twice, whereas the document picker opens it in place. */
async function pickFromDocuments(): Promise<PickedFile | null> {
  const [file] = await createPhoneFilePicker().pickFiles({
    contentType: 'video',
    allowsMultiple: false,
  });
  return file ?? null;
}

export function createPhoneVideoPicker(): VideoPicker {
  if (Platform.OS === 'android')
    return { pickVideo: pickFromDocuments, releaseVideo: async () => undefined };
  return {
    pickVideo: pickFromPhotos,
    async releaseVideo(uri) {
      const path = convertFileUriToPath(uri);
      if (await RNFS.exists(path)) await RNFS.unlink(path);
    },
  };
}

async function extractFrame(uri: string, timeSec: number): Promise<Thumbnail> {
  const frame = await createThumbnail({
    url: convertFileUriToPath(uri),
    timeStamp: Math.round(timeSec * 1000),
    maxWidth: FRAME_SIZE_PIXELS,
    maxHeight: FRAME_SIZE_PIXELS,
  }).catch(cause => {
    throw new AppError('video_unsupported', `No frame at timeSec ${timeSec}: ${cause}`, { cause });
  });
  return { ...frame, path: convertFileUriToPath(frame.path) };
}

export function createPhoneFrameSampler(): FrameSampler {
  return {
    async readDurationSec(uri) {
      const { path, durationMs } = await extractFrame(uri, 0);
      await RNFS.unlink(path);
      return durationMs / 1000;
    },
    async writeFrame(uri, timeSec, destinationPath) {
      const { path } = await extractFrame(uri, timeSec);
      await RNFS.moveFile(path, resolvePath(destinationPath));
    },
  };
}
