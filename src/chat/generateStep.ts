import { AgentError } from '../agent';
import type { Completion, PartialReply } from '../inference';
import type { ChatDependencies } from './chatDependencies';
import { ChatError } from './chatErrors';
import { createCacheOwner } from './kvStates';
import { listRecentMessages } from './messageQueries';
import { buildTurnPrompt, type TurnPromptRequest } from './prompt/buildTurnPrompt';
import { findWebResults } from './prompt/findWebResults';

interface StepRequest extends Pick<TurnPromptRequest, 'reply' | 'model' | 'calls' | 'signal'> {
  onPhase(
    phase: 'searching' | 'loading' | 'summarizing' | 'generating',
    summaryFraction?: number
  ): void;
  onUpdate(reply: PartialReply): void;
}

/** Runs the model once. A chat reply is one step, and an agent's has another after each call. */
export async function generateStep(
  dependencies: ChatDependencies,
  { onPhase, onUpdate, ...request }: StepRequest
): Promise<Completion> {
  const { reply, model, calls } = request;
  const [question] = await listRecentMessages(
    dependencies.database,
    reply.conversationId,
    1,
    reply.sequence
  );
  if (question?.role !== 'user')
    throw new ChatError('question_missing', `No user message precedes message ${reply.id}`);
  const webResults = await findWebResults(dependencies, {
    question,
    reply,
    signal: request.signal,
    onStart: () => onPhase('searching'),
  });
  onPhase('loading');
  const cacheOwner = createCacheOwner(dependencies, reply.conversationId, model);
  return dependencies.languageModels.runWithModel(
    model,
    { signal: request.signal, cacheOwner },
    async (session, signal) => {
      if (calls && !session.supportsTools)
        throw new AgentError(
          'tools_unsupported',
          `The chat template of model ${model.id} renders no tools`
        );
      onPhase('generating');
      const { prompt, promptTokenCount } = await buildTurnPrompt(dependencies, session, {
        ...request,
        question,
        webResults,
        signal,
        onSummaryProgress: fraction => onPhase('summarizing', fraction),
      });
      onPhase('generating');
      const maxTokenCount = session.contextLength - promptTokenCount - 1;
      return session.generateCompletion({ ...prompt, maxTokenCount, signal, onUpdate });
    }
  );
}
