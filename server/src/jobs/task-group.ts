import type { Logger } from 'pino';

/** Runs background tasks concurrently, at most one per key, and logs their errors. */
export function createTaskGroup(logger: Logger) {
  const runningTasks = new Map<string, Promise<unknown>>();

  return {
    /** Does nothing while an earlier task with `key` is running. */
    startTask(key: string, operation: () => unknown): void {
      if (runningTasks.has(key)) return;
      const task = Promise.resolve()
        .then(operation)
        .catch((error: unknown) => logger.error({ err: error, job: key }, 'Job failed'))
        .finally(() => runningTasks.delete(key));
      runningTasks.set(key, task);
    },
    async waitUntilIdle(): Promise<void> {
      while (runningTasks.size > 0) await Promise.all(runningTasks.values());
    },
  };
}
