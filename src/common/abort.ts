import { AppError } from './errors';

export function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AppError('aborted', 'The operation was aborted by its signal');
}

/** Calls `listener` when `signal` aborts, or at once if it has. Returns the unsubscribe function. */
export function subscribeToAbort(
  signal: AbortSignal | undefined,
  listener: () => void
): () => void {
  if (signal?.aborted) listener();
  signal?.addEventListener('abort', listener);
  return () => signal?.removeEventListener('abort', listener);
}
