import type { Tokens } from 'marked';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { createThemedStyles, radius, spacing, Text, useFontScale } from '../../design';
import { InlineTokens } from './InlineTokens';

const MEAN_CHARACTER_WIDTH = 7.2;
/** A single word can be all wide characters, and must not break. */
const WORD_CHARACTER_WIDTH = 9;
const CELL_PADDING = spacing.md;
const MAX_COLUMN_WIDTH = 220;

function estimateTextWidth(text: string): number {
  const maxWordLength = Math.max(3, ...text.split(' ').map(word => word.length));
  return Math.max((text.length + 1) * MEAN_CHARACTER_WIDTH, maxWordLength * WORD_CHARACTER_WIDTH);
}

export function MarkdownTable({ table }: { table: Tokens.Table }): ReactElement {
  const styles = useStyles();
  const fontScale = useFontScale();
  const rows = [table.header, ...table.rows];
  // Rows lay out separately, so each column gets one width from its longest cell.
  const columnWidths = table.header.map((_cell, columnIndex) => {
    const textWidth = Math.max(...rows.map(row => estimateTextWidth(row[columnIndex].text)));
    return Math.min(MAX_COLUMN_WIDTH, textWidth + 2 * CELL_PADDING) * fontScale;
  });

  return (
    <ScrollView horizontal style={styles.frame} contentContainerStyle={styles.table}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={[styles.row, rowIndex > 0 && styles.divider]}>
          {row.map((cell, columnIndex) => (
            <Text
              key={columnIndex}
              variant="small"
              font={cell.header ? 'semibold' : 'regular'}
              color={cell.header ? 'textMuted' : 'textPrimary'}
              align={cell.align === 'left' ? undefined : (cell.align ?? undefined)}
              style={[styles.cell, { width: columnWidths[columnIndex] }]}
            >
              <InlineTokens tokens={cell.tokens} />
            </Text>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    frame: {
      flexGrow: 0,
      borderRadius: radius.button,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    table: { flexGrow: 1, flexDirection: 'column' },
    row: { flexDirection: 'row' },
    divider: { borderTopWidth: 1, borderTopColor: colors.border },
    cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING, paddingVertical: 10 },
  })
);
