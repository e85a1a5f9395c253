import type { IncomingMessage, ServerResponse } from 'node:http';
import { setTimeout as waitMs } from 'node:timers/promises';
import type { FakeFile } from './fakeFile';

export type DownloadFault =
  | { type: 'status'; status: number; retryAfterSeconds?: number }
  | { type: 'drop' | 'stall'; afterBytes: number }
  | { type: 'ignore_range' | 'range_as_200' | 'wrong_offset' | 'error_page' | 'corrupt' };

interface ServeOptions {
  fault?: DownloadFault;
  bytesPerSecond?: number;
  onSend(byteCount: number): void;
}

function parseRange({ headers }: IncomingMessage, sizeBytes: number): [number, number] | null {
  const match = /^bytes=(\d+)-(\d*)$/.exec(headers.range ?? '');
  return (
    match && [Number(match[1]), Math.min(match[2] ? Number(match[2]) + 1 : Infinity, sizeBytes)]
  );
}

/** Answers as the hub's CDN does, or as `fault` says. */
export async function serveFile(
  request: IncomingMessage,
  response: ServerResponse,
  file: FakeFile,
  { fault, bytesPerSecond, onSend }: ServeOptions
): Promise<unknown> {
  if (!request.headers['user-agent']?.startsWith('Atoll')) return response.writeHead(403).end();
  if (fault?.type === 'status')
    return response.writeHead(fault.status, { 'Retry-After': fault.retryAfterSeconds ?? 0 }).end();
  if (fault?.type === 'error_page') return response.end('<html>Sign in to this network</html>');

  const range = fault?.type === 'ignore_range' ? null : parseRange(request, file.sizeBytes);
  const [requestedOffset, endOffset] = range ?? [0, file.sizeBytes];
  if (requestedOffset >= file.sizeBytes) return response.writeHead(416).end();
  const startOffset = fault?.type === 'wrong_offset' ? requestedOffset + 1 : requestedOffset;
  response.writeHead(range && fault?.type !== 'range_as_200' ? 206 : 200, {
    'Content-Length': endOffset - startOffset,
    ...(range && { 'Content-Range': `bytes ${startOffset}-${endOffset - 1}/${file.sizeBytes}` }),
  });

  const cutOffset =
    fault && 'afterBytes' in fault
      ? Math.min(startOffset + fault.afterBytes, endOffset - 1)
      : endOffset;
  for (const chunk of file.readChunks(startOffset, cutOffset)) {
    if (response.destroyed) return;
    onSend(chunk.length);
    await new Promise(resolve =>
      response.write(fault?.type === 'corrupt' ? chunk.map(byte => ~byte) : chunk, resolve)
    );
    if (bytesPerSecond) await waitMs((chunk.length / bytesPerSecond) * 1000);
  }
  if (fault?.type === 'drop') return response.destroy();
  if (fault?.type !== 'stall') return response.end();
}
