import { McpServerError } from '../mcpErrors';
import type { ServerHeader } from '../serverForm';
import type { Fetch } from './streamingFetch';

const PROBE_HEADERS = {
  accept: 'application/json, text/event-stream',
  'content-type': 'application/json',
};
/** Not a JSON-RPC message, so the server executes nothing. */
const PROBE_BODY = '{}';

/**
 * Adds `secretHeaders` to each request. The phone follows redirects by itself and would forward
 * them, so each method and URL is first probed without them, and another origin is refused.
 */
export function createServerFetch(
  fetchStream: Fetch,
  serverUrl: URL,
  secretHeaders: ServerHeader[]
): Fetch {
  const probedRequests = new Set<string>();

  async function fetchSameOrigin(url: string | URL, init: RequestInit): Promise<Response> {
    const response = await fetchStream(url, init);
    const { origin } = new URL(response.url);
    if (origin === serverUrl.origin) return response;
    await response.body?.cancel();
    throw new McpServerError('server_redirected', `${serverUrl.origin} redirects to ${origin}`);
  }

  return async (url, init = {}) => {
    const { method = 'GET', signal } = init;
    const requestKey = `${method} ${url}`;
    if (secretHeaders.length > 0 && !probedRequests.has(requestKey)) {
      const body = method === 'POST' ? PROBE_BODY : undefined;
      const probe = await fetchSameOrigin(url, { method, signal, body, headers: PROBE_HEADERS });
      await probe.body?.cancel();
      probedRequests.add(requestKey);
    }
    const headers = new Headers(init.headers);
    secretHeaders.forEach(({ name, value }) => headers.set(name, value));
    return fetchSameOrigin(url, { ...init, headers });
  };
}
