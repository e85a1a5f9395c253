import { AppError, subscribeToAbort } from '../../common';
import type {
  Completion,
  CompletionRequest,
  Llm,
  LlmErrorCode,
  LlmLoadOptions,
  LlmSession,
  PartialReply,
  Prompt,
} from '../llm';
import type {
  LlamaBinding,
  LlamaCompletionResult,
  LlamaContext,
  LlamaFormatParameters,
  LlamaMessage,
  LlamaPartialResult,
} from './llamaBinding';
import { openLlamaContext } from './openLlamaContext';
import { createSpecialTokenEscaper } from './specialTokens';

/** Prompt evaluation can only be stopped between batches, so batches are small. */
const BATCH_TOKEN_COUNT = 256;
/** The engine prepends a BOS token that `tokenize` does not report. */
const BOS_TOKEN_COUNT = 1;

export function createLlamaLlm(binding: LlamaBinding): Llm {
  return {
    async loadModel(options) {
      const context = await openLlamaContext(binding, {
        model: options.absolutePath,
        n_ctx: options.contextLength,
        n_batch: BATCH_TOKEN_COUNT,
        n_parallel: 1,
        ctx_shift: false,
        use_mlock: false,
      });
      return createSession(context, options);
    },
  };
}

function createSession(context: LlamaContext, options: LlmLoadOptions): LlmSession {
  const escapeSpecialTokens = createSpecialTokenEscaper(options.specialTokens);

  function convertMessages({ messages }: Prompt): LlamaMessage[] {
    return messages.map(({ role, content }) => ({ role, content: escapeSpecialTokens(content) }));
  }

  async function countPromptTokens(prompt: Prompt): Promise<number> {
    const formatted = await context.getFormattedChat(
      convertMessages(prompt),
      undefined,
      getFormatParameters(prompt)
    );
    return (await context.tokenize(formatted.prompt)).tokens.length + BOS_TOKEN_COUNT;
  }

  async function generateCompletion(request: CompletionRequest): Promise<Completion> {
    const { signal, onUpdate } = request;
    const sampling = { ...options.sampling, ...request.sampling };
    const unsubscribe = subscribeToAbort(signal, () => context.stopCompletion());
    try {
      // The engine keeps sampling parameters between calls, so every call passes all of them.
      const result = await context.completion(
        {
          ...getFormatParameters(request),
          messages: convertMessages(request),
          n_predict: request.maxTokenCount,
          temperature: sampling.temperature,
          top_p: sampling.topP,
          top_k: sampling.topK,
          penalty_repeat: sampling.repeatPenalty,
        },
        partialResult => {
          // A stop that arrives while the prompt is being formatted is lost, so it is repeated.
          if (signal?.aborted) context.stopCompletion();
          else onUpdate?.(convertReply(partialResult));
        }
      );
      return convertCompletion(result, signal?.aborted ?? false);
    } catch (cause) {
      throw new AppError<LlmErrorCode>('generation_failed', `Completion failed: ${cause}`, {
        cause,
      });
    } finally {
      unsubscribe();
    }
  }

  return {
    contextLength: options.contextLength,
    countPromptTokens,
    generateCompletion,
    release: () => context.release(),
  };
}

function getFormatParameters({
  allowsReasoning = false,
  jsonSchema,
}: Prompt): LlamaFormatParameters {
  return {
    jinja: true,
    enable_thinking: allowsReasoning,
    reasoning_format: 'auto',
    ...(jsonSchema && {
      response_format: { type: 'json_schema', json_schema: { schema: jsonSchema } },
    }),
  };
}

function convertReply(result: LlamaPartialResult): PartialReply {
  return { text: result.content ?? '', reasoning: result.reasoning_content ?? '' };
}

function convertCompletion(result: LlamaCompletionResult, isAborted: boolean): Completion {
  const engineStopReason = result.stopped_limit || result.context_full ? 'length' : 'end';
  return {
    ...convertReply(result),
    stopReason: isAborted ? 'aborted' : engineStopReason,
    generatedTokenCount: result.timings.predicted_n,
    evaluatedTokenCount: result.timings.prompt_n,
    tokensPerSecond: Number.isFinite(result.timings.predicted_per_second)
      ? result.timings.predicted_per_second
      : 0,
  };
}
