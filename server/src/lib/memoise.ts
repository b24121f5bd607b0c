const MAX_CACHED_RESULT_COUNT = 5000;

/** Caches the results of the pure function `compute` by `getKey`. The cache is emptied when it is full. */
export function memoise<Input, Result>(
  compute: (input: Input) => Result,
  getKey: (input: Input) => string = String,
): (input: Input) => Result {
  const entries = new Map<string, { result: Result }>();
  return (input) => {
    const key = getKey(input);
    const cachedEntry = entries.get(key);
    if (cachedEntry) return cachedEntry.result;
    if (entries.size >= MAX_CACHED_RESULT_COUNT) entries.clear();
    const result = compute(input);
    entries.set(key, { result });
    return result;
  };
}
