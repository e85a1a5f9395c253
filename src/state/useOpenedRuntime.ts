import { createContext, useCallback, useContext, useEffect, useRef, useState } from 'react';
import { openRuntime, type Runtime } from '../runtime';
import type { Services } from '../services';
import { eraseStoredData, markErasePending } from '../settings';

export type RuntimeState =
  | { status: 'opening' }
  | { status: 'ready'; runtime: Runtime }
  | { status: 'failed'; error: unknown };

export interface OpenedRuntime {
  state: RuntimeState;
  /** Repeats the last attempt to open, after it failed. */
  retryOpening(): void;
  /** Stops all work, deletes everything, and starts as a new install. */
  clearAllData(): void;
}

export const ClearAllDataContext = createContext<() => void>(() => undefined);

export function useClearAllData(): () => void {
  return useContext(ClearAllDataContext);
}

/** Opens the runtime, and closes it on unmount. */
export function useOpenedRuntime(services: Services): OpenedRuntime {
  const [state, setState] = useState<RuntimeState>({ status: 'opening' });
  const [attemptCount, setAttemptCount] = useState(0);
  const previousClosed = useRef<Promise<unknown>>(Promise.resolve());
  const isErasePending = useRef(false);

  useEffect(() => {
    const opening = previousClosed.current.then(async () => {
      if (isErasePending.current) await eraseStoredData(services);
      isErasePending.current = false;
      return openRuntime(services);
    });
    opening.then(
      runtime => setState({ status: 'ready', runtime }),
      error => setState({ status: 'failed', error })
    );
    return () => {
      previousClosed.current = opening.then(runtime => runtime.close()).catch(() => undefined);
    };
  }, [services, attemptCount]);

  const retryOpening = useCallback(() => {
    setState({ status: 'opening' });
    setAttemptCount(count => count + 1);
  }, []);
  const clearAllData = useCallback(() => {
    isErasePending.current = true;
    void markErasePending(services.keyValueStore).then(retryOpening);
  }, [services, retryOpening]);
  return { state, retryOpening, clearAllData };
}
