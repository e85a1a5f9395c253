import { getErrorCode } from '../common';
import type { Queryable } from '../database';
import type { Completion, PartialReply } from '../inference';
import type { LanguageModels, Model } from '../models';
import { buildPrompt } from './buildPrompt';
import { ChatError } from './chatErrors';
import { listRecentMessages, updateMessage, type Message } from './messageQueries';

const SAVE_INTERVAL_MS = 1000;
/** More messages than a phone's context can hold. */
const MAX_HISTORY_LENGTH = 400;

const STATUS_BY_STOP_REASON: Record<Completion['stopReason'], Message['status']> = {
  end: 'complete',
  length: 'truncated',
  aborted: 'stopped',
};

export interface ReplyProgress extends PartialReply {
  phase: 'loading' | 'generating';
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

/** Streams the model's answer into `reply`, and leaves it with a final status whatever happens. */
export async function generateReply(
  database: Queryable,
  languageModels: LanguageModels,
  { reply, model, signal, onProgress }: ReplyRequest
): Promise<void> {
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

  try {
    const history = await listRecentMessages(
      database,
      reply.conversationId,
      MAX_HISTORY_LENGTH,
      reply.sequence
    );
    const completion = await languageModels.runWithModel(
      model,
      { signal },
      async (session, sessionSignal) => {
        onProgress({ ...progress, phase: 'generating' });
        const { prompt, promptTokenCount } = await buildPrompt(session, history);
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
    await saveReply({
      text: completion.text || progress.text,
      reasoning: completion.reasoning || progress.reasoning,
      status: STATUS_BY_STOP_REASON[completion.stopReason],
      tokens: completion.generatedTokenCount,
      tokensPerSecond: completion.tokensPerSecond,
    });
  } catch (error) {
    const errorCode = getErrorCode(error);
    await saveReply(
      errorCode === 'aborted' ? { status: 'stopped' } : { status: 'failed', errorCode }
    );
  }
}
