import './installMcpPolyfills';
import { Client } from '@modelcontextprotocol/sdk/client/index.js';
import { SSEClientTransport } from '@modelcontextprotocol/sdk/client/sse.js';
import { StreamableHTTPClientTransport } from '@modelcontextprotocol/sdk/client/streamableHttp.js';
import { ErrorCode, McpError, type CallToolResult } from '@modelcontextprotocol/sdk/types.js';
import { CfWorkerJsonSchemaValidator } from '@modelcontextprotocol/sdk/validation/cfworker';
import { AppError, assertNotAborted, getErrorCode, subscribeToAbort } from '../../common';
import type { Network } from '../../network';
import { McpServerError } from '../mcpErrors';
import type { ServerHeader } from '../serverForm';
import type { ListedTool, McpServer } from '../serverQueries';
import { formatToolResult } from './formatToolResult';
import { redactHeaderValues } from './redactHeaderValues';
import { createServerFetch } from './serverFetch';
import { createStreamingFetch, type Fetch } from './streamingFetch';

const CLIENT_INFO = { name: 'Atoll', version: '0.1.0' };
const PING_TIMEOUT_MS = 5000;
const MAX_PAGE_COUNT = 50;
const UNAUTHORIZED_STATUSES = [401, 403];
const TRANSPORTS = { http: StreamableHTTPClientTransport, sse: SSEClientTransport };

export interface McpConnection {
  listTools(signal: AbortSignal): Promise<ListedTool[]>;
  callTool(
    name: string,
    toolArguments: Record<string, unknown>,
    signal: AbortSignal
  ): Promise<string>;
  checkIsAlive(): Promise<boolean>;
  close(): void;
}

/** Whether the server answered with a JSON-RPC error, as opposed to not answering. */
function isErrorResponse(error: unknown): error is McpError {
  return (
    error instanceof McpError &&
    error.code !== ErrorCode.ConnectionClosed &&
    error.code !== ErrorCode.RequestTimeout
  );
}

/** `outcome` is the HTTP status or the error of the last request. */
function createConnectError(outcome: unknown): unknown {
  if (typeof outcome === 'number') {
    const code = UNAUTHORIZED_STATUSES.includes(outcome) ? 'server_unauthorized' : 'server_invalid';
    return new McpServerError(
      outcome >= 500 ? 'server_unreachable' : code,
      `Initialization failed with HTTP status ${outcome}`
    );
  }
  const errorCode = getErrorCode(outcome);
  return ['disk_full', 'offline', 'server_redirected'].includes(errorCode)
    ? outcome
    : new McpServerError('server_unreachable', `Initialization failed with "${errorCode}"`);
}

export async function openConnection(
  network: Network,
  server: McpServer,
  headers: ServerHeader[],
  signal: AbortSignal
): Promise<McpConnection> {
  const url = new URL(server.url);
  const fetchFromServer = createServerFetch(createStreamingFetch(network), url, headers);
  // The SSE transport reduces errors to text, so the cause is taken from the request itself.
  let lastOutcome: unknown;
  const fetch: Fetch = (...request) => {
    const response = fetchFromServer(...request);
    response.then(
      ({ status }) => (lastOutcome = status),
      error => (lastOutcome = error)
    );
    return response;
  };

  // The default validator compiles schemas with `new Function`.
  const client = new Client(CLIENT_INFO, {
    jsonSchemaValidator: new CfWorkerJsonSchemaValidator(),
  });
  const unsubscribe = subscribeToAbort(signal, () => client.close());
  try {
    await client.connect(new TRANSPORTS[server.transport](url, { fetch }), { signal });
  } catch {
    await client.close();
    assertNotAborted(signal);
    throw createConnectError(lastOutcome);
  } finally {
    unsubscribe();
  }
  return wrapClient(client, headers);
}

function wrapClient(client: Client, headers: ServerHeader[]): McpConnection {
  let runningPing: Promise<boolean> | undefined;

  function checkIsAlive(): Promise<boolean> {
    runningPing ??= client
      .ping({ timeout: PING_TIMEOUT_MS })
      .then(() => true, isErrorResponse)
      .finally(() => (runningPing = undefined));
    return runningPing;
  }

  // The SDK leaves a request pending when its stream breaks. Closing the client rejects it.
  client.onerror = async () => {
    if (!(await checkIsAlive())) await client.close();
  };

  return {
    checkIsAlive,
    close: () => client.close(),
    async listTools(signal) {
      if (!client.getServerCapabilities()?.tools) return [];
      const toolsByName = new Map<string, ListedTool>();
      let cursor: string | undefined;
      for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex++) {
        const page = await client.listTools({ cursor }, { signal });
        for (const { name, description = '', inputSchema, execution } of page.tools) {
          // Such a tool refuses a plain `tools/call`.
          if (execution?.taskSupport !== 'required')
            toolsByName.set(name, { name, description, inputSchema });
        }
        cursor = page.nextCursor;
        if (!cursor) return [...toolsByName.values()];
      }
      throw new McpServerError(
        'server_invalid',
        `tools/list has more than ${MAX_PAGE_COUNT} pages`
      );
    },
    async callTool(name, toolArguments, signal) {
      const result = (await client
        .callTool({ name, arguments: toolArguments }, undefined, { signal })
        .catch(error => {
          assertNotAborted(signal);
          // A request is not sent when Network Activity cannot record it.
          if (getErrorCode(error) === 'disk_full')
            throw new AppError('disk_full', 'The request was not recorded');
          // The body of an HTTP error can repeat the request's headers, so it is not passed on.
          throw isErrorResponse(error)
            ? new McpServerError('server_tool_failed', redactHeaderValues(error.message, headers))
            : new McpServerError('server_disconnected', 'The connection failed during the call');
        })) as CallToolResult;
      const text = redactHeaderValues(formatToolResult(result), headers);
      if (result.isError) throw new McpServerError('server_tool_failed', text);
      return text;
    },
  };
}
