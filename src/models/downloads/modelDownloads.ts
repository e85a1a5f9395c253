import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { AppError, assertNotAborted } from '../../common';
import { findModel, listModels, updateModel, type Model } from '../modelQueries';
import { DownloadError } from './downloadErrors';
import { downloadModel, resolveHubFiles } from './downloadModel';
import {
  findRequestedModel,
  insertDownload,
  isUnfinishedDownload,
  reconcileDownloads,
  recordStoppedDownload,
} from './downloadRows';
import { assertSpaceAvailable } from './downloadStorage';
import {
  DEFAULT_DOWNLOAD_POLICY,
  type DownloadDependencies,
  type DownloadPolicy,
  type DownloadProgress,
  type HubModelRequest,
} from './downloadTypes';

export interface DownloadOptions {
  /** Without it, a download on a metered connection rejects or pauses with `mobile_data`. */
  allowsMobileData?: boolean;
}

export interface ModelDownloads {
  /** By model id, for running downloads only. */
  progress: StoreApi<Record<string, DownloadProgress | undefined>>;
  /** Resolves once the download has begun. Resumes or returns a model that was requested before. */
  startDownload(request: HubModelRequest, options?: DownloadOptions): Promise<Model>;
  resumeDownload(modelId: string, options?: DownloadOptions): Promise<void>;
  /** Resolves once the download no longer touches its files. */
  pauseDownload(modelId: string): Promise<void>;
  reconcileState(): Promise<void>;
  stopWork(): Promise<void>;
}

interface RunningDownload {
  completion: Promise<void>;
  /** `cause` is null when the user paused. */
  abortTransfer(cause: AppError | null): void;
}

export function createModelDownloads(
  dependencies: DownloadDependencies,
  policy: DownloadPolicy = DEFAULT_DOWNLOAD_POLICY
): ModelDownloads {
  const { connectivity, database, hub, keepAwake } = dependencies;
  const progress = createStore<Record<string, DownloadProgress | undefined>>(() => ({}));
  const runningDownloads = new Map<string, RunningDownload>();
  // Keeps a double tap from starting twice, and two starts from claiming the same free space.
  const startMutex = new Mutex();
  const shutdown = new AbortController();

  function findConnectionError({ allowsMobileData }: DownloadOptions): AppError | null {
    const { isOnline, isMetered } = connectivity.getState();
    if (!isOnline) return new AppError('offline', 'isOnline is false');
    return isMetered && !allowsMobileData
      ? new DownloadError('mobile_data', 'isMetered is true, but allowsMobileData is not')
      : null;
  }

  function assertCanStart(options: DownloadOptions): void {
    assertNotAborted(shutdown.signal);
    const error = findConnectionError(options);
    if (error) throw error;
  }

  function launchDownload(modelId: string, options: DownloadOptions): void {
    const controller = new AbortController();
    let stopCause: AppError | null = null;
    function abortTransfer(cause: AppError | null): void {
      if (!controller.signal.aborted) stopCause = cause;
      controller.abort();
    }
    function checkConnection(): void {
      const error = findConnectionError(options);
      if (error) abortTransfer(error);
    }

    const releaseScreen = keepAwake.keepScreenAwake();
    const unsubscribe = connectivity.subscribe(checkConnection);
    checkConnection();
    const completion = downloadModel(
      { ...dependencies, policy, signal: controller.signal },
      modelId,
      update => progress.setState({ [modelId]: update })
    )
      .catch(error =>
        recordStoppedDownload(dependencies, modelId, controller.signal.aborted ? stopCause : error)
      )
      // A full disk can refuse the status too. Resume and the next launch both accept such a row.
      .catch(() => undefined)
      .finally(() => {
        unsubscribe();
        releaseScreen();
        runningDownloads.delete(modelId);
        progress.setState({ [modelId]: undefined });
      });
    runningDownloads.set(modelId, { completion, abortTransfer });
  }

  async function resumeModel(model: Model, options: DownloadOptions): Promise<void> {
    if (
      !isUnfinishedDownload(model) ||
      (model.status === 'downloading' && runningDownloads.has(model.id))
    )
      return;
    await runningDownloads.get(model.id)?.completion;
    assertCanStart(options);
    await assertSpaceAvailable(dependencies, model, ['downloading']);
    await updateModel(database, model.id, { status: 'downloading', errorCode: null });
    launchDownload(model.id, options);
  }

  async function stopDownload(modelId: string, cause: AppError | null): Promise<void> {
    const download = runningDownloads.get(modelId);
    download?.abortTransfer(cause);
    await download?.completion;
  }

  return {
    progress,
    async startDownload(request, options = {}) {
      assertCanStart(options);
      const files = await resolveHubFiles(hub, request, request.fileNames, shutdown.signal);
      return startMutex.runExclusive(async () => {
        assertCanStart(options);
        const existingModel = findRequestedModel(await listModels(database), request);
        if (existingModel) {
          await resumeModel(existingModel, options);
          return existingModel;
        }
        const model = await insertDownload(dependencies, request, files);
        launchDownload(model.id, options);
        return model;
      });
    },
    resumeDownload: (modelId, options = {}) =>
      startMutex.runExclusive(async () => {
        const model = await findModel(database, modelId);
        if (model) await resumeModel(model, options);
      }),
    async pauseDownload(modelId) {
      await startMutex.waitForUnlock();
      await stopDownload(modelId, null);
    },
    reconcileState: () => reconcileDownloads(dependencies),
    async stopWork() {
      shutdown.abort();
      await startMutex.waitForUnlock();
      const cause = new DownloadError('interrupted', 'The runtime is closing');
      await Promise.all([...runningDownloads.keys()].map(modelId => stopDownload(modelId, cause)));
    },
  };
}
