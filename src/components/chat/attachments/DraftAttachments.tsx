import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Attachment } from '../../../chat';
import { Button, IconButton, IconTile, ProgressBar, spacing, Text } from '../../../design';
import { useActionRunner, useRuntime } from '../../../state';
import { AttachmentCard } from './AttachmentCard';

export function DraftAttachments({
  attachments,
}: {
  attachments: Attachment[];
}): ReactElement | null {
  const { removeAttachment } = useRuntime().attachments;
  const runAction = useActionRunner();
  if (attachments.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.cards}
    >
      {attachments.map(attachment => (
        <AttachmentCard key={attachment.id} attachment={attachment}>
          <IconButton
            icon="close"
            iconSize={18}
            color="textMuted"
            label={`Remove ${attachment.name}`}
            onPress={() => runAction(() => removeAttachment(attachment.id))}
          />
        </AttachmentCard>
      ))}
    </ScrollView>
  );
}

export function AttachmentProgress(): ReactElement | null {
  const pending = useStore(useRuntime().attachments.pendingAttachment);
  if (!pending) return null;
  const { name, pageNumber, pageCount, controller } = pending;
  const statusText = pageCount === 0 ? 'Opening…' : `Reading page ${pageNumber} of ${pageCount}`;
  return (
    <View style={styles.progress}>
      <View style={styles.row}>
        <IconTile name="paperclip" />
        <View style={styles.labels}>
          <Text variant="small" font="semibold" numberOfLines={1} ellipsizeMode="middle">
            {name}
          </Text>
          <Text variant="caption" color="textMuted">
            {statusText}
          </Text>
        </View>
        <Button isCompact variant="ghost" label="Cancel" onPress={() => controller.abort()} />
      </View>
      <ProgressBar label={`Reading ${name}`} fraction={pageNumber / Math.max(1, pageCount)} />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
  progress: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  labels: { flex: 1 },
});
