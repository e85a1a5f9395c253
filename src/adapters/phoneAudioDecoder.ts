import { SAMPLE_RATE, type AudioDecoder } from '../native';
import { getFileUri } from './phonePaths';

/** Passes URIs, because a release build on Android reads a plain path as a bundled asset. */
export function createPhoneAudioDecoder(): AudioDecoder {
  return {
    async readDurationSec(path) {
      const { getAudioDuration } = await import('react-native-audio-api');
      return getAudioDuration(getFileUri(path));
    },
    async decodeChannels(path) {
      const { decodeAudioData } = await import('react-native-audio-api');
      const buffer = await decodeAudioData(getFileUri(path), SAMPLE_RATE);
      return Array.from({ length: buffer.numberOfChannels }, (_, index) =>
        buffer.getChannelData(index)
      );
    },
  };
}
