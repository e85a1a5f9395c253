import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { listMessageAttachments } from '../../../chat';
import { radius, spacing } from '../../../design';
import { useLiveQuery, useServices } from '../../../state';
import { AttachmentCard } from './AttachmentCard';

export function SentAttachments({ messageId }: { messageId: string }): ReactElement | null {
  const { getFileUri } = useServices();
  // They are stored with their message and never change, so no table refreshes them.
  const { data: attachments } = useLiveQuery(['messageAttachments', messageId], [], database =>
    listMessageAttachments(database, messageId)
  );
  if (!attachments?.length) return null;
  return (
    <View style={styles.attachments}>
      {attachments.map(attachment =>
        attachment.localPath ? (
          <Image
            key={attachment.id}
            accessible
            aria-label="Attached photo"
            source={{ uri: getFileUri(attachment.localPath) }}
            style={styles.photo}
          />
        ) : (
          <AttachmentCard key={attachment.id} attachment={attachment} />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  attachments: { alignItems: 'flex-end', gap: spacing.sm, marginBottom: spacing.sm },
  photo: { width: 220, height: 165, borderRadius: radius.card },
});
