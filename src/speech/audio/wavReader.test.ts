import { createNodeFileSystem } from '../../../dev/node/nodeFileSystem';
import { encodeWav, type WavOptions } from '../../../test/support/encodeWav';
import { createSingleFileSystem, listMutations } from '../../../test/support/mutateBytes';
import { createTemporaryDirectory } from '../../../test/support/testPhone';
import { openWavReader } from './wavReader';

function getTone(timeSec: number, frequency = 220) {
  return 0.5 * Math.sin(2 * Math.PI * frequency * timeSec);
}

function encodeTone(options: WavOptions, frequency?: number) {
  const { sampleRate = 16_000, channelCount = 1, bitsPerSample = 16, formatTag } = options;
  const byteCount = bitsPerSample / 8;
  const data = Buffer.alloc(sampleRate * channelCount * byteCount);
  for (let index = 0; index < sampleRate * channelCount; index++) {
    const value = getTone(Math.floor(index / channelCount) / sampleRate, frequency);
    if (formatTag === 3) data.writeFloatLE(value, index * byteCount);
    else if (byteCount === 1) data.writeUInt8(Math.round(128 + value * 128), index);
    else
      data.writeIntLE(Math.round(value * 2 ** (bitsPerSample - 1)), index * byteCount, byteCount);
  }
  return encodeWav(data, options);
}

async function openBytes(bytes: Uint8Array) {
  const fileSystem = createNodeFileSystem(createTemporaryDirectory());
  await fileSystem.writeBytes('audio.wav', bytes);
  return openWavReader(fileSystem, 'audio.wav');
}

it.each<WavOptions>([
  { sampleRate: 8000, bitsPerSample: 8 },
  { sampleRate: 16_000 },
  { sampleRate: 44_100, channelCount: 2 },
  { sampleRate: 48_000, channelCount: 2, bitsPerSample: 24, isExtensible: true },
  { sampleRate: 22_050, bitsPerSample: 32 },
  { sampleRate: 96_000, bitsPerSample: 32, formatTag: 3 },
])('reads %j as mono at 16 kHz from any position', async options => {
  const reader = await openBytes(encodeTone(options));
  const samples = await reader!.readSamples(5001, 1000);

  const errors = samples.map((value, index) => Math.abs(value - getTone((5001 + index) / 16_000)));
  expect(reader!.sampleCount).toBe(16_000);
  expect(Math.max(...errors)).toBeLessThan(0.01);
});

it('attenuates a tone that would alias into the speech band', async () => {
  const reader = await openBytes(encodeTone({ sampleRate: 48_000 }, 14_000));
  expect(Math.max(...(await reader!.readSamples(100, 1000)))).toBeLessThan(0.05);
});

it('reads the complete samples of a truncated file', async () => {
  const reader = await openBytes(encodeTone({}).subarray(0, -2001));
  expect(reader!.sampleCount).toBe(14_999);
});

it.each([
  ['an empty file', Buffer.alloc(0)],
  ['text', Buffer.from('These are my meeting notes')],
  ['a compressed WAV', encodeTone({ formatTag: 7, bitsPerSample: 8 })],
])('returns null for %s', async (_name, bytes) => {
  expect(await openBytes(bytes)).toBeNull();
});

it.each<WavOptions>([{ channelCount: 2 }, { bitsPerSample: 32, formatTag: 3, isExtensible: true }])(
  'returns null or finite samples, in small reads, for seeded mutations of %j',
  async options => {
    const original = Buffer.concat([encodeTone(options), Buffer.alloc(200_000)]);
    let readerCount = 0;

    for (const bytes of listMutations(original, 400, 120)) {
      const reader = await openWavReader(createSingleFileSystem(bytes, 50_000), 'audio.wav');
      if (!reader) continue;
      readerCount++;
      expect((await reader.readSamples(0, 100)).every(Number.isFinite)).toBe(true);
    }

    expect(readerCount).toBeGreaterThan(100);
  }
);

it('reads an infinite float sample as full scale', async () => {
  const reader = await openBytes(
    encodeWav(Float32Array.of(Infinity, -Infinity, NaN), { formatTag: 3, bitsPerSample: 32 })
  );
  expect([...(await reader!.readSamples(0, 3))]).toEqual([1, -1, 0]);
});
