import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, Text } from '../../design';
import { useActionRunner, useCopyText, useServices, type TextTaskState } from '../../state';
import { getTextDirection, type Language } from '../../translation';
import { SpeakButton } from '../speech/SpeakButton';
import { TextResultCard } from '../textTasks/TextResultCard';

const MAX_LARGE_TEXT_LENGTH = 200;

interface TranslationResultProps {
  task: TextTaskState;
  language: Language;
  onRetry(): void;
}

export function TranslationResult({
  task,
  language,
  onRetry,
}: TranslationResultProps): ReactElement {
  const { sharing } = useServices();
  const copyText = useCopyText();
  const runAction = useActionRunner();
  const controls = (
    <>
      <SpeakButton text={task.text} language={language.code} iconSize={20} color="accent" />
      <IconButton
        icon="share-variant-outline"
        iconSize={20}
        color="accent"
        label="Share"
        onPress={() => runAction(() => sharing.shareText(task.text))}
      />
      <IconButton
        icon="content-copy"
        iconSize={20}
        color="accent"
        label="Copy"
        onPress={() => copyText(task.text)}
      />
    </>
  );
  return (
    <TextResultCard isTinted task={task} controls={controls} onRetry={onRetry}>
      <Text
        selectable
        variant={task.text.length > MAX_LARGE_TEXT_LENGTH ? 'body' : 'title'}
        font="medium"
        color="accent"
        style={styles[getTextDirection(language)]}
      >
        {task.text}
      </Text>
    </TextResultCard>
  );
}

const styles = StyleSheet.create({
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
});
