import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, IconButton, PlainInput, radius, spacing } from '../../design';
import { useDraft, usePremiumGate } from '../../state';

const MAX_PROMPT_LENGTH = 2000;

interface PromptBoxProps {
  draftKey: string;
  label: string;
  isGenerating?: boolean;
  onSubmit(prompt: string): void;
  onStop?(): void;
}

export function PromptBox({
  draftKey,
  label,
  isGenerating,
  onSubmit,
  onStop,
}: PromptBoxProps): ReactElement {
  const [text, setText] = useDraft(draftKey);
  const runWithPremium = usePremiumGate();

  function submitText(): void {
    onSubmit(text.trim());
    setText('');
  }

  return (
    <Card style={styles.box}>
      <PlainInput
        multiline
        label={label}
        placeholder={label}
        maxLength={MAX_PROMPT_LENGTH}
        value={text}
        onChangeText={setText}
        style={styles.input}
      />
      {isGenerating ? (
        <IconButton icon="stop" variant="primary" label="Stop" onPress={() => onStop?.()} />
      ) : (
        <IconButton
          icon="arrow-up"
          variant="primary"
          label="Send"
          disabled={text.trim() === ''}
          onPress={() => runWithPremium(submitText)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xs,
    padding: spacing.xs,
    paddingStart: spacing.lg,
    borderRadius: radius.composer,
  },
  input: { flex: 1, maxHeight: 120, marginVertical: 11, lineHeight: 22 },
});
