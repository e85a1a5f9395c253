import type { HttpResponseHead } from '../../src/native';

export function getResponseHead({ status, url, headers }: Response): HttpResponseHead {
  return { status, url, headers: Object.fromEntries(headers) };
}

export async function* readChunks({ body }: Response): AsyncGenerator<Uint8Array> {
  if (!body) return;
  const reader = body.getReader();
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) yield chunk.value;
}
