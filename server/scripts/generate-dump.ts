import { randomBytes } from 'node:crypto';
import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDevDependencies } from '../dev/dev-dependencies.ts';
import { createAdjustableClock } from '../dev/fakes/adjustable-clock.ts';
import packageJson from '../package.json' with { type: 'json' };
import type { Database } from '../src/db/connection.ts';
import { createScheduler } from '../src/jobs/scheduler.ts';
import { getDataPaths } from '../src/lib/data-paths.ts';
import { dumpDatabase, listTableNames } from './dump/database-dump.ts';
import { createSampleRecords } from './dump/sample-records.ts';

// Writes test/fixtures/dumps/<version>/, which test/stored-data.test.ts migrates to every later schema.

const RECORDS_INSTANT = '2026-06-09T15:00:00.000Z';
/** A day after the records, so that the nightly jobs are due. */
const JOBS_INSTANT = '2026-06-10T15:00:00.000Z';

function revokeCredentials(db: Database): void {
  db.$client.exec(`
    update users set password_hash = null;
    update sessions set expires_at = '${RECORDS_INSTANT}';
    update account_links set expires_at = '${RECORDS_INSTANT}';
  `);
}

function assertNoEmptyTable(db: Database): void {
  const emptyTableNames = listTableNames(db).filter(
    (name) => !db.$client.prepare(`select 1 from "${name}"`).get(),
  );
  if (emptyTableNames.length > 0) {
    throw new Error(`No rows in ${emptyTableNames.join(', ')}; add them in scripts/dump/sample-records.ts`);
  }
}

const dataDirectory = mkdtempSync(path.join(tmpdir(), 'tailstead-dump-'));
const dependencies = {
  ...createDevDependencies({ dataDirectory, publicUrl: 'https://shelter.example' }),
  clock: createAdjustableClock(RECORDS_INSTANT),
  // The key is discarded, so the stored feed login cannot be decrypted.
  encryptionKey: randomBytes(32),
};
const { db } = dependencies;

try {
  await createSampleRecords(dependencies);
  const backupDirectory = path.join(dataDirectory, 'backups');
  await createScheduler(
    { ...dependencies, clock: createAdjustableClock(JOBS_INSTANT) },
    { backup: { dataDirectory, backupDirectory, retentionDays: 30, timeUtc: '08:00' } },
  ).runDueJobs();
  revokeCredentials(db);
  assertNoEmptyTable(db);

  const outputDirectory = path.resolve(import.meta.dirname, '../test/fixtures/dumps', packageJson.version);
  rmSync(outputDirectory, { recursive: true, force: true });
  cpSync(getDataPaths(dataDirectory).filesDirectory, path.join(outputDirectory, 'files'), {
    recursive: true,
  });
  writeFileSync(path.join(outputDirectory, 'database.sql'), dumpDatabase(db));
  console.log(`Dump written to ${outputDirectory}`);
} finally {
  db.$client.close();
  rmSync(dataDirectory, { recursive: true });
}
