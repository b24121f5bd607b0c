import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { pino } from 'pino';
import { describe, expect, it, onTestFinished } from 'vitest';
import { openDatabase } from '../src/db/connection.ts';
import { backUpBeforeMigration, createBackup } from '../src/jobs/backup/create-backup.ts';
import { restoreBackup } from '../src/jobs/backup/restore-backup.ts';
import { createScheduler } from '../src/jobs/scheduler.ts';
import { getDataPaths } from '../src/lib/data-paths.ts';
import { hashSha256 } from '../src/lib/tokens.ts';
import { contracts } from '../src/modules/contracts/contracts.tables.ts';
import { createAnimal } from './support/animals.ts';
import { uploadPhoto } from './support/files.ts';
import { adoptAnimal } from './support/outcomes.ts';
import { createTestClient, type TestClient } from './support/test-client.ts';
import { createTestServer } from './support/test-server.ts';

function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'tailstead-backup-'));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

async function setUpBackups() {
  const server = await createTestServer({ logger: pino({ enabled: false }) });
  const options = {
    dataDirectory: server.dataDirectory,
    backupDirectory: createTemporaryDirectory(),
    retentionDays: 7,
  };
  return {
    server,
    options,
    client: await createTestClient({ server }),
    takeBackup: async () => (await createBackup(server, options, 'manual')).backupPath,
  };
}

async function signAdoption(client: TestClient) {
  await adoptAnimal(client, (await createAnimal(client)).id);
}

function getFilePath(directory: string, key: string): string {
  return path.join(getDataPaths(directory).filesDirectory, key);
}

describe('backup', () => {
  it('taken during writes restores into an empty directory with every signed PDF matching its hash', async () => {
    const { client, takeBackup } = await setUpBackups();
    await signAdoption(client);
    let isBackupRunning = true;
    const backup = takeBackup().finally(() => (isBackupRunning = false));
    while (isBackupRunning) await Promise.all([signAdoption(client), signAdoption(client)]);
    const dataDirectory = createTemporaryDirectory();

    await restoreBackup({ backupPath: await backup, dataDirectory });

    const db = openDatabase(getDataPaths(dataDirectory).databasePath);
    const signedContracts = db
      .select()
      .from(contracts)
      .where(sql`signed_at is not null`)
      .all();
    db.$client.close();
    expect(signedContracts.length).toBeGreaterThan(0);
    for (const { pdfKey, pdfSha256 } of signedContracts) {
      expect(hashSha256(readFileSync(getFilePath(dataDirectory, pdfKey)))).toBe(pdfSha256);
    }
  });

  it('runs once a night, and the admin sees when it succeeded', async () => {
    const { client, server, options } = await setUpBackups();

    for (const time of ['07:59', '08:00', '09:00']) {
      server.clock.setTime(`2026-06-11T${time}:00Z`);
      await createScheduler(server, { backup: { ...options, timeUtc: '08:00' } }).runDueJobs();
    }

    expect((await client.get('/backup-status')).body).toMatchObject({
      lastSucceededAt: '2026-06-11T08:00:00.000Z',
      isOverdue: false,
      recentRuns: [{ trigger: 'nightly', status: 'ok' }],
    });
  });

  it('is reported as failed, then overdue, when it cannot be written', async () => {
    const { client, server, options } = await setUpBackups();
    const backupDirectory = path.join(options.backupDirectory, 'regular-file');
    writeFileSync(backupDirectory, '');

    await expect(createBackup(server, { ...options, backupDirectory }, 'nightly')).rejects.toThrow('ENOTDIR');
    server.clock.advance({ days: 2 });

    expect((await client.get('/backup-status')).body).toMatchObject({
      lastSucceededAt: null,
      isOverdue: true,
      recentRuns: [{ status: 'failed' }],
    });
  });

  it('removes backups older than the retention period, and nothing else', async () => {
    const { server, options, takeBackup } = await setUpBackups();
    writeFileSync(path.join(options.backupDirectory, '0-notes.txt'), '');

    for (const days of [0, 4, 4]) {
      server.clock.advance({ days });
      await takeBackup();
    }

    expect(readdirSync(options.backupDirectory)).toEqual([
      '0-notes.txt',
      '2026-06-14T15-00-00.000Z',
      '2026-06-18T15-00-00.000Z',
    ]);
  });

  it('shares an unchanged file with the previous backup, and not with the live data', async () => {
    const { client, server, takeBackup } = await setUpBackups();
    const { key } = await uploadPhoto(client);
    await takeBackup();
    server.clock.advance({ days: 1 });

    const backupPath = await takeBackup();

    expect(statSync(getFilePath(backupPath, key)).nlink).toBe(2);
    expect(statSync(server.fileStore.getPath(key)).nlink).toBe(1);
  });

  it('does not inherit a damaged file from the previous backup', async () => {
    const { client, server, takeBackup } = await setUpBackups();
    const { key } = await uploadPhoto(client);
    writeFileSync(getFilePath(await takeBackup(), key), 'damaged');
    server.clock.advance({ days: 1 });

    const backupPath = await takeBackup();

    expect(readFileSync(getFilePath(backupPath, key))).toEqual(await server.fileStore.read(key));
  });

  it('is incomplete, and keeps older backups, when a live file is damaged', async () => {
    const { client, server, options, takeBackup } = await setUpBackups();
    await takeBackup();
    writeFileSync(server.fileStore.getPath((await uploadPhoto(client)).key), 'damaged');
    server.clock.advance({ days: 8 });

    await takeBackup();

    expect((await client.get('/backup-status')).body.recentRuns[0].status).toBe('incomplete');
    expect(readdirSync(options.backupDirectory)).toHaveLength(2);
  });

  it('is taken at the start only when a migration is pending', async () => {
    const { server, options } = await setUpBackups();
    await backUpBeforeMigration(server, options);
    expect(readdirSync(options.backupDirectory)).toEqual([]);
    server.db.run(
      sql`delete from __drizzle_migrations where rowid = (select max(rowid) from __drizzle_migrations)`,
    );

    await backUpBeforeMigration(server, options);

    expect(readdirSync(options.backupDirectory)).toHaveLength(1);
  });
});

describe('restore', () => {
  it('refuses to overwrite existing data without shouldOverwrite', async () => {
    const { server, takeBackup } = await setUpBackups();

    const restore = restoreBackup({ backupPath: await takeBackup(), dataDirectory: server.dataDirectory });

    await expect(restore).rejects.toThrow('--overwrite');
  });

  it('refuses to overwrite a database that a server has open', async () => {
    const { server, takeBackup } = await setUpBackups();

    const restore = restoreBackup({
      backupPath: await takeBackup(),
      dataDirectory: server.dataDirectory,
      shouldOverwrite: true,
    });

    await expect(restore).rejects.toThrow('Stop the server');
  });

  it('keeps the data that it overwrites', async () => {
    const { takeBackup } = await setUpBackups();
    const dataDirectory = createTemporaryDirectory();
    writeFileSync(getDataPaths(dataDirectory).databasePath, 'corrupt database');

    const { replacedDirectory } = await restoreBackup({
      backupPath: await takeBackup(),
      dataDirectory,
      shouldOverwrite: true,
    });

    expect(readFileSync(getDataPaths(replacedDirectory).databasePath, 'utf8')).toBe('corrupt database');
    expect(readFileSync(getDataPaths(dataDirectory).databasePath).toString('utf8', 0, 6)).toBe('SQLite');
  });

  it('writes nothing when a file in the backup does not match its hash', async () => {
    const { client, takeBackup } = await setUpBackups();
    const { key } = await uploadPhoto(client);
    const backupPath = await takeBackup();
    writeFileSync(getFilePath(backupPath, key), 'damaged');
    const dataDirectory = createTemporaryDirectory();

    await expect(restoreBackup({ backupPath, dataDirectory })).rejects.toThrow(key);

    expect(readdirSync(dataDirectory)).toEqual([]);
  });
});
