import { pino } from 'pino';
import { getBackupOptions, parseStorageConfig } from '../config.ts';
import { createBackup } from '../jobs/backup/create-backup.ts';
import { systemClock } from '../lib/clock.ts';
import { openExistingDatabase } from './existing-database.ts';
import { runCommand } from './run-command.ts';

await runCommand(async () => {
  const options = getBackupOptions(parseStorageConfig(process.env));
  const db = openExistingDatabase(options.dataDirectory);
  const dependencies = { db, clock: systemClock, logger: pino({ enabled: false }) };
  const { backupPath, damagedKeys } = await createBackup(dependencies, options, 'manual');
  db.$client.close();
  console.log(`Backup written to ${backupPath}`);
  if (damagedKeys.length > 0)
    throw new Error(`Stored files are missing or damaged: ${damagedKeys.join(', ')}`);
});
