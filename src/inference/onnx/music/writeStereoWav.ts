import type { FileSystem } from '../../../native';

export const SAMPLE_RATE = 44_100;
export const CHANNEL_COUNT = 2;
const BYTES_PER_SAMPLE = 2;
const HEADER_BYTES = 44;
const MAX_SAMPLE = 32_767;
/** The phone passes bytes as base64, which blocks the JavaScript thread for a larger block. */
const SAMPLES_PER_WRITE = 65_536;

function createHeader(dataBytes: number): Uint8Array {
  const header = new Uint8Array(HEADER_BYTES);
  header.set(new TextEncoder().encode('RIFF    WAVEfmt '));
  header.set(new TextEncoder().encode('data'), 36);
  const view = new DataView(header.buffer);
  view.setUint32(4, HEADER_BYTES - 8 + dataBytes, true);
  view.setUint32(16, 16, true); // The length of the format chunk.
  view.setUint16(20, 1, true); // Linear PCM.
  view.setUint16(22, CHANNEL_COUNT, true);
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, SAMPLE_RATE * CHANNEL_COUNT * BYTES_PER_SAMPLE, true);
  view.setUint16(32, CHANNEL_COUNT * BYTES_PER_SAMPLE, true);
  view.setUint16(34, 8 * BYTES_PER_SAMPLE, true);
  view.setUint32(40, dataBytes, true);
  return header;
}

function clipSample(sample: number): number {
  if (sample > MAX_SAMPLE) return MAX_SAMPLE;
  return sample < -MAX_SAMPLE ? -MAX_SAMPLE : sample;
}

/** `samples` are interleaved. Values outside the 16-bit range are clipped. */
export async function writeStereoWav(
  fileSystem: FileSystem,
  path: string,
  samples: Int32Array
): Promise<void> {
  await fileSystem.writeBytes(path, createHeader(samples.length * BYTES_PER_SAMPLE));
  for (let start = 0; start < samples.length; start += SAMPLES_PER_WRITE) {
    const block = samples.subarray(start, start + SAMPLES_PER_WRITE).map(clipSample);
    await fileSystem.appendBytes(path, new Uint8Array(new Int16Array(block).buffer));
  }
}
