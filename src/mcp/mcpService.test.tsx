// Runs in the screen projects, because the requests go through React Native's own XMLHttpRequest,
// Response and URL.

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PREMIUM_PHONE_STATE } from '../../dev/fakes/fakePhone';
import { startMcpServers } from '../../test/mcp/startMcpServers';
import { registerCleanup } from '../../test/support/cleanup';
import { createTestPhone } from '../../test/support/testPhone';
import { createPhoneHttpClient } from '../adapters/phoneHttpClient';
import { listNetworkActivity } from '../network';
import { findServer, setToolEnabled } from '.';

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  default: require('../../test/mcp/fakeNativeNetworking').createFakeNativeNetworking(),
}));
Object.assign(globalThis, {
  XMLHttpRequest: jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default,
  Headers: jest.requireActual('whatwg-fetch').Headers,
  Response: jest.requireActual('whatwg-fetch').Response,
  URL: jest.requireActual('react-native-url-polyfill').URL,
});
// Hermes lacks these, so the polyfills take their place.
for (const name of ['ReadableStream', 'TransformStream', 'TextDecoderStream', 'MessageEvent'])
  delete globalThis[name];

const KEY_HEADERS = [{ name: 'X-Api-Key', value: 'secret-key' }];
const { signal } = new AbortController();
let servers;
beforeAll(async () => (servers = await startMcpServers()));
afterAll(() => servers.close());

async function addServer(serverName, { transport = 'http', headers = [], url = servers.url } = {}) {
  const phone = createTestPhone(PREMIUM_PHONE_STATE);
  const runtime = await phone.startRuntime({ httpClient: createPhoneHttpClient() });
  registerCleanup(runtime.mcp.stopWork);
  const form = { name: serverName, url: `${url}/${serverName}/${transport}`, transport, headers };
  const serverId = await runtime.mcp.saveServer(form);
  await runtime.mcp.testServer(serverId);
  const server = await findServer(runtime.database, serverId);
  const callTool = (name, toolArguments = {}) =>
    runtime.mcp.callTool(server, name, toolArguments, signal);
  return { phone, runtime, form, server, callTool };
}

async function listOfferedTools(runtime) {
  return (await runtime.toolbox.listTools()).filter(tool => tool.target.serverUrl);
}

describe.each(['http', 'sse'])('over %s', transport => {
  it('lists and calls the tools of server-everything', async () => {
    const { server, callTool } = await addServer('everything', { transport });

    expect(server.tools.map(tool => tool.name)).toEqual(
      expect.arrayContaining(['echo', 'get-sum'])
    );
    expect(await callTool('echo', { message: 'Grüße 🌊' })).toBe('Echo: Grüße 🌊');
  });

  it('sends the headers that a server requires', async () => {
    const { callTool } = await addServer('private', { transport, headers: KEY_HEADERS });

    expect(await callTool('tool_0')).toBe('Call 1');
  });

  it('reports a server that refuses access', async () => {
    const { server } = await addServer('private', { transport });

    expect(server).toMatchObject({ status: 'unreachable', errorCode: 'server_unauthorized' });
  });

  it('refuses a redirect to another origin before it sends the headers', async () => {
    const { server } = await addServer('redirect', { transport, headers: KEY_HEADERS });

    expect(server).toMatchObject({ status: 'unreachable', errorCode: 'server_redirected' });
    expect(new Set(await (await fetch(`${servers.url}/other-origin-keys`)).json())).toEqual(
      new Set([null])
    );
  });

  it('fails a call whose server dies, and stops offering its tools', async () => {
    const { url, close } = await startMcpServers();
    registerCleanup(close);
    const { runtime, callTool } = await addServer('paged', { transport, url });

    await expect(callTool('tool_2')).rejects.toMatchObject({ code: 'server_disconnected' });
    expect(await listOfferedTools(runtime)).toEqual([]);
  });
});

it('lists the tools of every page', async () => {
  const { server } = await addServer('paged');

  expect(server.tools.map(tool => tool.name)).toEqual(['tool_0', 'tool_1', 'tool_2']);
});

it('keeps the session between calls', async () => {
  const { callTool } = await addServer('paged');
  await callTool('tool_0');

  expect(await callTool('tool_0')).toBe('Call 2');
});

it('rejects with the text of an error result', async () => {
  const { callTool } = await addServer('paged');

  await expect(callTool('tool_1')).rejects.toMatchObject({
    code: 'server_tool_failed',
    message: 'Invalid key none',
  });
});

it('removes a header value that a result quotes', async () => {
  const { callTool } = await addServer('private', { headers: KEY_HEADERS });

  await expect(callTool('tool_1')).rejects.toThrow('Invalid key [redacted]');
});

it('names an image instead of returning its bytes', async () => {
  const { callTool } = await addServer('everything');

  expect(await callTool('get-tiny-image')).toContain('[image of type image/png, not shown]');
});

it('gives equal tools of equally named servers their own names', async () => {
  const { runtime, form } = await addServer('paged');
  await runtime.mcp.testServer(await runtime.mcp.saveServer(form));

  expect(new Set((await listOfferedTools(runtime)).map(tool => tool.name)).size).toBe(6);
});

it('keeps a disabled tool out of the offer after another test', async () => {
  const { runtime, server } = await addServer('paged');
  await setToolEnabled(runtime.database, server.id, 'tool_1', false);
  await runtime.mcp.testServer(server.id);

  expect((await listOfferedTools(runtime)).map(tool => tool.target.tool)).toEqual([
    'tool_0',
    'tool_2',
  ]);
});

it.each([
  [
    'the server is disabled',
    ({ runtime, server }) => runtime.mcp.setServerEnabled(server.id, false),
  ],
  ['the phone is offline', ({ phone }) => phone.state.setState({ isOnline: false })],
])('offers no tools when %s', async (_name, changeState) => {
  const setup = await addServer('paged');
  await changeState(setup);

  expect(await listOfferedTools(setup.runtime)).toEqual([]);
});

it('writes headers to no database file', async () => {
  const { phone } = await addServer('private', { headers: KEY_HEADERS });

  const content = readdirSync(phone.rootDirectory)
    .filter(name => name.includes('.sqlite'))
    .map(name => readFileSync(join(phone.rootDirectory, name), 'latin1'))
    .join('');
  expect([content.includes('/private/http'), content.includes('secret-key')]).toEqual([
    true,
    false,
  ]);
});

it('deletes the headers with their server', async () => {
  const { phone, runtime, server } = await addServer('private', { headers: KEY_HEADERS });
  await runtime.mcp.removeServer(server.id);

  expect(phone.state.getState().secrets).toEqual({});
});

it('records its requests in Network Activity', async () => {
  const { runtime } = await addServer('paged');

  expect(await listNetworkActivity(runtime.database)).toMatchObject([
    { host: new URL(servers.url).host, purpose: 'mcp' },
  ]);
});

it('refuses to add a server without Premium', async () => {
  const { mcp } = await createTestPhone().startRuntime();

  await expect(
    mcp.saveServer({ name: 'Free', url: servers.url, transport: 'http', headers: [] })
  ).rejects.toMatchObject({ code: 'premium_required' });
});
