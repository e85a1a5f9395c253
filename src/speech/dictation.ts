import { AppError, assertNotAborted, createId, subscribeToAbort } from '../common';
import type { SpeechSegment } from '../inference';
import type { PickedFile } from '../native';
import type { AudioInput } from './audio/audioInput';
import { importAudio } from './audio/importAudio';
import { startRecorder, type Recorder } from './audio/recorder';
import { joinSegmentTexts, type Recognizer } from './recognition/recognizer';
import { createRunningTasks } from './runningTasks';
import type { SpeechDependencies } from './speechDependencies';

const DICTATION_DIRECTORY = 'dictation';

export interface RecognizedText {
  text: string;
  language: string;
}

export interface DictationRequest {
  /** Null detects the language. */
  language: string | null;
  signal: AbortSignal;
  onProgress?(fraction: number): void;
}

/** Turns speech into text, and keeps neither. */
export interface Dictation {
  /** Records until the `finishRecording` that `onStart` receives is called. */
  recognizeMicrophone(
    request: DictationRequest,
    onStart: (recorder: Recorder, finishRecording: () => void) => void
  ): Promise<RecognizedText>;
  recognizePickedFile(request: DictationRequest, file: PickedFile): Promise<RecognizedText>;
  reconcileState(): Promise<void>;
  stopWork(): Promise<void>;
}

export function createDictation(
  dependencies: SpeechDependencies,
  audioInput: AudioInput,
  recognizer: Recognizer
): Dictation {
  const { fileSystem } = dependencies;
  const tasks = createRunningTasks();

  /** `writeAudio` returns the code of the error that cut the audio short, or null. */
  function recognizeAudio(
    request: DictationRequest,
    writeAudio: (wavPath: string, signal: AbortSignal) => Promise<string | null>
  ): Promise<RecognizedText> {
    const wavPath = `${DICTATION_DIRECTORY}/${createId()}.wav`;
    const result = tasks.runTask(wavPath, async signal => {
      const segments: SpeechSegment[] = [];
      let language: string | undefined;
      let errorCode: string | null;
      try {
        await fileSystem.createDirectory(DICTATION_DIRECTORY);
        errorCode = await writeAudio(wavPath, signal);
        assertNotAborted(signal);
        await recognizer.recognizeFile({
          ...request,
          wavPath,
          signal,
          startSec: 0,
          onRecognition(recognition) {
            segments.push(...recognition.segments);
            language = recognition.language;
          },
        });
      } finally {
        await fileSystem.deletePath(wavPath);
      }
      if (!language) throw new AppError(errorCode ?? 'no_speech', `${wavPath} holds no speech`);
      return { text: joinSegmentTexts(segments), language };
    });
    return result.finally(subscribeToAbort(request.signal, () => tasks.stopTask(wavPath)));
  }

  return {
    recognizeMicrophone: (request, onStart) =>
      recognizeAudio(request, async (wavPath, signal) => {
        const recorder = await startRecorder(fileSystem, audioInput, wavPath);
        // The model loads while the user speaks. Recognition reports a failure to load.
        recognizer.preloadModel(signal).catch(() => undefined);
        await new Promise<void>(finishRecording => {
          subscribeToAbort(signal, () => finishRecording());
          onStart(recorder, finishRecording);
        });
        await recorder.pauseRecording();
        return recorder.state.getState().errorCode;
      }),
    recognizePickedFile: (request, file) =>
      recognizeAudio(request, async (wavPath, signal) => {
        await importAudio(dependencies, file, wavPath, signal);
        return null;
      }),
    reconcileState: () => fileSystem.deletePath(DICTATION_DIRECTORY),
    stopWork: tasks.stopAllTasks,
  };
}
