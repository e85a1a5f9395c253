import type { StoreApi } from 'zustand/vanilla';
import { assertNotAborted, createId, getErrorCode } from '../../common';
import { joinSamples } from '../audio/samples';
import { joinSegmentTexts, type Recognizer } from '../recognition/recognizer';
import type { SpeechDependencies } from '../speechDependencies';
import type { Speaker } from '../synthesis/speaker';
import { isEcho } from './isEcho';
import { speakReply } from './speakReply';
import type { VoiceState } from './voiceState';

export interface VoiceDependencies extends SpeechDependencies {
  recognizer: Recognizer;
  speaker: Speaker;
}

export interface VoiceTurns {
  conversationId: string;
  startTurn(samples: Float32Array): void;
  /** Stops speech and generation at once. Resolves when the turn is stored. */
  interruptTurn(cause: 'voice' | 'tap'): Promise<void>;
}

export function createVoiceTurns(
  dependencies: VoiceDependencies,
  state: StoreApi<VoiceState>
): VoiceTurns {
  const { chat, recognizer, speaker } = dependencies;
  const conversationId = createId();
  let controller = new AbortController();
  let lastTurn = Promise.resolve();
  /** Speech that is not recognized yet. If the user goes on talking, it starts the next question. */
  let unrecognizedSamples: Float32Array[] = [];
  let spokenSentences: string[] = [];
  /** What the speaker was playing when the microphone heard speech. */
  let possibleEcho = '';

  async function runTurn(signal: AbortSignal): Promise<void> {
    const { segments, language } = await recognizer.recognizeSamples(
      joinSamples(unrecognizedSamples),
      null,
      signal
    );
    // An answer that could not be spoken may still be generating.
    await chat.stopReply(conversationId);
    assertNotAborted(signal);
    const question = joinSegmentTexts(segments);
    const isOwnVoice = isEcho(question, possibleEcho);
    unrecognizedSamples = [];
    spokenSentences = [];
    possibleEcho = '';
    if (question === '') return;
    // Echo cancellation has failed on this audio route, so it is not trusted again.
    if (isOwnVoice) return state.setState({ canInterruptByVoice: false });

    state.setState({ caption: question, spokenLength: question.length });
    await speakReply(dependencies, speaker, {
      conversationId,
      question,
      language,
      signal,
      onStored: () => state.setState({ hasSavedTurn: true }),
      onSentence(sentence) {
        spokenSentences.push(sentence);
        state.setState({ phase: 'speaking', caption: sentence, spokenLength: 0 });
      },
      onWord(spokenLength) {
        if (!signal.aborted) state.setState({ spokenLength, level: 1 });
      },
    });
  }

  function returnToListening(errorCode: string | null): void {
    state.setState({ phase: 'listening', caption: '', errorCode });
  }

  return {
    conversationId,
    startTurn(samples) {
      controller.abort();
      controller = new AbortController();
      const { signal } = controller;
      unrecognizedSamples.push(samples);
      state.setState({ phase: 'thinking', caption: '', errorCode: null });
      lastTurn = lastTurn
        .then(() => runTurn(signal))
        .then(() => null, getErrorCode)
        .then(errorCode => {
          if (signal.aborted) return;
          unrecognizedSamples = [];
          returnToListening(errorCode);
        });
    },
    interruptTurn(cause) {
      const { phase } = state.getState();
      if (cause === 'tap') unrecognizedSamples = [];
      else if (phase === 'speaking') possibleEcho = spokenSentences.slice(-2).join(' ');
      controller.abort();
      if (phase === 'thinking' || phase === 'speaking') returnToListening(null);
      return lastTurn;
    },
  };
}
