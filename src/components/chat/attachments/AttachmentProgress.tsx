import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, IconTile, ProgressBar, spacing, Text, useIsLargeText } from '../../../design';
import { useRuntime } from '../../../state';

export function AttachmentProgress(): ReactElement | null {
  const pending = useStore(useRuntime().attachments.pendingAttachment);
  const isLargeText = useIsLargeText();
  if (!pending) return null;
  const { name, pageNumber, pageCount, controller } = pending;
  const statusText = pageCount === 0 ? 'Opening…' : `Reading page ${pageNumber} of ${pageCount}`;
  return (
    <View style={styles.progress}>
      <View style={styles.row}>
        {!isLargeText && <IconTile name="paperclip" />}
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
  progress: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  labels: { flex: 1 },
});
