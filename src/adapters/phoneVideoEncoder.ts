import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import NativeVideoEncoder from '../../specs/NativeVideoEncoder';
import { AppError } from '../common';
import { createOnnxMediaEngines } from '../inference/onnx/mediaEngines';
import type { PhotoSaver, VideoEncoder } from '../native';
import type { MediaServices } from '../services';
import { createPhoneBundledModels } from './phoneBundledModels';
import { createPhoneFileSystem, resolvePath } from './phoneFileSystem';
import { createPhoneImageCodec } from './phoneImageCodec';
import { createPhoneOnnxBinding } from './phoneOnnxBinding';
import { PhonePlayerView } from './PhonePlayerView';

function createPhoneVideoEncoder(): VideoEncoder {
  return {
    encodeVideo: (framePaths, frameRate, outputPath) =>
      NativeVideoEncoder.encodeVideo(
        framePaths.map(resolvePath),
        frameRate,
        resolvePath(outputPath)
      ).catch(cause => {
        throw new AppError('encoding_failed', `encodeVideo failed: ${cause}`, { cause });
      }),
  };
}

function createPhonePhotoSaver(): PhotoSaver {
  return {
    async saveToPhotos(path, type) {
      await CameraRoll.saveAsset(`file://${resolvePath(path)}`, { type });
    },
  };
}

export function createPhoneMediaServices(): MediaServices {
  const onnx = createPhoneOnnxBinding();
  const shared = {
    onnx,
    bundledModels: createPhoneBundledModels(),
    imageCodec: createPhoneImageCodec(onnx),
  };
  return {
    ...shared,
    ...createOnnxMediaEngines({
      ...shared,
      fileSystem: createPhoneFileSystem(),
      videoEncoder: createPhoneVideoEncoder(),
    }),
    photoSaver: createPhonePhotoSaver(),
    PlayerView: PhonePlayerView,
  };
}
