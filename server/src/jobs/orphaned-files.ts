import { mkdirSync, readdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import type { Dependencies } from '../context.ts';
import type { Database } from '../db/connection.ts';
import { getDataPaths } from '../lib/data-paths.ts';
import { getThumbnailKey } from '../modules/files/file-content.ts';
import { files } from '../modules/files/files.tables.ts';
import { imports } from '../modules/imports/imports.tables.ts';
import { getRejectedRowsKey } from '../modules/imports/rejected-rows.ts';
import { organisations } from '../modules/organisations/organisations.tables.ts';

/** Returns the names of the files in `filesDirectory` that no row of `db` refers to. */
export function listOrphanedKeys(db: Database, filesDirectory: string): string[] {
  const fileRows = db.select({ key: files.key }).from(files).all();
  const importRows = db.select({ sourceKey: imports.sourceKey }).from(imports).all();
  const referencedKeys = new Set([
    ...fileRows.flatMap(({ key }) => [key, getThumbnailKey(key)]),
    ...importRows.flatMap((row) => [row.sourceKey, getRejectedRowsKey(row)]),
  ]);
  return readdirSync(filesDirectory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && !referencedKeys.has(entry.name))
    .map((entry) => entry.name);
}

/**
 * Clears the file store of what a crash left between the write of a file and the commit of its row.
 * Call it while no request is running, because a running request's file has no row yet either.
 */
export function clearOrphanedFiles(
  { db, logger }: Pick<Dependencies, 'db' | 'logger'>,
  dataDirectory: string,
): void {
  // Stored files beside an empty database mean that the database has yet to be restored.
  if (!db.select({ id: organisations.id }).from(organisations).get()) return;

  const { filesDirectory } = getDataPaths(dataDirectory);
  const orphanDirectory = path.join(dataDirectory, 'orphaned-files');
  for (const key of listOrphanedKeys(db, filesDirectory)) {
    const filePath = path.join(filesDirectory, key);
    try {
      if (key.endsWith('.partial')) {
        rmSync(filePath);
      } else {
        // Moved, not deleted: if the database was restored from an older copy, this may be an acknowledged file.
        mkdirSync(orphanDirectory, { recursive: true });
        renameSync(filePath, path.join(orphanDirectory, key));
        logger.warn({ key, orphanDirectory }, 'Moved a stored file that no row refers to');
      }
    } catch (error) {
      logger.error({ err: error, key }, 'Failed to clear an orphaned file');
    }
  }
}
