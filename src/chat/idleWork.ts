import { assertNotAborted, getErrorCode } from '../common';
import type { Model } from '../models';
import type { ChatDependencies } from './chatDependencies';
import { createCacheOwner, saveKvState } from './kvStates';
import { createPrompt } from './prompt/createPrompt';
import { loadHistory } from './prompt/loadHistory';

export interface PrefillTarget {
  conversationId: string;
  model: Model;
}

/** What the app does while the user reads. It runs only in the foreground, and any other model work preempts it. */
export interface IdleWork {
  /** Prefills `target`, if given, and then updates the memory index. Replaces the work in progress. */
  startWork(target?: PrefillTarget): void;
  stopWork(): Promise<void>;
  waitUntilFinished(): Promise<void>;
}

/** Trims the history and evaluates it, so that the next Send evaluates only new tokens. */
function prefillConversation(
  dependencies: ChatDependencies,
  target: PrefillTarget,
  signal: AbortSignal
): Promise<void> {
  const { conversationId, model } = target;
  const cacheOwner = createCacheOwner(dependencies, conversationId, model);
  return dependencies.languageModels.runWithModel(
    model,
    { priority: 'background', signal, cacheOwner },
    async (session, sessionSignal) => {
      const history = await loadHistory(dependencies, session, target);
      assertNotAborted(sessionSignal);
      await session.prefillPrompt(createPrompt(history), sessionSignal);
      assertNotAborted(sessionSignal);
      await saveKvState(dependencies, session, conversationId, model);
    }
  );
}

export function createIdleWork(dependencies: ChatDependencies): IdleWork {
  const { appLifecycle, memory } = dependencies;
  let controller = new AbortController();
  let finished = Promise.resolve();

  // Send does the same work itself when it is missing, and reports any error then.
  async function runWork(target: PrefillTarget | undefined, signal: AbortSignal): Promise<void> {
    if (target && !signal.aborted)
      await prefillConversation(dependencies, target, signal).catch(() => undefined);
    let isPreempted = true;
    while (isPreempted && !signal.aborted) {
      isPreempted = await memory.updateIndex(signal).then(
        () => false,
        error => getErrorCode(error) === 'aborted'
      );
    }
  }

  return {
    startWork(target) {
      controller.abort();
      if (!appLifecycle.getState().isForeground) return;
      controller = new AbortController();
      const { signal } = controller;
      finished = finished.then(() => runWork(target, signal));
    },
    stopWork() {
      controller.abort();
      return finished;
    },
    waitUntilFinished: () => finished,
  };
}
