import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH, spacing } from '../../design';
import type { Photo } from '../../mediaSearch';
import { getColumnCount, ThumbnailRow } from '../media/ThumbnailRow';
import { PhotoCell } from './PhotoCell';

interface PhotoGridProps {
  photos: Photo[];
  header: ReactElement;
  footer?: ReactElement | null;
}

export function PhotoGrid({ photos, header, footer }: PhotoGridProps): ReactElement {
  const columnCount = getColumnCount(Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH));
  const rows = Array.from({ length: Math.ceil(photos.length / columnCount) }, (_value, index) =>
    photos.slice(index * columnCount, (index + 1) * columnCount)
  );

  return (
    <FlashList
      data={rows}
      renderItem={({ item }) => (
        <ThumbnailRow
          items={item}
          columnCount={columnCount}
          isFirst={item === rows[0]}
          isLast={item === rows.at(-1)}
          renderCell={photo => <PhotoCell photo={photo} />}
        />
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  header: { gap: spacing.md },
  footer: { paddingTop: spacing.sm },
});
