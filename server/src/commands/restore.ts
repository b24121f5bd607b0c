import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { getBackupOptions, parseStorageConfig } from '../config.ts';
import { findLatestBackupPath } from '../jobs/backup/backup-directory.ts';
import { restoreBackup } from '../jobs/backup/restore-backup.ts';
import { formatCount } from '../lib/format.ts';
import { runCommand } from './run-command.ts';

async function resolveBackupPath(backupDirectory: string, pathOrName: string | undefined): Promise<string> {
  if (pathOrName) return existsSync(pathOrName) ? pathOrName : path.resolve(backupDirectory, pathOrName);
  const latestPath = await findLatestBackupPath(backupDirectory);
  if (!latestPath) throw new Error(`${backupDirectory} contains no backup.`);
  return latestPath;
}

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { overwrite: { type: 'boolean' }, 'allow-damaged-files': { type: 'boolean' } },
  });
  const { dataDirectory, backupDirectory } = getBackupOptions(parseStorageConfig(process.env));
  const backupPath = await resolveBackupPath(backupDirectory, positionals[0]);

  const { fileCount, damagedKeys, replacedDirectory } = await restoreBackup({
    backupPath,
    dataDirectory,
    shouldOverwrite: values.overwrite,
    shouldAllowDamagedFiles: values['allow-damaged-files'],
  });
  console.log(
    `Restored the database and ${formatCount(fileCount, 'file')} from ${backupPath} into ${dataDirectory}`,
  );
  if (damagedKeys.length > 0) console.warn(`Missing or damaged: ${damagedKeys.join(', ')}`);
  if (replacedDirectory) console.log(`The previous data is in ${replacedDirectory}`);
});
