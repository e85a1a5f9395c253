import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatBytes } from '../../common';
import { Card, createThemedStyles, radius, spacing, Text } from '../../design';
import { useServices } from '../../state';

export function StorageCard({ modelBytes }: { modelBytes: number }): ReactElement {
  const styles = useStyles();
  const { fileSystem } = useServices();
  const { data: storage } = useQuery({
    queryKey: ['storageInfo', modelBytes],
    queryFn: () => fileSystem.getStorageInfo(),
    placeholderData: previous => previous,
  });
  const modelShare = storage ? modelBytes / storage.totalBytes : 0;
  const freeShare = storage ? storage.freeBytes / storage.totalBytes : 1;
  return (
    <Card>
      <View style={styles.summary}>
        <Text variant="label">{formatBytes(modelBytes)} of models</Text>
        {storage && (
          <Text variant="small" color="textMuted">
            {formatBytes(storage.freeBytes)} free
          </Text>
        )}
      </View>
      <View style={styles.track}>
        {modelBytes > 0 && <View style={[styles.models, { flex: modelShare }]} />}
        <View style={[styles.otherData, { flex: Math.max(0, 1 - modelShare - freeShare) }]} />
        <View style={{ flex: freeShare }} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    summary: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
    },
    track: {
      height: 6,
      flexDirection: 'row',
      gap: 2,
      borderRadius: radius.full,
      overflow: 'hidden',
      backgroundColor: colors.surfaceRaised,
    },
    models: { minWidth: 6, backgroundColor: colors.accent },
    otherData: { opacity: 0.5, backgroundColor: colors.textMuted },
  })
);
