import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorCode, getErrorText } from '../common';
import { ActionTile, ActionTileRow } from '../components/media/ActionTiles';
import { ZoomableImage } from '../components/media/ZoomableImage';
import { formatPhotoDate } from '../components/mediaSearch/formatPhotoDate';
import { useImageSize } from '../components/mediaSearch/useImageSize';
import { usePhotoFile } from '../components/mediaSearch/usePhotoFile';
import { photos } from '../database/schema/mediaSearch';
import { EmptyState, LoadingState, Notice, Screen, spacing, StackHeader } from '../design';
import { findPhoto, MEDIA_SEARCH_ERROR_TEXTS, type Photo } from '../mediaSearch';
import { createFileName } from '../native';
import type { RootScreenProps } from '../navigation/routes';
import { useActionRunner, useLiveQuery, useServices } from '../state';

export function PhotoScreen({ route }: RootScreenProps<'Photo'>): ReactElement {
  const { photoId } = route.params;
  const { data: photo } = useLiveQuery(['photo', photoId], [photos], database =>
    findPhoto(database, photoId)
  );
  if (photo) return <PhotoView photo={photo} />;
  return (
    <Screen header={<StackHeader title="Photo" />}>
      {photo === undefined ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="image-off-outline"
          title="Photo removed"
          message="It was deleted, or Atoll can no longer see it."
        />
      )}
    </Screen>
  );
}

function PhotoView({ photo }: { photo: Photo }): ReactElement {
  const navigation = useNavigation();
  const { getFileUri, sharing } = useServices();
  const runAction = useActionRunner();
  const thumbnail = usePhotoFile(photo, 'thumbnail');
  const fullSize = usePhotoFile(photo, 'full');
  const path = fullSize.data ?? thumbnail.data;
  const uri = path && getFileUri(path);
  const size = useImageSize(uri);
  const date = formatPhotoDate(photo);

  function renderPicture(): ReactElement {
    if (uri)
      return (
        <ZoomableImage
          uri={uri}
          label={`Photo from ${date}`}
          aspectRatio={size ? size.width / size.height : 1}
        />
      );
    if (!fullSize.error) return <LoadingState />;
    return (
      <EmptyState
        icon="image-off-outline"
        title="Photo unavailable"
        message={getErrorText(fullSize.error, MEDIA_SEARCH_ERROR_TEXTS)}
      />
    );
  }

  const footer = path && (
    <>
      {fullSize.error && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          text={
            getErrorCode(fullSize.error) === 'image_unreadable'
              ? 'Only a small preview is on this phone.'
              : getErrorText(fullSize.error)
          }
        />
      )}
      <ActionTileRow>
        <ActionTile
          icon="export-variant"
          label="Share"
          disabled={fullSize.isPending}
          onPress={() =>
            runAction(() => sharing.shareFile(path, createFileName(`Photo ${date}`, 'jpg')))
          }
        />
        <ActionTile
          icon="image-search-outline"
          label="Find similar"
          onPress={() =>
            navigation.dispatch(StackActions.push('SimilarPhotos', { photoId: photo.id }))
          }
        />
        <ActionTile
          icon="message-outline"
          label="Ask about this"
          disabled={fullSize.isPending}
          onPress={() => navigation.navigate('Chat', { attachment: { type: 'image', path } })}
        />
      </ActionTileRow>
    </>
  );
  return (
    <Screen isWide header={<StackHeader title={date} />} footer={footer}>
      <View style={styles.picture}>{renderPicture()}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({ picture: { flex: 1, marginBottom: spacing.sm } });
