import { dirname } from 'node:path';
import { subscribeToAbort, AppError } from '../../src/common';
import { listJobs, type CreationSettings, type Photo, type SettingsOf } from '../../src/creations';
import { planCreation } from '../../src/creations/planCreation';
import { creations } from '../../src/database/schema/creations';
import type { MediaProgress, MediaTask } from '../../src/inference';
import { getAbsolutePath } from '../../src/native';
import type { Runtime } from '../../src/runtime';
import { waitUntil } from '../../test/support/waitUntil';
import { drawSampleImage } from '../fakes/drawSampleImage';
import { PREMIUM_PHONE_STATE } from '../fakes/fakePhone';
import {
  buildSampleDepthFiles,
  buildSampleDiffusionFiles,
  buildSampleMusicFiles,
} from '../fakes/sampleMediaModels';
import { importModelBytes } from '../node/importModelBytes';
import type { Scenario } from './scenario';

const DAY_MS = 24 * 60 * 60 * 1000;
const JOB_TIMEOUT_MS = 600_000;
const SAMPLE_SIZE = { width: 512, height: 512 };
const PROMPTS = ['green hills at dawn', 'dunes at noon', 'moon over a bay', 'lavender fields'];

export function createImageSettings(prompt: string, seed: number = 0): SettingsOf<'image'> {
  return {
    type: 'image',
    prompt,
    seed,
    negativePrompt: '',
    style: 'none',
    shape: 'square',
    size: 'standard',
    stepCount: 4,
  };
}

export async function importSampleMediaModels(runtime: Runtime): Promise<void> {
  for (const files of [
    buildSampleDiffusionFiles(),
    buildSampleDepthFiles(),
    buildSampleMusicFiles(),
  ])
    await importModelBytes(runtime, files);
}

export async function runJobToEnd(
  runtime: Runtime,
  settings: CreationSettings,
  photo?: Photo
): Promise<string> {
  const creationId = await runtime.creations.enqueueJob(settings, photo);
  await waitUntil(
    async () => (await listJobs(runtime.database, ['queued', 'running'])).length === 0,
    JOB_TIMEOUT_MS
  );
  return creationId;
}

async function createSamplePhoto(
  { services, creations: service }: Runtime,
  seed: number
): Promise<Photo> {
  await services.fileSystem.createDirectory('creations');
  const path = getAbsolutePath(services.fileSystem, 'creations/sample.png');
  await drawSampleImage('', seed, { width: 200, height: 150 }).toFile(path);
  return service.preparePhoto(path);
}

/** Inserts finished images from past days. They share the files of the first few, to seed quickly. */
export async function seedOlderImages(
  { database, services: { fileSystem } }: Runtime,
  count: number
): Promise<void> {
  const rows = Array.from({ length: count }, (_value, index) => ({
    ...planCreation(createImageSettings(PROMPTS[index % PROMPTS.length], index + 2)),
    status: 'done' as const,
    createdAt: new Date(Date.now() - (2 + index / 10) * DAY_MS),
  }));
  for (const [index, row] of rows.entries()) {
    if (index < PROMPTS.length) {
      await fileSystem.createDirectory(dirname(row.outputPath));
      await drawSampleImage('', index + 2, SAMPLE_SIZE).toFile(
        getAbsolutePath(fileSystem, row.outputPath)
      );
    }
    row.thumbnailPath = row.outputPath = rows[index % PROMPTS.length].outputPath;
  }
  while (rows.length > 0) await database.insert(creations).values(rows.splice(0, 500));
}

export const ready: Scenario = {
  phoneState: PREMIUM_PHONE_STATE,
  seedData: importSampleMediaModels,
};

export const freeUser: Scenario = { seedData: importSampleMediaModels };

export const noModels: Scenario = { phoneState: PREMIUM_PHONE_STATE };

export const gallery: Scenario = {
  phoneState: PREMIUM_PHONE_STATE,
  async seedData(runtime) {
    await importSampleMediaModels(runtime);
    await seedOlderImages(runtime, 9);
    await runJobToEnd(runtime, createImageSettings('moon over a bay', 4));
    await runJobToEnd(runtime, { type: 'upscale', factor: 4 }, await createSamplePhoto(runtime, 3));
    await runJobToEnd(runtime, {
      type: 'music',
      prompt: 'Warm piano with soft strings',
      mode: 'track',
      durationSec: 15,
      seed: 815,
    });
    await runJobToEnd(runtime, createImageSettings('green hills at dawn', 2));
    await runJobToEnd(
      runtime,
      { type: 'video', move: 'orbit', durationSec: 3 },
      await createSamplePhoto(runtime, 1)
    );
    await runJobToEnd(runtime, {
      ...createImageSettings('red kite over sea', 48216),
      style: 'watercolor',
    });
  },
};

/** Deleting a creation removes its row, then waits forever for its files. */
export const stalledDeletion: Scenario = {
  seedData: runtime => seedOlderImages(runtime, 1),
  overrideServices: ({ fileSystem }) => ({
    fileSystem: {
      ...fileSystem,
      deletePath: path =>
        /^creations\/[a-z\d]{20}$/.test(path)
          ? new Promise(() => undefined)
          : fileSystem.deletePath(path),
    },
  }),
};

export const failingEngines: Scenario = {
  ...ready,
  overrideServices() {
    const failJob = (): Promise<never> =>
      Promise.reject(new AppError('generation_failed', 'The session failed to run'));
    return {
      diffusion: { generateImage: failJob },
      upscaler: { upscaleImage: failJob },
      cameraMotion: { renderVideo: failJob },
      musicGenerator: { generateAudio: failJob },
    };
  },
};

export const largeGallery: Scenario = { seedData: runtime => seedOlderImages(runtime, 5000) };

export const lowMemory: Scenario = {
  ...ready,
  phoneState: { ...PREMIUM_PHONE_STATE, totalMemoryBytes: 5e8 },
};

/** Reports `progress`, then waits until the job is aborted. */
export async function stallTask(task: MediaTask, progress: MediaProgress): Promise<void> {
  task.onProgress({ ...progress, fraction: 0 });
  await new Promise(resolve => setTimeout(resolve, 200));
  task.onProgress(progress);
  await new Promise<void>(resolve => subscribeToAbort(task.signal, resolve));
  throw new AppError('aborted', 'The stalled task was aborted');
}

/** Each job stops halfway until it is canceled. */
export const stalledJobs: Scenario = {
  ...ready,
  seedData: runtime => importSampleMediaModels(runtime).then(() => seedOlderImages(runtime, 9)),
  overrideServices: ({ fileSystem }) => ({
    diffusion: {
      async generateImage(_model, { prompt }, task) {
        const previewPath = `${task.temporaryDirectory}/preview.png`;
        await drawSampleImage(prompt, 0, { width: 64, height: 64 }).toFile(
          getAbsolutePath(fileSystem, previewPath)
        );
        await stallTask(task, {
          stage: 'sampling',
          fraction: 0.4,
          step: { number: 3, count: 4 },
          previewPath,
        });
      },
    },
    upscaler: {
      upscaleImage: (_model, _request, task) =>
        stallTask(task, { stage: 'upscaling', fraction: 0.5 }),
    },
    cameraMotion: {
      renderVideo: (_model, _request, task) =>
        stallTask(task, { stage: 'rendering', fraction: 0.4, step: { number: 34, count: 75 } }),
    },
    musicGenerator: {
      generateAudio: (_model, _request, task) =>
        stallTask(task, { stage: 'sampling', fraction: 0.5, step: { number: 6, count: 8 } }),
    },
  }),
};
