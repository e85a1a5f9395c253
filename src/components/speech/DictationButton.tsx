import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { IconButton, Sheet, useDialogs } from '../../design';
import { findTaskModel } from '../../models';
import { useActionRunner, useRuntime } from '../../state';
import { SpeechInput } from './SpeechInput';

interface DictationButtonProps {
  onText(text: string): void;
}

export function DictationButton({ onText }: DictationButtonProps): ReactElement {
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();
  const { database } = useRuntime();
  const runAction = useActionRunner();
  const [isOpen, setIsOpen] = useState(false);

  async function startDictation(): Promise<void> {
    Keyboard.dismiss();
    if (await findTaskModel(database, 'transcription')) return setIsOpen(true);
    const isConfirmed = await confirmAction({
      title: 'Dictation needs a speech model',
      message: 'Add it once. After that it runs on this phone, even in airplane mode.',
      confirmLabel: 'Get model',
    });
    if (isConfirmed) navigation.navigate('GetModel', { task: 'transcription' });
  }

  return (
    <>
      <IconButton
        icon="microphone-outline"
        label="Dictate"
        onPress={() => runAction(startDictation)}
      />
      {isOpen && (
        <Sheet title="Dictation" onClose={() => setIsOpen(false)}>
          {closeSheet => (
            <SpeechInput
              isDictation
              onRecognized={({ text }) => {
                onText(text);
                closeSheet();
              }}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
