import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Message } from '../../chat';
import { createThemedStyles, IconButton, radius, spacing } from '../../design';
import { useFollowBottom } from '../app/useFollowBottom';
import { MessageItem } from './MessageItem';
import type { MessageCommands } from './useMessageCommands';

interface MessageListProps {
  messages: Message[];
  commands: MessageCommands;
  onLoadEarlier(): void;
}

export function MessageList({ messages, commands, onLoadEarlier }: MessageListProps): ReactElement {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<Message>>(null);
  const scrollToEnd = useCallback(
    () => listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false }),
    []
  );
  const { isFollowing, handleScroll, handleResize, startFollowing } = useFollowBottom(scrollToEnd);
  const [initialIndex] = useState(messages.length - 1);
  const lastMessageId = messages[messages.length - 1].id;
  const lastQuestionId = messages.findLast(message => message.role === 'user')?.id;
  useEffect(startFollowing, [lastQuestionId, startFollowing]);

  return (
    <View style={styles.container} onLayout={handleResize}>
      <FlashList
        ref={listRef}
        data={messages}
        extraData={lastMessageId}
        keyExtractor={message => message.id}
        getItemType={message => message.role}
        renderItem={({ item }) => (
          <MessageItem
            key={item.id}
            message={item}
            isLast={item.id === lastMessageId}
            commands={commands}
          />
        )}
        initialScrollIndex={initialIndex}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={handleScroll}
        onLoad={handleResize}
        onContentSizeChange={handleResize}
        onStartReached={onLoadEarlier}
      />
      {!isFollowing && (
        <View style={styles.jumpButton}>
          <IconButton
            icon="arrow-down"
            color="textPrimary"
            label="Go to the latest message"
            onPress={startFollowing}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    container: { flex: 1 },
    jumpButton: {
      position: 'absolute',
      bottom: spacing.xs,
      alignSelf: 'center',
      borderRadius: radius.full,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  })
);
