import { AppError } from '../../src/common';
import { FRAME_SIZE_PIXELS, type FileSystem } from '../../src/native';
import type { Services } from '../../src/services';
import { chooseBrowserFiles } from './pickBrowserFiles';

function waitForEvent(video: HTMLVideoElement, name: 'loadeddata' | 'seeked'): Promise<unknown> {
  return new Promise((resolve, reject) => {
    video.addEventListener(name, resolve);
    video.addEventListener('error', () =>
      reject(new AppError('video_unsupported', String(video.error?.message)))
    );
  });
}

async function loadVideo(uri: string): Promise<HTMLVideoElement> {
  const video = Object.assign(document.createElement('video'), { src: uri, preload: 'auto' });
  await waitForEvent(video, 'loadeddata');
  if (video.videoWidth === 0 || !Number.isFinite(video.duration))
    throw new AppError('video_unsupported', `${uri} has no picture or no duration`);
  return video;
}

/** Picks and decodes real videos with the browser. */
export function createBrowserVideos(
  fileSystem: FileSystem
): Pick<Services, 'frameSampler' | 'videoPicker'> {
  return {
    videoPicker: {
      async pickVideo() {
        const [file] = await chooseBrowserFiles();
        return file
          ? { uri: URL.createObjectURL(file), name: file.name, sizeBytes: file.size }
          : null;
      },
      releaseVideo: async uri => URL.revokeObjectURL(uri),
    },
    frameSampler: {
      readDurationSec: async uri => (await loadVideo(uri)).duration,
      async writeFrame(uri, timeSec, destinationPath) {
        const video = await loadVideo(uri);
        video.currentTime = timeSec;
        await waitForEvent(video, 'seeked');
        const scale = FRAME_SIZE_PIXELS / Math.max(video.videoWidth, video.videoHeight);
        const canvas = new OffscreenCanvas(video.videoWidth * scale, video.videoHeight * scale);
        canvas.getContext('2d')!.drawImage(video, 0, 0, canvas.width, canvas.height);
        // Chromium limits the number of loaded players.
        video.src = '';
        const jpeg = await canvas.convertToBlob({ type: 'image/jpeg' });
        await fileSystem.writeBytes(destinationPath, new Uint8Array(await jpeg.arrayBuffer()));
      },
    },
  };
}
