import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  createThemedStyles,
  Icon,
  MIN_TOUCH_SIZE,
  spacing,
  Spinner,
  Text,
  Touchable,
} from '../../design';

interface ReasoningProps {
  text: string;
  durationMs: number | null;
  isActive: boolean;
}

export function Reasoning({ text, durationMs, isActive }: ReasoningProps): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const label = isActive
    ? 'Thinking…'
    : `Thought for ${Math.max(1, Math.round((durationMs ?? 0) / 1000))} s`;
  return (
    <View>
      <Touchable
        aria-label={label}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        {isActive && <Spinner color="textMuted" />}
        <Text variant="small" color="textMuted">
          {label}
        </Text>
        <Icon name={isExpanded ? 'chevron-down' : 'chevron-right'} size={18} color="textMuted" />
      </Touchable>
      {isExpanded && (
        <View style={styles.body}>
          <Text variant="small" color="textSecondary">
            {text.trim()}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    toggle: {
      minHeight: MIN_TOUCH_SIZE,
      marginTop: -spacing.sm,
      marginBottom: -spacing.xs,
      alignSelf: 'flex-start',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
    },
    body: {
      marginBottom: spacing.md,
      paddingStart: spacing.md,
      borderStartWidth: 2,
      borderColor: colors.border,
    },
  })
);
