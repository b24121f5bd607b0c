import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import * as Sharing from 'expo-sharing';
import type { FileContent, LocalFile, RemoteFile, TransferOptions } from './file-types';

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, 'downloads');
}

function prepareDownloadFile(name: string): File {
  const directory = getDownloadDirectory();
  directory.create({ idempotent: true });
  return new File(directory, name.replace(/[/\\:*?"<>|#%[\]{}^`]/g, '-'));
}

/** Writes the file to the cache and opens the share sheet, from which it can be viewed, printed or sent. */
export async function shareFile({ name, type, bytes }: FileContent): Promise<void> {
  const file = prepareDownloadFile(name);
  file.create({ overwrite: true });
  file.write(bytes);
  await Sharing.shareAsync(file.uri, { mimeType: type, dialogTitle: name });
}

/** Like `shareFile`, but the platform streams the response straight to disk. */
export async function downloadAndShareFile(
  { url, headers, name, type }: RemoteFile,
  { signal, onProgress }: TransferOptions,
): Promise<void> {
  const file = await File.downloadFileAsync(url, prepareDownloadFile(name), {
    headers,
    signal,
    idempotent: true,
    onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
  });
  await Sharing.shareAsync(file.uri, { mimeType: type, dialogTitle: name });
}

/** React Native's FormData takes `{ uri, name, type }` in place of a Blob and streams the file itself. */
export async function createFormPart({ uri, name, type }: LocalFile): Promise<Blob> {
  return { uri, name, type } as LocalFile & Blob;
}

export async function clearCachedFiles(): Promise<void> {
  const directory = getDownloadDirectory();
  if (directory.exists) directory.delete();
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
