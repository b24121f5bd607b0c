import { link, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { hashSha256 } from '../../lib/tokens.ts';

/** Resolves to null when `operation` fails because its path does not exist. */
export async function ignoreMissingPath<Result>(operation: Promise<Result>): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return null;
    throw error;
  }
}

export async function listDirectory(directory: string): Promise<string[]> {
  return (await ignoreMissingPath(readdir(directory))) ?? [];
}

/** Resolves to false when `existingPath` is absent or the file system has no hard links. */
function tryHardLink(existingPath: string, newPath: string): Promise<boolean> {
  return link(existingPath, newPath).then(
    () => true,
    () => false,
  );
}

/**
 * Copies each file of `sourceDirectory` that `destinationDirectory` lacks.
 * Stored files are immutable, so one that `linkDirectory` already holds becomes a hard link to that copy.
 */
export async function copyMissingFiles(
  sourceDirectory: string,
  destinationDirectory: string,
  linkDirectory?: string,
): Promise<void> {
  const copiedKeys = new Set(await listDirectory(destinationDirectory));
  for (const key of await listDirectory(sourceDirectory)) {
    if (copiedKeys.has(key) || key.endsWith('.partial')) continue;
    const destinationPath = path.join(destinationDirectory, key);
    if (linkDirectory && (await tryHardLink(path.join(linkDirectory, key), destinationPath))) continue;
    const content = await ignoreMissingPath(readFile(path.join(sourceDirectory, key)));
    if (content) await writeFile(destinationPath, content, { flush: true });
  }
}

/** Returns the keys of `fileHashes` whose file in `directory` is absent or has another SHA-256. */
export async function findDamagedKeys(
  directory: string,
  fileHashes: Iterable<[string, string]>,
): Promise<string[]> {
  const damagedKeys: string[] = [];
  for (const [key, expectedHash] of fileHashes) {
    const content = await ignoreMissingPath(readFile(path.join(directory, key)));
    if (!content || hashSha256(content) !== expectedHash) damagedKeys.push(key);
  }
  return damagedKeys;
}

export async function removeFiles(directory: string, keys: string[]): Promise<void> {
  for (const key of keys) await rm(path.join(directory, key), { force: true });
}
