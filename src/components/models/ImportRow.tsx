import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatBytes } from '../../common';
import { IconButton, ListRow, ProgressBar, spacing } from '../../design';
import type { ActiveImport } from '../../models';

export function ImportRow({
  name,
  copiedBytes,
  totalBytes,
  controller,
}: ActiveImport): ReactElement {
  const subtitle =
    totalBytes > 0
      ? `${formatBytes(copiedBytes)} of ${formatBytes(totalBytes)}`
      : `${formatBytes(copiedBytes)} copied`;
  return (
    <View>
      <ListRow
        icon="file-import-outline"
        title={name}
        subtitle={subtitle}
        control={
          <IconButton
            icon="close"
            variant="secondary"
            label={`Cancel importing ${name}`}
            onPress={() => controller.abort()}
          />
        }
      />
      <View style={styles.progress}>
        <ProgressBar label={`Importing ${name}`} fraction={copiedBytes / totalBytes} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
