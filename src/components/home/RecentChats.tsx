import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { listConversations } from '../../chat';
import { formatRelativeDate } from '../../common';
import { conversations } from '../../database/schema/chat';
import { ListGroup, ListRow, Section } from '../../design';
import { useLiveQuery } from '../../state';

const RECENT_CHAT_COUNT = 3;

export function RecentChats(): ReactElement | null {
  const navigation = useNavigation();
  const { data: recentChats } = useLiveQuery(['recentChats'], [conversations], database =>
    listConversations(database, RECENT_CHAT_COUNT)
  );
  if (!recentChats?.length) return null;
  return (
    <Section title="Pick up where you left off">
      <ListGroup>
        {recentChats.map(({ id, title, mode, updatedAt }) => (
          <ListRow
            key={id}
            icon={mode === 'agent' ? 'robot-outline' : 'chat-outline'}
            title={title}
            subtitle={formatRelativeDate(updatedAt)}
            onPress={() => navigation.navigate('Chat', { conversationId: id })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
