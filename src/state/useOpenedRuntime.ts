import { useCallback, useEffect, useState } from 'react';
import { openRuntime, type Runtime } from '../runtime';
import type { Services } from '../services';

export type RuntimeState =
  | { status: 'opening' }
  | { status: 'ready'; runtime: Runtime }
  | { status: 'failed'; error: unknown };

/** Opens the runtime, and closes it on unmount. The returned function tries again after a failure. */
export function useOpenedRuntime(services: Services): [RuntimeState, () => void] {
  const [state, setState] = useState<RuntimeState>({ status: 'opening' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const opening = openRuntime(services);
    opening.then(
      runtime => setState({ status: 'ready', runtime }),
      error => setState({ status: 'failed', error })
    );
    return () => {
      opening.then(runtime => runtime.close()).catch(() => undefined);
    };
  }, [services, attemptCount]);

  const reopenRuntime = useCallback(() => {
    setState({ status: 'opening' });
    setAttemptCount(count => count + 1);
  }, []);
  return [state, reopenRuntime];
}
