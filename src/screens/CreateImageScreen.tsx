import { useEffect, useState, type ReactElement } from 'react';
import { formatCount } from '../common';
import { MoreOptions } from '../components/app/MoreOptions';
import { CreateForm } from '../components/create/CreateForm';
import { Introduction } from '../components/create/Introduction';
import { PromptField } from '../components/create/PromptField';
import { describeSeed, parseSeed, SeedField } from '../components/create/SeedField';
import {
  getImageSize,
  IMAGE_SHAPES,
  IMAGE_STYLES,
  MAX_PROMPT_LENGTH,
  MAX_STEP_COUNT,
  type SettingsOf,
} from '../creations';
import { ChipGroup, SegmentedControl, Stepper, TextField } from '../design';
import type { CreateTabProps } from '../navigation/createRoutes';
import { useDraft } from '../state';

type ImageOptions = Omit<SettingsOf<'image'>, 'prompt' | 'seed'>;

const DEFAULT_OPTIONS: ImageOptions = {
  type: 'image',
  negativePrompt: '',
  style: 'none',
  shape: 'square',
  size: 'standard',
  stepCount: 4,
};
const EXAMPLES = ['Red kite over the sea', 'A cabin in the snow at dusk'];

function listOptions<Value extends string>(
  presets: Record<Value, { label: string }>
): { value: Value; label: string }[] {
  return (Object.keys(presets) as Value[]).map(value => ({ value, label: presets[value].label }));
}

export function CreateImageScreen({ route }: CreateTabProps<'Image'>): ReactElement {
  const [prompt, setPrompt] = useDraft('create-image');
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const [seedText, setSeedText] = useState('');
  const { negativePrompt, style, shape, size, stepCount } = options;

  useEffect(() => {
    if (!route.params) return;
    const { settings } = route.params;
    setPrompt(settings.prompt);
    setOptions(settings);
    setSeedText(String(settings.seed));
  }, [route.params, setPrompt]);

  function changeOptions(changes: Partial<ImageOptions>): void {
    setOptions({ ...options, ...changes });
  }

  const sizeOptions = (['draft', 'standard'] as const).map(value => {
    const { width, height } = getImageSize({ shape, size: value });
    return { value, label: `${width} × ${height}` };
  });
  const summary = [
    formatCount(stepCount, 'step'),
    describeSeed(seedText),
    negativePrompt.trim() ? 'negative prompt' : 'no negative prompt',
  ];
  return (
    <CreateForm
      type="image"
      submitLabel="Generate"
      getSettings={() => ({ ...options, prompt, seed: parseSeed(seedText) })}
      introduction={
        <Introduction
          icon="creation"
          title="Describe an image"
          message="It’s drawn on this phone, and nobody else sees your words."
        />
      }
    >
      <PromptField
        placeholder="What would you like to see?"
        examples={EXAMPLES}
        value={prompt}
        onChangeText={setPrompt}
      />
      <ChipGroup
        label="Style"
        options={listOptions(IMAGE_STYLES)}
        value={style}
        onChange={value => changeOptions({ style: value })}
      />
      <SegmentedControl
        label="Shape"
        options={listOptions(IMAGE_SHAPES)}
        value={shape}
        onChange={value => changeOptions({ shape: value })}
      />
      <MoreOptions summary={summary.join(' · ')}>
        <SegmentedControl
          label="Size"
          options={sizeOptions}
          value={size}
          onChange={value => changeOptions({ size: value })}
        />
        <Stepper
          label="Steps"
          hint="More steps take longer."
          min={1}
          max={MAX_STEP_COUNT}
          value={stepCount}
          onChange={value => changeOptions({ stepCount: value })}
        />
        <TextField
          label="Negative prompt"
          placeholder="What to leave out"
          hint="Using it doubles the time of each step."
          maxLength={MAX_PROMPT_LENGTH}
          value={negativePrompt}
          onChangeText={text => changeOptions({ negativePrompt: text })}
        />
        <SeedField value={seedText} onChangeText={setSeedText} />
      </MoreOptions>
    </CreateForm>
  );
}
