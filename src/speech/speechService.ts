import { createAudioInput } from './audio/audioInput';
import { createDictation, type Dictation } from './dictation';
import { createRecognizer } from './recognition/recognizer';
import type { SpeechDependencies } from './speechDependencies';
import { createSpeaker, type Speaker } from './synthesis/speaker';
import { createTranscriptService, type TranscriptService } from './transcripts/transcriptService';
import { createVoiceSession, type VoiceSession } from './voice/voiceSession';

export interface SpeechService {
  dictation: Dictation;
  speaker: Speaker;
  transcripts: TranscriptService;
  /** Pauses the previous session, and returns one for a new conversation. */
  openVoiceSession(): VoiceSession;
  reconcileState(): Promise<void>;
  stopWork(): Promise<void>;
}

export function createSpeechService(dependencies: SpeechDependencies): SpeechService {
  const recognizer = createRecognizer(dependencies);
  const speaker = createSpeaker(dependencies);
  const audioInput = createAudioInput(dependencies, speaker.stopReading);
  const dictation = createDictation(dependencies, audioInput, recognizer);
  const transcripts = createTranscriptService(dependencies, audioInput, recognizer);
  let voiceSession: VoiceSession | undefined;

  return {
    dictation,
    speaker,
    transcripts,
    openVoiceSession() {
      void voiceSession?.pauseSession();
      voiceSession = createVoiceSession({ ...dependencies, recognizer, speaker }, audioInput);
      return voiceSession;
    },
    async reconcileState() {
      await Promise.all([dictation.reconcileState(), transcripts.reconcileState()]);
    },
    async stopWork() {
      speaker.stopReading();
      await Promise.all([
        dictation.stopWork(),
        transcripts.stopWork(),
        voiceSession?.pauseSession(),
      ]);
    },
  };
}
