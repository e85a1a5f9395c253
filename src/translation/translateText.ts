import { splitText } from '../common';
import type { Queryable } from '../database';
import { requireTaskModel, type LanguageModels } from '../models';
import { assertTextLength, transformPieces, type TextTaskOptions } from '../textTasks';
import type { Language } from './languages';

/** Small models skip sentences in longer passages. */
const MAX_PIECE_LENGTH = 1000;
/** Some scripts take several times the tokens of the source. */
const PROMPT_CONTEXT_RATIO = 0.3;
const CHAT_MODEL_SAMPLING = { temperature: 0.2 };

export interface TranslationRequest {
  text: string;
  source: Language;
  target: Language;
}

/** Each paragraph is translated by itself, so the model cannot merge or drop one. */
export async function translateText(
  { database, languageModels }: { database: Queryable; languageModels: LanguageModels },
  { text, source, target }: TranslationRequest,
  options: TextTaskOptions
): Promise<string> {
  assertTextLength(text);
  const model = await requireTaskModel(database, 'translation');
  const pieces = text
    .split(/(\n\s*\n)/)
    .flatMap(paragraph => splitText(paragraph, MAX_PIECE_LENGTH));
  const instruction = `Translate the following ${source.englishName} text into ${target.englishName}. Keep its line breaks. Output only the translation, without explanation.`;

  return languageModels.runWithModel(model, options, (session, signal) =>
    transformPieces(
      session,
      pieces,
      {
        // Translation models take no system prompt.
        createPrompt: piece => ({
          messages: [{ role: 'user', content: `${instruction}\n\n${piece}` }],
        }),
        promptContextRatio: PROMPT_CONTEXT_RATIO,
        sampling: model.kind === 'translation' ? undefined : CHAT_MODEL_SAMPLING,
      },
      { ...options, signal }
    )
  );
}
