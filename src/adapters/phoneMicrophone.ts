import { Platform } from 'react-native';
import {
  SAMPLE_RATE,
  type CaptureOptions,
  type CaptureResult,
  type Microphone,
  type Permissions,
} from '../native';

/** 96 ms, which is three frames of the voice activity model. */
const BUFFER_LENGTH = 1536;

async function startRecorder(
  { mode, onSamples, onInterruption }: CaptureOptions,
  onRelease: () => void
): Promise<CaptureResult> {
  const { AudioManager, AudioRecorder } = await import('react-native-audio-api');
  const isConversation = mode === 'conversation';
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playAndRecord',
    iosMode: isConversation ? 'voiceChat' : 'default',
    iosOptions: ['defaultToSpeaker', 'allowBluetoothHFP'],
    iosAllowHaptics: true,
  });
  const recorder = new AudioRecorder();
  // Android reports a call as a loss of audio focus.
  AudioManager.observeAudioInterruptions('gainTransient');
  const subscription = AudioManager.addSystemEventListener('interruption', ({ type }) => {
    if (type === 'began') onInterruption();
  });

  async function releaseCapture(): Promise<void> {
    onRelease();
    subscription.remove();
    AudioManager.observeAudioInterruptions(false);
    await recorder.stop();
    recorder.clearOnAudioReady();
    recorder.clearOnError();
    // iOS would otherwise keep later playback at the quality and volume of a call.
    AudioManager.setAudioSessionOptions({ iosCategory: 'playback', iosMode: 'default' });
    await AudioManager.setAudioSessionActivity(false);
  }

  recorder.onError(onInterruption);
  recorder.onAudioReady(
    { sampleRate: SAMPLE_RATE, bufferLength: BUFFER_LENGTH, channelCount: 1 },
    ({ buffer, numFrames }) => onSamples(buffer.getChannelData(0).slice(0, numFrames))
  );
  const hasStarted = await AudioManager.setAudioSessionActivity(true)
    .then(() => recorder.start())
    .then(
      ({ status }) => status === 'success',
      () => false
    );
  if (!hasStarted) {
    await releaseCapture().catch(() => undefined);
    return { status: 'unavailable' };
  }
  return {
    status: 'started',
    capture: { cancelsEcho: isConversation && Platform.OS === 'ios', release: releaseCapture },
  };
}

export function createPhoneMicrophone(
  permissions: Permissions
): Microphone & { isCapturing(): boolean } {
  let isCapturing = false;
  return {
    isCapturing: () => isCapturing,
    async startCapture(options) {
      if ((await permissions.checkPermission('microphone')) !== 'granted')
        return { status: 'denied' };
      const result = await startRecorder(options, () => (isCapturing = false));
      isCapturing = result.status === 'started';
      return result;
    },
  };
}
