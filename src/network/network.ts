import { AppError } from '../common';
import type { Queryable } from '../database';
import type {
  Connectivity,
  Downloader,
  DownloadRequest,
  HttpClient,
  HttpRequest,
  HttpResponse,
  HttpResponseHead,
  StreamRequest,
} from '../native';
import { recordRequest, type NetworkPurpose } from './networkActivity';
import { parseHttpUrl } from './parseHttpUrl';

/** The app's only way to the network. Each request is in Network Activity before it is sent. */
export interface Network {
  sendRequest(purpose: NetworkPurpose, request: HttpRequest): Promise<HttpResponse>;
  streamRequest(purpose: NetworkPurpose, request: StreamRequest): Promise<void>;
  downloadToFile(purpose: NetworkPurpose, request: DownloadRequest): Promise<HttpResponseHead>;
}

interface NetworkDependencies {
  connectivity: Connectivity;
  database: Queryable;
  downloader: Downloader;
  httpClient: HttpClient;
}

function parseHost(url: string): string {
  const host = parseHttpUrl(url)?.host;
  if (!host)
    throw new AppError('invalid_url', 'url must begin with http:// or https:// and a host');
  return host;
}

export function createNetwork({
  connectivity,
  database,
  downloader,
  httpClient,
}: NetworkDependencies): Network {
  async function recordStart(purpose: NetworkPurpose, url: string): Promise<void> {
    const host = parseHost(url);
    if (!connectivity.getState().isOnline)
      throw new AppError('offline', `isOnline is false, so ${host} was not contacted`);
    await recordRequest(database, host, purpose);
  }

  async function recordRedirect(
    purpose: NetworkPurpose,
    url: string,
    finalUrl: string
  ): Promise<void> {
    const finalHost = parseHost(finalUrl);
    if (finalHost !== parseHost(url)) await recordRequest(database, finalHost, purpose);
  }

  async function sendAndRecord<Response extends HttpResponseHead>(
    purpose: NetworkPurpose,
    url: string,
    startRequest: () => Promise<Response>
  ): Promise<Response> {
    await recordStart(purpose, url);
    const response = await startRequest();
    await recordRedirect(purpose, url, response.url);
    return response;
  }

  async function streamRequest(purpose: NetworkPurpose, request: StreamRequest): Promise<void> {
    await recordStart(purpose, request.url);
    await new Promise<void>((resolve, reject) => {
      function onHead(head: HttpResponseHead): void {
        recordRedirect(purpose, request.url, head.url).catch(reject);
        request.onHead(head);
      }
      httpClient.streamRequest({ ...request, onHead }).then(resolve, reject);
    });
  }

  return {
    streamRequest,
    sendRequest: (purpose, request) =>
      sendAndRecord(purpose, request.url, () => httpClient.sendRequest(request)),
    downloadToFile: (purpose, request) =>
      sendAndRecord(purpose, request.url, () => downloader.downloadToFile(request)),
  };
}
