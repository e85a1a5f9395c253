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
} from '../native';
import { recordRequest, type NetworkPurpose } from './networkActivity';

// React Native's URL class mistakes an "@" in the path for the end of the user information.
const HOST_PATTERN = /^https?:\/\/(?:[^/\\?#]*@)?([^/\\?#]+)/i;

/** The app's only way to the network. Each request is in Network Activity before it is sent. */
export interface Network {
  sendRequest(purpose: NetworkPurpose, request: HttpRequest): Promise<HttpResponse>;
  downloadToFile(purpose: NetworkPurpose, request: DownloadRequest): Promise<HttpResponseHead>;
}

interface NetworkDependencies {
  connectivity: Connectivity;
  database: Queryable;
  downloader: Downloader;
  httpClient: HttpClient;
}

function parseHost(url: string): string {
  const host = HOST_PATTERN.exec(url)?.[1];
  if (!host)
    throw new AppError('invalid_url', 'url must begin with http:// or https:// and a host');
  return host.toLowerCase();
}

export function createNetwork({
  connectivity,
  database,
  downloader,
  httpClient,
}: NetworkDependencies): Network {
  async function sendAndRecord<Response extends HttpResponseHead>(
    purpose: NetworkPurpose,
    url: string,
    startRequest: () => Promise<Response>
  ): Promise<Response> {
    const host = parseHost(url);
    if (!connectivity.getState().isOnline)
      throw new AppError('offline', `isOnline is false, so ${host} was not contacted`);
    await recordRequest(database, host, purpose);
    const response = await startRequest();
    const finalHost = parseHost(response.url);
    if (finalHost !== host) await recordRequest(database, finalHost, purpose);
    return response;
  }

  return {
    sendRequest: (purpose, request) =>
      sendAndRecord(purpose, request.url, () => httpClient.sendRequest(request)),
    downloadToFile: (purpose, request) =>
      sendAndRecord(purpose, request.url, () => downloader.downloadToFile(request)),
  };
}
