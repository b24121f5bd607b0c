/** Caches the results of the pure function `compute` by `getKey`. The cache is emptied when it is full. */
export function memoise<Input, Result>(
  compute: (input: Input) => Result,
  getKey: (input: Input) => string = String,
  maxResultCount = 5000,
): (input: Input) => Result {
  const entries = new Map<string, { result: Result }>();
  return (input) => {
    const key = getKey(input);
    const cachedEntry = entries.get(key);
    if (cachedEntry) return cachedEntry.result;
    if (entries.size >= maxResultCount) entries.clear();
    const result = compute(input);
    entries.set(key, { result });
    return result;
  };
}
