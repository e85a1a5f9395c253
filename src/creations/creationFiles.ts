import type { FileSystem } from '../native';
import type { Creation } from './creationQueries';

/** Holds one directory for each creation, named by its id. */
export const CREATIONS_DIRECTORY = 'creations';

export function getCreationDirectory(creationId: string): string {
  return `${CREATIONS_DIRECTORY}/${creationId}`;
}

export function getTemporaryDirectory(creationId: string): string {
  return `${getCreationDirectory(creationId)}/temporary`;
}

/** Deletes all that a job wrote. Its source photo stays, because Retry needs it. */
export async function discardJobOutput(
  fileSystem: FileSystem,
  { id, sourcePath, outputPath, thumbnailPath }: Creation
): Promise<void> {
  const paths = sourcePath
    ? [getTemporaryDirectory(id), outputPath, thumbnailPath]
    : [getCreationDirectory(id)];
  for (const path of paths) {
    if (path) await fileSystem.deletePath(path);
  }
}
