import { assertNotAborted, subscribeToAbort } from '../common';

/** Rejects with `aborted` as soon as `signal` aborts. */
export async function waitForDelay(delayMs: number, signal?: AbortSignal): Promise<void> {
  let unsubscribe = (): void => undefined;
  await new Promise<void>(resolve => {
    const timer = setTimeout(resolve, delayMs);
    unsubscribe = subscribeToAbort(signal, () => {
      clearTimeout(timer);
      resolve();
    });
  });
  unsubscribe();
  assertNotAborted(signal);
}
