import { mkdirSync } from 'node:fs';
import { open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Stores immutable content under server-generated keys. */
export interface FileStore {
  /** Resolves once the content is durable. A failed write leaves no file. */
  write(key: string, content: Buffer | Iterable<string>): Promise<void>;
  read(key: string): Promise<Buffer>;
  remove(key: string): Promise<void>;
  getPath(key: string): string;
}

async function syncDirectory(directory: string): Promise<void> {
  // Windows cannot open a directory for fsync.
  if (process.platform === 'win32') return;
  const handle = await open(directory, 'r');
  await handle.sync().finally(() => handle.close());
}

export function createDiskFileStore(directory: string): FileStore {
  mkdirSync(directory, { recursive: true });
  const getPath = (key: string) => path.resolve(directory, path.basename(key));

  return {
    getPath,
    read: (key) => readFile(getPath(key)),
    remove: (key) => rm(getPath(key), { force: true }),
    async write(key, content) {
      const temporaryPath = `${getPath(key)}.partial`;
      try {
        await writeFile(temporaryPath, content, { flush: true });
        await rename(temporaryPath, getPath(key));
      } catch (error) {
        await rm(temporaryPath, { force: true });
        throw error;
      }
      await syncDirectory(directory);
    },
  };
}
