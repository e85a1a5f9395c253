import NativeVideoEncoder from '../../specs/NativeVideoEncoder';
import { AppError } from '../common';
import type { VideoEncoder } from '../native';
import { resolvePath } from './phonePaths';

export function createPhoneVideoEncoder(): VideoEncoder {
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
