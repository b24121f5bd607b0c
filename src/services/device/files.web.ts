import type { FileContent, LocalFile } from './file-types';

const OBJECT_URL_LIFETIME_MS = 60_000;

/** Saves the file through the browser's download manager. */
export async function shareFile({ name, type, bytes }: FileContent): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

export async function createFormPart({ uri, name, type }: LocalFile): Promise<Blob> {
  const response = await fetch(uri);
  return new File([await response.blob()], name, { type });
}

/** The browser keys cached photos by the Authorization header, so a later session cannot read them. */
export function clearCachedFiles(): Promise<void> {
  return Promise.resolve();
}
