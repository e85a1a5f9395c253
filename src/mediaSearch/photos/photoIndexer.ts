import { Mutex } from 'async-mutex';
import { eq, getTableName } from 'drizzle-orm';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getErrorCode } from '../../common';
import type { Database } from '../../database';
import { photoIndexes, photos } from '../../database/schema/mediaSearch';
import { models, taskDefaults } from '../../database/schema/models';
import { findTaskModel } from '../../models';
import type { AppLifecycle, Permissions, PermissionStatus } from '../../native';
import { indexPendingPhotos, type IndexingDependencies } from './indexPendingPhotos';
import {
  createPhotoIndex,
  deleteIndexedPhotos,
  findPhotoIndex,
  resetPhotoIndex,
} from './photoQueries';
import { scanLibrary } from './scanLibrary';

const MODEL_TABLE_NAMES: string[] = [models, taskDefaults].map(getTableName);

export interface PhotoIndexerState {
  /** Null until it has been checked. */
  access: PermissionStatus | null;
  isScanning: boolean;
  /** Why indexing stopped. */
  errorCode: string | null;
}

export interface PhotoIndexerDependencies extends IndexingDependencies {
  appLifecycle: AppLifecycle;
  database: Database;
  permissions: Permissions;
}

export interface PhotoIndexer {
  store: StoreApi<PhotoIndexerState>;
  /** Asks for Photos access, and starts indexing. */
  enableIndexing(): Promise<void>;
  /** Looks for changes in the library, and resolves once indexing has ended. Failures go to `store`. */
  refreshIndex(): Promise<void>;
  setPaused(isPaused: boolean): Promise<void>;
  retrySkippedPhotos(): Promise<void>;
  chooseMorePhotos(): Promise<void>;
  /** Indexes now, and again whenever the app returns to the foreground or the model changes. */
  startWatching(): void;
  stopWork(): Promise<void>;
}

export function createPhotoIndexer(dependencies: PhotoIndexerDependencies): PhotoIndexer {
  const { appLifecycle, database, permissions, photoLibrary } = dependencies;
  const store = createStore<PhotoIndexerState>(() => ({
    access: null,
    isScanning: false,
    errorCode: null,
  }));
  const mutex = new Mutex();
  let controller = new AbortController();
  let subscriptions: (() => void)[] = [];
  let activeModelId: string | undefined;

  async function updateIndex(signal: AbortSignal): Promise<void> {
    const index = await findPhotoIndex(database);
    const model = await findTaskModel(database, 'photo_search');
    activeModelId = model?.id;
    if (!index) return;

    const access = await permissions.checkPermission('photos');
    store.setState({ access });
    // Nothing that was derived from the photos outlives the access to them.
    if (access !== 'granted' && access !== 'limited') return deleteIndexedPhotos(database);
    if (!model) return;

    if (index.modelId !== model.id) await resetPhotoIndex(database, model.id);
    await scanLibrary(database, photoLibrary, signal);
    store.setState({ isScanning: false });
    if (!index.isPaused) await indexPendingPhotos(dependencies, model, signal);
  }

  async function refreshIndex(): Promise<void> {
    controller.abort();
    controller = new AbortController();
    const { signal } = controller;
    await mutex.runExclusive(async () => {
      if (signal.aborted || subscriptions.length === 0) return;
      store.setState({ isScanning: true, errorCode: null });
      try {
        await updateIndex(signal);
      } catch (error) {
        if (!signal.aborted) store.setState({ errorCode: getErrorCode(error) });
      }
      store.setState({ isScanning: false });
    });
    // A later refresh may have taken over the work.
    await mutex.waitForUnlock();
  }

  async function refreshIfModelChanged(): Promise<void> {
    const model = await findTaskModel(database, 'photo_search');
    if (model?.id !== activeModelId) await refreshIndex();
  }

  async function applyAndRefresh(change: PromiseLike<unknown>): Promise<void> {
    await change;
    void refreshIndex();
  }

  return {
    store,
    refreshIndex,
    enableIndexing: () =>
      applyAndRefresh(
        permissions.requestPermission('photos').then(() => createPhotoIndex(database))
      ),
    setPaused: isPaused => applyAndRefresh(database.update(photoIndexes).set({ isPaused })),
    retrySkippedPhotos: () =>
      applyAndRefresh(
        database.update(photos).set({ status: 'pending' }).where(eq(photos.status, 'skipped'))
      ),
    chooseMorePhotos: () => applyAndRefresh(photoLibrary.chooseMorePhotos()),
    startWatching() {
      subscriptions = [
        appLifecycle.subscribe(({ isForeground }, previous) => {
          if (isForeground === previous.isForeground) return;
          if (isForeground) void refreshIndex();
          else controller.abort();
        }),
        database.subscribeToWrites(tableName => {
          // A failed check is repeated by the next refresh.
          if (MODEL_TABLE_NAMES.includes(tableName)) refreshIfModelChanged().catch(() => undefined);
        }),
      ];
      void refreshIndex();
    },
    async stopWork() {
      subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
      controller.abort();
      await mutex.waitForUnlock();
    },
  };
}
