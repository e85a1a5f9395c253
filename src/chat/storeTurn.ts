import { denyPendingCall } from '../agent';
import { createTitle } from '../common';
import type { Queryable } from '../database';
import { conversations } from '../database/schema/chat';
import { updateAttachment, type Attachment } from './attachments/attachmentQueries';
import { ChatError } from './chatErrors';
import { updateConversation, type Conversation } from './conversationQueries';
import {
  appendMessage,
  deleteMessagesFrom,
  listRecentMessages,
  type Message,
} from './messageQueries';

export interface OutgoingMessage {
  /** The first message creates the conversation with this id. */
  conversationId: string;
  text: string;
  /** Null selects the default model. */
  modelId: string | null;
  /** The draft whose attachments are sent. Defaults to `conversationId`. */
  draftKey?: string;
  usesWebSearch?: boolean;
  /** Applies to a new conversation. Defaults to `chat`. */
  mode?: Conversation['mode'];
  /** The message being edited. It and every later message are deleted, and its attachments are kept. */
  replacedMessage?: Message;
}

async function appendReply(
  transaction: Queryable,
  conversationId: string,
  modelId: string
): Promise<Message> {
  await updateConversation(transaction, conversationId, { modelId, updatedAt: new Date() });
  return appendMessage(transaction, {
    conversationId,
    role: 'assistant',
    text: '',
    status: 'streaming',
  });
}

/** Stores the user's message and an empty reply together, and returns the reply. */
export function storeTurn(
  database: Queryable,
  { conversationId, text, mode, replacedMessage, usesWebSearch = false }: OutgoingMessage,
  attachments: Attachment[],
  modelId: string
): Promise<Message> {
  return database.transaction(async transaction => {
    await transaction
      .insert(conversations)
      .values({ id: conversationId, title: createTitle(text), mode, webSearch: usesWebSearch })
      .onConflictDoUpdate({ target: conversations.id, set: { webSearch: usesWebSearch } });
    await denyPendingCall(transaction, conversationId);
    // Detached first, so that they are not deleted with `replacedMessage`.
    for (const { id } of attachments) await updateAttachment(transaction, id, { messageId: null });
    if (replacedMessage) await deleteMessagesFrom(transaction, replacedMessage);
    const question = await appendMessage(transaction, { conversationId, role: 'user', text });
    for (const { id } of attachments)
      await updateAttachment(transaction, id, { messageId: question.id, draftKey: null });
    return appendReply(transaction, conversationId, modelId);
  });
}

/** Replaces `oldReply` and every later message with an empty reply, and returns it. */
export function restartReply(
  database: Queryable,
  oldReply: Message,
  modelId: string
): Promise<Message> {
  return database.transaction(async transaction => {
    const [previous] = await listRecentMessages(
      transaction,
      oldReply.conversationId,
      1,
      oldReply.sequence
    );
    if (previous?.role !== 'user') {
      throw new ChatError('question_missing', `No user message precedes message ${oldReply.id}`);
    }
    await deleteMessagesFrom(transaction, oldReply);
    return appendReply(transaction, oldReply.conversationId, modelId);
  });
}
