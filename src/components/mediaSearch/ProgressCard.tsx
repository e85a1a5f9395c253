import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTimeLeft } from '../../common';
import { Button, Card, ProgressBar, spacing, Text } from '../../design';

const MIN_ESTIMATE_MS = 3000;

interface ProgressCardProps {
  title: string;
  doneCount: number;
  totalCount: number;
  /** The plural of what is counted. */
  unit: string;
  isRunning: boolean;
  action: { label: string; onPress(): void };
}

/** Estimates from the progress since it was mounted. */
function TimeLeft({
  doneCount,
  totalCount,
}: Pick<ProgressCardProps, 'doneCount' | 'totalCount'>): string {
  const [start] = useState({ doneCount, timeMs: Date.now() });
  const elapsedMs = Date.now() - start.timeMs;
  if (elapsedMs < MIN_ESTIMATE_MS || doneCount <= start.doneCount) return '';
  const itemDurationSec = elapsedMs / 1000 / (doneCount - start.doneCount);
  return ` · ${formatTimeLeft(itemDurationSec * (totalCount - doneCount))}`;
}

export function ProgressCard({
  title,
  doneCount,
  totalCount,
  unit,
  isRunning,
  action,
}: ProgressCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text variant="small" font="semibold" style={styles.title}>
          {title}
        </Text>
        <Button isCompact variant="link" {...action} style={styles.action} />
      </View>
      <ProgressBar
        label={title}
        fraction={doneCount / totalCount}
        color={isRunning ? 'accent' : 'textMuted'}
      />
      <Text variant="caption" color="textMuted" style={styles.count}>
        {doneCount.toLocaleString()} of {totalCount.toLocaleString()} {unit}
        {isRunning && <TimeLeft doneCount={doneCount} totalCount={totalCount} />}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingBottom: spacing.md, gap: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  count: { marginTop: spacing.sm, fontVariant: ['tabular-nums'] },
  action: { marginEnd: -spacing.md },
});
