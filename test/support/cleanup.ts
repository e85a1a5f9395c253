const pendingCleanups: (() => unknown)[] = [];

/** Runs `cleanup` after the current test, in reverse order of registration. */
export function registerCleanup(cleanup: () => unknown): void {
  pendingCleanups.unshift(cleanup);
}

export async function runCleanups(): Promise<void> {
  for (const cleanup of pendingCleanups.splice(0)) {
    await cleanup();
  }
}
