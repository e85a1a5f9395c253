import { utf8fromString } from '@exodus/bytes/utf8.js';
import { SAMPLE_RATE, type FileSystem } from '../../native';
import { convertToInt16 } from './samples';

const HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;
/** Means "to the end of the file", so a recording is valid after each append, and after a kill. */
const STREAMING_SIZE = 0xffffffff;

/** Starts a mono 16-bit file. Omit `sampleCount` when the length is not known yet. */
export function createWavFile(
  fileSystem: FileSystem,
  path: string,
  sampleCount?: number
): Promise<void> {
  const dataBytes = sampleCount === undefined ? STREAMING_SIZE : sampleCount * BYTES_PER_SAMPLE;
  const header = new Uint8Array(HEADER_BYTES);
  const view = new DataView(header.buffer);
  header.set(utf8fromString('RIFF'), 0);
  view.setUint32(4, Math.min(STREAMING_SIZE, dataBytes + HEADER_BYTES - 8), true);
  header.set(utf8fromString('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // Size of the format chunk.
  view.setUint16(20, 1, true); // Integer samples.
  view.setUint16(22, 1, true); // Channel count.
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, SAMPLE_RATE * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  header.set(utf8fromString('data'), 36);
  view.setUint32(40, dataBytes, true);
  return fileSystem.writeBytes(path, header);
}

export function appendWavSamples(
  fileSystem: FileSystem,
  path: string,
  samples: Float32Array
): Promise<void> {
  return fileSystem.appendBytes(path, new Uint8Array(convertToInt16(samples).buffer));
}
