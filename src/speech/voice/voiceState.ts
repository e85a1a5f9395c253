export interface VoiceState {
  /** The microphone is released while `paused`. */
  phase: 'paused' | 'starting' | 'listening' | 'thinking' | 'speaking';
  /** From 0 to 1: the microphone's level, or a pulse for each spoken word. */
  level: number;
  /** The question while thinking, and the current sentence while speaking. */
  caption: string;
  /** The number of characters of `caption` that have been spoken. */
  spokenLength: number;
  canInterruptByVoice: boolean;
  hasSavedTurn: boolean;
  errorCode: string | null;
}

export const INITIAL_VOICE_STATE: VoiceState = {
  phase: 'starting',
  level: 0,
  caption: '',
  spokenLength: 0,
  canInterruptByVoice: false,
  hasSavedTurn: false,
  errorCode: null,
};
