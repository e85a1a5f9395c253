import { readFile, writeFile } from 'node:fs/promises';
import { setTimeout as waitMs } from 'node:timers/promises';
import type { Completion, CompletionRequest, Llm, PartialReply, Prompt } from '../../src/inference';
import { isSampleGguf } from './sampleModels';
import { getSampleReply } from './sampleReplies';

const CHARACTERS_PER_TOKEN = 4;
const TEMPLATE_TOKENS_PER_MESSAGE = 4;

export type FakeReply = PartialReply & Pick<Completion, 'toolCall'>;

export interface FakeLlmOptions {
  sampleDelayMs?: number;
  onSampleResponse?(): void;
  getReply?(prompt: Prompt): FakeReply;
  /** The reply stalls after this many tokens, until it is aborted. */
  stallAfterTokenCount?: number;
}

function countTokens(text: string): number {
  return Math.ceil(text.length / CHARACTERS_PER_TOKEN);
}

function countPromptTokens({ messages }: Prompt): number {
  return messages.reduce(
    (total, message) => total + countTokens(message.content) + TEMPLATE_TOKENS_PER_MESSAGE,
    0
  );
}

/** Streams canned replies, four characters to a token. */
export function createFakeLlm({
  sampleDelayMs = 0,
  onSampleResponse,
  getReply = getSampleReply,
  stallAfterTokenCount,
}: FakeLlmOptions = {}): Llm {
  async function generateCompletion(request: CompletionRequest): Promise<Completion> {
    const { signal, onUpdate, maxTokenCount } = request;
    const fullReply: FakeReply = getReply(request);
    const fullTokenCount = countTokens(fullReply.reasoning + fullReply.text);
    const startedAt = performance.now();
    let reply: PartialReply = { text: '', reasoning: '' };
    let tokenCount = 0;
    onSampleResponse?.();

    while (tokenCount < Math.min(fullTokenCount, maxTokenCount) && !signal?.aborted) {
      if (tokenCount === stallAfterTokenCount) {
        await new Promise(resolve => signal?.addEventListener('abort', resolve));
        break;
      }
      await waitMs(sampleDelayMs);
      const length = ++tokenCount * CHARACTERS_PER_TOKEN;
      reply = {
        reasoning: fullReply.reasoning.slice(0, length),
        text: fullReply.text.slice(0, Math.max(0, length - fullReply.reasoning.length)),
      };
      onUpdate?.(reply);
    }

    const engineStopReason = tokenCount < fullTokenCount ? 'length' : 'end';
    return {
      ...reply,
      toolCall: fullReply.toolCall,
      stopReason: signal?.aborted ? 'aborted' : engineStopReason,
      generatedTokenCount: tokenCount,
      evaluatedTokenCount: countPromptTokens(request),
      tokensPerSecond: (tokenCount * 1000) / Math.max(1, performance.now() - startedAt),
    };
  }

  return {
    loadModel: async ({ contextLength }) => ({
      contextLength,
      supportsTools: true,
      countPromptTokens: async prompt => countPromptTokens(prompt),
      generateCompletion,
      prefillPrompt: async () => undefined,
      saveKvState: absolutePath => writeFile(absolutePath, 'sample'),
      async loadKvState(absolutePath) {
        await readFile(absolutePath);
      },
      release: async () => undefined,
    }),
  };
}

/** The fake answers for sample models, and the real engine for every other file. */
export function routeSampleModels(fakeLlm: Llm, realLlm: Llm): Llm {
  return {
    loadModel: async options =>
      ((await isSampleGguf(options.absolutePath)) ? fakeLlm : realLlm).loadModel(options),
  };
}
