/** Long operations, each of which can be stopped by its key. */
export interface RunningTasks {
  runTask<Result>(
    key: string,
    operation: (signal: AbortSignal) => Promise<Result>
  ): Promise<Result>;
  isRunning(key: string): boolean;
  /** Resolves once the task has settled. */
  stopTask(key: string): Promise<void>;
  stopAllTasks(): Promise<void>;
}

export function createRunningTasks(): RunningTasks {
  const tasks = new Map<string, { controller: AbortController; settled: Promise<unknown> }>();

  async function stopTask(key: string): Promise<void> {
    const task = tasks.get(key);
    task?.controller.abort();
    await task?.settled;
  }

  return {
    stopTask,
    isRunning: key => tasks.has(key),
    runTask(key, operation) {
      const controller = new AbortController();
      const result = operation(controller.signal).finally(() => tasks.delete(key));
      tasks.set(key, { controller, settled: result.catch(() => undefined) });
      return result;
    },
    async stopAllTasks() {
      await Promise.all([...tasks.keys()].map(stopTask));
    },
  };
}
