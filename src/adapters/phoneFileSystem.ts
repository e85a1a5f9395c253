import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import RNFS from 'react-native-fs';
import type { FileSystem } from '../native';
import { resolvePath, ROOT_DIRECTORY } from './phonePaths';

const APPEND_CHUNK_BYTES = 4 * 2 ** 20;

export async function deleteIfExists(absolutePath: string): Promise<void> {
  if (await RNFS.exists(absolutePath)) await RNFS.unlink(absolutePath);
}

export function createPhoneFileSystem(): FileSystem {
  return {
    rootDirectory: ROOT_DIRECTORY,
    createDirectory: path => RNFS.mkdir(resolvePath(path), { NSURLIsExcludedFromBackupKey: true }),
    async listDirectory(path) {
      if (!(await RNFS.exists(resolvePath(path)))) return [];
      const entries = await RNFS.readDir(resolvePath(path));
      return entries.map(entry => ({
        name: entry.name,
        isDirectory: entry.isDirectory(),
        sizeBytes: entry.size,
      }));
    },
    async getFileSize(path) {
      if (!(await RNFS.exists(resolvePath(path)))) return null;
      return (await RNFS.stat(resolvePath(path))).size;
    },
    async readBytes(path, offset, length) {
      // Android throws when no byte is left to read, and iOS reads the whole file for length 0.
      const { size } = await RNFS.stat(resolvePath(path));
      const availableLength = Math.min(length, size - offset);
      if (availableLength <= 0) return new Uint8Array(0);
      return fromBase64(await RNFS.read(resolvePath(path), availableLength, offset, 'base64'));
    },
    writeBytes: (path, bytes) => RNFS.writeFile(resolvePath(path), toBase64(bytes), 'base64'),
    appendBytes: (path, bytes) => RNFS.appendFile(resolvePath(path), toBase64(bytes), 'base64'),
    async appendFile(sourcePath, destinationPath) {
      // react-native-fs has no file-to-file append. The chunks stay in base64, so none is decoded.
      const { size } = await RNFS.stat(resolvePath(sourcePath));
      for (let offset = 0; offset < size; offset += APPEND_CHUNK_BYTES) {
        const length = Math.min(APPEND_CHUNK_BYTES, size - offset);
        const chunk = await RNFS.read(resolvePath(sourcePath), length, offset, 'base64');
        await RNFS.appendFile(resolvePath(destinationPath), chunk, 'base64');
      }
    },
    computeSha256: path => RNFS.hash(resolvePath(path), 'sha256'),
    readText: path => RNFS.readFile(resolvePath(path), 'utf8'),
    writeText: (path, text) => RNFS.writeFile(resolvePath(path), text, 'utf8'),
    moveFile: (sourcePath, destinationPath) =>
      RNFS.moveFile(resolvePath(sourcePath), resolvePath(destinationPath)),
    copyFile: (sourcePath, destinationPath) =>
      RNFS.copyFile(resolvePath(sourcePath), resolvePath(destinationPath)),
    deletePath: path => deleteIfExists(resolvePath(path)),
    async getStorageInfo() {
      const { freeSpace, totalSpace } = await RNFS.getFSInfo();
      return { freeBytes: freeSpace, totalBytes: totalSpace };
    },
  };
}
