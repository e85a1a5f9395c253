import { inArray } from 'drizzle-orm';
import { createId, getErrorCode } from '../../common';
import { models } from '../../database/schema/models';
import type { HubFile } from '../../hub';
import type { CatalogEntry } from '../catalog/catalogEntries';
import { ModelError } from '../modelErrors';
import { updateModel, type Model } from '../modelQueries';
import { getModelDirectory, sumSizeBytes } from '../modelStorage';
import { assertSpaceAvailable, deleteSegments, measureDownloadedBytes } from './downloadStorage';
import type { DownloadDependencies, HubModelRequest } from './downloadTypes';

const UNFINISHED_STATUSES: Model['status'][] = ['downloading', 'paused', 'failed'];
/** The user can remove each of these causes, so the download waits for them. */
const PAUSING_ERROR_CODES = [
  'offline',
  'mobile_data',
  'interrupted',
  'disk_full',
  'insufficient_storage',
  'access_denied',
];

export function isUnfinishedDownload(model: Model): boolean {
  return UNFINISHED_STATUSES.includes(model.status);
}

export function createCatalogRequest(entry: CatalogEntry): HubModelRequest {
  return { ...entry, expectedKind: entry.kind, isGated: false };
}

export function findRequestedModel(
  allModels: Model[],
  { repoId, fileNames }: Pick<HubModelRequest, 'repoId' | 'fileNames'>
): Model | undefined {
  return allModels.find(
    model =>
      model.repoId === repoId &&
      model.downloadPlan?.files.map(file => file.name).join('\n') === fileNames.join('\n')
  );
}

export async function insertDownload(
  dependencies: DownloadDependencies,
  request: HubModelRequest,
  files: HubFile[]
): Promise<Model> {
  const { name, repoId, revision, kind, task, license, quant, sampling } = request;
  const row = { id: createId(), sizeBytes: sumSizeBytes(files), downloadedBytes: 0 };
  await assertSpaceAvailable(dependencies, row, ['downloading', 'paused']);
  return dependencies.database
    .insert(models)
    .values({
      ...row,
      name,
      repoId,
      license,
      quant,
      sampling,
      kind: request.expectedKind,
      source: 'hub',
      status: 'downloading',
      gated: request.isGated,
      fileName: files[0].name,
      localPath: getModelDirectory(row.id),
      downloadPlan: { revision, files, kind, task },
    })
    .returning()
    .get();
}

/** `error` is null when the user paused. */
export async function recordStoppedDownload(
  { database, fileSystem }: DownloadDependencies,
  modelId: string,
  error: unknown
): Promise<void> {
  if (error instanceof ModelError) {
    await updateModel(database, modelId, {
      status: 'incompatible',
      errorCode: error.code,
      downloadedBytes: 0,
    });
    await fileSystem.deletePath(getModelDirectory(modelId));
    return;
  }
  const errorCode = error === null ? null : getErrorCode(error);
  await deleteSegments(fileSystem, modelId);
  await updateModel(database, modelId, {
    status: errorCode === null || PAUSING_ERROR_CODES.includes(errorCode) ? 'paused' : 'failed',
    errorCode,
    downloadedBytes: await measureDownloadedBytes(fileSystem, modelId),
    // The next attempt then sends the token.
    ...(errorCode === 'access_denied' && { gated: true }),
  });
}

export async function reconcileDownloads({
  database,
  fileSystem,
}: DownloadDependencies): Promise<void> {
  for (const model of await database
    .select()
    .from(models)
    .where(inArray(models.status, UNFINISHED_STATUSES))) {
    await deleteSegments(fileSystem, model.id);
    await updateModel(database, model.id, {
      downloadedBytes: await measureDownloadedBytes(fileSystem, model.id),
      ...(model.status === 'downloading' && { status: 'paused', errorCode: 'interrupted' }),
    });
  }
}
