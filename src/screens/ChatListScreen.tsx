import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChatIllustration } from '../components/chat/ChatIllustration';
import { ConversationRow } from '../components/chat/ConversationRow';
import { useConversationList } from '../components/chat/useConversationList';
import {
  Button,
  EmptyState,
  IconButton,
  LargeHeader,
  LoadingState,
  Screen,
  SearchField,
  spacing,
} from '../design';

const PAGE_SIZE = 40;

export function ChatListScreen(): ReactElement {
  const navigation = useNavigation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [query, setQuery] = useState('');
  const summaries = useConversationList(query, limit);
  const hasNoChats = summaries?.length === 0 && query === '';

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
      {summaries && !hasNoChats && (
        <View style={styles.search}>
          <SearchField
            label="Search chats"
            placeholder="Search chats"
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
      {summaries?.length === 0 && query !== '' && (
        <EmptyState
          icon="magnify"
          title="No matches"
          message="No chat has all of these words. Try fewer or different ones."
        />
      )}
      {hasNoChats && (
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
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          keyExtractor={summary => summary.id}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => <ConversationRow key={item.id} conversation={item} />}
          onEndReached={() => setLimit(summaries.length + PAGE_SIZE)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
