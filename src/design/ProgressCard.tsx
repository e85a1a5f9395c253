import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Card } from './Card';
import { Spinner } from './Icon';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import { spacing } from './tokens';

interface ProgressCardProps {
  title: string;
  /** From 0 to 1. Omitted when the progress is unknown. */
  fraction?: number;
  isPaused?: boolean;
  action: { label: string; onPress(): void };
  /** The text under the bar. Defaults to the percentage. */
  children?: ReactNode;
}

export function ProgressCard({
  title,
  fraction,
  isPaused,
  action,
  children,
}: ProgressCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        {fraction === undefined && <Spinner />}
        <Text
          variant="small"
          font="semibold"
          numberOfLines={3}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </Text>
        <Button isCompact variant="link" {...action} style={styles.action} />
      </View>
      {fraction !== undefined && (
        <View style={styles.progress}>
          <ProgressBar
            label={title}
            fraction={fraction}
            color={isPaused ? 'textMuted' : 'accent'}
          />
          <Text variant="caption" color="textMuted" style={styles.detail}>
            {children ?? `${Math.round(fraction * 100)}%`}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, gap: 0 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, paddingVertical: spacing.sm },
  action: { marginEnd: -spacing.md },
  progress: { gap: spacing.sm, paddingBottom: spacing.md },
  detail: { fontVariant: ['tabular-nums'] },
});
