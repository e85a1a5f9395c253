import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { PermissionCard } from '../components/app/PermissionCard';
import { ModelRequiredCard } from '../components/models/ModelRequiredCard';
import { RecorderControls } from '../components/speech/RecorderControls';
import { RecorderMeter } from '../components/speech/RecorderMeter';
import { SpeechLanguageSheet } from '../components/speech/SpeechLanguageSheet';
import { TranscriptHistory } from '../components/transcribe/TranscriptHistory';
import { useTranscribeCommands } from '../components/transcribe/useTranscribeCommands';
import {
  Button,
  ButtonRow,
  Chip,
  Notice,
  ProgressCard,
  Screen,
  ScrollContent,
  StackHeader,
  useIsNarrow,
} from '../design';
import { getSpeechLanguageName } from '../speech';
import { useRuntime, useTaskModel } from '../state';

export function TranscribeScreen(): ReactElement {
  const { transcripts } = useRuntime().speech;
  const model = useTaskModel('transcription');
  const isNarrow = useIsNarrow();
  const recording = useStore(transcripts.activeRecording);
  const [language, setLanguage] = useState<string | null>(null);
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const commands = useTranscribeCommands(language);
  const header = <StackHeader title="Transcribe" />;

  if (recording) {
    const controls = (
      <RecorderControls
        recorder={recording.recorder}
        onDiscard={commands.discardRecording}
        onFinish={commands.finishRecording}
      />
    );
    return (
      <Screen header={header} footer={controls}>
        <ScrollContent contentContainerStyle={styles.recording}>
          <RecorderMeter
            recorder={recording.recorder}
            hint="Saved as you go. Keep Atoll open while you record."
          />
        </ScrollContent>
      </Screen>
    );
  }

  function renderNotice(): ReactNode {
    if (model === null)
      return <ModelRequiredCard task="transcription" title="Transcribe needs a speech model" />;
    return commands.isMicrophoneDenied && <PermissionCard permission="microphone" />;
  }

  function renderFooter(): ReactNode {
    if (commands.importingName)
      return (
        <ProgressCard
          title={`Importing ${commands.importingName}`}
          action={{ label: 'Cancel', onPress: transcripts.cancelImports }}
        />
      );
    return (
      <>
        {commands.errorText && <Notice text={commands.errorText} />}
        <View style={styles.language}>
          <Chip
            icon="translate"
            label={language ? getSpeechLanguageName(language) : 'Detect language'}
            onPress={() => setIsChoosingLanguage(true)}
          />
        </View>
        <ButtonRow>
          <Button
            isCompact={isNarrow}
            label="Import audio"
            icon="file-music-outline"
            variant="secondary"

            onPress={commands.importFile}
          />
          <Button
            isCompact={isNarrow}
            label="Record"
            icon="microphone"

            onPress={commands.startRecording}
          />
        </ButtonRow>
      </>
    );
  }

  return (
    <Screen header={header} footer={model && renderFooter()}>
      <TranscriptHistory notice={renderNotice()} />
      {isChoosingLanguage && (
        <SpeechLanguageSheet
          hasAutoDetect
          title="Spoken language"
          selectedCode={language}
          onSelect={setLanguage}
          onClose={() => setIsChoosingLanguage(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  recording: { flexGrow: 1, justifyContent: 'center' },
  language: { flexDirection: 'row', justifyContent: 'center' },
});
