import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ConversationSummary } from '../../chat';
import { formatRelativeDate } from '../../common';
import {
  createThemedStyles,
  getAccessibilityActionProps,
  Icon,
  spacing,
  SwipeRow,
  Text,
  Touchable,
  useDialogs,
  useIsLargeText,
} from '../../design';
import { getPlainText } from '../../markdown';
import { useConversationActions } from './useConversationActions';

export function ConversationRow({
  conversation,
}: {
  conversation: ConversationSummary;
}): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  const { showMenu } = useDialogs();
  const actions = useConversationActions(conversation);
  const { id, title, preview, updatedAt } = conversation;
  const previewText = useMemo(() => getPlainText(preview ?? '').replace(/\s+/g, ' '), [preview]);
  const date = (
    <Text variant="caption" color="textMuted">
      {formatRelativeDate(updatedAt)}
    </Text>
  );

  return (
    <SwipeRow actions={actions}>
      <Touchable
        {...getAccessibilityActionProps(actions)}
        onPress={() => navigation.navigate('Chat', { conversationId: id })}
        onLongPress={() => showMenu({ title, actions })}
        style={styles.row}
      >
        <View style={styles.heading}>
          {conversation.mode === 'agent' && (
            <View role="img" aria-label="Agent" style={styles.modeIcon}>
              <Icon name="robot-outline" size={18} color="accent" />
            </View>
          )}
          <Text variant="label" numberOfLines={isLargeText ? 2 : 1} style={styles.title}>
            {title}
          </Text>
          {!isLargeText && date}
        </View>
        {isLargeText && date}
        {previewText !== '' && (
          <Text variant="small" color="textMuted" numberOfLines={2}>
            {previewText}
          </Text>
        )}
        {conversation.isAwaitingApproval && (
          <Text variant="caption" font="semibold" color="accent">
            Waiting for your decision
          </Text>
        )}
      </Touchable>
    </SwipeRow>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    row: {
      minHeight: 64,
      justifyContent: 'center',
      gap: 2,
      marginHorizontal: spacing.lg + spacing.xs,
      paddingVertical: 14,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
    },
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    modeIcon: { marginEnd: -spacing.xs },
    title: { flex: 1 },
  })
);
