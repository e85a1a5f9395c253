import type { WhisperBinding } from '../inference/whisper';

export function createPhoneWhisperBinding(): WhisperBinding {
  return {
    ticksPerSecond: 100,
    async openContext(filePath) {
      const { initWhisper } = await import('whisper.rn/index');
      // A Core ML encoder is a separate download, so iOS uses Metal.
      return initWhisper({ filePath, useCoreMLIos: false });
    },
  };
}
