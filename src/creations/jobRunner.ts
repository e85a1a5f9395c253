import { assertNotAborted } from '../common';
import type { Queryable } from '../database';
import type { MediaEngines, MediaTask, ModelFilePaths } from '../inference';
import { findTaskModel, getModelFilePaths, requireTaskModel, type ModelScheduler } from '../models';
import { getAbsolutePath, type FileSystem, type ImageResizer } from '../native';
import { getTemporaryDirectory } from './creationFiles';
import type { Creation } from './creationQueries';
import { getCreationSettings } from './creationSettings';
import { estimateJobMemoryBytes } from './estimateJobMemory';
import { applyImageStyle } from './imagePresets';

const BUNDLED_MODEL_ID = 'bundled-upscaler';
const THUMBNAIL_LENGTH = 480;

export interface JobRunnerDependencies extends MediaEngines {
  database: Queryable;
  fileSystem: FileSystem;
  imageResizer: ImageResizer;
  scheduler: ModelScheduler;
}

/** Writes the output and the thumbnail of `job`. */
export type JobRunner = (
  job: Creation,
  options: Pick<MediaTask, 'signal' | 'onProgress'>
) => Promise<void>;

function runEngine(
  engines: MediaEngines,
  job: Creation,
  files: ModelFilePaths,
  task: MediaTask
): Promise<void> {
  const settings = getCreationSettings(job);
  const sourcePath = job.sourcePath ?? '';
  const size = { width: job.width ?? 0, height: job.height ?? 0 };
  switch (settings.type) {
    case 'image':
      return engines.diffusion.generateImage(
        files,
        { ...settings, ...size, prompt: applyImageStyle(settings.prompt, settings.style) },
        task
      );
    case 'upscale':
      return engines.upscaler.upscaleImage(
        files.weights ? files : null,
        { ...settings, sourcePath },
        task
      );
    case 'video':
      return engines.cameraMotion.renderVideo(files, { ...settings, ...size, sourcePath }, task);
    case 'music':
      return engines.musicGenerator.generateAudio(files, settings, task);
  }
}

export function createJobRunner(dependencies: JobRunnerDependencies): JobRunner {
  const { database, fileSystem, imageResizer, scheduler } = dependencies;
  const engine = scheduler.registerEngine();

  async function estimateMemoryBytes(job: Creation, files: ModelFilePaths): Promise<number> {
    const fileSizes = await Promise.all(
      Object.values(files).map(path => fileSystem.getFileSize(path))
    );
    return estimateJobMemoryBytes(job, Math.max(0, ...fileSizes.map(size => size ?? 0)));
  }

  async function writeThumbnail({
    thumbnailPath,
    sourcePath,
    outputPath,
  }: Creation): Promise<void> {
    if (!thumbnailPath) return;
    await imageResizer.writeUprightCopy(
      getAbsolutePath(fileSystem, sourcePath ?? outputPath),
      thumbnailPath,
      {
        maxWidth: THUMBNAIL_LENGTH,
        maxHeight: THUMBNAIL_LENGTH,
        format: thumbnailPath.endsWith('.png') ? 'png' : 'jpeg',
      }
    );
  }

  return async (job, { signal, onProgress }) => {
    const model = await (job.type === 'upscale' ? findTaskModel : requireTaskModel)(
      database,
      job.type
    );
    const modelId = model?.id ?? BUNDLED_MODEL_ID;
    const files = model ? await getModelFilePaths(database, fileSystem, model.id) : {};
    const memoryBytes = await estimateMemoryBytes(job, files);
    const temporaryDirectory = getTemporaryDirectory(job.id);
    // A pipeline opens and releases its own sessions, so the scheduler only reserves the memory.
    const reservation = {
      memoryBytes,
      loadSession: async () => ({ release: async () => undefined }),
    };

    try {
      await engine.runWithModel(
        { modelId, signal, priority: 'exclusive', planLoad: async () => reservation },
        async (_session, taskSignal) => {
          await fileSystem.createDirectory(temporaryDirectory);
          await runEngine(dependencies, job, files, {
            outputPath: job.outputPath,
            temporaryDirectory,
            signal: taskSignal,
            onProgress,
          });
          assertNotAborted(taskSignal);
        }
      );
    } finally {
      await scheduler.releaseModels(modelId);
    }
    await writeThumbnail(job);
    await fileSystem.deletePath(temporaryDirectory);
  };
}
