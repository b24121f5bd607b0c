export type FieldPath = string[];

function listEntries(container: unknown): [string, unknown][] {
  if (container instanceof FormData) return [...container.entries()];
  return typeof container === 'object' && container !== null ? Object.entries(container) : [];
}

/** Returns every nested value of `container` with its path. */
export function listFields(container: unknown): { path: FieldPath; value: unknown }[] {
  return listEntries(container).flatMap(([name, value]) => [
    { path: [name], value },
    ...listFields(value).map((field) => ({ ...field, path: [name, ...field.path] })),
  ]);
}

/** Returns a copy of `container` that has `value` at `path`. */
export function replaceField(
  container: unknown,
  [name, ...remainingPath]: FieldPath,
  value: unknown,
): unknown {
  if (name === undefined) return value;
  const entries = new Map(listEntries(container));
  entries.set(name, replaceField(entries.get(name), remainingPath, value));

  if (container instanceof FormData) {
    const formData = new FormData();
    for (const [partName, part] of entries)
      formData.set(partName, part instanceof Blob ? part : String(part));
    return formData;
  }
  return /^\d+$/.test(name) ? [...entries.values()] : Object.fromEntries(entries);
}
