/** Caches the results of `compute` for the life of the returned function. Dates and choice values repeat across rows. */
export function memoiseByText<Result>(compute: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    const result = results.get(text) ?? compute(text);
    results.set(text, result);
    return result;
  };
}
