import { pino } from 'pino';
import { openDatabase } from '../src/db/connection.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { createDiskFileStore } from '../src/integrations/file-store.ts';
import { systemClock } from '../src/lib/clock.ts';
import { getDataPaths } from '../src/lib/data-paths.ts';
import { createFakeBilling } from './fakes/fake-billing.ts';
import { createFakeListingFeeds } from './fakes/fake-listing-feeds.ts';
import {
  createRecordingMailer,
  createRecordingSmsSender,
  type ReceivedMessage,
} from './fakes/message-recorder.ts';

export function createFakeServices() {
  const receivedMessages: ReceivedMessage[] = [];
  return {
    billing: createFakeBilling(),
    mailer: createRecordingMailer(receivedMessages),
    smsSender: createRecordingSmsSender(receivedMessages),
    receivedMessages,
    listingFeeds: createFakeListingFeeds(),
  };
}

/** Opens and migrates the database in `dataDirectory`, and supplies a fake for every external service. */
export function createDevDependencies({
  dataDirectory,
  publicUrl,
}: {
  dataDirectory: string;
  publicUrl: string;
}) {
  const { databasePath, filesDirectory } = getDataPaths(dataDirectory);
  const db = openDatabase(databasePath);
  migrateDatabase(db);
  return {
    db,
    clock: systemClock,
    logger: pino({ level: 'warn' }, process.stderr),
    fileStore: createDiskFileStore(filesDirectory),
    ...createFakeServices(),
    publicUrl,
    encryptionKey: Buffer.alloc(32, 'development'),
  };
}
