import { truncateSync } from 'node:fs';
import { eq } from 'drizzle-orm';
import { subscribeToAbort } from '../../src/common';
import { models } from '../../src/database/schema/models';
import { CATALOG, type Model } from '../../src/models';
import { getAbsolutePath, HttpError, type Downloader } from '../../src/native';
import type { Runtime } from '../../src/runtime';
import { buildChatModel } from '../../test/models/chatModel';
import { importModelBytes } from '../node/importModelBytes';
import type { NodeServices } from '../node/nodeServices';
import { importSampleChatModel } from './common';
import type { Scenario } from './scenario';

/** Imports a sample model that the library lists with a realistic size. */
export async function importSizedModel(
  runtime: Runtime,
  name: string,
  sizeBytes: number
): Promise<void> {
  const model = await importSampleChatModel(runtime, name);
  await runtime.database.update(models).set({ sizeBytes }).where(eq(models.id, model.id));
}

export const library: Scenario = {
  async seedData(runtime) {
    await importSizedModel(runtime, 'Sample 1.7B', 1.83e9);
    await importSizedModel(runtime, 'Sample 14B', 9e9);
    await importModelBytes(runtime, { 'notes.gguf': 'Shopping list' });
    await importModelBytes(runtime, {
      'half-downloaded.gguf': buildChatModel().subarray(0, 100_000),
    });
    await importModelBytes(runtime, {
      'experimental.gguf': buildChatModel({
        metadata: { 'general.architecture': { type: 'string', value: 'unknown' } },
      }),
    });
  },
};

export const stalledImport: Scenario = {
  seedData: runtime => importSizedModel(runtime, 'Sample 1.7B', 1.83e9),
  overrideServices: () => ({
    copyPickedFile: (file, _destinationPath, onProgress) =>
      new Promise(() => onProgress?.((file.sizeBytes ?? 0) * 0.6)),
  }),
};

/** Stores a catalog model as partly downloaded. Its partial file is sparse. */
async function insertStoppedDownload(
  { database, services }: Runtime,
  name: string,
  fraction: number,
  state: Pick<Model, 'status' | 'errorCode'>
): Promise<void> {
  const {
    kind,
    repoId,
    sizeBytes,
    fileNames: [fileName],
  } = CATALOG.find(entry => entry.name === name)!;
  const downloadPlan = { files: [{ name: fileName, sizeBytes, sha256: '', revision: 'master' }] };
  const { id } = await database
    .insert(models)
    .values({ ...state, name, kind, repoId, sizeBytes, fileName, downloadPlan, source: 'hub' })
    .returning()
    .get();
  const partialPath = `models/${id}/file-0.partial`;
  await services.fileSystem.createDirectory(`models/${id}`);
  await services.fileSystem.writeText(partialPath, '');
  truncateSync(getAbsolutePath(services.fileSystem, partialPath), Math.round(sizeBytes * fraction));
}

/** Reports `bytesPerSecond` of progress, and never delivers. */
function createEndlessDownloader(bytesPerSecond: number): Downloader {
  return {
    downloadToFile: ({ signal, onProgress }) =>
      new Promise((_resolve, reject) => {
        let secondCount = 0;
        const timer = setInterval(() => onProgress(++secondCount * bytesPerSecond), 1000).unref();
        subscribeToAbort(signal, () => {
          clearInterval(timer);
          reject(new HttpError('aborted', 'The download was aborted by its signal'));
        });
      }),
  };
}

function overrideFreeBytes({ fileSystem }: NodeServices, freeBytes: number): Partial<NodeServices> {
  return {
    fileSystem: { ...fileSystem, getStorageInfo: async () => ({ freeBytes, totalBytes: 128e9 }) },
  };
}

export const firstRun: Scenario = { phoneState: { storedValues: {}, totalMemoryBytes: 6e9 } };

export const firstRunOnSlowHub: Scenario = {
  ...firstRun,
  overrideServices: () => ({ downloader: createEndlessDownloader(20e3) }),
};

export const firstRunOnGatedHub: Scenario = {
  ...firstRun,
  overrideServices: ({ httpClient }) => ({
    httpClient: {
      ...httpClient,
      sendRequest: async request => ({ ...(await httpClient.sendRequest(request)), status: 403 }),
    },
  }),
};

export const downloads: Scenario = {
  async seedData(runtime) {
    await insertStoppedDownload(runtime, 'Qwen3 4B', 0.6, { status: 'paused', errorCode: null });
    await insertStoppedDownload(runtime, 'Hy-MT3 1.8B', 0.35, {
      status: 'paused',
      errorCode: null,
    });
    await importSizedModel(runtime, 'Sample 1.7B', 1.83e9);
  },
  overrideServices: services => ({
    ...overrideFreeBytes(services, 41e9),
    downloader: createEndlessDownloader(14e6),
  }),
};

export const stoppedDownloads: Scenario = {
  async seedData(runtime) {
    await insertStoppedDownload(runtime, 'Qwen3 4B', 0.6, {
      status: 'downloading',
      errorCode: null,
    });
    await insertStoppedDownload(runtime, 'Qwen3 0.6B', 0.8, {
      status: 'failed',
      errorCode: 'hub_unavailable',
    });
    await insertStoppedDownload(runtime, 'Qwen3 VL 2B', 0.1, {
      status: 'paused',
      errorCode: 'access_denied',
    });
    await insertStoppedDownload(runtime, 'Qwen3 8B', 0.4, {
      status: 'paused',
      errorCode: 'disk_full',
    });
  },
};

export const fullDisk: Scenario = {
  overrideServices: services => overrideFreeBytes(services, 300e6),
};

export const unreachableHub: Scenario = {
  overrideServices: ({ httpClient }) => ({
    httpClient: {
      ...httpClient,
      sendRequest: () => Promise.reject(new HttpError('connection_failed', 'ECONNREFUSED')),
    },
  }),
};

export const crashedModel: Scenario = {
  async seedData(runtime) {
    await importSampleChatModel(runtime);
    await runtime.database.update(models).set({ loadState: 'loading' });
  },
};
