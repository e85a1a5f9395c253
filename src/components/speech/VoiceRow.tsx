import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { IconButton, ListRow } from '../../design';
import type { Voice } from '../../inference';
import { getLanguageCode, getSpeechLanguageName, SPEECH_ERROR_TEXTS } from '../../speech';
import { useActionRunner, useRuntime, useSettings } from '../../state';

const PREVIEW_TEXTS: Record<string, string | undefined> = {
  de: 'Hallo, so klingt meine Stimme.',
  en: 'Hello, this is how I sound.',
  es: 'Hola, así suena mi voz.',
  fr: 'Bonjour, voici ma voix.',
  it: 'Ciao, questa è la mia voce.',
  ja: 'こんにちは、これが私の声です。',
  pt: 'Olá, esta é a minha voz.',
  zh: '你好，这是我的声音。',
};
/** Every voice reads digits in its own language. */
const DEFAULT_PREVIEW_TEXT = '1, 2, 3, 4, 5.';

const REGION_NAMES: Record<string, string | undefined> = {
  AU: 'Australia',
  BE: 'Belgium',
  BR: 'Brazil',
  CA: 'Canada',
  CN: 'China',
  DE: 'Germany',
  ES: 'Spain',
  FR: 'France',
  GB: 'United Kingdom',
  HK: 'Hong Kong',
  IE: 'Ireland',
  IN: 'India',
  MX: 'Mexico',
  NG: 'Nigeria',
  NL: 'Netherlands',
  PT: 'Portugal',
  TW: 'Taiwan',
  US: 'United States',
  ZA: 'South Africa',
};

function describeVoice({ languageTag, isEnhanced }: Voice): string {
  const region =
    REGION_NAMES[languageTag.slice(-2)] ?? getSpeechLanguageName(getLanguageCode(languageTag));
  return isEnhanced ? `${region} · Enhanced` : region;
}

export function VoiceRow({ voice }: { voice: Voice }): ReactElement {
  const {
    settings,
    speech: { speaker },
  } = useRuntime();
  const { speechVoiceId } = useSettings();
  const runAction = useActionRunner(SPEECH_ERROR_TEXTS);
  const isPlaying = useStore(speaker.activeKey, key => key === voice.id);

  function togglePreview(): void {
    if (isPlaying) return speaker.stopReading();
    const markdown = PREVIEW_TEXTS[getLanguageCode(voice.languageTag)] ?? DEFAULT_PREVIEW_TEXT;
    runAction(() => speaker.readAloud({ key: voice.id, markdown, voice }));
  }

  return (
    <ListRow
      title={voice.name}
      subtitle={describeVoice(voice)}
      isSelected={voice.id === speechVoiceId}
      onPress={() => runAction(() => settings.updateSettings({ speechVoiceId: voice.id }))}
      control={
        <IconButton
          icon={isPlaying ? 'stop-circle-outline' : 'play-circle-outline'}
          color="accent"
          label={isPlaying ? 'Stop preview' : `Preview ${voice.name}`}
          onPress={togglePreview}
        />
      }
    />
  );
}
