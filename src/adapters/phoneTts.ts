import type { VoiceProps } from '@mhpdev/react-native-speech';
import { Platform } from 'react-native';
import { AppError, subscribeToAbort } from '../common';
import type { Tts, UtteranceRequest, Voice } from '../inference';

/** Apple's sound effects and retro synthesizers, which are listed among the real voices. */
const NOVELTY_VOICE_PATTERN = /^com\.apple\.(speech\.synthesis|eloquence)\./;

/** The library's default of 0.5 is normal speed on iOS, and half speed on Android. */
const NORMAL_RATE = Platform.OS === 'android' ? 1 : 0.5;

/** The patch adds `isAvailableOffline` on Android. Without the patch, no voice is offered there. */
function isOfflineVoice(voice: VoiceProps): boolean {
  if (Platform.OS === 'ios') return !NOVELTY_VOICE_PATTERN.test(voice.identifier);
  return 'isAvailableOffline' in voice && voice.isAvailableOffline === true;
}

async function listVoices(): Promise<Voice[]> {
  const { default: Speech } = await import('@mhpdev/react-native-speech');
  const voices = (await Speech.getAvailableVoices()).filter(isOfflineVoice);
  voices.sort((left, right) => left.identifier.localeCompare(right.identifier));
  const countByLanguage = new Map<string, number>();
  return voices.map(({ identifier, name, language, quality }) => {
    const voiceNumber = (countByLanguage.get(language) ?? 0) + 1;
    countByLanguage.set(language, voiceNumber);
    return {
      id: identifier,
      // Android's names are identifiers such as en-us-x-iob-local.
      name: name === identifier ? `Voice ${voiceNumber}` : name,
      languageTag: language,
      isEnhanced: quality === 'Enhanced',
    };
  });
}

async function speakText(
  { text, voiceId, signal, onWord }: UtteranceRequest,
  isCapturing: boolean
): Promise<void> {
  const { default: Speech } = await import('@mhpdev/react-native-speech');
  if (signal?.aborted) return;
  // `obey` leaves the iOS audio session as it is. Changing it would end a running capture.
  const silentMode = isCapturing ? 'obey' : 'ignore';
  const utteranceId = Speech.speak(text, { voice: voiceId, rate: NORMAL_RATE, silentMode });
  const subscriptions: { remove(): void }[] = [];

  /** An event can arrive before `speak` has resolved with the id. */
  function filterEvents<Event extends { id: string }>(
    listener: (event: Event) => void
  ): (event: Event) => void {
    return event =>
      utteranceId.then(
        id => id === event.id && listener(event),
        () => undefined
      );
  }

  try {
    await new Promise<unknown>((resolve, reject) => {
      utteranceId.catch(reject);
      subscriptions.push(
        Speech.onFinish(filterEvents(resolve)),
        Speech.onStopped(filterEvents(resolve)),
        Speech.onError(filterEvents(() => reject(new Error('The engine emitted onError')))),
        Speech.onProgress(filterEvents(({ location, length }) => onWord?.(location + length))),
        { remove: subscribeToAbort(signal, () => Speech.stop().then(resolve, reject)) }
      );
    });
  } catch (error) {
    throw new AppError('synthesis_failed', `Voice ${voiceId} failed: ${error}`);
  } finally {
    subscriptions.forEach(subscription => subscription.remove());
  }
}

export function createPhoneTts(isCapturing: () => boolean): Tts {
  return { listVoices, speakText: request => speakText(request, isCapturing()) };
}
