import { assertNotAborted, subscribeToAbort } from '../../common';

export interface PriorityGate {
  /** Aborts all background work, and holds new background work back until `operation` settles. */
  runInForeground<Result>(operation: () => Promise<Result>): Promise<Result>;
  /** Waits until no foreground work runs. `operation`'s signal aborts when some starts. */
  runInBackground<Result>(
    signal: AbortSignal | undefined,
    operation: (signal: AbortSignal) => Promise<Result>
  ): Promise<Result>;
}

export function createPriorityGate(): PriorityGate {
  const backgroundControllers = new Set<AbortController>();
  const idleListeners: (() => void)[] = [];
  let foregroundCount = 0;

  function waitUntilIdle(signal: AbortSignal | undefined): Promise<void> {
    return new Promise(resolve => {
      const unsubscribe = subscribeToAbort(signal, resolve);
      idleListeners.push(unsubscribe, resolve);
    });
  }

  return {
    async runInForeground(operation) {
      foregroundCount++;
      backgroundControllers.forEach(controller => controller.abort());
      try {
        return await operation();
      } finally {
        foregroundCount--;
        if (foregroundCount === 0) idleListeners.splice(0).forEach(listener => listener());
      }
    },

    async runInBackground(signal, operation) {
      while (foregroundCount > 0) {
        await waitUntilIdle(signal);
        assertNotAborted(signal);
      }
      const controller = new AbortController();
      const unsubscribe = subscribeToAbort(signal, () => controller.abort());
      backgroundControllers.add(controller);
      try {
        return await operation(controller.signal);
      } finally {
        backgroundControllers.delete(controller);
        unsubscribe();
      }
    },
  };
}
