import { createStore, type StoreApi } from 'zustand/vanilla';
import { getErrorCode } from '../../common';
import { allowLoadOnRetry } from '../../models';
import type { Recognizer } from '../recognition/recognizer';
import { createRunningTasks } from '../runningTasks';
import type { SpeechDependencies } from '../speechDependencies';
import {
  appendSegments,
  findTranscript,
  updateTranscript,
  type Transcript,
} from './transcriptQueries';

export interface TranscriptionJobs {
  /** The whole percentage of each running job, by transcript id. */
  progressPercents: StoreApi<Record<string, number | undefined>>;
  /** Continues after the last stored segment, and resolves when the status is final. */
  runTranscription(transcriptId: string): Promise<void>;
  cancelTranscription(transcriptId: string): Promise<void>;
  cancelAllTranscriptions(): Promise<void>;
}

export function createTranscriptionJobs(
  { appLifecycle, database, keepAwake }: SpeechDependencies,
  recognizer: Recognizer
): TranscriptionJobs {
  const progressPercents = createStore<Record<string, number | undefined>>(() => ({}));
  const tasks = createRunningTasks();

  async function transcribeAudio(id: string, signal: AbortSignal): Promise<void> {
    const transcript = await findTranscript(database, id);
    if (!transcript || transcript.status === 'done') return;
    await allowLoadOnRetry(database, 'transcription', transcript.errorCode);
    await updateTranscript(database, id, { status: 'transcribing', errorCode: null });
    await recognizer.recognizeFile({
      wavPath: transcript.audioPath,
      startSec: transcript.transcribedSec,
      language: transcript.chosenLanguage,
      signal,
      onRecognition: (recognition, endSec) => appendSegments(database, id, recognition, endSec),
      onProgress: fraction => progressPercents.setState({ [id]: Math.floor(fraction * 100) }),
    });
    await updateTranscript(database, id, { status: 'done' });
  }

  async function runJob(id: string, signal: AbortSignal): Promise<void> {
    const allowSleep = keepAwake.keepScreenAwake();
    const unsubscribe = appLifecycle.subscribe(({ isForeground }, previous) => {
      if (previous.isForeground && !isForeground) void tasks.stopTask(id);
    });
    progressPercents.setState({ [id]: 0 });
    try {
      await transcribeAudio(id, signal);
    } catch (error) {
      const errorCode = getErrorCode(error);
      const outcome: Partial<Transcript> =
        errorCode === 'aborted' ? { status: 'canceled' } : { status: 'failed', errorCode };
      await database.writeFinalStatus(transaction => updateTranscript(transaction, id, outcome));
    } finally {
      unsubscribe();
      allowSleep();
      progressPercents.setState({ [id]: undefined });
    }
  }

  return {
    progressPercents,
    async runTranscription(id) {
      if (!tasks.isRunning(id)) await tasks.runTask(id, signal => runJob(id, signal));
    },
    cancelTranscription: tasks.stopTask,
    cancelAllTranscriptions: tasks.stopAllTasks,
  };
}
