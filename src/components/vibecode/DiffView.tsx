import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatCount } from '../../common';
import { createThemedStyles, getTint, ListGroup, spacing, Text } from '../../design';
import type { DiffLine, FileDiff } from '../../vibecode';

const MAX_SHOWN_LINE_COUNT = 300;
const SIGNS: Record<DiffLine['type'], string> = {
  added: '+ ',
  removed: '- ',
  context: '  ',
  hunk: '',
};

export function DiffView({ path, lines }: FileDiff): ReactElement {
  const styles = useStyles();
  const hiddenCount = lines.length - MAX_SHOWN_LINE_COUNT;
  return (
    <ListGroup>
      <View style={styles.header}>
        <Text variant="code" style={styles.path}>
          {path}
        </Text>
        <Text variant="caption" font="bold" color="success">
          +{lines.filter(line => line.type === 'added').length}
        </Text>
        <Text variant="caption" font="bold" color="danger">
          −{lines.filter(line => line.type === 'removed').length}
        </Text>
      </View>
      <ScrollView horizontal contentContainerStyle={styles.lines}>
        {lines.slice(0, MAX_SHOWN_LINE_COUNT).map(({ type, text }, index) => (
          <Text
            key={index}
            variant="code"
            color={type === 'hunk' ? 'textMuted' : 'textPrimary'}
            style={[styles.line, styles[type]]}
          >
            {SIGNS[type] + text}
          </Text>
        ))}
      </ScrollView>
      {hiddenCount > 0 && (
        <Text variant="small" color="textMuted" style={styles.header}>
          and {formatCount(hiddenCount, 'more line')}
        </Text>
      )}
    </ListGroup>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
    path: { flex: 1 },
    lines: { flexGrow: 1, flexDirection: 'column' },
    line: { paddingHorizontal: spacing.md },
    added: { backgroundColor: getTint(colors.success) },
    removed: { backgroundColor: getTint(colors.danger) },
    hunk: { backgroundColor: colors.surfaceRaised },
    context: {},
  })
);
