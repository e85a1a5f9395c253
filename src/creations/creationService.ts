import { eq } from 'drizzle-orm';
import type { StoreApi } from 'zustand/vanilla';
import { creations } from '../database/schema/creations';
import { allowLoadOnRetry } from '../models';
import { deleteOrphanEntries } from '../native';
import type { PremiumService } from '../premium';
import { CREATIONS_DIRECTORY, discardJobOutput, getCreationDirectory } from './creationFiles';
import { findCreation, listJobs, updateJob } from './creationQueries';
import { creationSettingsSchema, isPremiumType, type CreationSettings } from './creationSettings';
import { createJobQueue, type JobProgress, type JobQueueDependencies } from './jobQueue';
import { createJobRunner, type JobRunnerDependencies } from './jobRunner';
import { planCreation } from './planCreation';
import { preparePhoto, type Photo } from './preparePhoto';

export interface CreationService {
  /** Of the running job. Null until it first reports. */
  progress: StoreApi<JobProgress | null>;
  /** `sourceUri` is a picked file's `uri` or an absolute path. */
  preparePhoto(sourceUri: string): Promise<Photo>;
  /** Resolves with the creation's id once the job is stored. Upscale and video need `photo`. */
  enqueueJob(settings: CreationSettings, photo?: Photo): Promise<string>;
  cancelJob(creationId: string): Promise<void>;
  retryJob(creationId: string): Promise<void>;
  deleteCreation(creationId: string): Promise<void>;
  reconcileState(): Promise<void>;
  stopWork(): Promise<void>;
}

export function createCreationService(
  dependencies: JobQueueDependencies & JobRunnerDependencies & { premium: PremiumService }
): CreationService {
  const { appLifecycle, database, fileSystem, premium } = dependencies;
  const queue = createJobQueue(dependencies, createJobRunner(dependencies));

  const unsubscribe = appLifecycle.subscribe(({ isForeground }, previous) => {
    if (isForeground === previous.isForeground) return;
    if (isForeground) queue.processJobs();
    else void queue.abortJob();
  });

  return {
    progress: queue.progress,
    preparePhoto: sourceUri => preparePhoto(dependencies, sourceUri),

    async enqueueJob(settings, photo) {
      if (isPremiumType(settings.type)) premium.assertPremium();
      const row = planCreation(creationSettingsSchema.parse(settings), photo);
      try {
        if (photo && row.sourcePath) {
          await fileSystem.createDirectory(getCreationDirectory(row.id));
          await fileSystem.copyFile(photo.path, row.sourcePath);
        }
        await database.insert(creations).values(row);
      } catch (error) {
        await fileSystem.deletePath(getCreationDirectory(row.id));
        throw error;
      }
      queue.processJobs();
      return row.id;
    },

    async cancelJob(creationId) {
      await updateJob(database, creationId, ['queued', 'running'], { status: 'canceled' });
      await queue.abortJob(creationId);
    },

    async retryJob(creationId) {
      const job = await findCreation(database, creationId);
      if (job && isPremiumType(job.type)) premium.assertPremium();
      if (job) await allowLoadOnRetry(database, job.type, job.errorCode);
      await updateJob(database, creationId, ['canceled', 'failed'], {
        status: 'queued',
        errorCode: null,
        createdAt: new Date(),
      });
      queue.processJobs();
    },

    async deleteCreation(creationId) {
      await database.delete(creations).where(eq(creations.id, creationId));
      await queue.abortJob(creationId);
      await fileSystem.deletePath(getCreationDirectory(creationId));
    },

    async reconcileState() {
      for (const job of await listJobs(database)) {
        await discardJobOutput(fileSystem, job);
        await updateJob(database, job.id, ['running'], {
          status: 'canceled',
          errorCode: 'interrupted',
        });
      }
      const rows = await database.select({ id: creations.id }).from(creations);
      await deleteOrphanEntries(
        fileSystem,
        CREATIONS_DIRECTORY,
        rows.map(row => row.id)
      );
      queue.processJobs();
    },

    stopWork() {
      unsubscribe();
      return queue.stopQueue();
    },
  };
}
