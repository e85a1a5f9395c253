import { subscribeToAbort } from '../../src/common';
import { HttpError, type HttpClient, type StreamRequest } from '../../src/native';
import { getResponseHead, readChunks } from './fetchResponses';

async function streamRequest({
  url,
  method,
  headers,
  body,
  maxResponseLength,
  signal,
  onHead,
  onText,
}: StreamRequest): Promise<void> {
  try {
    const response = await fetch(url, { method, headers, body, signal });
    onHead(getResponseHead(response));
    const decoder = new TextDecoder();
    let receivedLength = 0;
    for await (const chunk of readChunks(response)) {
      const text = decoder.decode(chunk, { stream: true });
      receivedLength += text.length;
      if (receivedLength > maxResponseLength)
        throw new HttpError(
          'response_too_large',
          `The body exceeds maxResponseLength of ${maxResponseLength}`
        );
      onText(text);
    }
  } catch (error) {
    throw error instanceof HttpError
      ? error
      : new HttpError(signal.aborted ? 'aborted' : 'connection_failed', String(error));
  }
}

export function createNodeHttpClient(): HttpClient {
  return {
    streamRequest,
    async sendRequest({ url, method, headers, body, maxResponseBytes, timeoutMs, signal }) {
      const controller = new AbortController();
      const timer = setTimeout(
        () => controller.abort(new HttpError('timeout', `timeoutMs of ${timeoutMs} elapsed`)),
        timeoutMs
      );
      const unsubscribe = subscribeToAbort(signal, () =>
        controller.abort(new HttpError('aborted', 'The request was aborted by its signal'))
      );
      try {
        const response = await fetch(url, { method, headers, body, signal: controller.signal });
        const chunks: Uint8Array[] = [];
        let receivedBytes = 0;
        for await (const chunk of readChunks(response)) {
          receivedBytes += chunk.length;
          if (receivedBytes > maxResponseBytes) {
            controller.abort(
              new HttpError(
                'response_too_large',
                `The body exceeds maxResponseBytes of ${maxResponseBytes}`
              )
            );
            throw controller.signal.reason;
          }
          chunks.push(chunk);
        }
        return { ...getResponseHead(response), body: new Uint8Array(Buffer.concat(chunks)) };
      } catch (error) {
        throw controller.signal.reason ?? new HttpError('connection_failed', String(error));
      } finally {
        clearTimeout(timer);
        unsubscribe();
      }
    },
  };
}
