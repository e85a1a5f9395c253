import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  type Permission,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';
import type { PermissionName, Permissions, PermissionStatus } from '../native';

const { ANDROID, IOS } = PERMISSIONS;
const SCOPED_STORAGE_API_LEVEL = 29;
const MEDIA_PERMISSIONS_API_LEVEL = 33;
const PARTIAL_ACCESS_API_LEVEL = 34;

/** The first gives full access and a second gives limited access. An empty list needs no consent. */
function listNativePermissions(name: PermissionName): Permission[] {
  if (Platform.OS === 'ios') {
    return [
      {
        camera: IOS.CAMERA,
        microphone: IOS.MICROPHONE,
        photos: IOS.PHOTO_LIBRARY,
        savePhotos: IOS.PHOTO_LIBRARY_ADD_ONLY,
      }[name],
    ];
  }
  const apiLevel = Number(Platform.Version);
  switch (name) {
    case 'camera':
      // The system's camera app takes the photo.
      return [];
    case 'microphone':
      return [ANDROID.RECORD_AUDIO];
    case 'savePhotos':
      return apiLevel < SCOPED_STORAGE_API_LEVEL ? [ANDROID.WRITE_EXTERNAL_STORAGE] : [];
    case 'photos':
      if (apiLevel < MEDIA_PERMISSIONS_API_LEVEL) return [ANDROID.READ_EXTERNAL_STORAGE];
      return apiLevel < PARTIAL_ACCESS_API_LEVEL
        ? [ANDROID.READ_MEDIA_IMAGES]
        : [ANDROID.READ_MEDIA_IMAGES, ANDROID.READ_MEDIA_VISUAL_USER_SELECTED];
  }
}

async function getStatus(
  name: PermissionName,
  query: (permissions: Permission[]) => Promise<Record<Permission, NativeStatus>>
): Promise<PermissionStatus> {
  const permissions = listNativePermissions(name);
  if (permissions.length === 0) return 'granted';
  const statuses = await query(permissions);
  const [fullStatus, limitedStatus] = permissions.map(permission => statuses[permission]);
  if (fullStatus === 'granted') return 'granted';
  if (fullStatus === 'limited' || limitedStatus === 'granted') return 'limited';
  // The library's `denied` means that the system may still ask.
  return fullStatus === 'denied' ? 'undetermined' : 'denied';
}

export function createPhonePermissions(): Permissions {
  return {
    checkPermission: name => getStatus(name, checkMultiple),
    async requestPermission(name) {
      const status = await getStatus(name, requestMultiple);
      return status === 'undetermined' ? 'denied' : status;
    },
    openSystemSettings: () => openSettings('application'),
  };
}
