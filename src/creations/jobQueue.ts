import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getErrorCode } from '../common';
import type { Database } from '../database';
import type { MediaProgress } from '../inference';
import type { AppLifecycle, FileSystem, KeepAwake } from '../native';
import { discardJobOutput } from './creationFiles';
import { listJobs, updateJob, type Creation } from './creationQueries';
import type { JobRunner } from './jobRunner';

export interface JobProgress extends MediaProgress {
  creationId: string;
  /** Milliseconds since the epoch. Null until the job's speed is known. */
  estimatedEndAt: number | null;
}

export interface JobQueueDependencies {
  appLifecycle: AppLifecycle;
  database: Database;
  fileSystem: FileSystem;
  keepAwake: KeepAwake;
}

export interface JobQueue {
  progress: StoreApi<JobProgress | null>;
  /** Starts on the rows with status `queued`, one at a time, while the app is in the foreground. */
  processJobs(): void;
  /** Aborts the running job, or only `creationId` if given. Resolves once it has cleaned up. */
  abortJob(creationId?: string): Promise<void>;
  stopQueue(): Promise<void>;
}

export function createJobQueue(
  { appLifecycle, database, fileSystem, keepAwake }: JobQueueDependencies,
  runJob: JobRunner
): JobQueue {
  const progress = createStore<JobProgress | null>(() => null);
  const mutex = new Mutex();
  let active: { creationId: string; controller: AbortController; finished: Promise<void> } | null =
    null;
  let isStopped = false;

  function createProgressReporter(
    creationId: string,
    signal: AbortSignal
  ): (update: MediaProgress) => void {
    // Loading precedes the last report with fraction 0, and does not count toward the speed.
    let startedAt = Date.now();
    return update => {
      if (signal.aborted) return;
      if (update.fraction === 0) startedAt = Date.now();
      const isMeasurable = update.fraction > 0 && update.fraction < 1;
      const estimatedEndAt = isMeasurable
        ? startedAt + (Date.now() - startedAt) / update.fraction
        : null;
      progress.setState({ ...update, creationId, estimatedEndAt }, true);
    };
  }

  /** Returns false when the job was canceled, or when its status cannot be stored. */
  async function startJob(job: Creation): Promise<boolean> {
    try {
      return await updateJob(database, job.id, ['queued'], { status: 'running' });
    } catch (error) {
      const outcome: Partial<Creation> = { status: 'failed', errorCode: getErrorCode(error) };
      await database.writeFinalStatus(transaction =>
        updateJob(transaction, job.id, ['queued'], outcome)
      );
      return false;
    }
  }

  /** A cancel changes the status at once, so each update here applies only to a `running` row. */
  async function executeJob(job: Creation, signal: AbortSignal): Promise<void> {
    if (!(await startJob(job))) return;
    const allowSleep = keepAwake.keepScreenAwake();
    try {
      await runJob(job, { signal, onProgress: createProgressReporter(job.id, signal) });
      if (!(await updateJob(database, job.id, ['running'], { status: 'done' })))
        await discardJobOutput(fileSystem, job);
    } catch (error) {
      await discardJobOutput(fileSystem, job);
      const errorCode = getErrorCode(error);
      const outcome: Partial<Creation> =
        errorCode === 'aborted'
          ? { status: 'canceled', errorCode: signal.aborted ? 'interrupted' : null }
          : { status: 'failed', errorCode };
      await database.writeFinalStatus(transaction =>
        updateJob(transaction, job.id, ['running'], outcome)
      );
    } finally {
      allowSleep();
      progress.setState(null, true);
    }
  }

  function canStartJob(): boolean {
    return !isStopped && appLifecycle.getState().isForeground;
  }

  async function executeQueuedJobs(): Promise<void> {
    while (canStartJob()) {
      const [job] = await listJobs(database, ['queued']);
      if (!job || !canStartJob()) return;
      const controller = new AbortController();
      active = { creationId: job.id, controller, finished: executeJob(job, controller.signal) };
      try {
        await active.finished;
      } finally {
        active = null;
      }
    }
  }

  async function abortJob(creationId?: string): Promise<void> {
    if (!active || (creationId && creationId !== active.creationId)) return;
    active.controller.abort();
    await Promise.allSettled([active.finished]);
  }

  return {
    progress,
    abortJob,
    processJobs() {
      // Only a failing database or disk rejects here. A deferred write or a launch repairs that row.
      mutex.runExclusive(executeQueuedJobs).catch(() => undefined);
    },
    async stopQueue() {
      isStopped = true;
      await abortJob();
      await mutex.waitForUnlock();
    },
  };
}
