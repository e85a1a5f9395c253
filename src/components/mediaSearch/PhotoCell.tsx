import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../design';
import type { Photo } from '../../mediaSearch';
import { useServices } from '../../state';
import { ThumbnailCell } from '../media/ThumbnailCell';
import { formatPhotoDate } from './formatPhotoDate';
import { usePhotoFile } from './usePhotoFile';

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

const styles = StyleSheet.create({
  unavailable: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
