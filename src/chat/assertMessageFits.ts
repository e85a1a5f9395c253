import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { getActiveContextLength, type Model } from '../models';
import type { Attachment } from './attachments/attachmentQueries';
import type { ChatDependencies } from './chatDependencies';
import { ChatError } from './chatErrors';
import { createPrompt, getPromptBudget } from './prompt/createPrompt';

/** An upper bound for the system prompt and the chat template. */
const MAX_OVERHEAD_TOKEN_COUNT = 512;
const MAX_CHARACTERS_PER_TOKEN = 16;

/** Loads the model only when the length of `text` does not decide, so that Send is instant. */
export async function assertMessageFits(
  { languageModels, settings }: ChatDependencies,
  model: Model,
  { text, attachments }: { text: string; attachments: Attachment[] },
  signal: AbortSignal
): Promise<void> {
  if (model.kind !== 'vision' && attachments.some(attachment => attachment.kind === 'image')) {
    throw new ChatError(
      'vision_model_required',
      `model.kind is "${model.kind}", but the message has an image`
    );
  }
  const budget = getPromptBudget(getActiveContextLength(model));
  if (text.length > budget * MAX_CHARACTERS_PER_TOKEN) {
    throw new ChatError(
      'message_too_long',
      `text.length is ${text.length} for a budget of ${budget} tokens`
    );
  }
  const { customInstructions } = settings.store.getState();
  // A token is at least one byte long.
  if (utf8fromStringLoose(customInstructions + text).length + MAX_OVERHEAD_TOKEN_COUNT <= budget)
    return;

  const prompt = createPrompt({
    customInstructions,
    messages: [{ role: 'user', content: text, sequence: 1 }],
  });
  const tokenCount = await languageModels.runWithModel(model, { signal }, session =>
    session.countPromptTokens(prompt)
  );
  if (tokenCount > budget)
    throw new ChatError('message_too_long', `tokenCount is ${tokenCount}, but budget is ${budget}`);
}
