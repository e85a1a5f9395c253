import { z } from 'zod';
import { parseJson } from '../common';
import type { RequestedToolCall } from '../inference';
import type { ToolErrorCode } from './agentErrors';
import { BUILT_IN_SERVER, type AgentTool } from './agentTool';
import type { NewToolCall } from './toolCallQueries';

type CheckedCall = Omit<NewToolCall, 'messageId' | 'stepIndex'>;

const argumentsSchema = z.record(z.string(), z.unknown());

async function listSchemaViolations(inputSchema: object, toolArguments: object): Promise<string[]> {
  const { Validator } = await import('@cfworker/json-schema');
  try {
    const { errors } = new Validator(inputSchema, '2020-12').validate(toolArguments);
    return errors.map(({ instanceLocation, error }) => `${instanceLocation}: ${error}`);
  } catch (error) {
    return [`The tool's schema is invalid: ${error}`];
  }
}

/** A valid call becomes `proposed`. Any other becomes `error` without asking the user, and the model is told why. */
export async function checkProposal(
  { name, argumentsJson }: RequestedToolCall,
  tools: AgentTool[]
): Promise<CheckedCall> {
  const tool = tools.find(candidate => candidate.name === name);
  const toolArguments = parseJson(argumentsJson || '{}', argumentsSchema);
  const call = {
    ...(tool?.target ?? { server: BUILT_IN_SERVER, tool: name }),
    functionName: name,
    // Serialized again, so that the card and the tool cannot read a duplicate key differently.
    argsJson: JSON.stringify(toolArguments ?? {}),
  };
  function refuseCall(errorCode: ToolErrorCode, text: string): CheckedCall {
    return { ...call, status: 'error', errorCode, resultJson: { text } };
  }

  if (!tool) return refuseCall('tool_unavailable', `No tool has name "${name}"`);
  if (!toolArguments) return refuseCall('arguments_invalid', 'The arguments are not a JSON object');
  const violations = await listSchemaViolations(tool.inputSchema, toolArguments);
  return violations.length > 0
    ? refuseCall('arguments_invalid', violations.join('\n'))
    : { ...call, status: 'proposed' };
}
