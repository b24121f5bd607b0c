import { rm } from 'node:fs/promises';
import path from 'node:path';
import { addMinutes } from '../../lib/dates.ts';
import { listDirectory } from './backup-files.ts';

export const PARTIAL_SUFFIX = '.partial';
const BACKUP_NAME = /^\d{4}-\d\d-\d\dT\d\d-\d\d-\d\d\.\d{3}Z/;

/** Returns the name of a backup's directory. Names sort chronologically. */
export function toBackupName(instant: string): string {
  return instant.replaceAll(':', '-');
}

async function listBackupNames(backupDirectory: string): Promise<string[]> {
  return (await listDirectory(backupDirectory)).filter((name) => BACKUP_NAME.test(name)).sort();
}

export async function findLatestBackupPath(backupDirectory: string): Promise<string | undefined> {
  const name = (await listBackupNames(backupDirectory)).findLast((name) => !name.endsWith(PARTIAL_SUFFIX));
  return name && path.join(backupDirectory, name);
}

export async function removeExpiredBackups(
  backupDirectory: string,
  now: string,
  retentionDays: number,
): Promise<void> {
  const oldestRetainedName = toBackupName(addMinutes(now, -retentionDays * 24 * 60));
  for (const name of await listBackupNames(backupDirectory)) {
    if (name < oldestRetainedName)
      await rm(path.join(backupDirectory, name), { recursive: true, force: true });
  }
}
