import SystemClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../native';

export function createPhoneClipboard(): Clipboard {
  return {
    readText: () => SystemClipboard.getString(),
    writeText: text => SystemClipboard.setString(text),
  };
}
