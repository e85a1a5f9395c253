import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, MessageCard, Notice, ProgressCard, spacing } from '../../design';
import type { RecognizedText } from '../../speech';
import { useTaskModel } from '../../state';
import { PermissionCard } from '../app/PermissionCard';
import { ModelRequiredCard } from '../models/ModelRequiredCard';
import { RecorderControls } from './RecorderControls';
import { RecorderMeter } from './RecorderMeter';
import { useSpeechInput } from './useSpeechInput';

interface SpeechInputProps {
  /** One of Whisper's language codes. Detected when omitted. */
  language?: string | null;
  /** Starts recording at once, and offers no import. */
  isDictation?: boolean;
  onRecognized(result: RecognizedText): void;
}

/** Records or imports audio, with every state on the way to its text. */
export function SpeechInput({
  language = null,
  isDictation = false,
  onRecognized,
}: SpeechInputProps): ReactElement {
  const model = useTaskModel('transcription');
  const { state, isMicrophoneDenied, recordSpeech, importSpeech, cancelInput } = useSpeechInput(
    language,
    onRecognized
  );
  useEffect(() => {
    if (isDictation) recordSpeech();
  }, [isDictation, recordSpeech]);

  if (model === null)
    return <ModelRequiredCard task="transcription" title="This needs a speech model" />;
  if (state.phase === 'recognizing')
    return (
      <ProgressCard
        title="Transcribing"
        fraction={state.fraction}
        action={{ label: 'Cancel', onPress: cancelInput }}
      />
    );
  if (state.phase === 'recording') {
    return (
      <View style={styles.recording}>
        <RecorderMeter recorder={state.recorder} />
        <RecorderControls
          recorder={state.recorder}
          onDiscard={cancelInput}
          onFinish={state.finishRecording}
        />
      </View>
    );
  }

  const importButton = !isDictation && (
    <Button
      label="Import audio"
      icon="file-music-outline"
      variant="secondary"
      onPress={importSpeech}
    />
  );
  return (
    <View style={styles.stack}>
      {state.phase === 'idle' && state.errorText && <Notice text={state.errorText} />}
      {isMicrophoneDenied ? (
        <PermissionCard permission="microphone">{importButton}</PermissionCard>
      ) : (
        <MessageCard
          icon="microphone-outline"
          title="Say it out loud"
          message="Your words become text that you can correct."
        >
          <Button
            label="Record"
            icon="microphone"
            isLoading={state.phase === 'starting'}
            onPress={recordSpeech}
          />
          {importButton}
        </MessageCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  recording: { gap: spacing.xl, paddingTop: spacing.sm },
});
