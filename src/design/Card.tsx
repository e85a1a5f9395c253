import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radius, spacing } from './tokens';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...props} style={[styles.card, styles.padded, style]} />;
}

/** A card of rows with dividers between them. */
export function ListGroup({ children, style, ...props }: ViewProps): ReactElement | null {
  const styles = useStyles();
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <View {...props} style={[styles.card, style]}>
      {Children.map(rows, (row, index) => (
        <View style={index > 0 && styles.divider}>{row}</View>
      ))}
    </View>
  );
}

export function Section({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text role="heading" variant="small" font="semibold" color="textMuted" style={styles.inset}>
        {title}
      </Text>
      {children}
    </View>
  );
}

/** Muted text that explains the card beside it, aligned with the section titles. */
export function Hint({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text variant="small" color="textMuted" style={useStyles().inset}>
      {children}
    </Text>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    card: {
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      overflow: 'hidden',
    },
    padded: { padding: spacing.lg, gap: spacing.md },
    divider: { borderTopWidth: 1, borderTopColor: colors.border },
    section: { gap: spacing.sm, marginTop: spacing.sm },
    inset: { marginHorizontal: spacing.xs },
  })
);
