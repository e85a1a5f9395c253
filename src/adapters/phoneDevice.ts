import { Linking } from 'react-native';
import { getTotalMemory } from 'react-native-device-info';
import RNFS from 'react-native-fs';
import { trigger } from 'react-native-haptic-feedback';
import type { Device } from '../native';

const HAPTIC_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export function createPhoneDevice(): Device {
  return {
    getTotalMemoryBytes: getTotalMemory,
    openUrl: url => Linking.openURL(url),
    async clearCaches() {
      for (const directory of [RNFS.CachesDirectoryPath, RNFS.TemporaryDirectoryPath]) {
        // iOS keeps entries of its own here, such as app snapshots, which cannot be deleted.
        await Promise.allSettled(
          (await RNFS.readDir(directory)).map(entry => RNFS.unlink(entry.path))
        );
      }
    },
    playHaptic: effect => trigger(HAPTIC_TYPES[effect]),
  };
}
