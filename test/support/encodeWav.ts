import { encodeTypedArray, encodeUint32 } from '../models/binaryEncoding';

export interface WavOptions {
  formatTag?: number;
  sampleRate?: number;
  channelCount?: number;
  bitsPerSample?: number;
  isExtensible?: boolean;
}

function encodeChunk(tag: string, ...parts: Buffer[]) {
  const body = Buffer.concat(parts);
  return Buffer.concat([
    Buffer.from(tag),
    encodeUint32(body.length),
    body,
    Buffer.alloc(body.length % 2),
  ]);
}

/** Puts a metadata chunk of odd length before the format, as audio editors do. */
export function encodeWav(
  data: ArrayBufferView,
  {
    formatTag = 1,
    sampleRate = 16_000,
    channelCount = 1,
    bitsPerSample = 16,
    isExtensible,
  }: WavOptions = {}
) {
  const frameBytes = (channelCount * bitsPerSample) / 8;
  const format = Buffer.alloc(isExtensible ? 40 : 16);
  format.writeUInt16LE(isExtensible ? 0xfffe : formatTag, 0);
  format.writeUInt16LE(channelCount, 2);
  format.writeUInt32LE(sampleRate, 4);
  format.writeUInt32LE(sampleRate * frameBytes, 8);
  format.writeUInt16LE(frameBytes, 12);
  format.writeUInt16LE(bitsPerSample, 14);
  if (isExtensible) format.writeUInt16LE(formatTag, 24);
  return encodeChunk(
    'RIFF',
    Buffer.from('WAVE'),
    encodeChunk('JUNK', Buffer.from('abc')),
    encodeChunk('fmt ', format),
    encodeChunk('data', encodeTypedArray(data))
  );
}
