import { createFakeFile } from '../../../test/hub/fakeFile';
import { FAKE_HUB_TOKEN } from '../../../test/hub/fakeHub';
import { buildProjector } from '../../../test/models/projectorModel';
import { createDownloadTest, MODEL_BYTES, SEGMENT_BYTES } from '../../../test/support/downloads';
import { waitUntil } from '../../../test/support/waitUntil';
import { findTaskModel, getModelFilePaths, listModels } from '..';
import { saveHubToken } from '../../hub';
import { createSpeedMeter } from './createSpeedMeter';

const RESERVED_BYTES = 500e6;

function limitFreeBytes(freeBytes) {
  return () => ({ getStorageInfo: async () => ({ freeBytes, totalBytes: 64e9 }) });
}

async function startStalledDownload(options) {
  const test = await createDownloadTest(options);
  test.stallAtThirdSegment();
  const model = await test.downloads.startDownload(test.request);
  await test.waitUntilFaultsUsed();
  return { ...test, model };
}

it('applies the kind, default task and sampling of a request', async () => {
  const { downloads, request, runtime, waitUntilStopped } = await createDownloadTest();

  await downloads.startDownload({
    ...request,
    kind: 'translation',
    task: 'translation',
    sampling: { topP: 0.6 },
  });
  await waitUntilStopped();

  expect(await findTaskModel(runtime.database, 'translation')).toMatchObject({
    kind: 'translation',
    sampling: { topP: 0.6 },
    contextLength: 8192,
  });
});

it('pairs a downloaded model with its projector', async () => {
  const files = [
    createFakeFile('model.gguf', MODEL_BYTES),
    createFakeFile('mmproj.gguf', buildProjector()),
  ];
  const { downloads, request, runtime, waitUntilStopped } = await createDownloadTest({ files });

  await downloads.startDownload(request);

  const { id, kind } = await waitUntilStopped();
  expect(kind).toBe('vision');
  expect(await getModelFilePaths(runtime.database, runtime.services.fileSystem, id)).toEqual({
    weights: `models/${id}/file-0`,
    projector: `models/${id}/file-1`,
  });
});

it('keeps a hub path with parent segments inside the directory of the model', async () => {
  const { downloads, request, runtime, waitUntilStopped } = await createDownloadTest({
    files: [createFakeFile('../model.gguf', MODEL_BYTES)],
  });

  await downloads.startDownload(request);

  const { id, status } = await waitUntilStopped();
  expect(status).toBe('ready');
  expect(await runtime.services.fileSystem.listDirectory('models')).toMatchObject([{ name: id }]);
});

it('sets status to incompatible for a verified file that is no model', async () => {
  const { downloads, request, waitUntilStopped } = await createDownloadTest({
    files: [createFakeFile('model.gguf', Buffer.from('Text'))],
  });

  await downloads.startDownload(request);

  expect(await waitUntilStopped()).toMatchObject({ status: 'incompatible', errorCode: 'not_gguf' });
});

it('starts one download for a double tap', async () => {
  const { downloads, request, runtime } = await createDownloadTest();

  await Promise.all([downloads.startDownload(request), downloads.startDownload(request)]);

  expect(await listModels(runtime.database)).toHaveLength(1);
});

it('refuses to start one byte short of size plus 500 MB', async () => {
  const { downloads, request } = await createDownloadTest({
    overrideFileSystem: limitFreeBytes(MODEL_BYTES.length + RESERVED_BYTES - 1),
  });

  await expect(downloads.startDownload(request)).rejects.toMatchObject({
    code: 'insufficient_storage',
  });
});

it('counts what another download has yet to fetch against free space', async () => {
  const { downloads, hub, request } = await startStalledDownload({
    overrideFileSystem: limitFreeBytes(MODEL_BYTES.length + RESERVED_BYTES),
  });
  hub.repositories.push({ ...hub.repositories[0], id: 'test/other' });

  await expect(downloads.startDownload({ ...request, repoId: 'test/other' })).rejects.toMatchObject(
    { code: 'insufficient_storage' }
  );
});

it('sends no request on mobile data without consent', async () => {
  const { downloads, hub, request } = await createDownloadTest({ phoneState: { isMetered: true } });

  await expect(downloads.startDownload(request)).rejects.toMatchObject({ code: 'mobile_data' });

  expect(hub.requests).toEqual([]);
});

it.each([
  [{ isOnline: false }, 'offline'],
  [{ isMetered: true }, 'mobile_data'],
])('sets status to paused when connectivity becomes %j', async (change, errorCode) => {
  const { phone, waitUntilStopped } = await startStalledDownload();

  phone.state.setState(change);

  expect(await waitUntilStopped()).toMatchObject({
    status: 'paused',
    errorCode,
    downloadedBytes: 2 * SEGMENT_BYTES,
  });
});

it('keeps the screen awake only while it downloads', async () => {
  const { downloads, model, phone } = await startStalledDownload();
  expect(phone.state.getState().keepAwakeCount).toBe(1);

  await downloads.pauseDownload(model.id);

  expect(phone.state.getState().keepAwakeCount).toBe(0);
});

it('resumes from downloadedBytes after a kill', async () => {
  const { hub, model, readModelFile, startProcess } = await startStalledDownload();
  const { downloads, waitUntilStopped } = await startProcess();
  expect(await waitUntilStopped()).toMatchObject({ status: 'paused', errorCode: 'interrupted' });

  await downloads.resumeDownload(model.id);

  expect(readModelFile(await waitUntilStopped()).equals(MODEL_BYTES)).toBe(true);
  expect(hub.transferredBytes).toBe(MODEL_BYTES.length + 100);
});

it('leaves no file when a running download is deleted', async () => {
  const { request, runtime, hub } = await createDownloadTest();
  hub.downloadFaults.push({ type: 'stall', afterBytes: 100 });
  const model = await runtime.modelDownloads.startDownload(request);
  await waitUntil(() => hub.transferredBytes > 0);

  await runtime.modelLibrary.deleteModel(model.id);

  expect(await runtime.services.fileSystem.listDirectory('models')).toEqual([]);
});

it('pauses running downloads in stopWork', async () => {
  const { downloads, runtime } = await startStalledDownload();

  await downloads.stopWork();

  expect(await listModels(runtime.database)).toMatchObject([{ status: 'paused' }]);
});

it('downloads a gated model with the saved token', async () => {
  const { downloads, request, runtime, waitUntilStopped } = await createDownloadTest({
    isGated: true,
  });
  await saveHubToken(runtime.services.secretStore, FAKE_HUB_TOKEN);

  await downloads.startDownload(request);

  expect((await waitUntilStopped()).status).toBe('ready');
});

it('pauses with access_denied when a model becomes gated', async () => {
  const { downloads, hub, model, waitUntilStopped } = await startStalledDownload();
  await downloads.pauseDownload(model.id);
  hub.repositories[0].isGated = true;

  await downloads.resumeDownload(model.id);

  expect(await waitUntilStopped()).toMatchObject({
    status: 'paused',
    errorCode: 'access_denied',
    gated: true,
  });
});

it('measures speed over recent samples only', () => {
  const measureSpeed = createSpeedMeter();
  measureSpeed(0, 0);
  measureSpeed(9e6, 20_000);

  expect(measureSpeed(13e6, 22_000)).toBe(2e6);
});
