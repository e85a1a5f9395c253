import { assertNotAborted, createId } from '../common';
import type { Queryable } from '../database';
import { models } from '../database/schema/models';
import type { FilePicker, FileSystem, PickedFile } from '../native';
import type { LocalFile, ModelFormat } from './formats/modelFormat';
import { inspectModelFiles } from './inspectModelFiles';
import { ModelError } from './modelErrors';
import { insertModelFiles, type Model } from './modelQueries';
import { getModelDirectory, getModelFilePath, sumSizeBytes } from './modelStorage';

export interface ImportDependencies {
  database: Queryable;
  filePicker: FilePicker;
  fileSystem: FileSystem;
  formats: ModelFormat[];
}

export interface ImportOptions {
  signal?: AbortSignal;
  onProgress?: (copiedBytes: number) => void;
}

/** Copies `pickedFiles` in as one model. Files that cannot run give an `incompatible` row. */
export async function importModel(
  dependencies: ImportDependencies,
  pickedFiles: PickedFile[],
  options: ImportOptions = {}
): Promise<Model> {
  const { fileSystem } = dependencies;
  const requiredBytes = sumSizeBytes(pickedFiles);
  const { freeBytes } = await fileSystem.getStorageInfo();
  if (requiredBytes > freeBytes) {
    throw new ModelError(
      'insufficient_storage',
      `requiredBytes is ${requiredBytes}, but freeBytes is ${freeBytes}`
    );
  }

  const modelId = createId();
  let model: Model | undefined;
  try {
    const files = await copyFiles(dependencies, pickedFiles, modelId, options);
    model = await registerModel(dependencies, modelId, files);
    return model;
  } finally {
    if (model?.status !== 'ready') await fileSystem.deletePath(getModelDirectory(modelId));
  }
}

async function copyFiles(
  { filePicker, fileSystem }: ImportDependencies,
  pickedFiles: PickedFile[],
  modelId: string,
  { signal, onProgress }: ImportOptions
): Promise<LocalFile[]> {
  await fileSystem.createDirectory(getModelDirectory(modelId));
  const files: LocalFile[] = [];
  for (const pickedFile of pickedFiles) {
    const localPath = getModelFilePath(modelId, files.length);
    const previousBytes = sumSizeBytes(files);
    await filePicker.copyPickedFile(pickedFile, localPath, copiedBytes =>
      onProgress?.(previousBytes + copiedBytes)
    );
    assertNotAborted(signal);
    files.push({
      name: pickedFile.name,
      localPath,
      sizeBytes: (await fileSystem.getFileSize(localPath)) ?? 0,
    });
  }
  return files;
}

async function registerModel(
  { database, fileSystem, formats }: ImportDependencies,
  id: string,
  files: LocalFile[]
): Promise<Model> {
  const fileName = files[0].name;
  const sizeBytes = sumSizeBytes(files);
  const row = { id, source: 'import', fileName, sizeBytes } as const;
  try {
    const { filesByRole, name, ...inspection } = await inspectModelFiles(
      formats,
      files,
      fileSystem
    );
    return await database.transaction(async transaction => {
      const [model] = await transaction
        .insert(models)
        .values({
          ...row,
          ...inspection,
          name: name ?? fileName.replace(/\.\w+$/, ''),
          status: 'ready',
          localPath: getModelDirectory(id),
          downloadedBytes: sizeBytes,
        })
        .returning();
      await insertModelFiles(transaction, id, filesByRole);
      return model;
    });
  } catch (error) {
    if (!(error instanceof ModelError)) throw error;
    return database
      .insert(models)
      .values({
        ...row,
        name: fileName,
        kind: 'llm',
        status: 'incompatible',
        errorCode: error.code,
      })
      .returning()
      .get();
  }
}
