import path from 'node:path';
import { pino } from 'pino';
import { openDatabase } from '../src/db/connection.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { createDiskFileStore } from '../src/integrations/file-store.ts';
import { systemClock } from '../src/lib/clock.ts';
import { createFakeBilling } from './fakes/fake-billing.ts';

/** Opens and migrates the database in `dataDirectory`, and supplies a fake for every external service. */
export function createDevDependencies({
  dataDirectory,
  publicUrl,
}: {
  dataDirectory: string;
  publicUrl: string;
}) {
  const db = openDatabase(path.join(dataDirectory, 'tailstead.sqlite'));
  migrateDatabase(db);
  return {
    db,
    clock: systemClock,
    logger: pino({ level: 'warn' }, process.stderr),
    fileStore: createDiskFileStore(path.join(dataDirectory, 'files')),
    billing: createFakeBilling(),
    publicUrl,
    encryptionKey: Buffer.alloc(32, 'development'),
  };
}
