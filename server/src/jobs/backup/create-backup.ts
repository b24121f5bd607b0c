import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import type { Dependencies } from '../../context.ts';
import { MIGRATIONS_DIRECTORY } from '../../db/migrate.ts';
import { getDataPaths } from '../../lib/data-paths.ts';
import { getNow } from '../../lib/dates.ts';
import { backupRuns, type BackupRun } from '../../modules/backups/backups.tables.ts';
import {
  findLatestBackupPath,
  PARTIAL_SUFFIX,
  removeExpiredBackups,
  toBackupName,
} from './backup-directory.ts';
import { copyMissingFiles, findDamagedKeys, removeFiles } from './backup-files.ts';
import { snapshotDatabase } from './database-snapshot.ts';

export interface BackupOptions {
  dataDirectory: string;
  backupDirectory: string;
  retentionDays: number;
}

export interface BackupResult {
  backupPath: string;
  /** The keys of stored files that are missing or do not match their hash. */
  damagedKeys: string[];
}

type BackupDependencies = Pick<Dependencies, 'db' | 'clock' | 'logger'>;

/** Copies the live data into `outputDirectory`, and returns the keys of the files that fail verification. */
async function copyLiveData(options: BackupOptions, outputDirectory: string): Promise<string[]> {
  const source = getDataPaths(options.dataDirectory);
  const output = getDataPaths(outputDirectory);
  const previousPath = await findLatestBackupPath(options.backupDirectory);
  const linkDirectory = previousPath && getDataPaths(previousPath).filesDirectory;

  // The pass before the snapshot keeps files that are deleted after it; the pass after it adds new files.
  await copyMissingFiles(source.filesDirectory, output.filesDirectory, linkDirectory);
  const fileHashes = await snapshotDatabase(source.databasePath, output.databasePath);
  const unverifiedKeys = new Set(await findDamagedKeys(output.filesDirectory, fileHashes));
  await removeFiles(output.filesDirectory, [...unverifiedKeys]);
  await copyMissingFiles(source.filesDirectory, output.filesDirectory);
  return findDamagedKeys(
    output.filesDirectory,
    [...fileHashes].filter(([key]) => unverifiedKeys.has(key)),
  );
}

async function writeBackup(options: BackupOptions, startedAt: string): Promise<BackupResult> {
  const backupPath = path.join(options.backupDirectory, toBackupName(startedAt));
  const partialPath = backupPath + PARTIAL_SUFFIX;
  await mkdir(getDataPaths(partialPath).filesDirectory, { recursive: true, mode: 0o700 });
  try {
    const damagedKeys = await copyLiveData(options, partialPath);
    await rename(partialPath, backupPath);
    return { backupPath, damagedKeys };
  } finally {
    await rm(partialPath, { recursive: true, force: true });
  }
}

/** Writes a verified backup of the database and the stored files while they are in use, and records the run. */
export async function createBackup(
  dependencies: BackupDependencies,
  options: BackupOptions,
  trigger: BackupRun['trigger'],
): Promise<BackupResult> {
  const { db, logger } = dependencies;
  const { backupDirectory, retentionDays } = options;
  const startedAt = getNow(dependencies);
  const recordRun = (status: BackupRun['status']) =>
    db.insert(backupRuns).values({ trigger, status, startedAt, retentionDays }).run();

  const result = await writeBackup(options, startedAt).catch((error: unknown) => {
    recordRun('failed');
    throw error;
  });
  if (result.damagedKeys.length > 0) {
    // Retention is skipped: an older backup may hold the only intact copy of these files.
    recordRun('incomplete');
    logger.error(result, 'Backup written, but stored files are missing or damaged');
    return result;
  }
  recordRun('ok');
  logger.info({ backupPath: result.backupPath }, 'Backup written');
  await removeExpiredBackups(backupDirectory, startedAt, retentionDays);
  return result;
}

/** Takes a backup when the database has been migrated before and a newer migration is pending. */
export async function backUpBeforeMigration(
  dependencies: BackupDependencies,
  options: BackupOptions,
): Promise<void> {
  const { db } = dependencies;
  if (!db.get(sql`select 1 from sqlite_schema where name = '__drizzle_migrations'`)) return;
  const { appliedCount } = db.get<{ appliedCount: number }>(
    sql`select count(*) as appliedCount from __drizzle_migrations`,
  );
  const migrationCount = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).length;
  if (appliedCount > 0 && appliedCount < migrationCount)
    await createBackup(dependencies, options, 'migration');
}
