import { markInterruptedCalls, runAgentLoop, type AgentEvent, type AgentOutcome } from '../agent';
import { getErrorCode } from '../common';
import type { Queryable } from '../database';
import type { Completion, PartialReply } from '../inference';
import type { Model } from '../models';
import type { ChatDependencies } from './chatDependencies';
import { ChatError } from './chatErrors';
import { findConversation } from './conversationQueries';
import { generateStep } from './generateStep';
import { updateMessage, type Message } from './messageQueries';

const SAVE_INTERVAL_MS = 1000;

const STATUS_BY_STOP_REASON: Record<Completion['stopReason'], Message['status']> = {
  end: 'complete',
  length: 'truncated',
  aborted: 'stopped',
};

export interface ReplyProgress extends PartialReply {
  phase: 'searching' | 'loading' | 'summarizing' | 'generating' | 'calling_tool';
  /** How much of the document is read, in phase `summarizing`. */
  summaryFraction?: number;
  reasoningMs: number | null;
}

export interface ReplyRequest {
  /** The stored assistant message, with status `streaming`. */
  reply: Message;
  model: Model;
  signal: AbortSignal;
  onProgress(progress: ReplyProgress): void;
}

export const INITIAL_PROGRESS: ReplyProgress = {
  phase: 'loading',
  text: '',
  reasoning: '',
  reasoningMs: null,
};

/** Streams the model's answer into `reply`, and returns the final status that it always stores. */
export async function generateReply(
  dependencies: ChatDependencies,
  { reply, model, signal, onProgress }: ReplyRequest
): Promise<Message['status']> {
  const { database } = dependencies;
  const step = { reply, model, signal, onPhase: showPhase };
  let progress = INITIAL_PROGRESS;
  let firstTokenAt: number | undefined;
  let savedAt = 0;

  function saveReply(queryable: Queryable, changes: Partial<Message> = {}): Promise<void> {
    const { text, reasoning, reasoningMs } = progress;
    return updateMessage(queryable, reply.id, { text, reasoning, reasoningMs, ...changes });
  }

  function handleUpdate({ text, reasoning }: PartialReply): void {
    const now = Date.now();
    firstTokenAt ??= now;
    const reasoningMs =
      reasoning !== '' && progress.text === '' ? now - firstTokenAt : progress.reasoningMs;
    progress = { phase: 'generating', text, reasoning, reasoningMs };
    onProgress(progress);
    if (now - savedAt >= SAVE_INTERVAL_MS) {
      savedAt = now;
      // A failed checkpoint is superseded by the final save, which does report its error.
      saveReply(database).catch(() => undefined);
    }
  }

  function showPhase(phase: ReplyProgress['phase'], summaryFraction?: number): void {
    onProgress({ ...progress, phase, summaryFraction });
  }

  function handleEvent(event: AgentEvent): void {
    if (event.type === 'text_updated') return handleUpdate(event.reply);
    // The text before a call is stored with that call, and the next step starts empty.
    progress = INITIAL_PROGRESS;
    firstTokenAt = undefined;
    showPhase(event.type === 'call_started' ? 'calling_tool' : 'generating');
  }

  function runAgent(): Promise<AgentOutcome> {
    return runAgentLoop(dependencies, {
      replyId: reply.id,
      signal,
      generateStep: (calls, onUpdate) => generateStep(dependencies, { ...step, calls, onUpdate }),
      onEvent: handleEvent,
    });
  }

  async function runChat(): Promise<AgentOutcome> {
    return {
      type: 'answered',
      completion: await generateStep(dependencies, { ...step, onUpdate: handleUpdate }),
    };
  }

  try {
    const conversation = await findConversation(database, reply.conversationId);
    const outcome = await (conversation?.mode === 'agent' ? runAgent() : runChat());
    if (outcome.type === 'awaiting_approval') return 'awaiting_approval';

    const { completion } = outcome;
    if (completion.stopReason === 'end' && completion.text.trim() === '') {
      throw new ChatError(
        'reply_empty',
        `The completion has no text after ${completion.generatedTokenCount} tokens`
      );
    }
    const status = STATUS_BY_STOP_REASON[completion.stopReason];
    await saveReply(database, {
      text: completion.text || progress.text,
      reasoning: completion.reasoning || progress.reasoning,
      status,
      tokens: completion.generatedTokenCount,
      tokensPerSecond: completion.tokensPerSecond,
    });
    return status;
  } catch (error) {
    const errorCode = getErrorCode(error);
    const status = errorCode === 'aborted' ? 'stopped' : 'failed';
    await database.writeFinalStatus(async transaction => {
      await saveReply(transaction, { status, errorCode: status === 'failed' ? errorCode : null });
      await markInterruptedCalls(transaction, reply.id);
    });
    return status;
  }
}
