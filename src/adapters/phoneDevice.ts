import SystemClipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';
import { getTotalMemory } from 'react-native-device-info';
import { trigger } from 'react-native-haptic-feedback';
import type { Clipboard, Device } from '../native';

const HAPTIC_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export function createPhoneDevice(): Device {
  return {
    getTotalMemoryBytes: getTotalMemory,
    openUrl: url => Linking.openURL(url),
    playHaptic: effect => trigger(HAPTIC_TYPES[effect]),
  };
}

export function createPhoneClipboard(): Clipboard {
  return {
    readText: () => SystemClipboard.getString(),
    writeText: text => SystemClipboard.setString(text),
  };
}
