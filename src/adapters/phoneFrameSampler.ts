import { createThumbnail, type Thumbnail } from 'react-native-create-thumbnail';
import RNFS from 'react-native-fs';
import { AppError } from '../common';
import { FRAME_SIZE_PIXELS, type FrameSampler } from '../native';
import { convertUriToPath, resolvePath } from './phonePaths';

declare module 'react-native-create-thumbnail' {
  interface Thumbnail {
    /** The duration of the video. The patch adds it. */
    durationMs: number;
  }
}

async function extractFrame(uri: string, timeSec: number): Promise<Thumbnail> {
  const frame = await createThumbnail({
    url: convertUriToPath(uri),
    timeStamp: Math.round(timeSec * 1000),
    maxWidth: FRAME_SIZE_PIXELS,
    maxHeight: FRAME_SIZE_PIXELS,
  }).catch(cause => {
    throw new AppError('video_unsupported', `No frame at timeSec ${timeSec}: ${cause}`, { cause });
  });
  return { ...frame, path: convertUriToPath(frame.path) };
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
