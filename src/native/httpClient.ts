import { AppError } from '../common';

/** Names are in lower case in a response. */
export type HttpHeaders = Record<string, string | undefined>;

export interface HttpRequest {
  url: string;
  method?: 'GET' | 'POST' | 'DELETE';
  headers?: Record<string, string>;
  body?: string;
  /** A longer response is cut off, and rejects with `response_too_large`. */
  maxResponseBytes: number;
  /** Covers the whole exchange, and rejects with `timeout`. */
  timeoutMs: number;
  signal?: AbortSignal;
}

export interface HttpResponseHead {
  status: number;
  /** The URL after redirects. */
  url: string;
  headers: HttpHeaders;
}

export interface HttpResponse extends HttpResponseHead {
  body: Uint8Array;
}

export interface StreamRequest extends Pick<HttpRequest, 'url' | 'method' | 'headers' | 'body'> {
  /** In UTF-16 code units. A longer response is cut off, and rejects with `response_too_large`. */
  maxResponseLength: number;
  signal: AbortSignal;
  onHead(head: HttpResponseHead): void;
  /** Receives each new part of the body, after `onHead`. */
  onText(text: string): void;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  /** Relative to the app's directory. It is overwritten, and only by a 2xx response. */
  destinationPath: string;
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

export type HttpErrorCode = 'connection_failed' | 'timeout' | 'response_too_large' | 'aborted';

export class HttpError extends AppError<HttpErrorCode> {}

/** Follows redirects, and resolves for every status. Features use `Network`, which logs requests. */
export interface HttpClient {
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
  /** Delivers a UTF-8 body as it arrives, and resolves at its end. It has no timeout. */
  streamRequest(request: StreamRequest): Promise<void>;
}

/** Like `HttpClient`, but the body goes to a file without passing through JavaScript. */
export interface Downloader {
  downloadToFile(request: DownloadRequest): Promise<HttpResponseHead>;
}
