import { useCallback, useEffect, useState } from 'react';
import type { PermissionName, PhotoSource, PickedFile } from '../native';
import { useServices } from './RuntimeProvider';
import { useIsForeground } from './useSystemState';

export interface PermissionRequest {
  /** True from a refused request until the user allows it in the system's settings. */
  isDenied: boolean;
  /** Resolves with whether the app has full or limited access. */
  requestPermission(): Promise<boolean>;
}

export function usePermission(name: PermissionName): PermissionRequest {
  const { permissions } = useServices();
  const isForeground = useIsForeground();
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    if (!isDenied || !isForeground) return;
    void permissions
      .checkPermission(name)
      .then(status => setIsDenied(status === 'denied' || status === 'undetermined'));
  }, [permissions, name, isDenied, isForeground]);

  const requestPermission = useCallback(async () => {
    const status = await permissions.requestPermission(name);
    setIsDenied(status === 'denied');
    return status !== 'denied';
  }, [permissions, name]);
  return { isDenied, requestPermission };
}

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
