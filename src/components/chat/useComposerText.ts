import { useEffect, useState } from 'react';
import type { Message } from '../../chat';
import { useDraft } from '../../state';

/** The text of the message being edited, or else of the draft, which an edit leaves as it is. */
export function useComposerText(
  draftKey: string,
  editedMessage: Message | null
): [string, (text: string) => void] {
  const draft = useDraft(draftKey);
  const [editedText, setEditedText] = useState('');
  useEffect(() => setEditedText(editedMessage?.text ?? ''), [editedMessage]);
  return editedMessage ? [editedText, setEditedText] : draft;
}
