import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { Photo } from '../../creations';
import { useServices } from '../../state';
import { MediaFrame } from './MediaFrame';

export function PhotoPreview({ photo }: { photo: Photo }): ReactElement {
  const { getFileUri } = useServices();
  return (
    <MediaFrame creation={{ type: 'image', ...photo }}>
      <Image
        accessible
        aria-label="Selected photo"
        source={{ uri: getFileUri(photo.path) }}
        resizeMode="contain"
        style={styles.image}
      />
    </MediaFrame>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1 },
});
