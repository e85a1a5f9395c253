import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useId, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { IconButton } from '../../design';
import { SPEECH_ERROR_TEXTS } from '../../speech';
import { useActionRunner, useIsForeground, useRuntime } from '../../state';

interface SpeakButtonProps {
  /** Markdown or plain text. Syntax and code are skipped. */
  text: string;
  /** An ISO 639 code or BCP 47 tag. Detected from `text` when omitted. */
  language?: string;
  label?: string;
  iconSize?: number;
  color?: 'accent' | 'textMuted';
}

/** Reads `text` aloud. It stops when its text changes, or its screen is left or covered. */
export function SpeakButton({
  text,
  language,
  label = 'Read aloud',
  iconSize,
  color = 'textMuted',
}: SpeakButtonProps): ReactElement {
  const { speaker } = useRuntime().speech;
  const key = useId();
  const isReading = useStore(speaker.activeKey, activeKey => activeKey === key);
  const runAction = useActionRunner(SPEECH_ERROR_TEXTS);
  const navigation = useContext(NavigationContext);
  const isForeground = useIsForeground();

  useEffect(() => {
    function stopOwnReading(): void {
      if (speaker.activeKey.getState() === key) speaker.stopReading();
    }
    const unsubscribe = navigation?.addListener('blur', stopOwnReading);
    return () => {
      unsubscribe?.();
      stopOwnReading();
    };
  }, [speaker, key, navigation, text, isForeground]);

  return (
    <IconButton
      icon={isReading ? 'stop-circle-outline' : 'volume-high'}
      label={isReading ? 'Stop reading' : label}
      color={isReading ? 'accent' : color}
      iconSize={iconSize}
      onPress={() =>
        isReading
          ? speaker.stopReading()
          : runAction(() => speaker.readAloud({ key, markdown: text, language }))
      }
    />
  );
}
