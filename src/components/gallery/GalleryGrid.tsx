import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatTimestamp } from '../../common';
import type { CreationSummary } from '../../creations';
import { spacing, Text, type IconName } from '../../design';
import { useServices } from '../../state';
import { ThumbnailCell } from '../media/ThumbnailCell';
import { getColumnCount, ThumbnailRow } from '../media/ThumbnailRow';
import { CREATION_TYPES } from './describeCreation';
import { groupGalleryRows, type GalleryRow } from './groupGalleryRows';
import { SoundArtwork } from './SoundArtwork';

/** A recycled row keeps its decoded thumbnails, and a fast scroll would leave dozens of them. */
const MAX_RECYCLED_ROWS = 6;

interface GalleryGridProps {
  summaries: CreationSummary[];
  header: ReactElement;
  onEndReached(): void;
}

export function GalleryGrid({ summaries, header, onEndReached }: GalleryGridProps): ReactElement {
  const columnCount = getColumnCount(useWindowDimensions().width);
  const rows = useMemo(() => groupGalleryRows(summaries, columnCount), [summaries, columnCount]);
  return (
    <FlashList
      data={rows}
      keyExtractor={row => row.items[0].id}
      getItemType={row => (row.title ? 'titled' : 'plain')}
      renderItem={({ item }) => <GridRow row={item} columnCount={columnCount} />}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      maxItemsInRecyclePool={MAX_RECYCLED_ROWS}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      contentContainerStyle={styles.content}
    />
  );
}

function GridRow({
  row: { title, isLastOfPeriod, items },
  columnCount,
}: {
  row: GalleryRow;
  columnCount: number;
}): ReactElement {
  return (
    <View>
      {title !== null && (
        <Text role="heading" variant="small" font="semibold" color="textMuted" style={styles.title}>
          {title}
        </Text>
      )}
      <ThumbnailRow
        items={items}
        columnCount={columnCount}
        isFirst={title !== null}
        isLast={isLastOfPeriod}
        renderCell={summary => <CreationCell summary={summary} />}
      />
    </View>
  );
}

function getBadge({
  type,
  durationSec,
}: CreationSummary): { icon: IconName; text?: string } | undefined {
  if (durationSec !== null) return { icon: 'play', text: formatTimestamp(durationSec) };
  return type === 'upscale' ? { icon: 'magnify-plus-outline' } : undefined;
}

function CreationCell({ summary }: { summary: CreationSummary }): ReactElement {
  const navigation = useNavigation();
  const { getFileUri } = useServices();
  const { id, type, prompt, thumbnailPath } = summary;
  const { label } = CREATION_TYPES[type];
  return (
    <ThumbnailCell
      label={prompt ? `${label}: ${prompt}` : label}
      uri={thumbnailPath && getFileUri(thumbnailPath)}
      badge={getBadge(summary)}
      onPress={() => navigation.navigate('Creation', { creationId: id })}
    >
      {type === 'music' && <SoundArtwork creationId={id} barCount={9} />}
    </ThumbnailCell>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  title: { marginTop: spacing.lg, marginHorizontal: spacing.xs },
});
