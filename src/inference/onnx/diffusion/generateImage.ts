// Each of the three stages releases its session before the next opens, to limit peak memory.

import { assertNotAborted } from '../../../common';
import type { RgbaImage } from '../../../native';
import type { ImageRequest, MediaTask, ModelFilePaths } from '../../media';
import { openCheckpointSession } from '../checkpointGraph';
import { CLIP_TOKEN_COUNT, loadClipTokenizer } from '../clip/clipTokenizer';
import { convertTensorToImage } from '../imageLayers';
import type { OnnxTensor } from '../onnxBinding';
import { getTensorData, runWithSessions } from '../onnxSession';
import type { PipelineDependencies } from '../pipelineDependencies';
import { createNoiseSource } from '../seededNoise';
import { addDecoder } from './decoderGraph';
import { sampleLatent } from './eulerSampler';
import { createLatentPreview, getLatentLength, getLatentShape, getLatentSize } from './latent';
import { addTextEncoder } from './textEncoderGraph';
import { addUnet } from './unetGraph';

/** Turbo models are distilled without guidance, and a higher scale oversaturates their images. */
const GUIDANCE_SCALE = 1.5;
/** The time of decoding, in runs of the UNet. */
const DECODING_COST = 1.5;

interface Generation extends PipelineDependencies {
  model: ModelFilePaths;
  request: ImageRequest;
  task: MediaTask;
}

/** Returns the embedding of the prompt, then that of the negative prompt if there is one. */
function encodePrompts({ onnx, fileSystem, model, request }: Generation): Promise<OnnxTensor[]> {
  return runWithSessions(onnx, async openSession => {
    const tokenizeText = await loadClipTokenizer(fileSystem, model.vocabulary, model.merges);
    const encoder = await openCheckpointSession(
      openSession,
      fileSystem,
      model.textEncoder,
      addTextEncoder
    );
    const embeddings: OnnxTensor[] = [];
    for (const text of request.negativePrompt
      ? [request.prompt, request.negativePrompt]
      : [request.prompt]) {
      embeddings.push(
        ...(await encoder.run([{ data: tokenizeText(text).tokenIds, shape: [CLIP_TOKEN_COUNT] }]))
      );
    }
    return embeddings;
  });
}

function denoiseLatent(
  { onnx, fileSystem, imageCodec, model, request, task }: Generation,
  embeddings: OnnxTensor[]
): Promise<Float32Array> {
  const { stepCount, seed } = request;
  const latentSize = getLatentSize(request);

  function reportProgress(finishedStepCount: number, previewPath?: string): void {
    const fraction = finishedStepCount / (stepCount + DECODING_COST / embeddings.length);
    const step = { number: finishedStepCount + 1, count: stepCount };
    task.onProgress(
      finishedStepCount < stepCount
        ? { stage: 'sampling', fraction, step, previewPath }
        : { stage: 'decoding', fraction, previewPath }
    );
  }

  return runWithSessions(onnx, async openSession => {
    const unet = await openCheckpointSession(openSession, fileSystem, model.unet, graph =>
      addUnet(graph, latentSize)
    );
    async function runUnet(
      latent: Float32Array,
      timestep: number,
      embedding: OnnxTensor
    ): Promise<Float32Array> {
      assertNotAborted(task.signal);
      const [noise] = await unet.run([
        { data: latent, shape: getLatentShape(latentSize) },
        { data: Float32Array.of(timestep), shape: [1] },
        embedding,
      ]);
      return getTensorData(noise, Float32Array);
    }

    reportProgress(0);
    return sampleLatent(createNoiseSource(seed)(getLatentLength(latentSize)), stepCount, {
      async predictNoise(latent, timestep) {
        const positive = await runUnet(latent, timestep, embeddings[0]);
        if (embeddings.length === 1) return positive;
        const negative = await runUnet(latent, timestep, embeddings[1]);
        return negative.map((value, index) => value + GUIDANCE_SCALE * (positive[index] - value));
      },
      async onStep(denoised, finishedStepCount) {
        const previewPath = `${task.temporaryDirectory}/preview-${finishedStepCount}.png`;
        await imageCodec.encodeImage(createLatentPreview(denoised, latentSize), previewPath, 'png');
        reportProgress(finishedStepCount, previewPath);
      },
    });
  });
}

function decodeLatent(
  { onnx, fileSystem, model, request }: Generation,
  latent: Float32Array
): Promise<RgbaImage> {
  const latentSize = getLatentSize(request);
  return runWithSessions(onnx, async openSession => {
    const decoder = await openCheckpointSession(openSession, fileSystem, model.vae, graph =>
      addDecoder(graph, latentSize)
    );
    const [pixels] = await decoder.run([{ data: latent, shape: getLatentShape(latentSize) }]);
    return convertTensorToImage(pixels);
  });
}

export async function generateImage(
  dependencies: PipelineDependencies,
  model: ModelFilePaths,
  request: ImageRequest,
  task: MediaTask
): Promise<void> {
  const generation = { ...dependencies, model, request, task };
  const embeddings = await encodePrompts(generation);
  assertNotAborted(task.signal);
  const latent = await denoiseLatent(generation, embeddings);
  assertNotAborted(task.signal);
  await dependencies.imageCodec.encodeImage(
    await decodeLatent(generation, latent),
    task.outputPath,
    'png'
  );
}
