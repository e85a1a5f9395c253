import { and, inArray, ne } from 'drizzle-orm';
import { models } from '../../database/schema/models';
import type { FileSystem } from '../../native';
import type { Model } from '../modelQueries';
import { getModelDirectory, getModelFilePath, sumSizeBytes } from '../modelStorage';
import { DownloadError } from './downloadErrors';
import type { DownloadDependencies } from './downloadTypes';

const RESERVED_BYTES = 500e6;
const SEGMENT_PREFIX = 'segment-';

/** A file has this path until it is verified. */
export function getPartialPath(modelId: string, fileIndex: number): string {
  return `${getModelFilePath(modelId, fileIndex)}.partial`;
}

export function getSegmentPath(modelId: string, segmentId: string): string {
  return `${getModelDirectory(modelId)}/${SEGMENT_PREFIX}${segmentId}`;
}

export async function deleteSegments(fileSystem: FileSystem, modelId: string): Promise<void> {
  const directory = getModelDirectory(modelId);
  for (const { name } of await fileSystem.listDirectory(directory)) {
    if (name.startsWith(SEGMENT_PREFIX)) await fileSystem.deletePath(`${directory}/${name}`);
  }
}

/** The files are the truth, because a kill can come between a write and its database update. */
export async function measureDownloadedBytes(
  fileSystem: FileSystem,
  modelId: string
): Promise<number> {
  const entries = await fileSystem.listDirectory(getModelDirectory(modelId));
  return sumSizeBytes(entries.filter(({ name }) => !name.startsWith(SEGMENT_PREFIX)));
}

/** Also reserves what the other downloads with one of `competingStatuses` have yet to fetch. */
export async function assertSpaceAvailable(
  { database, fileSystem }: DownloadDependencies,
  model: Pick<Model, 'id' | 'sizeBytes' | 'downloadedBytes'>,
  competingStatuses: Model['status'][]
): Promise<void> {
  const others = await database
    .select()
    .from(models)
    .where(and(inArray(models.status, competingStatuses), ne(models.id, model.id)));
  const requiredBytes = [model, ...others].reduce(
    (total, { sizeBytes, downloadedBytes }) => total + sizeBytes - downloadedBytes,
    RESERVED_BYTES
  );
  const { freeBytes } = await fileSystem.getStorageInfo();
  if (freeBytes < requiredBytes) {
    throw new DownloadError(
      'insufficient_storage',
      `requiredBytes is ${requiredBytes}, but freeBytes is ${freeBytes}`
    );
  }
}
