import type { PhotoSource, PickedFile } from '../native';
import { useServices } from './RuntimeProvider';
import { usePermission } from './usePermission';

export interface PhotoPicker {
  /** Show a PermissionCard for the camera while this is true. */
  isCameraDenied: boolean;
  /** Resolves with null when the user cancels or denies the camera. */
  pickPhoto(source: PhotoSource): Promise<PickedFile | null>;
}

/** The system's photo picker needs no permission. The camera does. */
export function usePhotoPicker(): PhotoPicker {
  const { imagePicker } = useServices();
  const { isDenied, requestPermission } = usePermission('camera');
  return {
    isCameraDenied: isDenied,
    pickPhoto: async source =>
      source === 'library' || (await requestPermission()) ? imagePicker.pickImage(source) : null,
  };
}
