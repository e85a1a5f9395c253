import { createContext, Fragment, useContext, type ReactElement, type ReactNode } from 'react';
import { listConversationToolCalls, type ToolCall, type ToolDecision } from '../../agent';
import { toolCalls } from '../../database/schema/agent';
import { useLiveQuery } from '../../state';
import { Markdown } from '../markdown/Markdown';
import { ApprovalCard } from './ApprovalCard';
import { ToolCallCard } from './ToolCallCard';

const ToolCallsContext = createContext<ToolCall[]>([]);

interface ToolCallsProviderProps {
  conversationId: string;
  /** The sequence of the first message in the list. */
  startSequence: number;
  children: ReactNode;
}

/** Reads the calls of all listed replies at once, so that a reply has its height when it mounts. */
export function ToolCallsProvider({
  conversationId,
  startSequence,
  children,
}: ToolCallsProviderProps): ReactElement | null {
  const { data: calls } = useLiveQuery(
    ['toolCalls', conversationId, startSequence],
    [toolCalls],
    database => listConversationToolCalls(database, conversationId, startSequence)
  );
  return calls ? <ToolCallsContext value={calls}>{children}</ToolCallsContext> : null;
}

interface ReplyStepsProps {
  replyId: string;
  onDecide(callId: string, decision: ToolDecision): void;
}

export function ReplySteps({ replyId, onDecide }: ReplyStepsProps): ReactElement[] {
  const calls = useContext(ToolCallsContext).filter(call => call.messageId === replyId);
  return calls.map(call => (
    <Fragment key={call.id}>
      {call.precedingText !== '' && <Markdown text={call.precedingText} isStreaming={false} />}
      {call.status === 'proposed' ? (
        <ApprovalCard call={call} onDecide={decision => onDecide(call.id, decision)} />
      ) : (
        <ToolCallCard call={call} />
      )}
    </Fragment>
  ));
}
