import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getErrorCode } from '../../common';
import { requireTaskModel } from '../../models';
import { SAMPLE_RATE, type Capture } from '../../native';
import { detectLanguage } from '../../translation';
import type { AudioInput } from '../audio/audioInput';
import { measureLevel } from '../audio/samples';
import { openSpeechDetector, type SpeechDetector } from '../recognition/speechDetector';
import { INITIAL_VOICE_STATE, type VoiceState } from './voiceState';
import { createVoiceTurns, type VoiceDependencies } from './voiceTurns';

const TURN_SEGMENTER_OPTIONS = { pauseSec: 0.7, maxChunkSec: 120 };
/** Output latency and the room keep the app's voice audible after the utterance has ended. */
const ECHO_TAIL_SAMPLE_COUNT = 0.4 * SAMPLE_RATE;
const WORD_PULSE_DECAY = 0.6;

export interface VoiceSession {
  conversationId: string;
  state: StoreApi<VoiceState>;
  /** A failure leaves the session paused, with an `errorCode`. */
  startListening(): Promise<void>;
  interruptReply(): void;
  /** Stops the turn and releases the microphone. `startListening` continues the conversation. */
  pauseSession(): Promise<void>;
}

export function createVoiceSession(
  dependencies: VoiceDependencies,
  audioInput: AudioInput
): VoiceSession {
  const state = createStore(() => INITIAL_VOICE_STATE);
  const turns = createVoiceTurns(dependencies, state);
  /** Orders starting, pausing and each block of samples, which all use the detector. */
  const mutex = new Mutex();
  let detector: SpeechDetector | undefined;
  let capture: Capture | undefined;
  let preloadController = new AbortController();
  let echoSampleCount = 0;

  async function detectSpeech(samples: Float32Array): Promise<void> {
    const chunks = (await detector?.addSamples(samples)) ?? [];
    if (state.getState().phase === 'paused') return;
    if (detector?.hasSpeech() || chunks.length > 0) void turns.interruptTurn('voice');
    chunks.forEach(chunk => turns.startTurn(chunk.samples));
  }

  function handleSamples(samples: Float32Array): void {
    const { phase, level, canInterruptByVoice } = state.getState();
    const isSpeaking = phase === 'speaking';
    state.setState({ level: isSpeaking ? level * WORD_PULSE_DECAY : measureLevel(samples) });

    const mayHoldEcho = !canInterruptByVoice && (isSpeaking || echoSampleCount > 0);
    echoSampleCount = isSpeaking ? ECHO_TAIL_SAMPLE_COUNT : echoSampleCount - samples.length;
    const audible = mayHoldEcho ? new Float32Array(samples.length) : samples;
    mutex
      .runExclusive(() => detectSpeech(audible))
      .catch(error => pauseSession(getErrorCode(error)));
  }

  async function pauseSession(errorCode: string | null = null): Promise<void> {
    const turnStored = turns.interruptTurn('tap');
    preloadController.abort();
    state.setState({ phase: 'paused', level: 0, caption: '', errorCode });
    void capture?.release();
    await mutex.runExclusive(async () => {
      await Promise.all([capture?.release(), detector?.release(), turnStored]);
      capture = undefined;
      detector = undefined;
    });
  }

  async function openCapture(): Promise<void> {
    if (capture || state.getState().phase === 'paused') return;
    detector = await openSpeechDetector(dependencies, TURN_SEGMENTER_OPTIONS);
    capture = await audioInput.startCapture({
      mode: 'conversation',
      onSamples: handleSamples,
      onInterruption: () => pauseSession(),
    });
    if (state.getState().phase === 'paused') return;
    state.setState({ phase: 'listening', canInterruptByVoice: capture.cancelsEcho });
    preloadController = new AbortController();
    // The first turn reports a failure to load.
    preloadModels(preloadController.signal).catch(() => undefined);
  }

  /** Runs while the user asks the first question. */
  async function preloadModels(signal: AbortSignal): Promise<void> {
    const { chat, database, recognizer } = dependencies;
    await Promise.all([recognizer.preloadModel(signal), detectLanguage('')]);
    const model = await requireTaskModel(database, 'chat');
    if (!signal.aborted) chat.prepareConversation(turns.conversationId, model);
  }

  return {
    conversationId: turns.conversationId,
    state,
    pauseSession: () => pauseSession(),
    interruptReply: () => turns.interruptTurn('tap'),
    async startListening() {
      if (state.getState().phase === 'paused')
        state.setState({ phase: 'starting', errorCode: null });
      await mutex.runExclusive(openCapture).catch(error => pauseSession(getErrorCode(error)));
    },
  };
}
