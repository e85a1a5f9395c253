/** Returns null unless `text` is an HTTP or HTTPS URL. On the phone, `URL` is the WHATWG polyfill. */
export function parseHttpUrl(text: string): URL | null {
  try {
    const url = new URL(text);
    return url.protocol === 'http:' || url.protocol === 'https:' ? url : null;
  } catch {
    return null;
  }
}
