// llama.cpp aborts the process on a malformed file, so every file passes through here first.

import type { FileSystem } from '../../native';
import { ModelError } from '../modelErrors';
import { TENSOR_BLOCK_SIZES } from './ggmlTypes';
import { readGgufMetadata, type GgufMetadata } from './ggufMetadata';
import { HeaderReader } from './headerReader';

const GGUF_MAGIC = 0x46554747;
const MAGIC_BYTES = 4;
const SUPPORTED_VERSIONS = [2, 3];
const DEFAULT_ALIGNMENT = 32;
const MAX_ENTRY_COUNT = 20_000;
const MAX_DIMENSION_COUNT = 4;

export interface GgufHeader extends GgufMetadata {
  reader: HeaderReader;
}

/** Returns null when the file does not begin with the GGUF magic. */
export async function readGgufHeader(
  fileSystem: FileSystem,
  path: string
): Promise<GgufHeader | null> {
  const sizeBytes = await fileSystem.getFileSize(path);
  if (sizeBytes === null) throw new ModelError('model_file_missing', `No file at ${path}`);

  const reader = new HeaderReader(fileSystem, path, sizeBytes);
  if (sizeBytes < MAGIC_BYTES || (await reader.readUint32()) !== GGUF_MAGIC) return null;

  const version = await reader.readUint32();
  if (!SUPPORTED_VERSIONS.includes(version)) {
    throw new ModelError('unsupported_version', `GGUF version is ${version}, expected 2 or 3`);
  }
  const tensorCount = await reader.readUint64();
  const entryCount = await reader.readUint64();
  if (tensorCount === 0 || Math.max(tensorCount, entryCount) > MAX_ENTRY_COUNT) {
    throw new ModelError(
      'file_corrupt',
      `tensorCount is ${tensorCount} and entryCount is ${entryCount}`
    );
  }

  const metadata = await readGgufMetadata(reader, entryCount);
  const alignment = metadata.numbers.get('general.alignment') ?? DEFAULT_ALIGNMENT;
  if (!Number.isInteger(Math.log2(alignment))) {
    throw new ModelError('file_corrupt', `alignment is ${alignment}, expected a power of two`);
  }

  let dataLength = 0;
  for (let tensorIndex = 0; tensorIndex < tensorCount; tensorIndex++) {
    dataLength = Math.max(dataLength, await readTensorEnd(reader));
  }
  const expectedBytes = Math.ceil(reader.position / alignment) * alignment + dataLength;
  if (sizeBytes < expectedBytes) {
    throw new ModelError('file_truncated', `sizeBytes is ${sizeBytes}, expected ${expectedBytes}`);
  }
  return { ...metadata, reader };
}

/** Reads one tensor description, and returns where its data ends within the data section. */
async function readTensorEnd(reader: HeaderReader): Promise<number> {
  const name = await reader.readString();
  const dimensionCount = await reader.readUint32();
  if (dimensionCount > MAX_DIMENSION_COUNT) {
    throw new ModelError('file_corrupt', `Tensor "${name}" has ${dimensionCount} dimensions`);
  }
  let valueCount = 1;
  for (let dimensionIndex = 0; dimensionIndex < dimensionCount; dimensionIndex++) {
    valueCount *= await reader.readUint64();
  }
  const typeId = await reader.readUint32();
  const blockSize = TENSOR_BLOCK_SIZES[typeId];
  if (!blockSize) {
    throw new ModelError('unsupported_architecture', `Tensor "${name}" has unknown type ${typeId}`);
  }
  const [valuesPerBlock, bytesPerBlock] = blockSize;
  return (await reader.readUint64()) + (valueCount / valuesPerBlock) * bytesPerBlock;
}
