import { createFakeFile } from '../../test/hub/fakeFile';
import { FAKE_HUB_TOKEN } from '../../test/hub/fakeHub';
import { startTestHub } from '../../test/support/downloads';
import { createTestPhone } from '../../test/support/testPhone';
import { saveHubToken } from '.';

const files = [createFakeFile('dir/model.gguf', Buffer.from('abc'))];
const PUBLIC_REPOSITORY = { repoId: 'test/model-0', isGated: false };

async function openHub() {
  const server = await startTestHub([
    ...Array.from({ length: 25 }, (_, index) => ({ id: `test/model-${index}`, files })),
    { id: 'test/gated', files, isGated: true },
  ]);
  const { hub, services } = await createTestPhone().startRuntime({ hubUrl: server.url });
  return { hub, server, secretStore: services.secretStore };
}

it('pages through search results', async () => {
  const { hub } = await openHub();

  const pages = [
    await hub.searchRepositories('model', 1),
    await hub.searchRepositories('model', 2),
  ];

  expect(pages.map(page => [page.repositories.length, page.nextPageNumber])).toEqual([
    [20, 2],
    [5, null],
  ]);
});

it('reports the size and the gated flag of a repository', async () => {
  const { hub } = await openHub();

  expect((await hub.searchRepositories('gated', 1)).repositories).toMatchObject([
    { id: 'test/gated', sizeBytes: 3, isGated: true, license: null },
  ]);
});

it('sends a long query with URL syntax as 100 characters of text', async () => {
  const { hub, server } = await openHub();
  const query = `a&page_size=99#${'😀'.repeat(100)}`;

  await hub.searchRepositories(query, 1);

  expect(new URL(server.requests[0].url, server.url).searchParams.get('search')).toBe(
    [...query].slice(0, 100).join('')
  );
});

it.each([403, 429, 500])('retries a listing after status %i', async status => {
  const { hub, server } = await openHub();
  server.apiFaults.push({ status });

  expect(await hub.listFiles(PUBLIC_REPOSITORY)).toMatchObject([
    { name: 'dir/model.gguf', sizeBytes: 3 },
  ]);
});

it.each([
  [200, '{"Code":10010205001,"Message":"错误","Success":false}', 'hub_unavailable'],
  [200, '{"success":false,"code":401}', 'access_denied'],
  [200, '<html>Sign in</html>', 'invalid_response'],
  [200, '{"Data":[]}', 'invalid_response'],
  [401, '', 'access_denied'],
  [404, '', 'not_on_hub'],
])('rejects status %i with body %s as %s', async (status, body, code) => {
  const { hub, server } = await openHub();
  server.apiFaults.push({ status, body });

  await expect(hub.listFiles(PUBLIC_REPOSITORY)).rejects.toMatchObject({ code });
});

it('does not send the token for a public repository', async () => {
  const { hub, server, secretStore } = await openHub();
  await saveHubToken(secretStore, FAKE_HUB_TOKEN);

  await hub.listFiles(PUBLIC_REPOSITORY);

  expect(JSON.stringify(server.requests)).not.toContain(FAKE_HUB_TOKEN);
});

it('refuses a token that would break a header', async () => {
  const { secretStore } = await openHub();

  await expect(saveHubToken(secretStore, 'a\r\nb: c')).rejects.toMatchObject({
    code: 'invalid_token',
  });
});
