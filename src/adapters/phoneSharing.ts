import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import type { Sharing } from '../native';
import { deleteIfExists } from './phoneFileSystem';
import { convertPathToUri, resolvePath } from './phonePaths';

/** On Android, react-native-share can only expose files in the cache. */
const SHARE_DIRECTORY = `${RNFS.CachesDirectoryPath}/share`;

/** The receiver may read the file after the sheet closes, so it stays until the next share. */
async function shareCachedFile(
  fileName: string,
  writeFile: (absolutePath: string) => Promise<void>
): Promise<void> {
  await deleteIfExists(SHARE_DIRECTORY);
  await RNFS.mkdir(SHARE_DIRECTORY);
  const absolutePath = `${SHARE_DIRECTORY}/${fileName}`;
  await writeFile(absolutePath);
  await Share.open({ url: convertPathToUri(absolutePath), failOnCancel: false });
}

export function createPhoneSharing(): Sharing {
  return {
    async shareText(text) {
      await Share.open({ message: text, failOnCancel: false });
    },
    shareFile: (path, fileName) =>
      shareCachedFile(fileName, absolutePath => RNFS.copyFile(resolvePath(path), absolutePath)),
    shareTextFile: (text, fileName) =>
      shareCachedFile(fileName, absolutePath => RNFS.writeFile(absolutePath, text, 'utf8')),
  };
}
