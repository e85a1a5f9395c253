import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import type { BundledModels } from '../native';

/** Android keeps assets inside the APK, where native code cannot open them by path. */
async function copyAsset(fileName: string): Promise<string> {
  const path = `${RNFS.CachesDirectoryPath}/bundled-${fileName}`;
  await RNFS.copyFileAssets(`models/${fileName}`, path);
  return path;
}

export function createPhoneBundledModels(): BundledModels {
  // Copying once per launch replaces a partial copy, and the copy of an earlier app version.
  const copies = new Map<string, Promise<string>>();
  return {
    async resolveModelPath(fileName) {
      if (Platform.OS === 'ios') return `${RNFS.MainBundlePath}/bundled/models/${fileName}`;
      const path = await copies.get(fileName)?.catch(() => undefined);
      if (path && (await RNFS.exists(path))) return path;
      const copy = copyAsset(fileName);
      copies.set(fileName, copy);
      return copy;
    },
  };
}
