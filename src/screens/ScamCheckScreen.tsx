import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { getErrorText } from '../common';
import { PhotoTextInput } from '../components/ocr/PhotoTextInput';
import { ExampleList } from '../components/textTasks/ExampleList';
import { TextInputCard } from '../components/textTasks/TextInputCard';
import {
  Button,
  IconButton,
  Notice,
  Screen,
  ScrollContent,
  SegmentedControl,
  StackHeader,
} from '../design';
import type { RootScreenProps } from '../navigation/routes';
import { checkMessage, SCAM_ERROR_TEXTS } from '../scam';
import { useDraft, useRuntime } from '../state';

const INPUT_OPTIONS = [
  { value: 'text', label: 'Text' },
  { value: 'screenshot', label: 'Screenshot' },
] as const;

const EXAMPLES = [
  {
    title: 'A parcel fee',
    text: 'USPS: Your parcel is on hold. Pay a $1.99 fee within 12 hours or it goes back: usps-redeliver.example',
  },
  {
    title: 'A new number',
    text: 'Hi Mum, I dropped my phone and this is my new number. Can you text me back?',
  },
  { title: 'A sign-in code', text: 'Your sign-in code is 481516. Don’t share it with anyone.' },
];

export function ScamCheckScreen({ navigation }: RootScreenProps<'ScamCheck'>): ReactElement {
  const { database } = useRuntime();
  const [text, setText] = useDraft('scam-check');
  const [input, setInput] = useState<(typeof INPUT_OPTIONS)[number]['value']>('text');
  const checkMutation = useMutation({
    mutationFn: (message: string) => checkMessage(database, message),
    onSuccess(check, message) {
      if (message === text) setText('');
      navigation.navigate('ScamResult', { checkId: check.id, isNew: true });
    },
  });

  function changeText(newText: string): void {
    checkMutation.reset();
    setText(newText);
  }

  function changeInput(newInput: typeof input): void {
    checkMutation.reset();
    setInput(newInput);
  }

  const header = (
    <StackHeader title="Scam Check">
      <IconButton
        icon="history"
        label="History"
        onPress={() => navigation.navigate('ScamHistory')}
      />
    </StackHeader>
  );
  const footer = input === 'text' && (
    <Button
      label="Check message"
      icon="shield-search"
      disabled={text.trim() === ''}
      isLoading={checkMutation.isPending}
      onPress={() => checkMutation.mutate(text)}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollContent>
        <SegmentedControl
          label="Input"
          options={INPUT_OPTIONS}
          value={input}
          onChange={changeInput}
        />
        {checkMutation.isError && (
          <Notice text={getErrorText(checkMutation.error, SCAM_ERROR_TEXTS)} />
        )}
        {input === 'screenshot' && (
          <PhotoTextInput
            title="Check a screenshot"
            message="Atoll reads the message in it, on this phone."
            onText={checkMutation.mutate}
          />
        )}
        {input === 'text' && (
          <TextInputCard
            label="Message to check"
            placeholder="Paste a text or email. Its links are never opened."
            value={text}
            onChangeText={changeText}
          />
        )}
        {input === 'text' && text === '' && (
          <ExampleList examples={EXAMPLES} onSelect={example => setText(example.text)} />
        )}
      </ScrollContent>
    </Screen>
  );
}
