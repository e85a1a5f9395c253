import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getErrorCode } from '../../common';
import { SAMPLE_RATE, type Capture, type FileSystem } from '../../native';
import { SpeechError } from '../speechErrors';
import type { AudioInput } from './audioInput';
import { joinSamples, measureLevel } from './samples';
import { appendWavSamples, createWavFile } from './wavWriter';

const LEVEL_HISTORY_LENGTH = 40;
/** The most audio that a kill can lose. */
const FLUSH_SAMPLE_COUNT = SAMPLE_RATE;
/** Keeps the file below the 2 GiB that `FileSystem.readBytes` can address. */
const MAX_DURATION_SEC = 18 * 3600;

export interface RecorderState {
  /** `interrupted` is a pause that the user did not ask for. `failed` cannot resume. */
  phase: 'recording' | 'paused' | 'interrupted' | 'failed';
  durationSec: number;
  /** From 0 to 1, newest last. */
  levels: number[];
  errorCode: string | null;
}

export interface Recorder {
  state: StoreApi<RecorderState>;
  /** Releases the microphone, and resolves once every sample is on disk. */
  pauseRecording(): Promise<void>;
  resumeRecording(): Promise<void>;
}

/** Records to a WAV file that is complete whenever the recorder is not recording. */
export async function startRecorder(
  fileSystem: FileSystem,
  audioInput: AudioInput,
  wavPath: string
): Promise<Recorder> {
  const state = createStore<RecorderState>(() => ({
    phase: 'paused',
    durationSec: 0,
    levels: new Array(LEVEL_HISTORY_LENGTH).fill(0),
    errorCode: null,
  }));
  const controlMutex = new Mutex();
  let capture: Capture | undefined;
  let pendingBlocks: Float32Array[] = [];
  let lastWrite = Promise.resolve();

  async function writeSamples(samples: Float32Array): Promise<void> {
    // A failed append can end inside a sample, which would misalign all later audio.
    if (state.getState().phase === 'failed' || samples.length === 0) return;
    try {
      if (state.getState().durationSec > MAX_DURATION_SEC) {
        throw new SpeechError('recording_too_long', `durationSec exceeds ${MAX_DURATION_SEC}`);
      }
      await appendWavSamples(fileSystem, wavPath, samples);
    } catch (error) {
      state.setState({ phase: 'failed', errorCode: getErrorCode(error) });
      await capture?.release();
    }
  }

  function flushSamples(): Promise<void> {
    const samples = joinSamples(pendingBlocks);
    pendingBlocks = [];
    lastWrite = lastWrite.then(() => writeSamples(samples));
    return lastWrite;
  }

  function handleSamples(samples: Float32Array): void {
    pendingBlocks.push(samples);
    state.setState(({ durationSec, levels }) => ({
      durationSec: durationSec + samples.length / SAMPLE_RATE,
      levels: [...levels.slice(1), measureLevel(samples)],
    }));
    const pendingCount = pendingBlocks.reduce((total, block) => total + block.length, 0);
    if (pendingCount >= FLUSH_SAMPLE_COUNT) void flushSamples();
  }

  function stopCapture(phase: 'paused' | 'interrupted'): Promise<void> {
    return controlMutex.runExclusive(async () => {
      await capture?.release();
      await flushSamples();
      if (state.getState().phase === 'recording') state.setState({ phase });
    });
  }

  function resumeRecording(): Promise<void> {
    return controlMutex.runExclusive(async () => {
      if (!['paused', 'interrupted'].includes(state.getState().phase)) return;
      capture = await audioInput.startCapture({
        mode: 'recording',
        onSamples: handleSamples,
        onInterruption: () => stopCapture('interrupted'),
      });
      state.setState({ phase: 'recording' });
    });
  }

  await createWavFile(fileSystem, wavPath);
  await resumeRecording();
  return { state, pauseRecording: () => stopCapture('paused'), resumeRecording };
}
