import { CHAT_ERROR_TEXTS } from '../chat';
import { AppError, type ErrorTexts } from '../common';

export type SpeechErrorCode =
  | 'audio_empty'
  | 'audio_too_large'
  | 'audio_too_long'
  | 'audio_unreadable'
  | 'microphone_denied'
  | 'microphone_unavailable'
  | 'no_speech'
  | 'nothing_to_read'
  | 'recognition_failed'
  | 'recording_too_long'
  | 'synthesis_failed'
  | 'voice_missing';

export class SpeechError extends AppError<SpeechErrorCode> {}

export const SPEECH_ERROR_TEXTS: ErrorTexts<SpeechErrorCode> = {
  ...CHAT_ERROR_TEXTS,
  audio_empty: 'There’s no audio to transcribe.',
  audio_too_large: 'This file is over 2 GB. Split it and import the parts.',
  audio_too_long: 'This file is too long for this phone’s memory. Split it, or save it as WAV.',
  audio_unreadable: 'Atoll can’t read this file. Use WAV, MP3, M4A, OGG or Opus.',
  microphone_denied: 'The microphone is off. Allow it in your phone’s Settings.',
  microphone_unavailable: 'The microphone isn’t available. End any call and try again.',
  no_speech: 'Atoll didn’t hear any speech. Try again closer to the microphone.',
  nothing_to_read: 'There’s no text to read aloud here.',
  recognition_failed: 'The speech model couldn’t finish. Try again, or choose a smaller model.',
  recording_too_long: 'A recording can last up to 18 hours.',
  synthesis_failed: 'This voice couldn’t speak. Choose another in Settings.',
  voice_missing:
    'This phone has no offline voice for this language. Add one in your phone’s Settings.',
};
