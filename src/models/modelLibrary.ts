import { eq } from 'drizzle-orm';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getErrorCode } from '../common';
import { modelFiles, models } from '../database/schema/models';
import { getTemporaryGraphPath } from '../inference/onnx/temporaryGraphPath';
import { deleteOrphanEntries, type PickedFile } from '../native';
import type { ModelDownloads } from './downloads/modelDownloads';
import type { ModelFormat } from './formats/modelFormat';
import { importModel, type ImportDependencies } from './importModel';
import { markCrashedModels } from './loadMarker';
import { listModels, type Model } from './modelQueries';
import { getModelDirectory, MODELS_DIRECTORY, sumSizeBytes } from './modelStorage';
import type { ModelScheduler } from './scheduler/modelScheduler';

export interface ActiveImport {
  name: string;
  copiedBytes: number;
  totalBytes: number;
  controller: AbortController;
}

export interface ModelLibrary {
  formats: ModelFormat[];
  activeImports: StoreApi<ActiveImport[]>;
  importFiles(pickedFiles: PickedFile[]): Promise<Model>;
  deleteModel(modelId: string): Promise<void>;
  /** Repairs what a kill left behind. Runs at launch, before any other call. */
  reconcileState(): Promise<void>;
  /** Cancels imports. A native copy cannot be stopped, so each deletes its copy once that ends. */
  stopWork(): Promise<void>;
}

export function createModelLibrary(
  dependencies: ImportDependencies & { scheduler: ModelScheduler; modelDownloads: ModelDownloads }
): ModelLibrary {
  const { database, fileSystem, formats, modelDownloads, scheduler } = dependencies;
  const activeImports = createStore<ActiveImport[]>(() => []);

  async function importFiles(pickedFiles: PickedFile[]): Promise<Model> {
    const controller = new AbortController();
    const newImport = {
      name: pickedFiles[0].name,
      copiedBytes: 0,
      totalBytes: sumSizeBytes(pickedFiles),
      controller,
    };
    function showProgress(copiedBytes: number): void {
      activeImports.setState(
        entries =>
          entries.map(entry =>
            entry.controller === controller ? { ...entry, copiedBytes } : entry
          ),
        true
      );
    }

    activeImports.setState(entries => [...entries, newImport], true);
    controller.signal.addEventListener('abort', () =>
      activeImports.setState(
        entries => entries.filter(entry => entry.controller !== controller),
        true
      )
    );
    try {
      return await importModel(dependencies, pickedFiles, {
        signal: controller.signal,
        onProgress: showProgress,
      });
    } finally {
      // Removes the entry.
      controller.abort();
    }
  }

  return {
    formats,
    activeImports,
    importFiles,
    async deleteModel(modelId) {
      await modelDownloads.pauseDownload(modelId);
      const deleteRow = database.delete(models).where(eq(models.id, modelId));
      const isRowDeleted = await deleteRow.run().then(
        () => true,
        error => (getErrorCode(error) === 'disk_full' ? false : Promise.reject(error))
      );
      await scheduler.releaseModels(modelId);
      await fileSystem.deletePath(getModelDirectory(modelId));
      // Deleting a model is how a user frees a full disk, which has room for this write only now.
      if (!isRowDeleted) await deleteRow.run();
    },
    async stopWork() {
      activeImports.getState().forEach(({ controller }) => controller.abort());
    },
    async reconcileState() {
      await markCrashedModels(database);
      const modelIds = (await listModels(database))
        .filter(model => model.status !== 'incompatible')
        .map(model => model.id);
      await deleteOrphanEntries(fileSystem, MODELS_DIRECTORY, modelIds);
      const files = await database.select().from(modelFiles);
      await Promise.all(
        files.map(file => fileSystem.deletePath(getTemporaryGraphPath(file.localPath)))
      );
    },
  };
}
