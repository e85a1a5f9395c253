import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatBytes } from '../../common';
import { Card, ProgressBar, spacing, Spinner, Text } from '../../design';
import { sumSizeBytes } from '../../models';
import { measureStorage } from '../../settings';
import { useServices } from '../../state';

export function StorageUseCard(): ReactElement {
  const { fileSystem } = useServices();
  const { data: uses, isError } = useQuery({
    queryKey: ['storageUse'],
    queryFn: () => measureStorage(fileSystem),
    enabled: useIsFocused(),
  });
  if (!uses)
    return (
      <Card>
        {isError ? <Text color="textMuted">Storage use couldn’t be read.</Text> : <Spinner />}
      </Card>
    );

  const totalBytes = sumSizeBytes(uses);
  return (
    <Card>
      <Text variant="label">{formatBytes(totalBytes)} used by Atoll</Text>
      {uses.map(({ label, sizeBytes }) => (
        <View key={label} style={styles.use}>
          <View style={styles.texts}>
            <Text variant="small" color="textSecondary">
              {label}
            </Text>
            <Text variant="small" color="textMuted">
              {formatBytes(sizeBytes)}
            </Text>
          </View>
          <ProgressBar
            label={`Share of ${label}`}
            fraction={Math.max(0.01, sizeBytes / totalBytes)}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  use: { gap: 6 },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
