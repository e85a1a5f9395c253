import { createDownloadTest } from '../../test/support/downloads';
import { listNetworkActivity } from '.';

async function sendFileRequest({ hub, runtime }, overrides) {
  return runtime.network.sendRequest('web_fetch', {
    url: `${hub.url}/api/v1/models/test/model/repo?FilePath=model.gguf`,
    headers: { 'User-Agent': 'Atoll' },
    maxResponseBytes: 10e6,
    timeoutMs: 20_000,
    ...overrides,
  });
}

it('records the host, purpose and count of every request of a download', async () => {
  const { downloads, hub, request, runtime, waitUntilStopped } = await createDownloadTest();

  await downloads.startDownload(request);
  await waitUntilStopped();

  const { host } = new URL(hub.url);
  expect(await listNetworkActivity(runtime.database)).toMatchObject([
    { host: expect.not.stringContaining(host), purpose: 'model_download', requestCount: 6 },
    { host, purpose: 'model_download', requestCount: 6 },
    { host, purpose: 'hub_files', requestCount: 1, startedAt: expect.any(Date) },
  ]);
});

it('reports the URL after a redirect', async () => {
  const response = await sendFileRequest(await createDownloadTest());

  expect(new URL(response.url).pathname).toBe('/');
});

it('rejects a response above maxResponseBytes', async () => {
  await expect(
    sendFileRequest(await createDownloadTest(), { maxResponseBytes: 1000 })
  ).rejects.toMatchObject({ code: 'response_too_large' });
});

it('rejects a stalled response after timeoutMs', async () => {
  const test = await createDownloadTest();
  test.hub.downloadFaults.push({ type: 'stall', afterBytes: 1 });

  await expect(sendFileRequest(test, { timeoutMs: 50 })).rejects.toMatchObject({ code: 'timeout' });
});

it('rejects when its signal aborts', async () => {
  await expect(
    sendFileRequest(await createDownloadTest(), { signal: AbortSignal.abort() })
  ).rejects.toMatchObject({ code: 'aborted' });
});

it('rejects while offline', async () => {
  const test = await createDownloadTest({ phoneState: { isOnline: false } });

  await expect(sendFileRequest(test)).rejects.toMatchObject({ code: 'offline' });
});
