import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPhotoDate } from '../components/mediaSearch/formatPhotoDate';
import { PhotoCell } from '../components/mediaSearch/PhotoCell';
import { PhotoGrid } from '../components/mediaSearch/PhotoGrid';
import { photos } from '../database/schema/mediaSearch';
import {
  Card,
  EmptyState,
  LoadingState,
  radius,
  Screen,
  Section,
  spacing,
  StackHeader,
  Text,
} from '../design';
import { findPhoto, searchSimilarPhotos } from '../mediaSearch';
import type { RootScreenProps } from '../navigation/routes';
import { useLiveQuery } from '../state';

export function SimilarPhotosScreen({ route }: RootScreenProps<'SimilarPhotos'>): ReactElement {
  const { photoId } = route.params;
  const { data } = useLiveQuery(['similarPhotos', photoId], [photos], async database => ({
    source: await findPhoto(database, photoId),
    matches: await searchSimilarPhotos(database, photoId),
  }));

  function renderContent(): ReactElement {
    if (!data) return <LoadingState />;
    if (!data.source || data.matches.length === 0) {
      return (
        <EmptyState
          icon="image-search-outline"
          title="No similar photos"
          message="They appear here once more of your photos are indexed."
        />
      );
    }
    const header = (
      <>
        <Card style={styles.source}>
          <View style={styles.thumbnail}>
            <PhotoCell photo={data.source} />
          </View>
          <View style={styles.texts}>
            <Text variant="label">Like this photo</Text>
            <Text variant="small" color="textMuted">
              {formatPhotoDate(data.source)}
            </Text>
          </View>
        </Card>
        <Section title="Most similar first" />
      </>
    );
    return <PhotoGrid photos={data.matches.map(match => match.photo)} header={header} />;
  }

  return <Screen header={<StackHeader title="Similar photos" />}>{renderContent()}</Screen>;
}

const styles = StyleSheet.create({
  source: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  thumbnail: { width: 56, borderRadius: radius.tile, overflow: 'hidden' },
  texts: { flex: 1 },
});
