// MCP servers on 127.0.0.1, chosen by path. Prints the port, and exits when its stdin closes.

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { Server } from '@modelcontextprotocol/sdk/server/index.js';
import { SSEServerTransport } from '@modelcontextprotocol/sdk/server/sse.js';
import { StreamableHTTPServerTransport } from '@modelcontextprotocol/sdk/server/streamableHttp.js';
import { CallToolRequestSchema, ListToolsRequestSchema } from '@modelcontextprotocol/sdk/types.js';
import { createServer as createEverythingServer } from '@modelcontextprotocol/server-everything/dist/server/index.js';

const PAGE_COUNT = 3;
const transports = new Map();
const receivedKeys = [];

/** Lists one tool a page. `tool_0` counts its calls, `tool_1` fails, and `tool_2` ends the process. */
function createPagedServer() {
  const server = new Server({ name: 'paged', version: '1' }, { capabilities: { tools: {} } });
  let callCount = 0;
  server.setRequestHandler(ListToolsRequestSchema, ({ params }) => {
    const pageIndex = Number(params?.cursor ?? 0);
    return {
      tools: [{ name: `tool_${pageIndex}`, inputSchema: { type: 'object' } }],
      nextCursor: pageIndex + 1 < PAGE_COUNT ? String(pageIndex + 1) : undefined,
    };
  });
  server.setRequestHandler(CallToolRequestSchema, ({ params: { name } }, { requestInfo }) => {
    if (name === 'tool_0') return { content: [{ type: 'text', text: `Call ${++callCount}` }] };
    if (name === 'tool_1')
      return {
        isError: true,
        content: [
          { type: 'text', text: `Invalid key ${requestInfo.headers['x-api-key'] ?? 'none'}` },
        ],
      };
    return new Promise(() => setTimeout(() => process.exit(), 100));
  });
  return server;
}

async function serveTransport(request, response, { pathname, searchParams }) {
  const [, serverName, endpoint] = pathname.split('/');
  const transport = transports.get(
    request.headers['mcp-session-id'] ?? searchParams.get('sessionId')
  );
  if (transport)
    return endpoint === 'message'
      ? transport.handlePostMessage(request, response)
      : transport.handleRequest(request, response);

  const server =
    serverName === 'everything' ? createEverythingServer().server : createPagedServer();
  if (endpoint === 'sse') {
    const sseTransport = new SSEServerTransport(`/${serverName}/message`, response);
    transports.set(sseTransport.sessionId, sseTransport);
    return server.connect(sseTransport);
  }
  const httpTransport = new StreamableHTTPServerTransport({
    sessionIdGenerator: randomUUID,
    onsessioninitialized: sessionId => transports.set(sessionId, httpTransport),
  });
  await server.connect(httpTransport);
  return httpTransport.handleRequest(request, response);
}

async function startListener(handleRequest) {
  const server = createHttpServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return server.address().port;
}

const otherOriginPort = await startListener((request, response) => {
  receivedKeys.push(request.headers['x-api-key'] ?? null);
  response.end();
});

const port = await startListener((request, response) => {
  const url = new URL(request.url, 'http://127.0.0.1');
  if (url.pathname === '/other-origin-keys') return response.end(JSON.stringify(receivedKeys));
  if (url.pathname.startsWith('/redirect/'))
    return response.writeHead(307, { location: `http://127.0.0.1:${otherOriginPort}/` }).end();
  if (!/^\/(everything|paged|private)\/(http|sse|message)$/.test(url.pathname))
    return response.writeHead(404).end();
  if (url.pathname.startsWith('/private/') && request.headers['x-api-key'] !== 'secret-key')
    return response.writeHead(401).end();
  return serveTransport(request, response, url);
});

console.log(String(port));
process.stdin.on('end', () => process.exit()).resume();
