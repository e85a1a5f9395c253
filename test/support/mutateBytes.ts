import { AppError } from '../../src/common';
import type { FileSystem } from '../../src/native';
import { createSeededRandom } from '../models/seededRandom';

const MAX_CHANGED_BYTE_COUNT = 3;
/** Zero, the maximum, and the characters that change a JSON number. */
const EDGE_VALUES = [0, 0xff, 0x7f, ...Buffer.from('-.e9')];

/** Returns seeded copies of `original`, each truncated or changed within its first `headerLength` bytes. */
export function listMutations(original: Uint8Array, count: number, headerLength = original.length) {
  const getRandom = createSeededRandom(1, 1);
  function getIndex(length: number) {
    return Math.floor(Math.abs(getRandom()) * length);
  }

  return Array.from({ length: count }, (_value, iteration) => {
    const bytes = Buffer.from(original);
    if (iteration % 8 === 0) return bytes.subarray(0, getIndex(headerLength));
    if (iteration % 8 === 1) return bytes.subarray(0, getIndex(bytes.length));
    for (let changeCount = getIndex(MAX_CHANGED_BYTE_COUNT); changeCount >= 0; changeCount--)
      bytes[getIndex(headerLength)] =
        iteration % 2 ? getIndex(256) : EDGE_VALUES[getIndex(EDGE_VALUES.length)];
    return bytes;
  });
}

/** Returns the message of each error that `parseBytes` throws for `inputs`, by whether it has a code. */
export async function collectErrors(inputs: Buffer[], parseBytes: (bytes: Buffer) => unknown) {
  const errors = { typed: [] as string[], untyped: [] as string[] };
  for (const bytes of inputs) {
    try {
      await parseBytes(bytes);
    } catch (error) {
      errors[error instanceof AppError ? 'typed' : 'untyped'].push(String(error));
    }
  }
  return errors;
}

/** A file system whose every path holds `bytes`, and that refuses a read above `maxReadLength`. */
export function createSingleFileSystem(bytes: Buffer, maxReadLength: number) {
  return {
    getFileSize: async () => bytes.length,
    async readBytes(_path, offset, length) {
      if (!(length >= 0 && length <= maxReadLength))
        throw new RangeError(`length is ${length}, expected at most ${maxReadLength}`);
      return Uint8Array.from(bytes.subarray(offset, offset + length));
    },
  } as FileSystem;
}
