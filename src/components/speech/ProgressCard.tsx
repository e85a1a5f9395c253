import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, ProgressBar, spacing, Spinner, Text } from '../../design';

interface ProgressCardProps {
  title: string;
  /** Omitted when the progress is unknown. */
  fraction?: number;
  onCancel(): void;
}

export function ProgressCard({ title, fraction, onCancel }: ProgressCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      {fraction === undefined && <Spinner />}
      <View style={styles.progress}>
        <View style={styles.labels}>
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          {fraction !== undefined && (
            <Text variant="small" color="textMuted">
              {Math.round(fraction * 100)}%
            </Text>
          )}
        </View>
        {fraction !== undefined && <ProgressBar label={title} fraction={fraction} />}
      </View>
      <Button isCompact label="Cancel" variant="link" onPress={onCancel} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingEnd: spacing.xs,
  },
  progress: { flexGrow: 1, flexShrink: 1, gap: spacing.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
