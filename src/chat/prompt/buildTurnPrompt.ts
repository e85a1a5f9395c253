import { eq } from 'drizzle-orm';
import type { ToolCall } from '../../agent';
import { replyChunks } from '../../database/schema/memory';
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
import { fitToolSteps } from './fitToolSteps';
import { loadHistory } from './loadHistory';

/** The share of an agent's prompt budget that references leave for tool results. */
const TOOL_RESULT_RATIO = 0.3;

export interface TurnPromptRequest extends Omit<ReferenceRequest, 'history'> {
  reply: Message;
  model: Model;
  webResults: WebResult[];
  /** The finished steps of `reply`. */
  calls?: ToolCall[];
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

/** Throws if `prompt` exceeds the budget. */
async function measurePrompt(session: LlmSession, prompt: Prompt): Promise<TurnPrompt> {
  const budget = getPromptBudget(session.contextLength);
  const promptTokenCount = await session.countPromptTokens(prompt);
  if (promptTokenCount > budget)
    throw new ChatError(
      'message_too_long',
      `promptTokenCount is ${promptTokenCount}, but budget is ${budget}`
    );
  return { prompt, promptTokenCount };
}

/** Builds the prompt for `reply`, and stores with it exactly the references that the prompt holds. */
export async function buildTurnPrompt(
  dependencies: ChatDependencies,
  session: LlmSession,
  request: TurnPromptRequest
): Promise<TurnPrompt> {
  const { database } = dependencies;
  const { reply, model, webResults, calls = [] } = request;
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

  const referenceBudget = history.tools ? budget * (1 - TOOL_RESULT_RATIO) : budget;
  const fitCount = await findLargestFit(
    candidates.length,
    async count =>
      (await session.countPromptTokens(createPrompt(history, candidates.slice(0, count)))) <=
      referenceBudget
  );
  const references = candidates.slice(0, fitCount);
  const prompt = createPrompt(history, references);
  const turnPrompt = history.tools
    ? await fitToolSteps(session, prompt, calls)
    : await measurePrompt(session, prompt);

  // An agent builds a prompt for each step, and the references of the last one are kept.
  if (calls.length > 0) await database.delete(replyChunks).where(eq(replyChunks.replyId, reply.id));
  await saveReplyChunks(
    database,
    reply.id,
    references.flatMap(reference => reference.chunk?.id ?? [])
  );
  if (webResults.length > 0)
    await updateMessage(database, reply.id, {
      webResults: references.flatMap(reference => reference.webResult ?? []),
    });
  return turnPrompt;
}
