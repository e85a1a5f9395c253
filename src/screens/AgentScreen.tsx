import { useState, type ReactElement } from 'react';
import { createId } from '../common';
import { ConversationView } from '../components/chat/ConversationView';

/** A new agent conversation. A stored one opens through the Chat route, which reads its mode. */
export function AgentScreen(): ReactElement {
  const [conversationId] = useState(() => createId());
  return <ConversationView conversationId={conversationId} initialMode="agent" />;
}
