// Runs the graphs of Stable Audio 3 Small, one at a time to limit peak memory.

import { assertNotAborted } from '../../../common';
import { getAbsolutePath } from '../../../native';
import type { MediaTask, ModelFilePaths, MusicRequest } from '../../media';
import type { OnnxTensor } from '../onnxBinding';
import { getTensorData, runWithSessions, type OnnxSession } from '../onnxSession';
import type { PipelineDependencies } from '../pipelineDependencies';
import { createNoiseSource } from '../seededNoise';
import { MUSIC_STEP_COUNT, sampleAudioLatent } from './pingPongSampler';
import { encodeSentencePieces } from './sentencePiece';
import { CHANNEL_COUNT, SAMPLE_RATE, writeStereoWav } from './writeStereoWav';

const TOKEN_COUNT = 256;
const LATENT_CHANNEL_COUNT = 256;
const SAMPLES_PER_LATENT = 4096;
/** The maker documents quality only from this length, so shorter audio is cut from it. */
const MIN_LATENT_LENGTH = 256;
/** The time of decoding, in sampling steps. */
const DECODING_COST = 2;
const FADE_OUT_SEC = 0.02;

type SessionRunner = <Result>(
  path: string,
  operation: (session: OnnxSession) => Promise<Result>
) => Promise<Result>;

/** Returns the inputs of the transformer that describe the prompt. */
async function encodePrompt(
  encoder: OnnxSession,
  tokenizerBytes: Uint8Array,
  prompt: string
): Promise<Record<string, OnnxTensor>> {
  const tokenIds = await encodeSentencePieces(tokenizerBytes, prompt);
  const paddedIds = Array.from({ length: TOKEN_COUNT }, (_value, index) => tokenIds[index] ?? 0);
  const mask = paddedIds.map((_tokenId, index) => Number(index < tokenIds.length));
  const shape = [1, TOKEN_COUNT];
  const [hiddenStates] = await encoder.run({
    input_ids: { data: BigInt64Array.from(paddedIds, BigInt), shape },
    attention_mask: { data: BigInt64Array.from(mask, BigInt), shape },
  });
  return { t5_hidden: hiddenStates, t5_mask: { data: Float32Array.from(mask), shape } };
}

async function denoiseLatent(
  transformer: OnnxSession,
  promptInputs: Record<string, OnnxTensor>,
  { durationSec, seed }: MusicRequest,
  task: MediaTask
): Promise<OnnxTensor> {
  const length = Math.max(
    MIN_LATENT_LENGTH,
    Math.ceil((durationSec * SAMPLE_RATE) / SAMPLES_PER_LATENT)
  );
  const shape = [1, LATENT_CHANNEL_COUNT, length];
  const conditioning = {
    ...promptInputs,
    seconds_total: { data: Float32Array.of(durationSec), shape: [1] },
    local_add_cond: {
      data: new Float32Array((LATENT_CHANNEL_COUNT + 1) * length),
      shape: [1, LATENT_CHANNEL_COUNT + 1, length],
    },
  };
  const data = await sampleAudioLatent(
    LATENT_CHANNEL_COUNT * length,
    createNoiseSource(seed),
    async (latent, noiseLevel, stepIndex) => {
      assertNotAborted(task.signal);
      const step = { number: stepIndex + 1, count: MUSIC_STEP_COUNT };
      task.onProgress({
        stage: 'sampling',
        fraction: stepIndex / (MUSIC_STEP_COUNT + DECODING_COST),
        step,
      });
      const [velocity] = await transformer.run({
        ...conditioning,
        x: { data: latent, shape },
        t: { data: Float32Array.of(noiseLevel), shape: [1] },
      });
      return getTensorData(velocity, Float32Array);
    }
  );
  return { data, shape };
}

/** Cuts `samples` to the duration, with a short fade that prevents a click. */
function trimSamples(samples: Int32Array, durationSec: number): Int32Array {
  const trimmed = samples.subarray(0, Math.round(durationSec * SAMPLE_RATE) * CHANNEL_COUNT);
  const fadeLength = FADE_OUT_SEC * SAMPLE_RATE * CHANNEL_COUNT;
  for (let distance = 0; distance < fadeLength; distance++)
    trimmed[trimmed.length - 1 - distance] *= distance / fadeLength;
  return trimmed;
}

export async function generateAudio(
  { fileSystem, onnx }: PipelineDependencies,
  model: ModelFilePaths,
  request: MusicRequest,
  task: MediaTask
): Promise<void> {
  const runWithSession: SessionRunner = (path, operation) =>
    runWithSessions(onnx, async openSession => {
      assertNotAborted(task.signal);
      return operation(await openSession(getAbsolutePath(fileSystem, path)));
    });

  const tokenizerBytes = await fileSystem.readBytes(
    model.tokenizer,
    0,
    (await fileSystem.getFileSize(model.tokenizer)) ?? 0
  );
  const promptInputs = await runWithSession(model.textEncoder, encoder =>
    encodePrompt(encoder, tokenizerBytes, request.prompt)
  );

  // A model may have only one of the two transformers, which then serves both modes.
  const transformerPath = model[request.mode] ?? model.track ?? model.effect;
  const latent = await runWithSession(transformerPath, transformer =>
    denoiseLatent(transformer, promptInputs, request, task)
  );

  task.onProgress({
    stage: 'decoding',
    fraction: MUSIC_STEP_COUNT / (MUSIC_STEP_COUNT + DECODING_COST),
  });
  const [pcm] = await runWithSession(model.decoder, decoder => decoder.run([latent]));
  await writeStereoWav(
    fileSystem,
    task.outputPath,
    trimSamples(getTensorData(pcm, Int32Array), request.durationSec)
  );
}
