import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../design';

const MIN_COLUMN_COUNT = 3;
const TARGET_CELL_WIDTH = 140;
const CELL_GAP = 3;

export function getColumnCount(width: number): number {
  return Math.max(MIN_COLUMN_COUNT, Math.floor(width / TARGET_CELL_WIDTH));
}

interface ThumbnailRowProps<Item> {
  items: Item[];
  columnCount: number;
  /** The first and last rows round the corners of the grid. */
  isFirst: boolean;
  isLast: boolean;
  renderCell(item: Item): ReactElement;
}

export function ThumbnailRow<Item>({
  items,
  columnCount,
  isFirst,
  isLast,
  renderCell,
}: ThumbnailRowProps<Item>): ReactElement {
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {Array.from({ length: columnCount }, (_value, index) => (
        <View key={index} style={styles.column}>
          {index < items.length && renderCell(items[index])}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: CELL_GAP, marginBottom: CELL_GAP, overflow: 'hidden' },
  firstRow: {
    marginTop: spacing.sm,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  column: { flex: 1 },
});
