import type { ToolDefinition } from '../inference';

export const BUILT_IN_SERVER = 'built-in';
/** More text than a phone's context can hold. */
export const MAX_RESULT_LENGTH = 16_000;

export type ToolArguments = Record<string, unknown>;

export interface BuiltInTool extends ToolDefinition {
  /** `toolArguments` match `inputSchema`. */
  runTool(toolArguments: ToolArguments, signal: AbortSignal): Promise<string>;
}

/** Where a call goes. It is stored with the call, and checked again before the call runs. */
export interface ToolTarget {
  server: string;
  serverName: string | null;
  serverUrl: string | null;
  tool: string;
}

/** `name` is unique among the offered tools, and `target.tool` is the server's own name. */
export interface AgentTool extends BuiltInTool {
  target: ToolTarget;
}
