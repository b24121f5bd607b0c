/** Returns a function that starts `operation` once no other operation with the same `key` is running. */
export function createKeyedLock() {
  const runningOperations = new Map<string, Promise<unknown>>();

  return async function runExclusively<Result>(
    key: string,
    operation: () => Promise<Result>,
  ): Promise<Result> {
    while (runningOperations.has(key)) await Promise.allSettled([runningOperations.get(key)]);
    const result = operation().finally(() => runningOperations.delete(key));
    runningOperations.set(key, result);
    return result;
  };
}
