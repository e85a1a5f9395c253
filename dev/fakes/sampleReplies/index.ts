import type { PartialReply, Prompt } from '../../../src/inference';
import { getAgentReply } from './agentReplies';
import { getChatReply } from './chatReplies';
import { getTextTaskReply } from './textTaskReplies';
import { getVibecodeReply } from './vibecodeReplies';

/** Returns null for a prompt of another feature. */
export type SampleResponder = (prompt: Prompt) => PartialReply | null;

const FEATURE_RESPONDERS: SampleResponder[] = [getAgentReply, getTextTaskReply, getVibecodeReply];

export function getSampleReply(prompt: Prompt): PartialReply {
  return FEATURE_RESPONDERS.map(getReply => getReply(prompt)).find(Boolean) ?? getChatReply(prompt);
}
