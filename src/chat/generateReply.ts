import { getErrorCode } from '../common';
import type { Completion, PartialReply } from '../inference';
import type { Model } from '../models';
import type { ChatDependencies } from './chatDependencies';
import { ChatError } from './chatErrors';
import { createCacheOwner } from './kvStates';
import { listRecentMessages, updateMessage, type Message } from './messageQueries';
import { buildTurnPrompt } from './prompt/buildTurnPrompt';
import { findWebResults } from './prompt/findWebResults';

const SAVE_INTERVAL_MS = 1000;

const STATUS_BY_STOP_REASON: Record<Completion['stopReason'], Message['status']> = {
  end: 'complete',
  length: 'truncated',
  aborted: 'stopped',
};

export interface ReplyProgress extends PartialReply {
  phase: 'searching' | 'loading' | 'summarizing' | 'generating';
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
  const { database, languageModels } = dependencies;
  let progress = INITIAL_PROGRESS;
  let firstTokenAt: number | undefined;
  let savedAt = 0;

  function saveReply(changes: Partial<Message> = {}): Promise<void> {
    const { text, reasoning, reasoningMs } = progress;
    return updateMessage(database, reply.id, { text, reasoning, reasoningMs, ...changes });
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
      saveReply().catch(() => undefined);
    }
  }

  function showPhase(phase: ReplyProgress['phase'], summaryFraction?: number): void {
    onProgress({ ...progress, phase, summaryFraction });
  }

  try {
    const [question] = await listRecentMessages(database, reply.conversationId, 1, reply.sequence);
    const webResults = await findWebResults(dependencies, {
      question,
      reply,
      signal,
      onStart: () => showPhase('searching'),
    });
    showPhase('loading');
    const cacheOwner = createCacheOwner(dependencies, reply.conversationId, model);
    const completion = await languageModels.runWithModel(
      model,
      { signal, cacheOwner },
      async (session, sessionSignal) => {
        showPhase('generating');
        const { prompt, promptTokenCount } = await buildTurnPrompt(dependencies, session, {
          question,
          reply,
          model,
          webResults,
          signal: sessionSignal,
          onSummaryProgress: fraction => showPhase('summarizing', fraction),
        });
        showPhase('generating');
        const maxTokenCount = session.contextLength - promptTokenCount - 1;
        return session.generateCompletion({
          ...prompt,
          maxTokenCount,
          signal: sessionSignal,
          onUpdate: handleUpdate,
        });
      }
    );
    if (completion.stopReason === 'end' && completion.text.trim() === '') {
      throw new ChatError(
        'reply_empty',
        `The completion has no text after ${completion.generatedTokenCount} tokens`
      );
    }
    const status = STATUS_BY_STOP_REASON[completion.stopReason];
    await saveReply({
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
    await saveReply({ status, errorCode: status === 'failed' ? errorCode : null });
    return status;
  }
}
