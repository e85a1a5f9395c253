import { useMemo } from 'react';
import type { ToolDecision } from '../../agent';
import {
  CHAT_ERROR_TEXTS,
  listRecentMessages,
  type Message,
  type OutgoingMessage,
} from '../../chat';
import { getErrorCode } from '../../common';
import { useDialogs } from '../../design';
import { clearCrashMarker } from '../../models';
import { useActionRunner, useCopyText, useRuntime } from '../../state';

export interface MessageCommands {
  /** Resolves once the message is stored, and rejects when it is refused. */
  sendText(text: string, replacedMessage?: Message): Promise<void>;
  sendExample(text: string): void;
  copyMessage(message: Message): void;
  editMessage(message: Message): void;
  regenerateReply(reply: Message): void;
  /** The user's consent to load a model that crashed the app. */
  retryCrashedModel(reply: Message): void;
  deleteMessage(message: Message): void;
  decideToolCall(reply: Message, callId: string, decision: ToolDecision): void;
}

/** The result keeps its identity, so that it does not re-render the messages that receive it. */
export function useMessageCommands(
  {
    conversationId,
    draftKey,
    mode,
    modelId,
    usesWebSearch,
  }: Omit<OutgoingMessage, 'text' | 'replacedMessage'>,
  editMessage: (message: Message) => void
): MessageCommands {
  const { chat, database } = useRuntime();
  const { confirmAction } = useDialogs();
  const runAction = useActionRunner(CHAT_ERROR_TEXTS);
  const copyText = useCopyText();

  return useMemo(() => {
    async function sendText(text: string, replacedMessage?: Message): Promise<void> {
      const turn = await chat.sendMessage({
        conversationId,
        draftKey,
        text,
        mode,
        modelId,
        usesWebSearch,
        replacedMessage,
      });
      runAction(() => turn.finished);
    }

    async function regenerateReply(reply: Message): Promise<void> {
      const [lastMessage] = await listRecentMessages(database, conversationId, 1);
      const isConfirmed =
        lastMessage.id === reply.id ||
        (await confirmAction({
          title: 'Regenerate this answer?',
          message: 'The messages after it are deleted.',
          confirmLabel: 'Regenerate',
          isDestructive: true,
        }));
      if (isConfirmed) await (await chat.regenerateReply(reply, modelId)).finished;
    }

    async function decideToolCall(
      reply: Message,
      callId: string,
      decision: ToolDecision
    ): Promise<void> {
      try {
        await (
          await chat.decideToolCall(reply, callId, decision, modelId)
        ).finished;
      } catch (error) {
        // A double tap is not a failure to the user.
        if (getErrorCode(error) !== 'call_not_proposed') throw error;
      }
    }

    async function confirmAndDeleteMessage(message: Message): Promise<void> {
      const isConfirmed = await confirmAction({
        title: 'Delete this message?',
        message: 'The model no longer sees it. This can’t be undone.',
        confirmLabel: 'Delete message',
        isDestructive: true,
      });
      if (isConfirmed) await chat.deleteMessage(message);
    }

    return {
      sendText,
      editMessage,
      sendExample: text => runAction(() => sendText(text)),
      copyMessage: message => copyText(message.text),
      regenerateReply: reply => runAction(() => regenerateReply(reply)),
      deleteMessage: message => runAction(() => confirmAndDeleteMessage(message)),
      decideToolCall: (...decisionArguments) =>
        runAction(() => decideToolCall(...decisionArguments)),
      retryCrashedModel: reply =>
        runAction(async () => {
          if (modelId) await clearCrashMarker(database, modelId);
          await regenerateReply(reply);
        }),
    };
  }, [
    chat,
    database,
    conversationId,
    draftKey,
    mode,
    modelId,
    usesWebSearch,
    editMessage,
    confirmAction,
    copyText,
    runAction,
  ]);
}
