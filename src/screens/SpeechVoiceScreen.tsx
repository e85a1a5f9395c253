import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SpeechLanguageSheet } from '../components/speech/SpeechLanguageSheet';
import { useVoices } from '../components/speech/useVoices';
import { VoiceRow } from '../components/speech/VoiceRow';
import {
  ListGroup,
  ListRow,
  LoadingState,
  MessageCard,
  MIN_TOUCH_SIZE,
  Screen,
  ScrollContent,
  Section,
  StackHeader,
  Text,
} from '../design';
import { getDeviceLanguageTag, getLanguageCode, getSpeechLanguageName } from '../speech';
import { useActionRunner, useRuntime, useSettings } from '../state';

export function SpeechVoiceScreen(): ReactElement {
  const { settings, speech } = useRuntime();
  const { speechVoiceId } = useSettings();
  const runAction = useActionRunner();
  const voices = useVoices();
  const [chosenLanguage, setChosenLanguage] = useState<string | null>(null);
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  useEffect(() => speech.speaker.stopReading, [speech]);

  const selectedVoice = voices?.find(voice => voice.id === speechVoiceId);
  const language =
    chosenLanguage ?? getLanguageCode(selectedVoice?.languageTag ?? getDeviceLanguageTag());
  const languageName = getSpeechLanguageName(language);
  const matchingVoices = voices?.filter(voice => getLanguageCode(voice.languageTag) === language);

  return (
    <Screen header={<StackHeader title="Speech voice" />}>
      <ScrollContent>
        <ListGroup>
          <ListRow
            icon="translate"
            title="Language"
            subtitle={languageName}
            onPress={() => setIsChoosingLanguage(true)}
          />
        </ListGroup>
        {!matchingVoices && <LoadingState />}
        {matchingVoices?.length === 0 && (
          <MessageCard
            icon="account-voice-off"
            tone="warning"
            title={`No offline voice for ${languageName}`}
            message="Download one in your phone’s Settings, under Accessibility, and it will appear here."
          />
        )}
        {!!matchingVoices?.length && (
          <Section title="Voices">
            <ListGroup>
              <ListRow
                title="Automatic"
                subtitle="The best voice for each language"
                isSelected={!selectedVoice}
                control={<View style={styles.previewPlaceholder} />}
                onPress={() => runAction(() => settings.updateSettings({ speechVoiceId: null }))}
              />
              {matchingVoices.map(voice => (
                <VoiceRow key={voice.id} voice={voice} />
              ))}
            </ListGroup>
          </Section>
        )}
        <Text variant="small" color="textMuted" align="center">
          Atoll uses only voices that work offline, so what it reads stays on this phone.
        </Text>
      </ScrollContent>
      {isChoosingLanguage && (
        <SpeechLanguageSheet
          title="Voice language"
          selectedCode={language}
          onSelect={setChosenLanguage}
          onClose={() => setIsChoosingLanguage(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Aligns the radio button with those of the voices.
  previewPlaceholder: { width: MIN_TOUCH_SIZE },
});
