import { createReadStream, createWriteStream, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { FilePicker, PickedFile } from '../../src/native';

const CHUNK_BYTES = 8 * 1024 * 1024;

/** On Node, a picked file's `uri` is its absolute path. */
export function describePickedFile(absolutePath: string): PickedFile {
  return {
    uri: absolutePath,
    name: basename(absolutePath),
    sizeBytes: statSync(absolutePath).size,
  };
}

export function createPickedFileCopier(rootDirectory: string): FilePicker['copyPickedFile'] {
  return (file, destinationPath, onProgress) => {
    const source = createReadStream(file.uri, { highWaterMark: CHUNK_BYTES });
    source.on('data', () => onProgress?.(source.bytesRead));
    return pipeline(source, createWriteStream(join(rootDirectory, destinationPath)));
  };
}
