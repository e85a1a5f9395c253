import { useCallback, useEffect, useRef, useState } from 'react';
import { getErrorCode, getErrorText } from '../../common';
import {
  SPEECH_ERROR_TEXTS,
  type DictationRequest,
  type RecognizedText,
  type Recorder,
} from '../../speech';
import { usePermission, useRuntime } from '../../state';

type SpeechInputState =
  | { phase: 'idle'; errorText?: string }
  | { phase: 'starting' }
  | { phase: 'recording'; recorder: Recorder; finishRecording(): void }
  | { phase: 'recognizing'; fraction: number };

export interface SpeechInputControls {
  state: SpeechInputState;
  isMicrophoneDenied: boolean;
  recordSpeech(): void;
  importSpeech(): void;
  cancelInput(): void;
}

type Recognition = (request: DictationRequest) => Promise<RecognizedText | null>;

/** Records or imports audio and recognizes it. Unmounting cancels. */
export function useSpeechInput(
  language: string | null,
  onRecognized: (result: RecognizedText) => void
): SpeechInputControls {
  const { speech, services } = useRuntime();
  const { isDenied, requestPermission } = usePermission('microphone');
  const [state, setState] = useState<SpeechInputState>({ phase: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);
  // Recognition outlasts renders, and must call the newest callback.
  const onRecognizedRef = useRef(onRecognized);
  useEffect(() => {
    onRecognizedRef.current = onRecognized;
  });
  useEffect(() => () => controllerRef.current?.abort(), []);

  const runRecognition = useCallback(
    async (recognizeInput: Recognition) => {
      if (controllerRef.current) return;
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      setState({ phase: 'starting' });
      try {
        const result = await recognizeInput({
          language,
          signal,
          onProgress: fraction => setState({ phase: 'recognizing', fraction }),
        });
        setState({ phase: 'idle' });
        if (result && !signal.aborted) onRecognizedRef.current(result);
      } catch (error) {
        const isCanceled = getErrorCode(error) === 'aborted';
        setState({
          phase: 'idle',
          errorText: isCanceled ? undefined : getErrorText(error, SPEECH_ERROR_TEXTS),
        });
      } finally {
        controllerRef.current = null;
      }
    },
    [language]
  );

  const recordSpeech = useCallback(() => {
    void runRecognition(async request => {
      if (!(await requestPermission())) return null;
      return speech.dictation.recognizeMicrophone(request, (recorder, stopRecording) => {
        function finishRecording(): void {
          setState({ phase: 'recognizing', fraction: 0 });
          stopRecording();
        }
        setState({ phase: 'recording', recorder, finishRecording });
      });
    });
  }, [runRecognition, requestPermission, speech]);

  function importSpeech(): void {
    void runRecognition(async request => {
      const [file] = await services.filePicker.pickFiles({
        contentType: 'audio',
        allowsMultiple: false,
      });
      if (!file) return null;
      setState({ phase: 'recognizing', fraction: 0 });
      return speech.dictation.recognizePickedFile(request, file);
    });
  }

  return {
    state,
    isMicrophoneDenied: isDenied,
    recordSpeech,
    importSpeech,
    cancelInput: () => controllerRef.current?.abort(),
  };
}
