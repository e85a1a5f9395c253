// The ggml file format of whisper.cpp: hyperparameters, mel filters, the vocabulary, then tensors.

import { ModelError } from '../models';
import { QUANTIZATION_NAMES, TENSOR_BLOCK_SIZES } from '../models/gguf/ggmlTypes';
import { HeaderReader } from '../models/gguf/headerReader';
import type { FileSystem } from '../native';

const GGML_MAGIC = 0x67676d6c;
const HEADER_BYTES = 48;
const AUDIO_CONTEXT_LENGTH = 1500;
const MULTILINGUAL_VOCABULARY_SIZE = 51_865;
const MAX_VOCABULARY_SIZE = 60_000;
/** The file type also holds the quantization version, multiplied by this. */
const QUANTIZATION_VERSION_FACTOR = 1000;
/** The dimension count, name length and type, then at most four dimensions. */
const MAX_TENSOR_HEADER_BYTES = 28;

export interface WhisperHeader {
  isMultilingual: boolean;
  encoderLayerCount: number;
  quant: string;
  tensorCount: number;
}

async function readIntegers(
  fileSystem: FileSystem,
  path: string,
  offset: number,
  length: number
): Promise<number[]> {
  const bytes = await fileSystem.readBytes(path, offset, length);
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  return Array.from({ length: Math.floor(bytes.length / 4) }, (_, index) =>
    view.getUint32(index * 4, true)
  );
}

/** Returns null for a file without the ggml magic. */
export async function readWhisperHeader(
  fileSystem: FileSystem,
  path: string
): Promise<WhisperHeader | null> {
  const fields = await readIntegers(fileSystem, path, 0, HEADER_BYTES);
  if (fields[0] !== GGML_MAGIC) return null;
  if (fields.length * 4 < HEADER_BYTES)
    throw new ModelError('file_truncated', `${path} ends inside its header`);

  const [
    ,
    vocabularySize,
    audioContextLength,
    ,
    ,
    encoderLayerCount,
    ,
    ,
    ,
    decoderLayerCount,
    ,
    fileType,
  ] = fields;
  const quant = QUANTIZATION_NAMES[fileType % QUANTIZATION_VERSION_FACTOR];
  if (
    audioContextLength !== AUDIO_CONTEXT_LENGTH ||
    vocabularySize > MAX_VOCABULARY_SIZE ||
    !quant
  ) {
    throw new ModelError(
      'unsupported_architecture',
      `n_audio_ctx ${audioContextLength}, n_vocab ${vocabularySize} and ftype ${fileType} are not those of Whisper`
    );
  }
  return {
    isMultilingual: vocabularySize >= MULTILINGUAL_VOCABULARY_SIZE,
    encoderLayerCount,
    quant,
    tensorCount: 11 + 15 * encoderLayerCount + 24 * decoderLayerCount,
  };
}

async function findFirstTensorOffset(reader: HeaderReader): Promise<number> {
  reader.skipBytes(HEADER_BYTES);
  const melBandCount = await reader.readUint32();
  const binCount = await reader.readUint32();
  reader.skipBytes(melBandCount * binCount * 4);
  const tokenCount = await reader.readUint32();
  if (tokenCount > MAX_VOCABULARY_SIZE)
    throw new ModelError('file_corrupt', `tokenCount is ${tokenCount}`);
  for (let index = 0; index < tokenCount; index++) reader.skipBytes(await reader.readUint32());
  return reader.position;
}

/** whisper.cpp loads a file that is cut inside its last tensor, or before its first. */
export async function assertTensorsComplete(
  fileSystem: FileSystem,
  path: string,
  sizeBytes: number,
  { tensorCount }: WhisperHeader
): Promise<void> {
  let offset = await findFirstTensorOffset(new HeaderReader(fileSystem, path, sizeBytes));
  for (let index = 0; index < tensorCount; index++) {
    const fields = await readIntegers(fileSystem, path, offset, MAX_TENSOR_HEADER_BYTES);
    if (fields.length * 4 < MAX_TENSOR_HEADER_BYTES)
      throw new ModelError('file_truncated', `${path} ends at tensor ${index} of ${tensorCount}`);
    const [dimensionCount, nameLength, type, ...dimensions] = fields;
    const blockSize = TENSOR_BLOCK_SIZES[type];
    if (!blockSize || dimensionCount > dimensions.length) {
      throw new ModelError(
        'file_corrupt',
        `Tensor ${index} has type ${type} and ${dimensionCount} dimensions`
      );
    }
    const [valuesPerBlock, bytesPerBlock] = blockSize;
    const valueCount = dimensions
      .slice(0, dimensionCount)
      .reduce((product, size) => product * size, 1);
    offset += 12 + 4 * dimensionCount + nameLength + (valueCount / valuesPerBlock) * bytesPerBlock;
    if (offset > sizeBytes)
      throw new ModelError(
        'file_truncated',
        `Tensor ${index} ends at ${offset}, but sizeBytes is ${sizeBytes}`
      );
  }
}
