import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { Message } from '../../chat';
import {
  createThemedStyles,
  getAccessibilityActionProps,
  radius,
  spacing,
  Text,
  useDialogs,
  type MenuAction,
} from '../../design';
import { useServices } from '../../state';
import { AssistantMessage } from './AssistantMessage';
import { SentAttachments } from './attachments/SentAttachments';
import type { MessageCommands } from './useMessageCommands';

interface MessageItemProps {
  message: Message;
  isLast: boolean;
  commands: MessageCommands;
}

function listMessageActions(message: Message, commands: MessageCommands): MenuAction[] {
  return [
    { label: 'Copy', icon: 'content-copy', onPress: () => commands.copyMessage(message) },
    message.role === 'user'
      ? {
          label: 'Edit and resend',
          icon: 'pencil-outline',
          onPress: () => commands.editMessage(message),
        }
      : { label: 'Regenerate', icon: 'refresh', onPress: () => commands.regenerateReply(message) },
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => commands.deleteMessage(message),
    },
  ];
}

export const MessageItem = memo(function MessageItemView({
  message,
  isLast,
  commands,
}: MessageItemProps): ReactElement {
  const styles = useStyles();
  const { device } = useServices();
  const { showMenu } = useDialogs();
  const actions = listMessageActions(message, commands);

  function openMenu(): void {
    if (message.status === 'streaming' || message.status === 'awaiting_approval') return;
    device.playHaptic('selection');
    showMenu({ title: message.role === 'user' ? 'Your message' : 'Answer', actions });
  }

  if (message.role === 'user') {
    return (
      <View style={styles.item}>
        <SentAttachments messageId={message.id} />
        <Pressable
          {...getAccessibilityActionProps(actions)}
          onLongPress={openMenu}
          style={styles.bubble}
        >
          <Text>{message.text}</Text>
        </Pressable>
      </View>
    );
  }
  // An answer holds links and buttons, so screen readers get its actions from its own menu button.
  return (
    <Pressable accessible={false} onLongPress={openMenu} style={styles.item}>
      <AssistantMessage
        message={message}
        isLast={isLast}
        commands={commands}
        onOpenMenu={openMenu}
      />
    </Pressable>
  );
});

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    item: { paddingHorizontal: spacing.lg, paddingVertical: 6 },
    bubble: {
      maxWidth: '85%',
      alignSelf: 'flex-end',
      paddingHorizontal: spacing.lg,
      paddingVertical: 10,
      borderRadius: radius.card,
      borderBottomEndRadius: 6,
      backgroundColor: colors.surfaceRaised,
    },
  })
);
