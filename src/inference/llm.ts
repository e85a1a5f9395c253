export interface ToolDefinition {
  name: string;
  description: string;
  /** A JSON schema of the arguments object. */
  inputSchema: object;
}

export interface RequestedToolCall {
  name: string;
  argumentsJson: string;
}

export interface PromptMessage {
  role: 'system' | 'user' | 'assistant' | 'tool';
  content: string;
  /** Absolute paths of images. The model must have a projector. */
  imagePaths?: string[];
  /** The call that an `assistant` message makes, or that a `tool` message is the result of. */
  toolCall?: RequestedToolCall & { id: string };
}

export interface Prompt {
  messages: PromptMessage[];
  /** Lets a reasoning model think before it answers. Defaults to false. */
  allowsReasoning?: boolean;
  /** Constrains the reply to JSON that matches this schema. */
  jsonSchema?: object;
  /** Rendered by the model's own template. A call's syntax and arguments are constrained to these. */
  tools?: ToolDefinition[];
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
  /** At most one call is requested at a time. */
  toolCall?: RequestedToolCall;
  generatedTokenCount: number;
  /** Prompt tokens that were not in the KV cache. */
  evaluatedTokenCount: number;
  tokensPerSecond: number;
}

export interface LlmLoadOptions {
  absolutePath: string;
  /** The absolute path of a vision model's projector. */
  projectorPath?: string;
  contextLength: number;
  sampling: SamplingSettings;
  /** Strings that the tokenizer would turn into control tokens if a message contained them. */
  specialTokens: string[];
}

export type LlmErrorCode = 'model_load_failed' | 'generation_failed';

/** One loaded model. The scheduler ensures that calls do not overlap. */
export interface LlmSession {
  readonly contextLength: number;
  /** Whether the model's chat template renders tools and calls. */
  readonly supportsTools: boolean;
  /** Includes the tokens that the chat template adds. */
  countPromptTokens(prompt: Prompt): Promise<number>;
  /** An abort resolves with the partial reply. */
  generateCompletion(request: CompletionRequest): Promise<Completion>;
  /** Evaluates `prompt` into the KV cache. An abort keeps the progress so far. */
  prefillPrompt(prompt: Prompt, signal: AbortSignal): Promise<void>;
  saveKvState(absolutePath: string): Promise<void>;
  /** Rejects for a file that it cannot read, and leaves the KV cache empty then. */
  loadKvState(absolutePath: string): Promise<void>;
  release(): Promise<void>;
}

export interface Llm {
  loadModel(options: LlmLoadOptions): Promise<LlmSession>;
}
