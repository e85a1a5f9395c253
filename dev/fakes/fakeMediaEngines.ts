import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as waitMs } from 'node:timers/promises';
import sharp from 'sharp';
import { assertNotAborted } from '../../src/common';
import type { MediaEngines, MediaProgress, MediaTask, ModelFilePaths } from '../../src/inference';
import {
  CHANNEL_COUNT,
  SAMPLE_RATE,
  writeStereoWav,
} from '../../src/inference/onnx/music/writeStereoWav';
import { getAbsolutePath, type FileSystem, type VideoEncoder } from '../../src/native';
import { drawSampleImage } from './drawSampleImage';
import { isSampleMediaModel } from './sampleMediaModels';

/** A step of a media engine lasts this many times longer than a token of the fake language model. */
const STEP_DELAY_RATIO = 12;
const STEP_COUNT = 8;
const NOTE_FREQUENCIES = [262, 330, 392, 523, 392, 330];

interface FakeOptions {
  sampleDelayMs?: number;
  onSampleResponse?(): void;
}

/** Node has no H.264 encoder, so every video is the same sample. */
export function createFakeVideoEncoder(fileSystem: FileSystem, options: FakeOptions): VideoEncoder {
  return {
    encodeVideo(_framePaths, _frameRate, outputPath) {
      options.onSampleResponse?.();
      return copyFile(join(__dirname, 'sampleVideo.mp4'), getAbsolutePath(fileSystem, outputPath));
    },
  };
}

function synthesizeMelody(durationSec: number): Int32Array {
  // Each lookup of a global is slow in Jest's sandbox.
  const { floor, sin, PI } = Math;
  return new Int32Array(durationSec * SAMPLE_RATE * CHANNEL_COUNT).map((_value, index) => {
    const timeSec = floor(index / CHANNEL_COUNT) / SAMPLE_RATE;
    const frequency = NOTE_FREQUENCIES[floor(timeSec * 3) % NOTE_FREQUENCIES.length];
    return 6000 * (1 - ((timeSec * 3) % 1)) * sin(2 * PI * frequency * timeSec);
  });
}

export function createFakeMediaEngines(fileSystem: FileSystem, options: FakeOptions): MediaEngines {
  async function reportSteps(
    task: MediaTask,
    stage: MediaProgress['stage'],
    count: number,
    previewPath?: string
  ): Promise<void> {
    options.onSampleResponse?.();
    for (let index = 0; index < count; index++) {
      task.onProgress({
        stage,
        fraction: index / count,
        step: stage === 'upscaling' ? undefined : { number: index + 1, count },
        previewPath,
      });
      await waitMs((options.sampleDelayMs ?? 0) * STEP_DELAY_RATIO);
      assertNotAborted(task.signal);
    }
  }

  return {
    diffusion: {
      async generateImage(_model, request, task) {
        const image = drawSampleImage(request.prompt, request.seed, request);
        const previewPath = `${task.temporaryDirectory}/preview.png`;
        await image
          .clone()
          .resize(request.width / 8)
          .toFile(getAbsolutePath(fileSystem, previewPath));
        await reportSteps(task, 'sampling', request.stepCount, previewPath);
        await image.toFile(getAbsolutePath(fileSystem, task.outputPath));
      },
    },
    upscaler: {
      async upscaleImage(_model, { sourcePath, factor }, task) {
        await reportSteps(task, 'upscaling', STEP_COUNT);
        const source = sharp(getAbsolutePath(fileSystem, sourcePath));
        await source
          .resize((await source.metadata()).width * factor)
          .toFile(getAbsolutePath(fileSystem, task.outputPath));
      },
    },
    cameraMotion: {
      async renderVideo(_model, _request, task) {
        await reportSteps(task, 'rendering', STEP_COUNT);
        await createFakeVideoEncoder(fileSystem, options).encodeVideo([], 0, task.outputPath);
      },
    },
    musicGenerator: {
      async generateAudio(_model, { durationSec }, task) {
        await reportSteps(task, 'sampling', STEP_COUNT);
        await writeStereoWav(fileSystem, task.outputPath, synthesizeMelody(durationSec));
      },
    },
  };
}

/** Sends sample models to `fake`, and all others to `real`. */
export function routeSampleMediaModels(
  fileSystem: FileSystem,
  fake: MediaEngines,
  real: MediaEngines
): MediaEngines {
  async function selectEngines(model: ModelFilePaths | null): Promise<MediaEngines> {
    return (await isSampleMediaModel(fileSystem, model)) ? fake : real;
  }
  return {
    diffusion: {
      generateImage: async (model, ...rest) =>
        (await selectEngines(model)).diffusion.generateImage(model, ...rest),
    },
    upscaler: {
      upscaleImage: async (model, ...rest) =>
        (await selectEngines(model)).upscaler.upscaleImage(model, ...rest),
    },
    cameraMotion: {
      renderVideo: async (model, ...rest) =>
        (await selectEngines(model)).cameraMotion.renderVideo(model, ...rest),
    },
    musicGenerator: {
      generateAudio: async (model, ...rest) =>
        (await selectEngines(model)).musicGenerator.generateAudio(model, ...rest),
    },
  };
}
