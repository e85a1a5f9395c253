import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatTimestamp } from '../../common';
import {
  createThemedStyles,
  getTint,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
  Text,
  Touchable,
  useIsLargeText,
} from '../../design';
import type { TranscriptSegment } from '../../speech';

interface SegmentRowProps {
  segment: TranscriptSegment;
  isPlaying: boolean;
  onPress(): void;
}

export function SegmentRow({ segment, isPlaying, onPress }: SegmentRowProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={`${formatTimestamp(segment.startSec)}, ${segment.text}`}
      accessibilityHint="Plays from here"
      onPress={onPress}
      style={[styles.row, isLargeText && styles.stacked, isPlaying && styles.playingRow]}
    >
      <Text
        variant="small"
        font="medium"
        color={isPlaying ? 'textPrimary' : 'accent'}
        style={styles.time}
      >
        {formatTimestamp(segment.startSec)}
      </Text>
      <Text style={styles.text}>{segment.text}</Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    row: {
      minHeight: MIN_TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'baseline',
      gap: spacing.md,
      marginHorizontal: spacing.sm,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.md,
      borderRadius: radius.tile,
    },
    stacked: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
    playingRow: { backgroundColor: getTint(colors.accent) },
    time: { minWidth: 40, fontVariant: ['tabular-nums'] },
    text: { flexShrink: 1 },
  })
);
