import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pino } from 'pino';
import { onTestFinished } from 'vitest';
import { createFakeServices } from '../../dev/dev-dependencies.ts';
import { createAdjustableClock } from '../../dev/fakes/adjustable-clock.ts';
import { listenOnLoopback } from '../../dev/loopback.ts';
import { createApp } from '../../src/app.ts';
import type { Dependencies } from '../../src/context.ts';
import { openDatabase } from '../../src/db/connection.ts';
import { migrateDatabase } from '../../src/db/migrate.ts';
import { createHttpServer } from '../../src/http/server.ts';
import { createDiskFileStore } from '../../src/integrations/file-store.ts';
import { getDataPaths } from '../../src/lib/data-paths.ts';

/** The initial time of every test clock: Wednesday 2026-06-10, 11:00 in America/New_York. */
export const TEST_START_INSTANT = '2026-06-10T15:00:00.000Z';

function createMigratedDatabaseImage(): Buffer {
  const db = openDatabase(':memory:');
  migrateDatabase(db);
  return db.$client.serialize();
}

const migratedDatabaseImage = createMigratedDatabaseImage();

/** Starts the application on a temporary data directory, and removes both when the test finishes. */
export async function createTestServer(overrides: Partial<Omit<Dependencies, 'clock' | 'billing'>> = {}) {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'tailstead-test-'));
  const { databasePath, filesDirectory } = getDataPaths(dataDirectory);
  writeFileSync(databasePath, migratedDatabaseImage);

  const dependencies = {
    db: openDatabase(databasePath),
    clock: createAdjustableClock(TEST_START_INSTANT),
    logger: pino({ level: 'error' }),
    fileStore: createDiskFileStore(filesDirectory),
    ...createFakeServices(),
    publicUrl: 'https://shelter.example',
    encryptionKey: Buffer.alloc(32, 'test'),
    ...overrides,
  };
  const httpServer = createHttpServer(createApp(dependencies));
  const origin = `http://127.0.0.1:${await listenOnLoopback(httpServer)}`;

  onTestFinished(() => {
    httpServer.close();
    httpServer.closeAllConnections();
    dependencies.db.$client.close();
    rmSync(dataDirectory, { recursive: true, force: true });
  });
  return { ...dependencies, httpServer, origin, dataDirectory };
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;
