import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Attachment } from '../../../chat';
import { IconButton, spacing } from '../../../design';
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

const styles = StyleSheet.create({
  cards: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
});
