export interface PromptMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface Prompt {
  messages: PromptMessage[];
  /** Lets a reasoning model think before it answers. Defaults to false. */
  allowsReasoning?: boolean;
  /** Constrains the reply to JSON that matches this schema. */
  jsonSchema?: object;
}

export interface SamplingSettings {
  temperature: number;
  topP: number;
  topK: number;
  repeatPenalty: number;
}

export const DEFAULT_SAMPLING: SamplingSettings = {
  temperature: 0.7,
  topP: 0.9,
  topK: 40,
  repeatPenalty: 1.05,
};

export interface CompletionRequest extends Prompt {
  maxTokenCount: number;
  /** Overrides the model's own settings for this request. */
  sampling?: Partial<SamplingSettings>;
  signal?: AbortSignal;
  /** Receives the whole reply so far after each token. */
  onUpdate?: (reply: PartialReply) => void;
}

export interface PartialReply {
  text: string;
  reasoning: string;
}

export interface Completion extends PartialReply {
  stopReason: 'end' | 'length' | 'aborted';
  generatedTokenCount: number;
  /** Prompt tokens that were not in the KV cache. */
  evaluatedTokenCount: number;
  tokensPerSecond: number;
}

export interface LlmLoadOptions {
  absolutePath: string;
  contextLength: number;
  sampling: SamplingSettings;
  /** Strings that the tokenizer would turn into control tokens if a message contained them. */
  specialTokens: string[];
}

export type LlmErrorCode = 'model_load_failed' | 'generation_failed';

/** One loaded model. The scheduler ensures that calls do not overlap. */
export interface LlmSession {
  readonly contextLength: number;
  /** Includes the tokens that the chat template adds. */
  countPromptTokens(prompt: Prompt): Promise<number>;
  /** An abort resolves with the partial reply. */
  generateCompletion(request: CompletionRequest): Promise<Completion>;
  release(): Promise<void>;
}

export interface Llm {
  loadModel(options: LlmLoadOptions): Promise<LlmSession>;
}
