import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { getErrorCode, getErrorText } from '../../common';
import { useDialogs } from '../../design';
import { SPEECH_ERROR_TEXTS } from '../../speech';
import { useActionRunner, usePermission, useRuntime } from '../../state';

export interface TranscribeCommands {
  isMicrophoneDenied: boolean;
  importingName: string | null;
  errorText: string | null;
  startRecording(): void;
  finishRecording(): void;
  discardRecording(): void;
  importFile(): void;
}

export function useTranscribeCommands(language: string | null): TranscribeCommands {
  const navigation = useNavigation();
  const {
    services,
    speech: { transcripts },
  } = useRuntime();
  const { confirmAction } = useDialogs();
  const runAction = useActionRunner(SPEECH_ERROR_TEXTS);
  const { isDenied, requestPermission } = usePermission('microphone');
  const [importingName, setImportingName] = useState<string | null>(null);
  const [errorText, setErrorText] = useState<string | null>(null);

  // Leaving the screen releases the microphone, and keeps the recording.
  useEffect(
    () => () =>
      runAction(async () => {
        const transcriptId = await transcripts.finishRecording();
        if (transcriptId) await transcripts.runTranscription(transcriptId);
      }),
    [runAction, transcripts]
  );

  function runCommand(command: () => Promise<void>): void {
    setErrorText(null);
    command().catch(error => {
      if (getErrorCode(error) !== 'aborted') setErrorText(getErrorText(error, SPEECH_ERROR_TEXTS));
    });
  }

  function openTranscript(transcriptId: string | null): void {
    if (!transcriptId) return;
    runAction(() => transcripts.runTranscription(transcriptId));
    if (navigation.isFocused()) navigation.navigate('Transcript', { transcriptId });
  }

  async function importFile(): Promise<void> {
    const [file] = await services.filePicker.pickFiles({
      contentType: 'audio',
      allowsMultiple: false,
    });
    if (!file) return;
    setImportingName(file.name);
    openTranscript(
      await transcripts.importFile(file, language).finally(() => setImportingName(null))
    );
  }

  async function discardRecording(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Discard this recording?',
      message: 'This can’t be undone.',
      confirmLabel: 'Discard recording',
      isDestructive: true,
    });
    const transcriptId = isConfirmed && (await transcripts.finishRecording());
    if (transcriptId) await transcripts.deleteTranscript(transcriptId);
  }

  return {
    isMicrophoneDenied: isDenied,
    importingName,
    errorText,
    startRecording: () =>
      runCommand(async () => {
        if (await requestPermission()) await transcripts.startRecording(language);
      }),
    finishRecording: () =>
      runAction(async () => openTranscript(await transcripts.finishRecording())),
    discardRecording: () => runAction(discardRecording),
    importFile: () => runCommand(importFile),
  };
}
