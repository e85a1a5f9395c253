import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { CREATION_ERROR_TEXTS, type Photo } from '../../creations';
import { Button, spacing } from '../../design';
import type { PhotoSource } from '../../native';
import { useActionRunner, usePhotoPicker, useRuntime, useServices } from '../../state';
import { PermissionCard } from '../app/PermissionCard';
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

export function PhotoButtons({
  hasPhoto,
  onChange,
}: {
  hasPhoto: boolean;
  onChange(photo: Photo): void;
}): ReactElement {
  const { creations } = useRuntime();
  const runAction = useActionRunner(CREATION_ERROR_TEXTS);
  const { isCameraDenied, pickPhoto } = usePhotoPicker();
  const [loadingSource, setLoadingSource] = useState<PhotoSource | null>(null);

  function choosePhoto(source: PhotoSource): void {
    runAction(async () => {
      const file = await pickPhoto(source);
      if (!file) return;
      setLoadingSource(source);
      onChange(await creations.preparePhoto(file.uri).finally(() => setLoadingSource(null)));
    });
  }

  return (
    <>
      <View style={styles.buttons}>
        <Button
          isCompact
          variant={hasPhoto ? 'secondary' : 'primary'}
          icon="image-outline"
          label={hasPhoto ? 'Change photo' : 'Choose photo'}
          isLoading={loadingSource === 'library'}
          onPress={() => choosePhoto('library')}
          style={styles.button}
        />
        <Button
          isCompact
          variant="secondary"
          icon="camera-outline"
          label="Take photo"
          isLoading={loadingSource === 'camera'}
          onPress={() => choosePhoto('camera')}
          style={styles.button}
        />
      </View>
      {isCameraDenied && <PermissionCard permission="camera" />}
    </>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
