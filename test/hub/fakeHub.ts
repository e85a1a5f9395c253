// A loopback server with the shapes and quirks of ModelScope's API, written from its SDK.

import { once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type IncomingMessage,
  type Server,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import type { FakeFile } from './fakeFile';
import { serveFile, type DownloadFault } from './serveFile';

export const FAKE_HUB_TOKEN = 'ms-test-token';

export interface FakeRepository {
  id: string;
  files: FakeFile[];
  license?: string;
  downloadCount?: number;
  isGated?: boolean;
}

export interface FakeHub {
  url: string;
  repositories: FakeRepository[];
  /** Each API request takes the next one in place of its answer. */
  apiFaults: { status: number; body?: string }[];
  /** Each file request takes the next one. An undefined entry is a normal answer. */
  downloadFaults: (DownloadFault | undefined)[];
  requests: { url: string; headers: IncomingHttpHeaders }[];
  transferredBytes: number;
  close(): Promise<void>;
}

function sendJson(response: ServerResponse, status: number, body: object): unknown {
  return response
    .writeHead(status, { 'Content-Type': 'application/json' })
    .end(JSON.stringify(body));
}

function sendSearchPage(
  response: ServerResponse,
  repositories: FakeRepository[],
  query: URLSearchParams
): unknown {
  const search = (query.get('search') ?? '').toLowerCase();
  const pageSize = Number(query.get('page_size'));
  const endIndex = Number(query.get('page_number')) * pageSize;
  if ([...search].length > 100 || pageSize > 50 || endIndex > 3000) {
    return sendJson(response, 200, {
      success: false,
      code: 'InputParameterError',
      message: '参数错误',
    });
  }
  const matches = repositories.filter(({ id }) => id.toLowerCase().includes(search));
  const models = matches.slice(endIndex - pageSize, endIndex).map(repository => ({
    id: repository.id,
    display_name: null,
    license: repository.license ?? null,
    downloads: repository.downloadCount ?? 0,
    file_size: repository.files.reduce((total, file) => total + file.sizeBytes, 0),
    private: false,
    gated: repository.isGated ?? false,
  }));
  return sendJson(response, 200, { success: true, data: { total_count: matches.length, models } });
}

function sendListing(response: ServerResponse, { files }: FakeRepository): unknown {
  const directory = { Type: 'tree', Name: 'docs', Path: 'docs', Size: 0, Sha256: '', Revision: '' };
  const blobs = files.map(({ path, sizeBytes, getSha256 }) => ({
    Type: 'blob',
    Name: path.split('/').at(-1),
    Path: path,
    Size: sizeBytes,
    Sha256: getSha256(),
    Revision: getSha256().slice(0, 40),
  }));
  return sendJson(response, 200, {
    Code: 200,
    Success: true,
    Data: { Files: [directory, ...blobs] },
  });
}

function hasToken({ headers }: IncomingMessage): boolean {
  return (
    headers.authorization === `Bearer ${FAKE_HUB_TOKEN}` &&
    headers.cookie === `m_session_id=${FAKE_HUB_TOKEN}`
  );
}

async function listenOnLoopback(server: Server): Promise<string> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

export async function startFakeHub(
  repositories: FakeRepository[],
  bytesPerSecond?: number
): Promise<FakeHub> {
  function handleApiRequest(request: IncomingMessage, response: ServerResponse): unknown {
    const { pathname, searchParams } = new URL(request.url ?? '', hub.url);
    hub.requests.push({ url: request.url ?? '', headers: request.headers });
    const fault = hub.apiFaults.shift();
    if (fault) return response.writeHead(fault.status, { 'Retry-After': 0 }).end(fault.body);
    if (pathname === '/openapi/v1/models')
      return sendSearchPage(response, hub.repositories, searchParams);

    const [, repoId, isListing] = /^\/api\/v1\/models\/(.+)\/repo(\/files)?$/.exec(pathname) ?? [];
    const repository = hub.repositories.find(({ id }) => id === repoId);
    if (!repository)
      return sendJson(response, 404, { Code: 10010205001, Message: '模型不存在', Success: false });
    if (repository.isGated && !hasToken(request))
      return sendJson(response, 403, { Code: 10010101001, Message: '无权访问', Success: false });
    if (isListing) return sendListing(response, repository);
    searchParams.set('repoId', repoId);
    return response.writeHead(302, { Location: `${cdnUrl}/?${searchParams}` }).end();
  }

  function handleCdnRequest(request: IncomingMessage, response: ServerResponse): unknown {
    const { searchParams } = new URL(request.url ?? '', cdnUrl);
    const file = hub.repositories
      .find(({ id }) => id === searchParams.get('repoId'))
      ?.files.find(({ path }) => path === searchParams.get('FilePath'));
    if (!file) return response.writeHead(404).end();
    return serveFile(request, response, file, {
      bytesPerSecond,
      fault: hub.downloadFaults.shift(),
      onSend: byteCount => (hub.transferredBytes += byteCount),
    });
  }

  const servers = [createServer(handleApiRequest), createServer(handleCdnRequest)];
  const [url, cdnUrl] = await Promise.all(servers.map(listenOnLoopback));
  const hub: FakeHub = {
    url,
    repositories,
    apiFaults: [],
    downloadFaults: [],
    requests: [],
    transferredBytes: 0,
    async close() {
      servers.forEach(server => server.close().closeAllConnections());
    },
  };
  return hub;
}
