import { useMemo, type ReactElement } from 'react';
import { createId } from '../common';
import { ConversationView } from '../components/chat/ConversationView';
import type { RootScreenProps } from '../navigation/routes';

export function ChatScreen({ route: { params } }: RootScreenProps<'Chat'>): ReactElement {
  const conversationId = useMemo(() => params?.conversationId ?? createId(), [params]);
  return (
    <ConversationView
      key={conversationId}
      conversationId={conversationId}
      sharedContent={params?.attachment}
    />
  );
}
