import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, MAX_CONTENT_WIDTH, radius, spacing } from '../../design';
import type { Photo } from '../../mediaSearch';
import { useServices } from '../../state';
import { ThumbnailCell } from '../media/ThumbnailCell';
import { usePhotoFile } from './usePhotoFile';

const MIN_COLUMN_COUNT = 3;
const TARGET_CELL_WIDTH = 140;
const CELL_GAP = 3;

export function formatPhotoDate({ takenAt }: Photo): string {
  return takenAt.toLocaleDateString([], { day: 'numeric', month: 'long', year: 'numeric' });
}

export function PhotoCell({ photo }: { photo: Photo }): ReactElement {
  const navigation = useNavigation();
  const { getFileUri } = useServices();
  const { data: path, isError } = usePhotoFile(photo, 'thumbnail');
  return (
    <ThumbnailCell
      label={`Photo from ${formatPhotoDate(photo)}`}
      uri={path ? getFileUri(path) : null}
      onPress={() => navigation.navigate('Photo', { photoId: photo.id })}
    >
      {isError && (
        <View style={styles.unavailable}>
          <Icon name="image-off-outline" color="textMuted" />
        </View>
      )}
    </ThumbnailCell>
  );
}

interface PhotoGridProps {
  photos: Photo[];
  header: ReactElement;
  footer?: ReactElement | null;
}

export function PhotoGrid({ photos, header, footer }: PhotoGridProps): ReactElement {
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(width / TARGET_CELL_WIDTH));
  const rows = Array.from({ length: Math.ceil(photos.length / columnCount) }, (_value, index) =>
    photos.slice(index * columnCount, (index + 1) * columnCount)
  );

  function renderRow(row: Photo[]): ReactElement {
    return (
      <View
        style={[
          styles.row,
          row === rows[0] && styles.firstRow,
          row === rows.at(-1) && styles.lastRow,
        ]}
      >
        {Array.from({ length: columnCount }, (_value, index) => (
          <View key={index} style={styles.column}>
            {row[index] && <PhotoCell photo={row[index]} />}
          </View>
        ))}
      </View>
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={({ item }) => renderRow(item)}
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
  row: { flexDirection: 'row', gap: CELL_GAP, marginBottom: CELL_GAP, overflow: 'hidden' },
  firstRow: {
    marginTop: spacing.sm,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  column: { flex: 1 },
  unavailable: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
