import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, radius, spacing, Text } from '../../design';

/** Shows every value whole. A long value wraps below its name. */
export function ValueList({
  entries,
}: {
  entries: { name: string; value: string }[];
}): ReactElement | null {
  const styles = useStyles();
  if (entries.length === 0) return null;
  return (
    <View style={styles.list}>
      {entries.map(({ name, value }) => (
        <View key={name} style={styles.entry}>
          <Text variant="code" color="textMuted" style={styles.text}>
            {name}
          </Text>
          <Text selectable variant="code" style={styles.text}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    list: {
      gap: spacing.sm,
      padding: spacing.md,
      borderRadius: radius.tile,
      backgroundColor: colors.background,
    },
    entry: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
    text: { maxWidth: '100%' },
  })
);
