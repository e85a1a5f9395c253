import { getErrorCode } from '../common';
import type { Queryable } from '../database';
import { runWithTimeout } from '../network';
import { AgentError, ToolError } from './agentErrors';
import { MAX_RESULT_LENGTH } from './agentTool';
import type { Toolbox } from './toolbox';
import { transitionToolCall, type ToolCall } from './toolCallQueries';
import { truncateText } from './truncateText';

export const TOOL_TIMEOUT_MS = 30_000;

export interface AgentDependencies {
  database: Queryable;
  toolbox: Toolbox;
}

/** The URL is compared too, so that a server edited since the proposal does not get the call. */
async function runStoredCall(
  toolbox: Toolbox,
  call: ToolCall,
  signal: AbortSignal
): Promise<string> {
  const tool = (await toolbox.listTools()).find(
    ({ target }) =>
      target.server === call.server &&
      target.serverUrl === call.serverUrl &&
      target.tool === call.tool
  );
  if (!tool)
    throw new ToolError('tool_unavailable', `Tool "${call.functionName}" is not available`);
  return runWithTimeout(TOOL_TIMEOUT_MS, signal, toolSignal =>
    tool.runTool(JSON.parse(call.argsJson), toolSignal)
  );
}

/**
 * The only caller of any tool. It takes an id and nothing else about the call: the permission and
 * the arguments both come from the row that the card showed, and the row leaves `approved` first.
 */
export async function executeToolCall(
  { database, toolbox }: AgentDependencies,
  callId: string,
  signal: AbortSignal
): Promise<void> {
  const call = await transitionToolCall(database, callId, 'approved', { status: 'running' });
  if (!call)
    throw new AgentError('call_not_approved', `Call ${callId} does not have status "approved"`);

  const { text, ...outcome } = await runStoredCall(toolbox, call, signal).then(
    resultText => ({ status: 'done' as const, text: resultText }),
    error => ({
      status: 'error' as const,
      errorCode: getErrorCode(error),
      text: error instanceof Error ? error.message : String(error),
    })
  );
  await transitionToolCall(database, callId, 'running', {
    ...outcome,
    resultJson: { text: truncateText(text, MAX_RESULT_LENGTH) },
  });
}
