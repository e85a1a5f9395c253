import { createStore, type StoreApi } from 'zustand/vanilla';
import { requireTaskModel, type Model } from '../models';
import type { ChatDependencies } from './chatDependencies';
import { ChatError } from './chatErrors';
import { generateReply, INITIAL_PROGRESS, type ReplyProgress } from './generateReply';
import type { IdleWork } from './idleWork';
import type { Message } from './messageQueries';

export interface ActiveReply extends ReplyProgress {
  /** Null until the turn is stored. */
  messageId: string | null;
}

export interface StartedTurn {
  /** Resolves when the reply has its final status. Rejects only if that cannot be stored. */
  finished: Promise<void>;
}

type ReplyFactory = (model: Model, signal: AbortSignal) => Promise<Message>;

/** Allows each conversation one turn at a time. */
export interface RunningTurns {
  /** The reply in progress, by conversation id. */
  activeReplies: StoreApi<Record<string, ActiveReply | undefined>>;
  startTurn(
    conversationId: string,
    modelId: string | null,
    storeReply: ReplyFactory
  ): Promise<StartedTurn>;
  /** Like `startTurn`, but waits for the running turn instead of refusing. */
  queueTurn: RunningTurns['startTurn'];
  stopReply(conversationId: string): Promise<void>;
  stopAllReplies(): Promise<void>;
}

export function createRunningTurns(
  dependencies: ChatDependencies,
  idleWork: IdleWork
): RunningTurns {
  const activeReplies = createStore<Record<string, ActiveReply | undefined>>(() => ({}));
  const turns = new Map<string, { controller: AbortController; finished: Promise<void> }>();

  async function startTurn(
    conversationId: string,
    modelId: string | null,
    storeReply: ReplyFactory
  ): Promise<StartedTurn> {
    // Checked and set before the first await, so that a double tap starts one turn.
    if (turns.has(conversationId)) {
      throw new ChatError('reply_in_progress', `Conversation ${conversationId} has a running turn`);
    }
    void idleWork.stopWork();
    const controller = new AbortController();
    const { signal } = controller;
    function showProgress(messageId: string | null, progress: ReplyProgress): void {
      activeReplies.setState({ [conversationId]: { ...progress, messageId } });
    }

    const stored = requireTaskModel(dependencies.database, 'chat', modelId).then(async model => ({
      model,
      reply: await storeReply(model, signal),
    }));
    const finished = stored
      .then(async ({ model, reply }) => {
        const status = await generateReply(dependencies, {
          reply,
          model,
          signal,
          onProgress: progress => showProgress(reply.id, progress),
        });
        // A model that failed or was stopped while loading is not loaded again unasked.
        idleWork.startWork(
          status === 'complete' || status === 'truncated' ? { conversationId, model } : undefined
        );
      })
      .finally(() => {
        turns.delete(conversationId);
        activeReplies.setState({ [conversationId]: undefined });
      });
    turns.set(conversationId, { controller, finished: finished.catch(() => undefined) });
    showProgress(null, INITIAL_PROGRESS);

    await stored.catch(() => finished);
    return { finished };
  }

  async function stopReply(conversationId: string): Promise<void> {
    const turn = turns.get(conversationId);
    turn?.controller.abort();
    await turn?.finished;
  }

  return {
    activeReplies,
    startTurn,
    stopReply,
    async queueTurn(conversationId, modelId, storeReply) {
      while (turns.has(conversationId)) await turns.get(conversationId)?.finished;
      return startTurn(conversationId, modelId, storeReply);
    },
    async stopAllReplies() {
      await Promise.all([...turns.keys()].map(stopReply));
    },
  };
}
