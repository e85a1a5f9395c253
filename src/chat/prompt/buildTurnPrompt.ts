import type { LlmSession, Prompt } from '../../inference';
import { saveReplyChunks } from '../../memory';
import type { Model } from '../../models';
import type { WebResult } from '../../native';
import type { ChatDependencies } from '../chatDependencies';
import { ChatError } from '../chatErrors';
import { updateMessage, type Message } from '../messageQueries';
import { createPrompt, getPromptBudget, type Reference } from './createPrompt';
import { findLargestFit } from './findLargestFit';
import { findReferences, type ReferenceRequest } from './findReferences';
import { loadHistory } from './loadHistory';

export interface TurnPromptRequest extends Omit<ReferenceRequest, 'history'> {
  reply: Message;
  model: Model;
  webResults: WebResult[];
}

export interface TurnPrompt {
  prompt: Prompt;
  promptTokenCount: number;
}

function createWebReference(webResult: WebResult): Reference {
  return {
    heading: 'Web search results',
    text: `${webResult.title} (${webResult.url}): ${webResult.snippet}`,
    webResult,
  };
}

/** Builds the prompt for `reply`, and stores with it exactly the references that the prompt holds. */
export async function buildTurnPrompt(
  dependencies: ChatDependencies,
  session: LlmSession,
  request: TurnPromptRequest
): Promise<TurnPrompt> {
  const { database } = dependencies;
  const { reply, model, webResults } = request;
  const budget = getPromptBudget(session.contextLength);
  const history = await loadHistory(dependencies, session, {
    conversationId: reply.conversationId,
    model,
    replySequence: reply.sequence,
  });
  const candidates = [
    ...webResults.map(createWebReference),
    ...(await findReferences(dependencies, session, { ...request, history })),
  ];

  const fitCount = await findLargestFit(
    candidates.length,
    async count =>
      (await session.countPromptTokens(createPrompt(history, candidates.slice(0, count)))) <= budget
  );
  const references = candidates.slice(0, fitCount);
  const prompt = createPrompt(history, references);
  const promptTokenCount = await session.countPromptTokens(prompt);
  if (promptTokenCount > budget)
    throw new ChatError(
      'message_too_long',
      `promptTokenCount is ${promptTokenCount}, but budget is ${budget}`
    );

  await saveReplyChunks(
    database,
    reply.id,
    references.flatMap(reference => reference.chunk?.id ?? [])
  );
  if (webResults.length > 0)
    await updateMessage(database, reply.id, {
      webResults: references.flatMap(reference => reference.webResult ?? []),
    });
  return { prompt, promptTokenCount };
}
