import { splitText } from '../common';
import type { Queryable } from '../database';
import type { LlmSession } from '../inference';
import { requireTaskModel, type LanguageModels } from '../models';
import {
  assertTextLength,
  transformPieces,
  type TextTaskOptions,
  type Transformation,
} from '../textTasks';
import { detectLanguage, findLanguage } from '../translation';

export type WritingAction = 'summarize' | 'expand' | 'rewrite' | 'grammar' | 'code';
export type WritingTone = 'clear' | 'friendly' | 'formal' | 'confident' | 'concise';

export interface WritingRequest {
  action: WritingAction;
  tone: WritingTone;
  text: string;
}

interface ActionDefinition {
  getInstruction(tone: WritingTone): string;
  maxPieceLength: number;
  promptContextRatio: number;
  temperature: number;
}

const ACTIONS: Record<WritingAction, ActionDefinition> = {
  summarize: {
    getInstruction: () =>
      'Summarize the text in a few short points. Keep names, numbers and dates.',
    maxPieceLength: 10_000,
    promptContextRatio: 0.75,
    temperature: 0.3,
  },
  expand: {
    getInstruction: () =>
      'Expand the text into fuller prose. Keep its meaning and invent no facts.',
    maxPieceLength: 2000,
    promptContextRatio: 0.25,
    temperature: 0.7,
  },
  rewrite: {
    getInstruction: tone => `Rewrite the text so that it sounds ${tone}. Keep its meaning.`,
    maxPieceLength: 3000,
    promptContextRatio: 0.4,
    temperature: 0.7,
  },
  grammar: {
    getInstruction: () =>
      'Correct the spelling, grammar and punctuation of the text. Change nothing else.',
    maxPieceLength: 2000,
    promptContextRatio: 0.45,
    temperature: 0,
  },
  code: {
    getInstruction: () =>
      'Write the code that the text describes, in a fenced code block, with one short note on how to use it.',
    maxPieceLength: 10_000,
    promptContextRatio: 0.6,
    temperature: 0.2,
  },
};

async function createTransformation({
  action,
  tone,
  text,
}: WritingRequest): Promise<Transformation> {
  const { getInstruction, promptContextRatio, temperature } = ACTIONS[action];
  // Small models follow a named language far better than "the same language".
  const languageName =
    findLanguage(await detectLanguage(text))?.englishName ?? 'the language of the text';
  const instruction = `${getInstruction(tone)} The user's message is the text. Write in ${languageName}, and output only the result.`;
  return {
    promptContextRatio,
    sampling: { temperature, repeatPenalty: 1 },
    createPrompt: piece => ({
      messages: [
        { role: 'system', content: instruction },
        { role: 'user', content: piece },
      ],
    }),
  };
}

/** Summarizes each piece, then those summaries, until one pass has seen everything. */
async function summarizeText(
  session: LlmSession,
  text: string,
  transformation: Transformation,
  options: TextTaskOptions
): Promise<string> {
  const pieces = splitText(text, ACTIONS.summarize.maxPieceLength);
  const summary = await transformPieces(session, pieces, transformation, options);
  return pieces.length > 1 && summary.length < text.length
    ? summarizeText(session, summary, transformation, options)
    : summary;
}

export async function runWritingAction(
  { database, languageModels }: { database: Queryable; languageModels: LanguageModels },
  request: WritingRequest,
  options: TextTaskOptions
): Promise<string> {
  const { action, text } = request;
  assertTextLength(text);
  const model = await requireTaskModel(database, action === 'code' ? 'code' : 'chat');
  const transformation = await createTransformation(request);
  return languageModels.runWithModel(model, options, (session, signal) =>
    action === 'summarize'
      ? summarizeText(session, text, transformation, { ...options, signal })
      : transformPieces(session, splitText(text, ACTIONS[action].maxPieceLength), transformation, {
          ...options,
          signal,
        })
  );
}
