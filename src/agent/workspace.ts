import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DirectoryEntry, FilePicker, FileSystem, PickedFile } from '../native';
import { ToolError } from './agentErrors';

const WORKSPACE_DIRECTORY = 'workspace';
const STAGING_DIRECTORY = 'workspace-staging';
const NEW_FILE_PATH = `${STAGING_DIRECTORY}/new`;
const REPLACED_DIRECTORY = `${STAGING_DIRECTORY}/replaced`;
const MAX_NAME_BYTES = 240;
const MAX_FILE_BYTES = 50e6;
/** Separators, control characters, a leading dot, and what react-native-fs reads as URI syntax. */
const INVALID_NAME_PATTERN = /[/\\:\p{Cc}]|^\./gu;

/** One flat directory, the only files that the agent can reach. */
export interface Workspace {
  /** Sorted by name. */
  store: StoreApi<{ files: DirectoryEntry[] }>;
  writeText(name: string, text: string, allowsOverwrite: boolean): Promise<void>;
  /** Numbers the name when it is taken. */
  addFile(file: PickedFile): Promise<void>;
  deleteFile(name: string): Promise<void>;
  reconcileState(): Promise<void>;
  stopWork(): Promise<void>;
}

/** Throws unless `name` is a plain file name. The path is relative to the app's directory. */
export function getWorkspacePath(name: string): string {
  if (
    name.trim() === '' ||
    name.search(INVALID_NAME_PATTERN) !== -1 ||
    utf8fromStringLoose(name).length > MAX_NAME_BYTES
  )
    throw new ToolError(
      'file_name_invalid',
      `name must be a file name without a directory, but is "${name}"`
    );
  return `${WORKSPACE_DIRECTORY}/${name}`;
}

function assertSizeAllowed(sizeBytes: number | null): void {
  if ((sizeBytes ?? 0) > MAX_FILE_BYTES)
    throw new ToolError(
      'file_too_large',
      `sizeBytes is ${sizeBytes}, but the limit is ${MAX_FILE_BYTES}`
    );
}

export function createWorkspace({
  filePicker,
  fileSystem,
}: {
  filePicker: FilePicker;
  fileSystem: FileSystem;
}): Workspace {
  const store = createStore<{ files: DirectoryEntry[] }>(() => ({ files: [] }));
  const mutex = new Mutex();

  async function hasFile(name: string): Promise<boolean> {
    return (await fileSystem.getFileSize(getWorkspacePath(name))) !== null;
  }

  /** Restores a file whose replacement did not arrive, and empties the staging directory. */
  async function finishChange(): Promise<void> {
    for (const { name } of await fileSystem.listDirectory(REPLACED_DIRECTORY)) {
      if (!(await hasFile(name)))
        await fileSystem.moveFile(`${REPLACED_DIRECTORY}/${name}`, getWorkspacePath(name));
    }
    await fileSystem.deletePath(STAGING_DIRECTORY);
    const files = await fileSystem.listDirectory(WORKSPACE_DIRECTORY);
    store.setState({ files: files.sort((left, right) => left.name.localeCompare(right.name)) });
  }

  function changeFiles(change: () => Promise<void>): Promise<void> {
    return mutex.runExclusive(async () => {
      await fileSystem.createDirectory(WORKSPACE_DIRECTORY);
      await fileSystem.createDirectory(REPLACED_DIRECTORY);
      await change().finally(finishChange);
    });
  }

  async function findUnusedName(pickedName: string): Promise<string> {
    const baseName = pickedName.replace(INVALID_NAME_PATTERN, '_');
    let name = baseName;
    for (let suffix = 2; await hasFile(name); suffix++)
      name = baseName.replace(/(\.[^.]*)?$/, ` ${suffix}$1`);
    return name;
  }

  return {
    store,
    writeText: (name, text, allowsOverwrite) =>
      changeFiles(async () => {
        const isReplacing = await hasFile(name);
        if (isReplacing && !allowsOverwrite)
          throw new ToolError('file_exists', `"${name}" exists, and overwrite is not true`);
        await fileSystem.writeText(NEW_FILE_PATH, text);
        if (isReplacing)
          await fileSystem.moveFile(getWorkspacePath(name), `${REPLACED_DIRECTORY}/${name}`);
        await fileSystem.moveFile(NEW_FILE_PATH, getWorkspacePath(name));
      }),
    addFile: file =>
      changeFiles(async () => {
        assertSizeAllowed(file.sizeBytes);
        const name = await findUnusedName(file.name);
        await filePicker.copyPickedFile(file, NEW_FILE_PATH);
        assertSizeAllowed(await fileSystem.getFileSize(NEW_FILE_PATH));
        await fileSystem.moveFile(NEW_FILE_PATH, getWorkspacePath(name));
      }),
    deleteFile: name => changeFiles(() => fileSystem.deletePath(getWorkspacePath(name))),
    reconcileState: finishChange,
    stopWork: () => mutex.waitForUnlock(),
  };
}
