import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { getActiveContextLength, type LanguageModels, type Model } from '../models';
import { buildPrompt, getPromptBudget } from './buildPrompt';
import { ChatError } from './chatErrors';

/** An upper bound for the system prompt and the chat template. */
const MAX_OVERHEAD_TOKEN_COUNT = 512;
const MAX_CHARACTERS_PER_TOKEN = 16;

/** Loads the model only when the length of `text` does not decide, so that Send is instant. */
export async function assertMessageFits(
  languageModels: LanguageModels,
  model: Model,
  text: string,
  signal: AbortSignal
): Promise<void> {
  const budget = getPromptBudget(getActiveContextLength(model));
  if (text.length > budget * MAX_CHARACTERS_PER_TOKEN) {
    throw new ChatError(
      'message_too_long',
      `text.length is ${text.length} for a budget of ${budget} tokens`
    );
  }
  // A token is at least one byte long.
  if (utf8fromStringLoose(text).length + MAX_OVERHEAD_TOKEN_COUNT <= budget) return;
  await languageModels.runWithModel(model, { signal }, session =>
    buildPrompt(session, [{ role: 'user', text }])
  );
}
