import { assertNotAborted } from '../common';
import type { Completion, PartialReply } from '../inference';
import { AgentError, MAX_STEP_COUNT } from './agentErrors';
import { checkProposal } from './checkProposal';
import { executeToolCall, type AgentDependencies } from './executeToolCall';
import { listToolCalls, storeToolCall, type ToolCall } from './toolCallQueries';

export type AgentEvent =
  | { type: 'text_updated'; reply: PartialReply }
  | { type: 'call_stored'; call: ToolCall }
  | { type: 'call_started'; call: ToolCall };

export type AgentOutcome =
  { type: 'answered'; completion: Completion } | { type: 'awaiting_approval' };

export interface AgentRequest {
  replyId: string;
  signal: AbortSignal;
  /** Runs the model once, on the conversation and the finished `calls` of this reply. */
  generateStep(calls: ToolCall[], onUpdate: (reply: PartialReply) => void): Promise<Completion>;
  onEvent(event: AgentEvent): void;
}

function assertNoRepeatedFailure(calls: ToolCall[]): void {
  const failureKeys = calls
    .filter(({ status }) => status === 'error' || status === 'denied')
    .map(call => `${call.functionName} ${call.argsJson}`);
  if (new Set(failureKeys).size < failureKeys.length)
    throw new AgentError('call_repeated', 'A call failed twice with equal arguments');
}

/**
 * Advances a reply until the model answers or proposes a call. All state is in the database and
 * nothing waits for the user, so a decision continues the same way before and after a restart.
 */
export async function runAgentLoop(
  dependencies: AgentDependencies,
  { replyId, signal, generateStep, onEvent }: AgentRequest
): Promise<AgentOutcome> {
  const { database, toolbox } = dependencies;
  while (true) {
    const calls = await listToolCalls(database, replyId);
    const lastCall = calls.at(-1);
    if (lastCall?.status === 'approved') {
      onEvent({ type: 'call_started', call: lastCall });
      await executeToolCall(dependencies, lastCall.id, signal);
      continue;
    }
    assertNotAborted(signal);
    assertNoRepeatedFailure(calls);

    const completion = await generateStep(calls, reply => onEvent({ type: 'text_updated', reply }));
    // A call that was cut off can parse as a valid call with shorter arguments.
    if (!completion.toolCall || completion.stopReason !== 'end')
      return { type: 'answered', completion };
    if (calls.length >= MAX_STEP_COUNT)
      throw new AgentError('step_limit', `The reply has ${calls.length} calls`);

    const call = await storeToolCall(database, {
      ...(await checkProposal(completion.toolCall, await toolbox.listTools())),
      messageId: replyId,
      stepIndex: calls.length,
      precedingText: completion.text.trim(),
    });
    onEvent({ type: 'call_stored', call });
    if (call.status === 'proposed') return { type: 'awaiting_approval' };
  }
}
