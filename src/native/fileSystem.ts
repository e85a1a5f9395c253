export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
  sizeBytes: number;
}

export interface StorageInfo {
  freeBytes: number;
  totalBytes: number;
}

/** Paths are relative to `rootDirectory`, because iOS moves that directory on each update. */
export interface FileSystem {
  readonly rootDirectory: string;
  /** Creates missing parents, and excludes the directory from cloud backup. */
  createDirectory(path: string): Promise<void>;
  /** Returns an empty list for a missing directory. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Returns null for a missing file. */
  getFileSize(path: string): Promise<number | null>;
  /** Returns fewer than `length` bytes at the end of the file. `offset` must be below 2 GiB. */
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Appends the content of `sourcePath`, which must be below 2 GiB, to `destinationPath`. */
  appendFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Streams the file, and returns lower-case hex. */
  computeSha256(path: string): Promise<string>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /** `destinationPath` must not exist. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** `destinationPath` must not exist. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its content. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  getStorageInfo(): Promise<StorageInfo>;
}

export function getAbsolutePath(fileSystem: FileSystem, path: string): string {
  return `${fileSystem.rootDirectory}/${path}`;
}

/** Deletes the entries of `directory` that no database row refers to. */
export async function deleteOrphanEntries(
  fileSystem: FileSystem,
  directory: string,
  referencedNames: string[]
): Promise<void> {
  const referenced = new Set(referencedNames);
  for (const { name } of await fileSystem.listDirectory(directory)) {
    if (!referenced.has(name)) await fileSystem.deletePath(`${directory}/${name}`);
  }
}
