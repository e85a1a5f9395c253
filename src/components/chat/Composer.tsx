import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useStore } from 'zustand';
import { CHAT_ERROR_TEXTS, type Message } from '../../chat';
import { getErrorCode, getErrorText } from '../../common';
import { createThemedStyles, IconButton, Notice, PlainInput, radius, spacing } from '../../design';
import { useDraft, useRuntime } from '../../state';

/** A double tap and Stop are not failures to the user. */
const SILENT_ERROR_CODES = ['reply_in_progress', 'aborted'];

interface ComposerProps {
  conversationId: string;
  draftKey: string;
  editedMessage: Message | null;
  onEndEditing(): void;
  onSend(text: string, replacedMessage?: Message): Promise<void>;
}

export function Composer({
  conversationId,
  draftKey,
  editedMessage,
  onEndEditing,
  onSend,
}: ComposerProps): ReactElement {
  const styles = useStyles();
  const { chat } = useRuntime();
  const inputRef = useRef<TextInput>(null);
  const isReplying = useStore(chat.activeReplies, replies => replies[conversationId] !== undefined);
  const [draftText, setDraftText] = useDraft(draftKey);
  const [editedText, setEditedText] = useState('');
  const [errorText, setErrorText] = useState<string | null>(null);
  const text = editedMessage ? editedText : draftText;

  useEffect(() => {
    if (!editedMessage) return;
    setEditedText(editedMessage.text);
    inputRef.current?.focus();
  }, [editedMessage]);

  function changeText(newText: string): void {
    setErrorText(null);
    if (editedMessage) setEditedText(newText);
    else setDraftText(newText);
  }

  async function sendText(): Promise<void> {
    try {
      await onSend(text, editedMessage ?? undefined);
      changeText('');
      onEndEditing();
    } catch (error) {
      if (!SILENT_ERROR_CODES.includes(getErrorCode(error)))
        setErrorText(getErrorText(error, CHAT_ERROR_TEXTS));
    }
  }

  return (
    <>
      {errorText && <Notice text={errorText} />}
      {editedMessage && (
        <Notice
          tone="accent"
          icon="pencil-outline"
          text="Editing. Sending replaces the messages after it."
          action={{ label: 'Cancel', onPress: onEndEditing }}
        />
      )}
      <View style={styles.composer}>
        <PlainInput
          ref={inputRef}
          multiline
          label="Message"
          placeholder="Message"
          value={text}
          onChangeText={changeText}
          style={styles.input}
        />
        <View style={styles.controls}>
          {isReplying ? (
            <IconButton
              icon="stop"
              variant="primary"
              label="Stop"
              onPress={() => chat.stopReply(conversationId)}
            />
          ) : (
            <IconButton
              icon="arrow-up"
              variant="primary"
              label="Send"
              disabled={text.trim() === ''}
              onPress={sendText}
            />
          )}
        </View>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    composer: {
      marginHorizontal: -spacing.xs,
      borderRadius: radius.composer,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    input: {
      maxHeight: 160,
      paddingHorizontal: spacing.lg,
      marginTop: 14,
      lineHeight: 22,
      textAlignVertical: 'top',
    },
    controls: {
      flexDirection: 'row',
      justifyContent: 'flex-end',
      padding: spacing.sm,
      paddingTop: 0,
    },
  })
);
