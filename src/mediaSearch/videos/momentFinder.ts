import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getErrorCode } from '../../common';
import { requireTaskModel } from '../../models';
import type { KeepAwake, PickedFile, VideoPicker } from '../../native';
import { sampleFrames, type SamplingDependencies } from './sampleFrames';
import { openCachedVideo } from './videoCache';

export interface MomentFinderState {
  openVideo: { videoId: string; file: PickedFile } | null;
  isWorking: boolean;
  errorCode: string | null;
}

export interface MomentFinderDependencies extends SamplingDependencies {
  keepAwake: KeepAwake;
  videoPicker: VideoPicker;
}

/** Works on one video at a time. Failures go to `store`. */
export interface MomentFinder {
  store: StoreApi<MomentFinderState>;
  /** Resolves when sampling has ended. It continues from the cached frames of `file`. */
  sampleVideo(file: PickedFile): Promise<void>;
  cancelSampling(): void;
  closeVideo(): Promise<void>;
}

export function createMomentFinder(dependencies: MomentFinderDependencies): MomentFinder {
  const { database, keepAwake, videoPicker } = dependencies;
  const store = createStore<MomentFinderState>(() => ({
    openVideo: null,
    isWorking: false,
    errorCode: null,
  }));
  const mutex = new Mutex();
  let controller = new AbortController();
  let currentUri: string | null = null;

  async function switchFile(uri: string | null): Promise<void> {
    const previousUri = currentUri;
    currentUri = uri;
    if (previousUri === null || previousUri === uri) return;
    store.setState({ openVideo: null, errorCode: null });
    await videoPicker.releaseVideo(previousUri);
  }

  async function openAndSample(file: PickedFile, signal: AbortSignal): Promise<void> {
    const allowSleep = keepAwake.keepScreenAwake();
    store.setState({ isWorking: true, errorCode: null });
    try {
      await switchFile(file.uri);
      const model = await requireTaskModel(database, 'photo_search');
      const { id: videoId } = await openCachedVideo(dependencies, file, model.id);
      store.setState({ openVideo: { videoId, file } });
      await sampleFrames(dependencies, { videoId, uri: file.uri, model, signal });
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (errorCode !== 'aborted') store.setState({ errorCode });
    } finally {
      store.setState({ isWorking: false });
      allowSleep();
    }
  }

  return {
    store,
    sampleVideo(file) {
      controller.abort();
      controller = new AbortController();
      const { signal } = controller;
      return mutex.runExclusive(() => openAndSample(file, signal));
    },
    cancelSampling: () => controller.abort(),
    closeVideo() {
      controller.abort();
      return mutex.runExclusive(() => switchFile(null));
    },
  };
}
