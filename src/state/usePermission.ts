import { useCallback, useEffect, useState } from 'react';
import type { PermissionName } from '../native';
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
