import { useEffect, useState, type ReactElement } from 'react';
import { MoreOptions } from '../components/app/MoreOptions';
import { CreateForm } from '../components/create/CreateForm';
import { Introduction } from '../components/create/Introduction';
import { listDurationOptions } from '../components/create/listDurationOptions';
import { PromptField } from '../components/create/PromptField';
import { describeSeed, parseSeed, SeedField } from '../components/create/SeedField';
import { MUSIC_MODE_LABELS } from '../components/gallery/describeCreation';
import { MUSIC_DURATIONS_SEC, type SettingsOf } from '../creations';
import { ChipGroup, Section, SegmentedControl } from '../design';
import type { CreateTabProps } from '../navigation/createRoutes';
import { useDraft } from '../state';

type MusicOptions = Pick<SettingsOf<'music'>, 'mode' | 'durationSec'>;

const MODE_OPTIONS = (['track', 'effect'] as const).map(value => ({
  value,
  label: MUSIC_MODE_LABELS[value],
}));
const EXAMPLES = {
  track: ['Warm piano with soft strings', 'Upbeat funk, 110 BPM'],
  effect: ['Rain on a tin roof', 'A heavy door creaks open'],
};

function getDefaultOptions(mode: MusicOptions['mode']): MusicOptions {
  return { mode, durationSec: MUSIC_DURATIONS_SEC[mode][0] };
}

export function CreateMusicScreen({ route }: CreateTabProps<'Music'>): ReactElement {
  const [prompt, setPrompt] = useDraft('create-music');
  const [{ mode, durationSec }, setOptions] = useState(getDefaultOptions('track'));
  const [seedText, setSeedText] = useState('');

  useEffect(() => {
    if (!route.params) return;
    const { settings } = route.params;
    setPrompt(settings.prompt);
    setOptions(settings);
    setSeedText(String(settings.seed));
  }, [route.params, setPrompt]);

  return (
    <CreateForm
      type="music"
      submitLabel="Generate"
      getSettings={() => ({ type: 'music', prompt, mode, durationSec, seed: parseSeed(seedText) })}
      introduction={
        <Introduction
          icon="music-note-outline"
          tone="premium"
          title="Describe a sound"
          message="Name the instruments, the mood or the place."
        />
      }
    >
      <SegmentedControl
        label="Type"
        options={MODE_OPTIONS}
        value={mode}
        onChange={value => setOptions(getDefaultOptions(value))}
      />
      <PromptField
        placeholder="What would you like to hear?"
        examples={EXAMPLES[mode]}
        value={prompt}
        onChangeText={setPrompt}
      />
      <Section title="Length">
        <ChipGroup
          label="Length"
          options={listDurationOptions(MUSIC_DURATIONS_SEC[mode])}
          value={durationSec}
          onChange={value => setOptions({ mode, durationSec: value })}
        />
      </Section>
      <MoreOptions summary={`Uses ${seedText ? '' : 'a '}${describeSeed(seedText)}`}>
        <SeedField value={seedText} onChangeText={setSeedText} />
      </MoreOptions>
    </CreateForm>
  );
}
