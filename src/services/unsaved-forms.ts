type UnsavedChangesCheck = () => boolean;

const checks = new Set<UnsavedChangesCheck>();

/** Returns the function that unregisters the form. */
export function registerForm(hasUnsavedChanges: UnsavedChangesCheck): () => void {
  checks.add(hasUnsavedChanges);
  return () => checks.delete(hasUnsavedChanges);
}

export function hasUnsavedForm(): boolean {
  return [...checks].some((hasUnsavedChanges) => hasUnsavedChanges());
}
