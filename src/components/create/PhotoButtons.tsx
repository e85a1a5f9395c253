import { useState, type ReactElement } from 'react';
import { CREATION_ERROR_TEXTS, type Photo } from '../../creations';
import { Button, ButtonRow } from '../../design';
import type { PhotoSource } from '../../native';
import { useActionRunner, usePhotoPicker, useRuntime } from '../../state';
import { PermissionCard } from '../app/PermissionCard';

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
      <ButtonRow>
        <Button
          isCompact
          variant={hasPhoto ? 'secondary' : 'primary'}
          icon="image-outline"
          label={hasPhoto ? 'Change photo' : 'Choose photo'}
          isLoading={loadingSource === 'library'}
          onPress={() => choosePhoto('library')}
        />
        <Button
          isCompact
          variant="secondary"
          icon="camera-outline"
          label="Take photo"
          isLoading={loadingSource === 'camera'}
          onPress={() => choosePhoto('camera')}
        />
      </ButtonRow>
      {isCameraDenied && <PermissionCard permission="camera" />}
    </>
  );
}
