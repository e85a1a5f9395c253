import { useState, type ReactElement } from 'react';
import { createId } from '../common';
import { ConversationView } from '../components/chat/ConversationView';
import type { RootScreenProps } from '../navigation/routes';

export function ChatScreen({ route }: RootScreenProps<'Chat'>): ReactElement {
  const [newConversationId] = useState(createId);
  const conversationId = route.params?.conversationId ?? newConversationId;
  return <ConversationView key={conversationId} conversationId={conversationId} />;
}
