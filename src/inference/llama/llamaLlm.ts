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
import { convertMessages, convertTools, MEDIA_MARKER } from './convertMessages';
import type {
  LlamaBinding,
  LlamaCompletionResult,
  LlamaContext,
  LlamaFormatParameters,
  LlamaPartialResult,
} from './llamaBinding';
import { IMAGE_TOKEN_COUNT, loadProjector, openLlamaContext } from './openLlamaContext';
import { createSpecialTokenEscaper } from './specialTokens';

/** Prompt evaluation can only be stopped between batches, so batches are small. */
const BATCH_TOKEN_COUNT = 256;
/** The engine prepends a BOS token that `tokenize` does not report. */
const BOS_TOKEN_COUNT = 1;
const STOP_INTERVAL_MS = 20;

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
      if (options.projectorPath) await loadProjector(context, options.projectorPath);
      return createSession(context, options);
    },
  };
}

function createSession(context: LlamaContext, options: LlmLoadOptions): LlmSession {
  const escapeSpecialTokens = createSpecialTokenEscaper([...options.specialTokens, MEDIA_MARKER]);

  async function countPromptTokens(prompt: Prompt): Promise<number> {
    const formatted = await context.getFormattedChat(
      convertMessages(prompt.messages, escapeSpecialTokens),
      undefined,
      getFormatParameters(prompt, escapeSpecialTokens)
    );
    const { tokens } = await context.tokenize(formatted.prompt);
    const imageCount = prompt.messages.flatMap(message => message.imagePaths ?? []).length;
    return tokens.length + BOS_TOKEN_COUNT + imageCount * IMAGE_TOKEN_COUNT;
  }

  async function generateCompletion(request: CompletionRequest): Promise<Completion> {
    const { signal, onUpdate } = request;
    const sampling = { ...options.sampling, ...request.sampling };
    // A stop that arrives while the prompt is being formatted is lost, so it is repeated.
    let stopTimer: ReturnType<typeof setInterval> | undefined;
    const unsubscribe = subscribeToAbort(signal, () => {
      context.stopCompletion();
      stopTimer = setInterval(() => context.stopCompletion(), STOP_INTERVAL_MS);
    });
    try {
      // The engine keeps sampling parameters between calls, so every call passes all of them.
      const result = await context.completion(
        {
          ...getFormatParameters(request, escapeSpecialTokens),
          messages: convertMessages(request.messages, escapeSpecialTokens),
          n_predict: request.maxTokenCount,
          temperature: sampling.temperature,
          top_p: sampling.topP,
          top_k: sampling.topK,
          penalty_repeat: sampling.repeatPenalty,
        },
        partialResult => {
          if (signal?.aborted) context.stopCompletion();
          else onUpdate?.(convertReply(partialResult));
        }
      );
      return convertCompletion(result, request);
    } catch (cause) {
      throw new AppError<LlmErrorCode>('generation_failed', `Completion failed: ${cause}`, {
        cause,
      });
    } finally {
      unsubscribe();
      clearInterval(stopTimer);
    }
  }

  const { toolUse, defaultCaps } = context.model.chatTemplates.jinja;
  return {
    contextLength: options.contextLength,
    supportsTools: toolUse || (defaultCaps.tools && defaultCaps.toolCalls),
    countPromptTokens,
    generateCompletion,
    async prefillPrompt(prompt, signal) {
      // With `n_predict: 0`, llama.node corrupts its cache.
      await generateCompletion({ ...prompt, maxTokenCount: 1, signal });
    },
    async saveKvState(absolutePath) {
      await context.saveSession(absolutePath);
    },
    async loadKvState(absolutePath) {
      try {
        await context.loadSession(absolutePath);
      } catch (error) {
        // A failed load leaves a token list that no longer describes the cache.
        await context.clearCache();
        throw error;
      }
    },
    release: () => context.release(),
  };
}

function getFormatParameters(
  { allowsReasoning = false, jsonSchema, tools }: Prompt,
  escapeText: (text: string) => string
): LlamaFormatParameters {
  return {
    jinja: true,
    enable_thinking: allowsReasoning,
    reasoning_format: 'auto',
    ...(tools && { tools: convertTools(tools, escapeText), tool_choice: 'auto' }),
    ...(jsonSchema && {
      response_format: { type: 'json_schema', json_schema: { schema: jsonSchema } },
    }),
  };
}

function convertReply(result: LlamaPartialResult): PartialReply {
  return { text: result.content ?? '', reasoning: result.reasoning_content ?? '' };
}

function convertCompletion(
  result: LlamaCompletionResult,
  { maxTokenCount, signal }: CompletionRequest
): Completion {
  // The engine does not always set `stopped_limit` when a reply uses every token.
  const isCutOff =
    result.stopped_limit || result.context_full || result.timings.predicted_n >= maxTokenCount;
  const engineStopReason = isCutOff ? 'length' : 'end';
  const call = result.tool_calls?.[0]?.function;
  return {
    ...convertReply(result),
    toolCall: call && { name: call.name, argumentsJson: call.arguments },
    stopReason: signal?.aborted ? 'aborted' : engineStopReason,
    generatedTokenCount: result.timings.predicted_n,
    evaluatedTokenCount: result.timings.prompt_n,
    tokensPerSecond: Number.isFinite(result.timings.predicted_per_second)
      ? result.timings.predicted_per_second
      : 0,
  };
}
