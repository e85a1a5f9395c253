import { getErrorCode } from '../../common';
import { taskDefaults, type DownloadPlan } from '../../database/schema/models';
import { HubError, type HubFile, type ModelHub, type RepositoryReference } from '../../hub';
import { inspectModelFiles } from '../inspectModelFiles';
import { findModel, insertModelFiles, updateModel, type Model } from '../modelQueries';
import { getModelDirectory, getModelFilePath, sumSizeBytes } from '../modelStorage';
import { createSpeedMeter } from './createSpeedMeter';
import { downloadFile } from './downloadFile';
import {
  assertSpaceAvailable,
  deleteSegments,
  getPartialPath,
  measureDownloadedBytes,
} from './downloadStorage';
import type { DownloadContext, DownloadProgress } from './downloadTypes';

/** Each of these is how a file that was replaced on the hub can show itself. */
const STALE_PLAN_ERROR_CODES = [
  'file_changed',
  'checksum_mismatch',
  'not_on_hub',
  'invalid_response',
  'access_denied',
];

interface Download {
  model: Model;
  plan: DownloadPlan;
  repository: RepositoryReference;
  onProgress(progress: DownloadProgress): void;
}

/** Returns the current size, checksum and revision of each of `fileNames`. */
export async function resolveHubFiles(
  hub: ModelHub,
  repository: RepositoryReference,
  fileNames: string[],
  signal?: AbortSignal
): Promise<HubFile[]> {
  const listing = await hub.listFiles(repository, signal);
  return fileNames.map(name => {
    const file = listing.find(candidate => candidate.name === name);
    if (!file) throw new HubError('not_on_hub', `${repository.repoId} has no file "${name}"`);
    return file;
  });
}

async function downloadFiles(
  context: DownloadContext,
  { model, plan, repository, onProgress }: Download
): Promise<void> {
  const measureSpeed = createSpeedMeter();
  for (const [fileIndex, file] of plan.files.entries()) {
    const previousBytes = sumSizeBytes(plan.files.slice(0, fileIndex));
    function reportProgress(fileBytes: number, isVerifying: boolean = false): void {
      const downloadedBytes = previousBytes + fileBytes;
      onProgress({
        downloadedBytes,
        bytesPerSecond: measureSpeed(downloadedBytes, Date.now()),
        isVerifying,
      });
    }
    await downloadFile(
      context,
      { modelId: model.id, repository, file, fileIndex },
      {
        onProgress: reportProgress,
        onVerify: () => reportProgress(file.sizeBytes, true),
        async onSegmentStored(fileBytes) {
          reportProgress(fileBytes);
          await updateModel(context.database, model.id, {
            downloadedBytes: previousBytes + fileBytes,
          });
        },
      }
    );
  }
}

/** Discards the files that changed on the hub. Returns null when the plan is still current. */
async function refreshPlan(
  context: DownloadContext,
  { model, plan, repository }: Download
): Promise<DownloadPlan | null> {
  const { database, fileSystem, hub, signal } = context;
  const files = await resolveHubFiles(
    hub,
    repository,
    plan.files.map(file => file.name),
    signal
  );
  if (
    files.every(
      (file, index) =>
        file.sha256 === plan.files[index].sha256 && file.revision === plan.files[index].revision
    )
  )
    return null;

  for (const [index, file] of files.entries()) {
    if (file.sha256 === plan.files[index].sha256) continue;
    await fileSystem.deletePath(getModelFilePath(model.id, index));
    await fileSystem.deletePath(getPartialPath(model.id, index));
  }
  const changes = {
    downloadPlan: { ...plan, files },
    sizeBytes: sumSizeBytes(files),
    downloadedBytes: await measureDownloadedBytes(fileSystem, model.id),
  };
  await updateModel(database, model.id, changes);
  await assertSpaceAvailable(context, { ...model, ...changes }, ['downloading']);
  return changes.downloadPlan;
}

async function markReady(
  { database, fileSystem, formats }: DownloadContext,
  model: Model,
  plan: DownloadPlan
): Promise<void> {
  const files = plan.files.map(({ name, sizeBytes }, index) => ({
    name,
    sizeBytes,
    localPath: getModelFilePath(model.id, index),
  }));
  const { filesByRole, format, kind, quant, contextLength, license } = await inspectModelFiles(
    formats,
    files,
    fileSystem
  );
  await database.transaction(async transaction => {
    await updateModel(transaction, model.id, {
      status: 'ready',
      kind: plan.kind ?? kind,
      format,
      quant: quant ?? model.quant,
      contextLength,
      license: model.license ?? license,
      downloadedBytes: sumSizeBytes(files),
    });
    await insertModelFiles(transaction, model.id, filesByRole);
    if (plan.task)
      await transaction
        .insert(taskDefaults)
        .values({ task: plan.task, modelId: model.id })
        .onConflictDoNothing();
  });
}

/** Takes a model from whatever is on disk to `ready`, or throws. */
export async function downloadModel(
  context: DownloadContext,
  modelId: string,
  onProgress: Download['onProgress']
): Promise<void> {
  const model = await findModel(context.database, modelId);
  if (!model?.downloadPlan || !model.repoId)
    throw new Error(`Model ${modelId} has no downloadPlan`);
  const repository = {
    repoId: model.repoId,
    revision: model.downloadPlan.revision,
    isGated: model.gated,
  };
  const download = { model, plan: model.downloadPlan, repository, onProgress };

  await context.fileSystem.createDirectory(getModelDirectory(modelId));
  try {
    await downloadFiles(context, download);
  } catch (error) {
    const plan =
      STALE_PLAN_ERROR_CODES.includes(getErrorCode(error)) &&
      (await refreshPlan(context, download));
    if (!plan) throw error;
    download.plan = plan;
    await downloadFiles(context, download);
  }
  await deleteSegments(context.fileSystem, modelId);
  await markReady(context, model, download.plan);
}
