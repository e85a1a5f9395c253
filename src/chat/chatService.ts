import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Queryable } from '../database';
import { requireTaskModel, type LanguageModels, type Model } from '../models';
import { assertMessageFits } from './assertMessageFits';
import { ChatError } from './chatErrors';
import { deleteConversationRows } from './conversationQueries';
import { generateReply, INITIAL_PROGRESS, type ReplyProgress } from './generateReply';
import { markInterruptedMessages, type Message } from './messageQueries';
import { restartReply, storeTurn, type OutgoingMessage } from './storeTurn';

export interface ActiveReply extends ReplyProgress {
  /** Null until the turn is stored. */
  messageId: string | null;
}

export interface StartedTurn {
  /** Resolves when the reply has its final status. Rejects only if that cannot be stored. */
  finished: Promise<void>;
}

export interface ChatService {
  /** The reply in progress, by conversation id. */
  activeReplies: StoreApi<Record<string, ActiveReply | undefined>>;
  /** Resolves once the message is stored. If it rejects, nothing was stored. */
  sendMessage(message: OutgoingMessage): Promise<StartedTurn>;
  regenerateReply(reply: Message, modelId: string | null): Promise<StartedTurn>;
  stopReply(conversationId: string): Promise<void>;
  deleteConversation(conversationId: string): Promise<void>;
  reconcileState(): Promise<void>;
  stopWork(): Promise<void>;
}

interface RunningTurn {
  controller: AbortController;
  finished: Promise<void>;
}

type ReplyFactory = (model: Model, signal: AbortSignal) => Promise<Message>;

export function createChatService(
  database: Queryable,
  languageModels: LanguageModels
): ChatService {
  const activeReplies = createStore<Record<string, ActiveReply | undefined>>(() => ({}));
  const runningTurns = new Map<string, RunningTurn>();

  async function startTurn(
    conversationId: string,
    modelId: string | null,
    storeReply: ReplyFactory
  ): Promise<StartedTurn> {
    // Checked and set before the first await, so that a double tap starts one turn.
    if (runningTurns.has(conversationId)) {
      throw new ChatError('reply_in_progress', `Conversation ${conversationId} has a running turn`);
    }
    const controller = new AbortController();
    const { signal } = controller;
    function showProgress(messageId: string | null, progress: ReplyProgress): void {
      activeReplies.setState({ [conversationId]: { ...progress, messageId } });
    }

    const stored = requireTaskModel(database, 'chat', modelId).then(async model => ({
      model,
      reply: await storeReply(model, signal),
    }));
    const finished = stored
      .then(({ model, reply }) =>
        generateReply(database, languageModels, {
          reply,
          model,
          signal,
          onProgress: progress => showProgress(reply.id, progress),
        })
      )
      .finally(() => {
        runningTurns.delete(conversationId);
        activeReplies.setState({ [conversationId]: undefined });
      });
    runningTurns.set(conversationId, { controller, finished: finished.catch(() => undefined) });
    showProgress(null, INITIAL_PROGRESS);

    await stored.catch(() => finished);
    return { finished };
  }

  async function stopReply(conversationId: string): Promise<void> {
    const turn = runningTurns.get(conversationId);
    turn?.controller.abort();
    await turn?.finished;
  }

  return {
    activeReplies,
    stopReply,
    sendMessage: message =>
      startTurn(message.conversationId, message.modelId, async (model, signal) => {
        // SQLite's text functions stop at a NUL character.
        const text = message.text.replaceAll('\0', '').trim();
        if (text === '') throw new ChatError('message_empty', 'text is empty after trimming');
        await assertMessageFits(languageModels, model, text, signal);
        return storeTurn(database, { ...message, text }, model.id);
      }),
    regenerateReply: (reply, modelId) =>
      startTurn(reply.conversationId, modelId, model => restartReply(database, reply, model.id)),
    async deleteConversation(conversationId) {
      await stopReply(conversationId);
      await deleteConversationRows(database, conversationId);
    },
    reconcileState: () => markInterruptedMessages(database),
    async stopWork() {
      await Promise.all([...runningTurns.keys()].map(stopReply));
    },
  };
}
