import { readFileSync } from 'node:fs';
import {
  buildMusicFiles,
  buildMusicTransformer,
  readTokenizerModel,
} from '../../../../test/models/mediaModels';
import { createPipeline } from '../../../../test/support/media';
import { generateAudio } from './generateAudio';
import { sampleAudioLatent } from './pingPongSampler';
import { encodeSentencePieces } from './sentencePiece';

const MODEL = {
  track: 'dit.onnx',
  effect: 'sfx.onnx',
  textEncoder: 'encoder.onnx',
  decoder: 'decoder.onnx',
  tokenizer: 'tokenizer.model',
};
const REQUEST = { prompt: 'warm piano', mode: 'track', durationSec: 2, seed: 1 };

async function generateWav(changes) {
  const pipeline = createPipeline(
    { ...buildMusicFiles(), 'sfx.onnx': buildMusicTransformer(0.9) },
    'output.wav'
  );
  await generateAudio(pipeline.dependencies, MODEL, { ...REQUEST, ...changes }, pipeline.task);
  return readFileSync(pipeline.absoluteOutputPath);
}

it.each([2, 30])('writes %i s of 16-bit stereo at 44.1 kHz', async durationSec => {
  const wav = await generateWav({ durationSec });

  const dataBytes = durationSec * 44_100 * 4;
  expect(wav.toString('latin1', 8, 16)).toBe('WAVEfmt ');
  expect([wav.readUInt16LE(22), wav.readUInt32LE(24), wav.readUInt16LE(34)]).toEqual([
    2, 44_100, 16,
  ]);
  expect([wav.readUInt32LE(40), wav.length]).toEqual([dataBytes, 44 + dataBytes]);
});

it('gives the same audio only for the same prompt, mode and seed', async () => {
  const wav = await generateWav();

  const matches = [];
  for (const changes of [{}, { prompt: 'rain' }, { mode: 'effect' }, { seed: 2 }])
    matches.push(wav.equals(await generateWav(changes)));

  expect(matches).toEqual([true, false, false, false]);
});

it("follows the maker's sampling formula", async () => {
  // t = sigmoid(8.2u − 2) for u from 1 to 0, with both ends forced.
  const levels = [1, 0.994376, 0.98448, 0.957912, 0.890903, 0.745547, 0.512497, 0.273885, 0];
  let expected = 0.7;
  for (let index = 0; index < 8; index++) {
    const denoised = expected - levels[index] * (expected * 0.3 + levels[index]);
    expected = (1 - levels[index + 1]) * denoised + levels[index + 1] * 0.7;
  }

  const [actual] = await sampleAudioLatent(
    1,
    () => Float32Array.of(0.7),
    async ([value], level) => Float32Array.of(value * 0.3 + level)
  );

  expect(actual).toBeCloseTo(expected, 5);
});

it.each([
  [
    'warm piano with soft strings, 120 BPM',
    [355, 286, 329, 340, 336, 273, 320, 48, 342, 367, 368, 366, 327],
  ],
  ['café 雨 🎹', [280, 342, 237, 159, 172, 342, 244, 163, 146, 189]],
])('tokenizes "%s" as the sentencepiece library does', async (text, expectedIds) => {
  expect(await encodeSentencePieces(readTokenizerModel(), text)).toEqual(expectedIds);
});
