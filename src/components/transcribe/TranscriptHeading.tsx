import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, spacing, Text, useDialogs } from '../../design';
import { getSpeechLanguageName, SPEECH_ERROR_TEXTS, type Transcript } from '../../speech';
import { useActionRunner, useRuntime } from '../../state';
import { SpeechLanguageSheet } from '../speech/SpeechLanguageSheet';
import { describeTranscript } from './describeTranscript';
import { TranscriptStatus } from './TranscriptStatus';

export function TranscriptHeading({ transcript }: { transcript: Transcript }): ReactElement {
  const { transcripts } = useRuntime().speech;
  const { confirmAction } = useDialogs();
  const runAction = useActionRunner(SPEECH_ERROR_TEXTS);
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const { id, title, language, chosenLanguage } = transcript;

  async function changeLanguage(newLanguage: string | null): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Transcribe again?',
      message: 'The new transcript replaces this one.',
      confirmLabel: 'Transcribe again',
    });
    if (isConfirmed) await transcripts.restartTranscription(id, newLanguage);
  }

  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="small" color="textMuted">
            {describeTranscript(transcript)}
          </Text>
        </View>
        {language && (
          <Chip
            icon="translate"
            label={getSpeechLanguageName(language)}
            onPress={() => setIsChoosingLanguage(true)}
          />
        )}
      </View>
      <TranscriptStatus transcript={transcript} />
      {isChoosingLanguage && (
        <SpeechLanguageSheet
          hasAutoDetect
          title="Spoken language"
          selectedCode={chosenLanguage}
          onSelect={newLanguage => runAction(() => changeLanguage(newLanguage))}
          onClose={() => setIsChoosingLanguage(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  titles: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
});
