import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pino } from 'pino';
import { onTestFinished } from 'vitest';
import { createAdjustableClock } from '../../dev/fakes/adjustable-clock.ts';
import { createFakeBilling } from '../../dev/fakes/fake-billing.ts';
import { createFakeListingFeeds } from '../../dev/fakes/fake-listing-feeds.ts';
import {
  createRecordingMailer,
  createRecordingSmsSender,
  type ReceivedMessage,
} from '../../dev/fakes/message-recorder.ts';
import { createApp } from '../../src/app.ts';
import type { Dependencies } from '../../src/context.ts';
import { openDatabase } from '../../src/db/connection.ts';
import { migrateDatabase } from '../../src/db/migrate.ts';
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

  const receivedMessages: ReceivedMessage[] = [];
  const dependencies = {
    db: openDatabase(databasePath),
    clock: createAdjustableClock(TEST_START_INSTANT),
    logger: pino({ level: 'error' }),
    fileStore: createDiskFileStore(filesDirectory),
    billing: createFakeBilling(),
    mailer: createRecordingMailer(receivedMessages),
    smsSender: createRecordingSmsSender(receivedMessages),
    receivedMessages,
    listingFeeds: createFakeListingFeeds(),
    publicUrl: 'https://shelter.example',
    encryptionKey: Buffer.alloc(32, 'test'),
    ...overrides,
  };
  const httpServer = createApp(dependencies).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  onTestFinished(() => {
    httpServer.close();
    httpServer.closeAllConnections();
    dependencies.db.$client.close();
    rmSync(dataDirectory, { recursive: true, force: true });
  });
  return { ...dependencies, httpServer, dataDirectory };
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;
