import { DATABASE_FILE_NAME } from '../database';
import type { DirectoryEntry, FileSystem } from '../native';

export interface StorageUse {
  label: string;
  sizeBytes: number;
}

const LABEL_BY_DIRECTORY: Record<string, string | undefined> = {
  creations: 'Gallery',
  models: 'Models',
  recordings: 'Recordings',
  workspace: 'Agent workspace',
  photoCache: 'Media Search',
  videoFrames: 'Media Search',
};

async function measureEntry(
  fileSystem: FileSystem,
  path: string,
  entry: DirectoryEntry
): Promise<number> {
  if (!entry.isDirectory) return entry.sizeBytes;
  // Each creation has a directory, so a large Gallery would wait for thousands of calls in turn.
  const sizes = await Promise.all(
    (await fileSystem.listDirectory(path)).map(child =>
      measureEntry(fileSystem, `${path}/${child.name}`, child)
    )
  );
  return sizes.reduce((total, sizeBytes) => total + sizeBytes, 0);
}

/** Lists what the app stores by kind, largest first. */
export async function measureStorage(fileSystem: FileSystem): Promise<StorageUse[]> {
  const bytesByLabel = new Map<string, number>();
  for (const entry of await fileSystem.listDirectory('')) {
    const label = entry.name.startsWith(DATABASE_FILE_NAME)
      ? 'Chats and history'
      : (LABEL_BY_DIRECTORY[entry.name] ?? 'Temporary files');
    bytesByLabel.set(
      label,
      (bytesByLabel.get(label) ?? 0) + (await measureEntry(fileSystem, entry.name, entry))
    );
  }
  return Array.from(bytesByLabel, ([label, sizeBytes]) => ({ label, sizeBytes }))
    .filter(use => use.sizeBytes > 0)
    .sort((left, right) => right.sizeBytes - left.sizeBytes);
}
