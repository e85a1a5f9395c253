// The part of llama.rn's API that Atoll uses. The Node wrapper gives llama.node the same shape.

export interface LlamaContextParameters {
  model: string;
  n_ctx: number;
  n_batch: number;
  n_ubatch?: number;
  embedding?: boolean;
  n_parallel: number;
  n_gpu_layers: number;
  ctx_shift: boolean;
  use_mlock: boolean;
}

export type LlamaMessagePart =
  { type: 'text'; text: string } | { type: 'image_url'; image_url: { url: string } };

export interface LlamaMessage {
  role: string;
  content: string | LlamaMessagePart[];
  tool_calls?: (LlamaToolCall & { id: string; type: 'function' })[];
  tool_call_id?: string;
  name?: string;
}

export interface LlamaToolCall {
  function: { name: string; arguments: string };
}

export interface LlamaTool {
  type: 'function';
  function: { name: string; description: string; parameters: Record<string, unknown> };
}

export interface LlamaModelInfo {
  chatTemplates: {
    jinja: { toolUse: boolean; defaultCaps: { tools: boolean; toolCalls: boolean } };
  };
}

export interface LlamaFormatParameters {
  jinja: boolean;
  enable_thinking: boolean;
  reasoning_format: 'auto';
  response_format?: { type: 'json_schema'; json_schema: { schema: object } };
  tools?: LlamaTool[];
  tool_choice?: 'auto';
}

export interface LlamaCompletionParameters extends LlamaFormatParameters {
  messages: LlamaMessage[];
  n_predict: number;
  temperature: number;
  top_p: number;
  top_k: number;
  penalty_repeat: number;
}

export interface LlamaPartialResult {
  content?: string;
  reasoning_content?: string;
}

export interface LlamaCompletionResult extends LlamaPartialResult {
  tool_calls?: LlamaToolCall[];
  stopped_limit: number | boolean;
  context_full: boolean;
  timings: { prompt_n: number; predicted_n: number; predicted_per_second: number };
}

export interface LlamaContext {
  model: LlamaModelInfo;
  getFormattedChat(
    messages: LlamaMessage[],
    template: undefined,
    parameters: LlamaFormatParameters
  ): Promise<{ prompt: string }>;
  tokenize(text: string): Promise<{ tokens: ArrayLike<number> }>;
  completion(
    parameters: LlamaCompletionParameters,
    onToken: (result: LlamaPartialResult) => void
  ): Promise<LlamaCompletionResult>;
  stopCompletion(): unknown;
  initMultimodal(parameters: { path: string; image_max_tokens: number }): Promise<boolean>;
  saveSession(path: string): Promise<unknown>;
  loadSession(path: string): Promise<unknown>;
  clearCache(): Promise<void>;
  parallel: {
    enable(parameters: { n_parallel: number; n_batch: number }): Promise<boolean>;
    embedding(text: string): Promise<{ promise: Promise<{ embedding: ArrayLike<number> }> }>;
  };
  release(): Promise<void>;
}

export interface LlamaBinding {
  openContext(parameters: LlamaContextParameters): Promise<LlamaContext>;
}
