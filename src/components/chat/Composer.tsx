import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useStore } from 'zustand';
import { CHAT_ERROR_TEXTS, type Message } from '../../chat';
import { getErrorCode, getErrorText } from '../../common';
import { createThemedStyles, IconButton, Notice, PlainInput, radius, spacing } from '../../design';
import type { Model } from '../../models';
import { useRuntime } from '../../state';
import { DictationButton } from '../speech/DictationButton';
import { AttachButton } from './attachments/AttachButton';
import { AttachmentProgress } from './attachments/AttachmentProgress';
import { DraftAttachments } from './attachments/DraftAttachments';
import type { DraftAttachmentState } from './attachments/useDraftAttachments';
import { VisionModelNotice } from './attachments/VisionModelNotice';
import { useComposerText } from './useComposerText';

/** A double tap and Stop are not failures to the user. */
const SILENT_ERROR_CODES = ['reply_in_progress', 'aborted'];
// What is sent when the user attaches something and writes nothing.
const PHOTO_QUESTION = 'What is in this photo?';
const DOCUMENT_QUESTION = 'Summarize this.';

interface ComposerProps {
  conversationId: string;
  draftKey: string;
  draft: DraftAttachmentState;
  model: Model;
  editedMessage: Message | null;
  isAwaitingApproval: boolean;
  /** Controls beside the Attach button. */
  children?: ReactNode;
  onEndEditing(): void;
  onSelectModel(modelId: string): void;
  onSend(text: string, replacedMessage?: Message): Promise<void>;
}

export function Composer({
  conversationId,
  draftKey,
  draft,
  model,
  editedMessage,
  isAwaitingApproval,
  children,
  onEndEditing,
  onSelectModel,
  onSend,
}: ComposerProps): ReactElement {
  const styles = useStyles();
  const { chat } = useRuntime();
  const inputRef = useRef<TextInput>(null);
  const isReplying = useStore(chat.activeReplies, replies => replies[conversationId] !== undefined);
  const [text, setText] = useComposerText(draftKey, editedMessage);
  const [sendErrorText, setSendErrorText] = useState<string | null>(null);
  const errorText = sendErrorText ?? draft.errorText;
  const attachments = editedMessage ? [] : draft.attachments;
  const hasPhoto = attachments.some(attachment => attachment.kind === 'image');
  const needsVisionModel = hasPhoto && model.kind !== 'vision';
  const placeholder = attachments.length > 0 ? 'Ask about this' : 'Message';
  const canSend =
    (text.trim() !== '' || attachments.length > 0) && !draft.isReading && !needsVisionModel;

  useEffect(() => {
    if (editedMessage) inputRef.current?.focus();
  }, [editedMessage]);

  function changeText(newText: string): void {
    setSendErrorText(null);
    draft.clearError();
    setText(newText);
  }

  async function sendText(): Promise<void> {
    try {
      await onSend(
        text.trim() || (hasPhoto ? PHOTO_QUESTION : DOCUMENT_QUESTION),
        editedMessage ?? undefined
      );
      changeText('');
      onEndEditing();
    } catch (error) {
      if (!SILENT_ERROR_CODES.includes(getErrorCode(error)))
        setSendErrorText(getErrorText(error, CHAT_ERROR_TEXTS));
    }
  }

  return (
    <>
      {errorText && <Notice text={errorText} />}
      {needsVisionModel && <VisionModelNotice onSelectModel={onSelectModel} />}
      {editedMessage && (
        <Notice
          tone="accent"
          icon="pencil-outline"
          text="Editing. Sending replaces the messages after it."
          action={{ label: 'Cancel', onPress: onEndEditing }}
        />
      )}
      <View style={styles.composer}>
        <DraftAttachments attachments={attachments} />
        {draft.isReading && <AttachmentProgress />}
        <PlainInput
          ref={inputRef}
          multiline
          label="Message"
          placeholder={isAwaitingApproval ? 'Waiting for your decision' : placeholder}
          value={text}
          onChangeText={changeText}
          onFocus={() => chat.prepareConversation(conversationId, model)}
          style={styles.input}
        />
        <View style={styles.controls}>
          <AttachButton
            disabled={draft.isReading || editedMessage !== null}
            onAttach={draft.addAttachment}
          />
          <View style={styles.options}>{children}</View>
          <DictationButton onText={spoken => changeText(`${text} ${spoken}`.trim())} />
          {isReplying || (isAwaitingApproval && !canSend) ? (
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
              disabled={!canSend}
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
      alignItems: 'center',
      gap: spacing.sm,
      padding: spacing.sm,
    },
    options: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  })
);
