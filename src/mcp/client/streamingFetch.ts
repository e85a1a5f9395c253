import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { subscribeToAbort } from '../../common';
import type { HttpRequest, HttpResponseHead } from '../../native';
import type { Network } from '../../network';

/** The phone retains all text of a response until it ends. */
const MAX_RESPONSE_LENGTH = 16_000_000;

export type Fetch = (url: string | URL, init?: RequestInit) => Promise<Response>;

async function readText(body: ReadableStream<Uint8Array>): Promise<string> {
  const reader = body.getReader();
  let text = '';
  // Each chunk was encoded from whole characters, so it decodes by itself.
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read())
    text += utf8toStringLoose(chunk.value);
  return text;
}

/** React Native's Response cannot wrap a stream, so the members that read the body are replaced. */
function createResponse(
  { status, url, headers }: HttpResponseHead,
  body: ReadableStream<Uint8Array>
): Response {
  return Object.defineProperties(
    new Response(null, { status, headers: headers as Record<string, string> }),
    {
      url: { value: url },
      body: { value: body },
      text: { value: () => readText(body) },
      json: { value: async () => JSON.parse(await readText(body)) },
    }
  );
}

/**
 * The text-only part of fetch that the MCP transports use, recorded in Network Activity. React
 * Native's own fetch resolves only when a response is complete, so it cannot read server-sent events.
 */
export function createStreamingFetch(network: Network): Fetch {
  return (url, { method, headers, body: requestBody, signal } = {}) =>
    new Promise((resolve, reject) => {
      const controller = new AbortController();
      const unsubscribe = subscribeToAbort(signal ?? undefined, () => controller.abort());
      let isCanceled = false;
      const body: ReadableStream<Uint8Array> = new ReadableStream({
        start(stream) {
          network
            .streamRequest('mcp', {
              url: String(url),
              method: method as HttpRequest['method'],
              headers: Object.fromEntries(new Headers(headers).entries()),
              body: requestBody as string | undefined,
              maxResponseLength: MAX_RESPONSE_LENGTH,
              signal: controller.signal,
              onHead: head => resolve(createResponse(head, body)),
              onText(text) {
                if (!isCanceled) stream.enqueue(utf8fromStringLoose(text));
              },
            })
            .then(() => isCanceled || stream.close())
            .catch(error => {
              reject(error);
              stream.error(error);
            })
            .finally(unsubscribe);
        },
        cancel() {
          isCanceled = true;
          controller.abort();
        },
      });
    });
}
