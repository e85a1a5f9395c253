import { truncateSync } from 'node:fs';
import { join } from 'node:path';
import { createFakeFile } from '../../../test/hub/fakeFile';
import { buildChatModel } from '../../../test/models/chatModel';
import { createDownloadTest, MODEL_BYTES, SEGMENT_BYTES } from '../../../test/support/downloads';

const SERVER_ERROR = { type: 'status', status: 503 };

it.each([
  [{ type: 'drop', afterBytes: 1000 }],
  [{ type: 'stall', afterBytes: 1000 }],
  [{ type: 'ignore_range' }],
  [{ type: 'range_as_200' }],
  [{ type: 'wrong_offset' }],
  [{ type: 'error_page' }],
  [{ type: 'status', status: 403 }],
  [{ type: 'status', status: 429 }],
])('delivers an identical file despite %j', async fault => {
  const { downloads, hub, request, readModelFile, waitUntilStopped } = await createDownloadTest({
    policy: { inactivityTimeoutMs: 1000 },
  });
  hub.downloadFaults.push(undefined, fault);

  await downloads.startDownload(request);

  expect(readModelFile(await waitUntilStopped()).equals(MODEL_BYTES)).toBe(true);
});

it('sets status to failed after three failed retries', async () => {
  const { downloads, hub, request, waitUntilStopped } = await createDownloadTest();
  hub.downloadFaults.push(undefined, ...Array(4).fill(SERVER_ERROR));

  await downloads.startDownload(request);

  expect(await waitUntilStopped()).toMatchObject({
    status: 'failed',
    errorCode: 'hub_unavailable',
    downloadedBytes: SEGMENT_BYTES,
  });
});

it('resets the retry count after a good segment', async () => {
  const { downloads, hub, request, waitUntilStopped } = await createDownloadTest();
  hub.downloadFaults.push(
    ...Array(3).fill(SERVER_ERROR),
    undefined,
    ...Array(3).fill(SERVER_ERROR)
  );

  await downloads.startDownload(request);

  expect((await waitUntilStopped()).status).toBe('ready');
});

it('discards a file whose SHA-256 differs', async () => {
  const { downloads, hub, request, waitUntilStopped } = await createDownloadTest();
  hub.downloadFaults.push({ type: 'corrupt' });

  await downloads.startDownload(request);

  expect(await waitUntilStopped()).toMatchObject({
    status: 'failed',
    errorCode: 'checksum_mismatch',
    downloadedBytes: 0,
  });
});

it.each([
  ['the same size', buildChatModel({ name: 'Next model' }).fill(1, MODEL_BYTES.length - 4)],
  ['another size', buildChatModel({ name: 'Next model'.repeat(20) })],
])('starts over when the file changes on the hub to one of %s', async (_description, newBytes) => {
  const test = await createDownloadTest();
  test.stallAtThirdSegment();
  const { id } = await test.downloads.startDownload(test.request);
  await test.waitUntilFaultsUsed();
  await test.downloads.pauseDownload(id);
  test.hub.repositories[0].files = [createFakeFile('model.gguf', newBytes)];

  await test.downloads.resumeDownload(id);

  expect(test.readModelFile(await test.waitUntilStopped()).equals(newBytes)).toBe(true);
});

it('pauses on a full disk, and finishes once there is space', async () => {
  let isDiskFull = true;
  const { downloads, request, readModelFile, waitUntilStopped } = await createDownloadTest({
    overrideFileSystem: fileSystem => ({
      async appendFile(sourcePath, destinationPath) {
        if (!isDiskFull) return fileSystem.appendFile(sourcePath, destinationPath);
        await fileSystem.appendBytes(destinationPath, await fileSystem.readBytes(sourcePath, 0, 7));
        throw new Error('ENOSPC: no space left on device');
      },
    }),
  });
  const { id } = await downloads.startDownload(request);
  expect(await waitUntilStopped()).toMatchObject({
    status: 'paused',
    errorCode: 'disk_full',
    downloadedBytes: 7,
  });
  isDiskFull = false;

  await downloads.resumeDownload(id);

  expect(readModelFile(await waitUntilStopped()).equals(MODEL_BYTES)).toBe(true);
});

it('resumes at an offset above 4 GiB', async () => {
  const sizeBytes = 5e9;
  const file = { ...createFakeFile('model.gguf', MODEL_BYTES, sizeBytes), getSha256: () => 'abc' };
  const test = await createDownloadTest({
    files: [file],
    overrideFileSystem: () => ({
      computeSha256: async () => 'abc',
      getStorageInfo: async () => ({ freeBytes: 64e9, totalBytes: 64e9 }),
    }),
  });
  test.stallAtThirdSegment();
  const { id } = await test.downloads.startDownload(test.request);
  await test.waitUntilFaultsUsed();
  await test.downloads.pauseDownload(id);
  // A sparse file stands in for the first 5 GB.
  truncateSync(join(test.phone.rootDirectory, `models/${id}/file-0.partial`), sizeBytes - 1000);

  await test.downloads.resumeDownload(id);

  await test.waitUntilStopped();
  const tail = await test.runtime.services.fileSystem.readBytes(
    `models/${id}/file-0`,
    sizeBytes - 1000,
    2000
  );
  expect(Buffer.from(tail)).toEqual(
    Buffer.concat([...file.readChunks(sizeBytes - 1000, sizeBytes)])
  );
});
