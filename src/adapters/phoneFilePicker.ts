import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { createId } from '../common';
import type { FilePicker, FilePickerOptions, PickedFile } from '../native';
import { convertUriToPath, resolvePath } from './phonePaths';

const PROGRESS_INTERVAL_MS = 500;

/** On Android a Markdown or source file has a MIME type of its own, which text/plain excludes. */
const TEXT_TYPE = Platform.OS === 'android' ? 'text/*' : types.plainText;

const PICKER_TYPES = {
  any: [types.allFiles],
  document: [types.pdf, TEXT_TYPE, types.json, types.csv].flat(),
  audio: [types.audio],
  video: [types.video],
};

export function createPhoneFilePicker(): FilePicker {
  return { pickFiles, copyPickedFile };
}

async function pickFiles({
  contentType,
  allowsMultiple,
}: FilePickerOptions): Promise<PickedFile[]> {
  try {
    const files = await pick({
      mode: 'import',
      type: PICKER_TYPES[contentType],
      allowMultiSelection: allowsMultiple,
    });
    return files.map(({ uri, name, size }) => ({ uri, name: name ?? 'Untitled', sizeBytes: size }));
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
    throw error;
  }
}

async function copyPickedFile(
  file: PickedFile,
  destinationPath: string,
  onProgress?: (copiedBytes: number) => void
): Promise<void> {
  // keepLocalCopy rejects an empty file on Android.
  if (file.sizeBytes === 0) return RNFS.writeFile(resolvePath(destinationPath), '');

  const fileName = createId();
  // keepLocalCopy reports no progress, so the size of its output is polled.
  const timer = setInterval(() => {
    findCachedCopy(fileName).then(
      copy => copy && onProgress?.(copy.sizeBytes),
      () => undefined
    );
  }, PROGRESS_INTERVAL_MS);
  try {
    const [result] = await keepLocalCopy({
      files: [{ uri: file.uri, fileName }],
      destination: 'cachesDirectory',
    });
    if (result.status === 'error') throw new Error(`keepLocalCopy failed: ${result.copyError}`);
    await RNFS.moveFile(convertUriToPath(result.localUri), resolvePath(destinationPath));
  } finally {
    clearInterval(timer);
    const partialCopy = await findCachedCopy(fileName);
    if (partialCopy) await RNFS.unlink(partialCopy.path);
  }
}

/** keepLocalCopy writes to a new, randomly named directory in the cache. */
async function findCachedCopy(
  fileName: string
): Promise<{ path: string; sizeBytes: number } | null> {
  for (const entry of await RNFS.readDir(RNFS.CachesDirectoryPath)) {
    const path = `${entry.path}/${fileName}`;
    if (await RNFS.exists(path)) return { path, sizeBytes: (await RNFS.stat(path)).size };
  }
  return null;
}
