import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { Creation } from '../../creations';
import { useServices } from '../../state';
import { MediaPlayer } from '../media/MediaPlayer';
import { CompareSlider } from './CompareSlider';
import { getAspectRatio, getCreationTitle } from './describeCreation';
import { SoundArtwork } from './SoundArtwork';

/** The result of a finished creation, filling its parent. */
export function CreationMedia({ creation }: { creation: Creation }): ReactElement {
  const { getFileUri } = useServices();
  const { id, type, outputPath, sourcePath } = creation;
  const uri = getFileUri(outputPath);
  switch (type) {
    case 'image':
      return (
        <Image
          accessible
          aria-label={getCreationTitle(creation)}
          source={{ uri }}
          resizeMode="contain"
          style={styles.image}
        />
      );
    case 'upscale':
      return (
        <CompareSlider
          key={id}
          beforeUri={getFileUri(sourcePath ?? outputPath)}
          afterUri={uri}
          aspectRatio={getAspectRatio(creation)}
        />
      );
    case 'video':
      return <MediaPlayer key={id} uri={uri} autoPlay isLooping />;
    case 'music':
      return (
        <MediaPlayer
          key={id}
          uri={uri}
          renderArtwork={fraction => <SoundArtwork creationId={id} fraction={fraction} />}
        />
      );
  }
}

const styles = StyleSheet.create({ image: { flex: 1 } });
