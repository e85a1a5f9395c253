import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { listConversations } from '../chat';
import { ChatIllustration } from '../components/chat/ChatIllustration';
import { ConversationRow } from '../components/chat/ConversationRow';
import { conversations, messages } from '../database/schema/chat';
import { Button, EmptyState, IconButton, LargeHeader, LoadingState, Screen } from '../design';
import { useLiveQuery } from '../state';

const PAGE_SIZE = 40;

export function ChatListScreen(): ReactElement {
  const navigation = useNavigation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data: summaries } = useLiveQuery(
    ['conversations', limit],
    [conversations, messages],
    database => listConversations(database, limit)
  );

  function openNewChat(): void {
    navigation.navigate('Chat');
  }

  const header = (
    <LargeHeader title="Chats">
      <IconButton
        icon="square-edit-outline"
        variant="secondary"
        label="Start a new chat"
        onPress={openNewChat}
      />
    </LargeHeader>
  );
  return (
    <Screen hasTabBar header={header}>
      {!summaries && <LoadingState />}
      {summaries?.length === 0 && (
        <EmptyState
          illustration={<ChatIllustration />}
          title="No chats yet"
          message="Ask a question or think out loud. It all stays on this phone."
        >
          <Button label="New chat" onPress={openNewChat} />
        </EmptyState>
      )}
      {!!summaries?.length && (
        <FlashList
          data={summaries}
          keyExtractor={summary => summary.id}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => <ConversationRow key={item.id} conversation={item} />}
          onEndReached={() => setLimit(summaries.length + PAGE_SIZE)}
        />
      )}
    </Screen>
  );
}
