import type { HttpHeaders } from '../native';

const MAX_RETRY_AFTER_MS = 60_000;

/** Reads `Retry-After` as seconds or as a date. Returns null when it is absent or malformed. */
export function parseRetryAfterMs(headers: HttpHeaders): number | null {
  const value = headers['retry-after'] ?? '';
  const delayMs = /^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - Date.now();
  return Number.isNaN(delayMs) ? null : Math.min(Math.max(delayMs, 0), MAX_RETRY_AFTER_MS);
}
