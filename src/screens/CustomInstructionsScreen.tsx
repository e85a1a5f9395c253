import { useState, type ReactElement } from 'react';
import {
  Button,
  Chip,
  ChipRow,
  Screen,
  ScrollContent,
  Section,
  StackHeader,
  TextField,
} from '../design';
import type { RootScreenProps } from '../navigation/routes';
import { MAX_INSTRUCTIONS_LENGTH } from '../settings';
import { useActionRunner, useRuntime, useSettings } from '../state';

const EXAMPLES = [
  'Keep answers short.',
  'Use metric units.',
  'Explain things simply.',
  'I’m vegetarian.',
];

export function CustomInstructionsScreen({
  navigation,
}: RootScreenProps<'CustomInstructions'>): ReactElement {
  const { updateSettings } = useRuntime().settings;
  const runAction = useActionRunner();
  const [text, setText] = useState(useSettings().customInstructions);

  function changeText(newText: string): void {
    setText(newText);
    runAction(() => updateSettings({ customInstructions: newText.trim() }));
  }

  return (
    <Screen
      header={<StackHeader title="Custom instructions" />}
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      <ScrollContent>
        <TextField
          multiline
          label="What should Atoll know in every chat?"
          placeholder="For example, who you are and how you like your answers"
          hint={`Saved as you type · ${text.length} of ${MAX_INSTRUCTIONS_LENGTH}`}
          maxLength={MAX_INSTRUCTIONS_LENGTH}
          value={text}
          onChangeText={changeText}
        />
        <Section title="Add an idea">
          <ChipRow>
            {EXAMPLES.map(example => {
              const extendedText = `${text} ${example}`.trim();
              return (
                <Chip
                  key={example}
                  icon="plus"
                  label={example}
                  disabled={text.includes(example) || extendedText.length > MAX_INSTRUCTIONS_LENGTH}
                  onPress={() => changeText(extendedText)}
                />
              );
            })}
          </ChipRow>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
