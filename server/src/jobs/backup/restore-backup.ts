import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { getDataPaths } from '../../lib/data-paths.ts';
import { copyMissingFiles, findDamagedKeys, ignoreMissingPath, listDirectory } from './backup-files.ts';
import { snapshotDatabase } from './database-snapshot.ts';

interface RestoreOptions {
  backupPath: string;
  dataDirectory: string;
  shouldOverwrite?: boolean;
  shouldAllowDamagedFiles?: boolean;
}

interface RestoreResult {
  fileCount: number;
  damagedKeys: string[];
  /** Where the overwritten data was moved, when there was any. */
  replacedDirectory: string | null;
}

/** Every open connection to a WAL database holds a shared lock, which makes an exclusive lock fail. */
function isDatabaseInUse(databasePath: string): boolean {
  if (!existsSync(databasePath)) return false;
  const client = new Sqlite(databasePath, { timeout: 0 });
  try {
    client.pragma('locking_mode = EXCLUSIVE');
    client.exec('BEGIN EXCLUSIVE');
    return false;
  } catch (error) {
    // Any other error means that the database is corrupt, which is a reason to restore.
    return error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
  } finally {
    client.close();
  }
}

async function moveData(sourceDirectory: string, destinationDirectory: string): Promise<void> {
  const source = getDataPaths(sourceDirectory);
  const destination = getDataPaths(destinationDirectory);
  await ignoreMissingPath(rename(source.filesDirectory, destination.filesDirectory));
  for (const suffix of ['-wal', '-shm', '']) {
    await ignoreMissingPath(rename(source.databasePath + suffix, destination.databasePath + suffix));
  }
}

async function containsData(dataDirectory: string): Promise<boolean> {
  const { databasePath, filesDirectory } = getDataPaths(dataDirectory);
  const hasFiles = (await listDirectory(filesDirectory)).length > 0;
  return hasFiles || existsSync(databasePath) || existsSync(`${databasePath}-wal`);
}

/** Copies and verifies the backup in a staging directory, and only then moves it into `dataDirectory`. */
export async function restoreBackup(options: RestoreOptions): Promise<RestoreResult> {
  const { backupPath, dataDirectory } = options;
  const backup = getDataPaths(backupPath);
  if (!existsSync(backup.databasePath)) throw new Error(`${backupPath} contains no backup.`);
  const hasLiveData = await containsData(dataDirectory);
  if (hasLiveData && !options.shouldOverwrite) {
    throw new Error(`${dataDirectory} already contains data. Pass --overwrite to replace it.`);
  }
  if (isDatabaseInUse(getDataPaths(dataDirectory).databasePath)) {
    throw new Error(`The database in ${dataDirectory} is in use. Stop the server first.`);
  }

  await mkdir(dataDirectory, { recursive: true });
  const stagingDirectory = await mkdtemp(path.join(dataDirectory, 'restoring-'));
  try {
    const staging = getDataPaths(stagingDirectory);
    const fileHashes = await snapshotDatabase(backup.databasePath, staging.databasePath);
    await mkdir(staging.filesDirectory);
    await copyMissingFiles(backup.filesDirectory, staging.filesDirectory);
    const damagedKeys = await findDamagedKeys(staging.filesDirectory, fileHashes);
    if (damagedKeys.length > 0 && !options.shouldAllowDamagedFiles) {
      throw new Error(
        `These files are missing or do not match their hash: ${damagedKeys.join(', ')}. ` +
          'Choose another backup, or pass --allow-damaged-files.',
      );
    }

    const replacedDirectory = hasLiveData ? await mkdtemp(path.join(dataDirectory, 'replaced-')) : null;
    if (replacedDirectory) await moveData(dataDirectory, replacedDirectory);
    await moveData(stagingDirectory, dataDirectory);
    return { fileCount: fileHashes.size, damagedKeys, replacedDirectory };
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
}
