import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createId } from '../../common';
import { transcripts } from '../../database/schema/speech';
import { deleteOrphanEntries, type PickedFile } from '../../native';
import type { AudioInput } from '../audio/audioInput';
import { importAudio } from '../audio/importAudio';
import { startRecorder, type Recorder } from '../audio/recorder';
import { readDurationSec } from '../audio/wavReader';
import type { Recognizer } from '../recognition/recognizer';
import { createRunningTasks } from '../runningTasks';
import type { SpeechDependencies } from '../speechDependencies';
import { createTranscriptionJobs, type TranscriptionJobs } from './transcriptionJobs';
import {
  clearSegments,
  deleteTranscriptRow,
  insertTranscript,
  updateTranscript,
} from './transcriptQueries';

const RECORDINGS_DIRECTORY = 'recordings';

export interface ActiveRecording {
  transcriptId: string;
  recorder: Recorder;
}

/** A saved recording or import has status `canceled` until `runTranscription` is called for it. */
export interface TranscriptService extends Omit<TranscriptionJobs, 'cancelAllTranscriptions'> {
  activeRecording: StoreApi<ActiveRecording | null>;
  startRecording(language: string | null): Promise<void>;
  /** Returns the transcript's id, or null when nothing was recorded. */
  finishRecording(): Promise<string | null>;
  /** Returns the transcript's id. If it rejects, nothing was stored. */
  importFile(file: PickedFile, language: string | null): Promise<string>;
  cancelImports(): Promise<void>;
  /** Discards the segments and transcribes the audio again. */
  restartTranscription(transcriptId: string, language: string | null): Promise<void>;
  deleteTranscript(transcriptId: string): Promise<void>;
  reconcileState(): Promise<void>;
  stopWork(): Promise<void>;
}

function getAudioPath(transcriptId: string): string {
  return `${RECORDINGS_DIRECTORY}/${transcriptId}.wav`;
}

function createRecordingTitle(): string {
  return `Recording, ${new Date().toLocaleString([], { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' })}`;
}

export function createTranscriptService(
  dependencies: SpeechDependencies,
  audioInput: AudioInput,
  recognizer: Recognizer
): TranscriptService {
  const { database, fileSystem } = dependencies;
  const { cancelAllTranscriptions, ...jobs } = createTranscriptionJobs(dependencies, recognizer);
  const activeRecording = createStore<ActiveRecording | null>(() => null);
  const recordingMutex = new Mutex();
  const imports = createRunningTasks();

  async function deleteTranscript(id: string): Promise<void> {
    await jobs.cancelTranscription(id);
    await deleteTranscriptRow(database, id);
    await fileSystem.deletePath(getAudioPath(id));
  }

  async function startRecording(chosenLanguage: string | null): Promise<void> {
    if (activeRecording.getState()) return;
    const id = createId();
    const audioPath = getAudioPath(id);
    await fileSystem.createDirectory(RECORDINGS_DIRECTORY);
    await insertTranscript(database, {
      id,
      audioPath,
      chosenLanguage,
      title: createRecordingTitle(),
      status: 'recording',
    });
    try {
      const recorder = await startRecorder(fileSystem, audioInput, audioPath);
      activeRecording.setState({ transcriptId: id, recorder }, true);
    } catch (error) {
      await fileSystem.deletePath(audioPath);
      await database.writeFinalStatus(transaction => deleteTranscriptRow(transaction, id));
      throw error;
    }
  }

  /** Returns whether the recording holds audio. An empty one is deleted. */
  async function saveRecording(id: string): Promise<boolean> {
    const durationSec = await readDurationSec(fileSystem, getAudioPath(id));
    if (durationSec === 0) await deleteTranscript(id);
    else await updateTranscript(database, id, { durationSec, status: 'canceled' });
    return durationSec > 0;
  }

  function finishRecording(): Promise<string | null> {
    return recordingMutex.runExclusive(async () => {
      const recording = activeRecording.getState();
      if (!recording) return null;
      await recording.recorder.pauseRecording();
      const hasAudio = await saveRecording(recording.transcriptId);
      activeRecording.setState(null, true);
      return hasAudio ? recording.transcriptId : null;
    });
  }

  return {
    ...jobs,
    activeRecording,
    deleteTranscript,
    finishRecording,
    cancelImports: imports.stopAllTasks,
    startRecording: language => recordingMutex.runExclusive(() => startRecording(language)),
    importFile(file, chosenLanguage) {
      const id = createId();
      const audioPath = getAudioPath(id);
      return imports.runTask(id, async signal => {
        await fileSystem.createDirectory(RECORDINGS_DIRECTORY);
        const durationSec = await importAudio(dependencies, file, audioPath, signal);
        const title = file.name.replace(/\.\w{1,5}$/, '').trim() || createRecordingTitle();
        await insertTranscript(database, {
          id,
          audioPath,
          chosenLanguage,
          durationSec,
          title,
          status: 'canceled',
        }).catch(async error => {
          await fileSystem.deletePath(audioPath);
          throw error;
        });
        return id;
      });
    },
    async restartTranscription(id, language) {
      await jobs.cancelTranscription(id);
      await clearSegments(database, id, language);
      await jobs.runTranscription(id);
    },
    async reconcileState() {
      const rows = await database
        .select({ id: transcripts.id, status: transcripts.status })
        .from(transcripts);
      for (const { id, status } of rows) {
        if (status === 'recording') await saveRecording(id);
        if (status === 'transcribing') await updateTranscript(database, id, { status: 'canceled' });
      }
      await deleteOrphanEntries(
        fileSystem,
        RECORDINGS_DIRECTORY,
        rows.map(({ id }) => `${id}.wav`)
      );
    },
    async stopWork() {
      // The next launch saves a recording that a full disk refuses now.
      await Promise.allSettled([
        finishRecording(),
        imports.stopAllTasks(),
        cancelAllTranscriptions(),
      ]);
    },
  };
}
