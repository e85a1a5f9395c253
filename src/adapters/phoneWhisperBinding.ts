import { createWhisperStt } from '../inference/whisper';
import { SAMPLE_RATE, type AudioDecoder } from '../native';
import type { SpeechServices } from '../speech';
import { resolvePath } from './phoneFileSystem';
import { createPhoneMicrophone } from './phoneMicrophone';
import { createPhonePermissions } from './phonePermissions';
import { createPhoneTts } from './phoneTts';

/** A release build on Android reads a path without the scheme as a bundled asset. */
function getFileUrl(path: string): string {
  return `file://${resolvePath(path)}`;
}

function createPhoneAudioDecoder(): AudioDecoder {
  return {
    async readDurationSec(path) {
      const { getAudioDuration } = await import('react-native-audio-api');
      return getAudioDuration(getFileUrl(path));
    },
    async decodeChannels(path) {
      const { decodeAudioData } = await import('react-native-audio-api');
      const buffer = await decodeAudioData(getFileUrl(path), SAMPLE_RATE);
      return Array.from({ length: buffer.numberOfChannels }, (_, index) =>
        buffer.getChannelData(index)
      );
    },
  };
}

export function createPhoneSpeechServices(): SpeechServices {
  const microphone = createPhoneMicrophone(createPhonePermissions());
  return {
    audioDecoder: createPhoneAudioDecoder(),
    microphone,
    stt: createWhisperStt({
      ticksPerSecond: 100,
      async openContext(filePath) {
        const { initWhisper } = await import('whisper.rn/index');
        // A Core ML encoder is a separate download, so iOS uses Metal.
        return initWhisper({ filePath, useCoreMLIos: false });
      },
    }),
    tts: createPhoneTts(microphone.isCapturing),
  };
}
