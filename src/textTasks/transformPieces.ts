import { AppError, assertNotAborted, splitText, type ErrorTexts } from '../common';
import type { LlmSession, Prompt, SamplingSettings } from '../inference';
import { MODEL_ERROR_TEXTS } from '../models';

const MAX_TASK_TEXT_LENGTH = 100_000;
const MIN_SPLIT_LENGTH = 120;
const SPLIT_RATIO = 0.6;

type TextTaskErrorCode = 'text_too_long' | 'output_empty' | 'output_cut_off';

export const TEXT_TASK_ERROR_TEXTS: ErrorTexts<TextTaskErrorCode> = {
  ...MODEL_ERROR_TEXTS,
  text_too_long: 'This text is longer than 100,000 characters. Do it in parts.',
  output_empty: 'The model gave no answer for part of the text, so the result is incomplete.',
  output_cut_off: 'The model didn’t finish part of the text, so the result is incomplete.',
};

export interface TextProgress {
  /** The whole output so far. */
  text: string;
  /** The share of the input that is done, from 0 to 1. */
  fraction: number;
}

export interface TextTaskOptions {
  signal: AbortSignal;
  onProgress(progress: TextProgress): void;
}

export interface Transformation {
  createPrompt(piece: string): Prompt;
  /** The share of the context that a prompt may use. The rest is for its output. */
  promptContextRatio: number;
  sampling?: Partial<SamplingSettings>;
}

export function assertTextLength(text: string): void {
  if (text.length > MAX_TASK_TEXT_LENGTH) {
    throw new AppError<TextTaskErrorCode>(
      'text_too_long',
      `text.length is ${text.length}, expected at most ${MAX_TASK_TEXT_LENGTH}`
    );
  }
}

/**
 * Streams the model's output for each piece, and keeps the white space between pieces. A piece whose
 * prompt or output does not fit the context is split and done again, so nothing is dropped.
 */
export async function transformPieces(
  session: LlmSession,
  pieces: string[],
  transformation: Transformation,
  { signal, onProgress }: TextTaskOptions
): Promise<string> {
  const totalLength = pieces.join('').length;
  const queue = [...pieces];
  let doneLength = 0;
  let output = '';

  for (let piece = queue.shift(); piece !== undefined; piece = queue.shift()) {
    const content = piece.trim();
    const prefix = output + piece.slice(0, piece.indexOf(content));
    const fraction = doneLength / totalLength;
    const result = /\p{L}/u.test(content)
      ? await completePiece(session, content, transformation, signal, text =>
          onProgress({ text: prefix + text, fraction })
        )
      : content;

    if (result !== null) {
      output = prefix + result + piece.slice(piece.indexOf(content) + content.length);
      doneLength += piece.length;
    } else if (content.length >= MIN_SPLIT_LENGTH) {
      queue.unshift(...splitText(piece, Math.ceil(piece.length * SPLIT_RATIO)));
    } else {
      throw new AppError<TextTaskErrorCode>(
        'output_cut_off',
        `The output for ${content.length} characters exceeds the context`
      );
    }
  }
  return output.trim();
}

/** Returns null when the prompt or the output does not fit. */
async function completePiece(
  session: LlmSession,
  content: string,
  { createPrompt, promptContextRatio, sampling }: Transformation,
  signal: AbortSignal,
  onText: (text: string) => void
): Promise<string | null> {
  const prompt = createPrompt(content);
  const promptTokenCount = await session.countPromptTokens(prompt);
  if (promptTokenCount > session.contextLength * promptContextRatio) return null;

  const maxTokenCount = session.contextLength - promptTokenCount - 1;
  const { text, stopReason } = await session.generateCompletion({
    ...prompt,
    maxTokenCount,
    sampling,
    signal,
    onUpdate: reply => onText(reply.text.trimStart()),
  });
  assertNotAborted(signal);
  if (stopReason === 'length') return null;
  if (text.trim() === '')
    throw new AppError<TextTaskErrorCode>(
      'output_empty',
      `The output for ${content.length} characters is empty`
    );
  return text.trim();
}
