import type { Network } from '../../network';
import { ToolError } from '../agentErrors';
import type { BuiltInTool } from '../agentTool';

const MAX_PAGE_BYTES = 2e6;
/** Longer than the executor's timeout, which aborts the request first. */
const REQUEST_TIMEOUT_MS = 60_000;

async function fetchPageText(network: Network, url: string, signal: AbortSignal): Promise<string> {
  const { parsePublicUrl } = await import('./publicAddress');
  const response = await network.sendRequest('web_fetch', {
    url: parsePublicUrl(url).href,
    headers: { accept: 'text/html, text/*, application/json' },
    maxResponseBytes: MAX_PAGE_BYTES,
    timeoutMs: REQUEST_TIMEOUT_MS,
    signal,
  });
  // The phone follows redirects by itself, so a response from a private address is discarded unread.
  parsePublicUrl(response.url);
  if (response.status >= 300)
    throw new ToolError('page_failed', `The HTTP status is ${response.status}`);
  const { extractPageText } = await import('./extractPageText');
  return extractPageText(response, signal);
}

export function createWebFetchTool(network: Network): BuiltInTool {
  return {
    name: 'web_fetch',
    description: 'Gets the text of a web page.',
    inputSchema: {
      type: 'object',
      properties: { url: { type: 'string' } },
      required: ['url'],
      additionalProperties: false,
    },
    runTool: ({ url }, signal) => fetchPageText(network, url as string, signal),
  };
}
