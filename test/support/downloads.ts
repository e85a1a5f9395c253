import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { FakePhoneState } from '../../dev/fakes/fakePhone';
import type { NodeServices } from '../../dev/node/nodeServices';
import {
  createModelDownloads,
  listModels,
  type DownloadPolicy,
  type HubModelRequest,
  type Model,
} from '../../src/models';
import { createFakeFile, type FakeFile } from '../hub/fakeFile';
import { startFakeHub, type FakeHub, type FakeRepository } from '../hub/fakeHub';
import { buildChatModel } from '../models/chatModel';
import { registerCleanup } from './cleanup';
import { createTestPhone } from './testPhone';
import { waitUntil } from './waitUntil';

export const MODEL_BYTES = buildChatModel();
export const SEGMENT_BYTES = Math.ceil(MODEL_BYTES.length / 6);

const TEST_POLICY: DownloadPolicy = {
  retryDelaysMs: [0, 0, 0],
  inactivityTimeoutMs: 30_000,
  minSegmentBytes: SEGMENT_BYTES,
  maxSegmentBytes: SEGMENT_BYTES,
};

export async function startTestHub(repositories: FakeRepository[]): Promise<FakeHub> {
  const hub = await startFakeHub(repositories);
  registerCleanup(hub.close);
  return hub;
}

interface DownloadTestOptions {
  files?: FakeFile[];
  isGated?: boolean;
  phoneState?: Partial<FakePhoneState>;
  policy?: Partial<DownloadPolicy>;
  overrideFileSystem?(fileSystem: NodeServices['fileSystem']): Partial<NodeServices['fileSystem']>;
}

/** A phone, and a hub with one model that takes six segments. Retries have no delay. */
export async function createDownloadTest(options: DownloadTestOptions = {}) {
  const { files = [createFakeFile('model.gguf', MODEL_BYTES)], isGated = false } = options;
  const hub = await startTestHub([{ id: 'test/model', files, isGated }]);
  const phone = createTestPhone(options.phoneState);
  const request: HubModelRequest = {
    name: 'Test',
    repoId: 'test/model',
    fileNames: files.map(file => file.path),
    license: null,
    expectedKind: 'llm',
    isGated,
  };

  /** Kills the running process, if any. */
  async function startProcess() {
    const runtime = await phone.startRuntime(({ fileSystem }) => ({
      hubUrl: hub.url,
      fileSystem: { ...fileSystem, ...options.overrideFileSystem?.(fileSystem) },
    }));
    const downloads = createModelDownloads(
      { ...runtime.services, ...runtime, formats: runtime.modelLibrary.formats },
      { ...TEST_POLICY, ...options.policy }
    );
    async function waitUntilStopped(): Promise<Model> {
      await waitUntil(async () =>
        (await listModels(runtime.database)).every(model => model.status !== 'downloading')
      );
      await waitUntil(() => !Object.values(downloads.progress.getState()).some(Boolean));
      return (await listModels(runtime.database))[0];
    }
    return { runtime, downloads, waitUntilStopped };
  }

  return {
    hub,
    phone,
    request,
    startProcess,
    ...(await startProcess()),
    readModelFile: (model: Model) =>
      readFileSync(join(phone.rootDirectory, `models/${model.id}/file-0`)),
    /** Lets two segments through, and holds the third open. */
    stallAtThirdSegment: () =>
      hub.downloadFaults.push(undefined, undefined, { type: 'stall', afterBytes: 100 }),
    waitUntilFaultsUsed: () => waitUntil(() => hub.downloadFaults.length === 0),
  };
}
