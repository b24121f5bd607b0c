import axios from 'axios';
import type { FileContent, LocalFile, RemoteFile, TransferOptions } from './file-types';

const OBJECT_URL_LIFETIME_MS = 60_000;

function saveBlob(name: string, blob: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

/** Saves the file through the browser's download manager. */
export async function shareFile({ name, type, bytes }: FileContent): Promise<void> {
  saveBlob(name, new Blob([bytes], { type }));
}

/** Like `shareFile`, but the response stays a Blob, which the browser moves to disk when it is large. */
export async function downloadAndShareFile(
  { url, headers, name }: RemoteFile,
  { signal, onProgress }: TransferOptions,
): Promise<void> {
  const response = await axios.get<Blob>(url, {
    headers,
    signal,
    responseType: 'blob',
    onDownloadProgress: ({ loaded }) => onProgress(loaded),
  });
  saveBlob(name, response.data);
}

export async function createFormPart({ uri, name, type }: LocalFile): Promise<Blob> {
  const response = await fetch(uri);
  return new File([await response.blob()], name, { type });
}

/** The browser keys cached photos by the Authorization header, so a later session cannot read them. */
export function clearCachedFiles(): Promise<void> {
  return Promise.resolve();
}
