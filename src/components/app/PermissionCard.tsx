import type { ReactElement, ReactNode } from 'react';
import { Button, MessageCard, type IconName } from '../../design';
import type { PermissionName } from '../../native';
import { useActionRunner, useServices } from '../../state';

const EXPLANATIONS: Record<PermissionName, { icon: IconName; title: string; message: string }> = {
  camera: {
    icon: 'camera-off-outline',
    title: 'The camera is off',
    message:
      'Atoll needs it to take a photo. The photo is read on this phone and is never uploaded.',
  },
  microphone: {
    icon: 'microphone-off',
    title: 'The microphone is off',
    message:
      'Atoll needs it to hear you. Your audio is turned into text on this phone and is never uploaded.',
  },
  photos: {
    icon: 'image-off-outline',
    title: 'Photos access is off',
    message:
      'Atoll needs it to search your photos. They are read on this phone and are never uploaded.',
  },
  savePhotos: {
    icon: 'image-off-outline',
    title: 'Saving to Photos is off',
    message: 'Atoll needs your permission to add what you make to your photo library.',
  },
};

interface PermissionCardProps {
  permission: PermissionName;
  /** A way forward that needs no permission. */
  children?: ReactNode;
}

export function PermissionCard({ permission, children }: PermissionCardProps): ReactElement {
  const { permissions } = useServices();
  const runAction = useActionRunner();
  return (
    <MessageCard tone="warning" {...EXPLANATIONS[permission]}>
      <Button label="Open Settings" onPress={() => runAction(permissions.openSystemSettings)} />
      {children}
    </MessageCard>
  );
}
