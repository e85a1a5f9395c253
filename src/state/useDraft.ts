import { useCallback, useEffect, useState } from 'react';
import { getDraft, saveDraft } from '../chat';
import { useRuntime } from './RuntimeProvider';
import { useActionRunner } from './useActionRunner';

/** Text that is stored as it is typed, so that it survives leaving the screen and a kill. */
export function useDraft(key: string): [string, (text: string) => void] {
  const { database } = useRuntime();
  const runAction = useActionRunner();
  const [text, setText] = useState('');

  useEffect(() => {
    runAction(async () => {
      const storedText = await getDraft(database, key);
      setText(typedText => typedText || storedText);
    });
  }, [database, key, runAction]);

  const changeText = useCallback(
    (newText: string) => {
      setText(newText);
      runAction(() => saveDraft(database, key, newText));
    },
    [database, key, runAction]
  );
  return [text, changeText];
}
