import { setTimeout as waitMs } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

export async function waitUntil(isDone: () => unknown, timeoutMs: number = 20_000): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await isDone())) {
    if (Date.now() > deadline)
      throw new Error(`Condition is false after ${timeoutMs} ms: ${isDone}`);
    await waitMs(POLL_INTERVAL_MS);
  }
}
