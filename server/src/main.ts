import path from 'node:path';
import { pino } from 'pino';
import { createApp } from './app.ts';
import { parseConfig } from './config.ts';
import { openDatabase } from './db/connection.ts';
import { migrateDatabase } from './db/migrate.ts';
import { createDiskFileStore } from './integrations/file-store.ts';
import { createInvoicedBilling } from './integrations/billing.ts';
import { systemClock } from './lib/clock.ts';

const config = parseConfig(process.env);
const logger = pino({ level: config.LOG_LEVEL });
const db = openDatabase(path.join(config.DATA_DIRECTORY, 'tailstead.sqlite'));
migrateDatabase(db);

const app = createApp(
  {
    db,
    logger,
    clock: systemClock,
    fileStore: createDiskFileStore(path.join(config.DATA_DIRECTORY, 'files')),
    billing: createInvoicedBilling(db),
    mailer: null,
    smsSender: null,
    publicUrl: config.PUBLIC_URL,
    encryptionKey: Buffer.from(config.ENCRYPTION_KEY, 'hex'),
  },
  { trustedProxyCount: config.TRUSTED_PROXY_COUNT, webDirectory: config.WEB_DIRECTORY },
);

const server = app.listen(config.PORT, (error) => {
  if (error) throw error;
  logger.info({ port: config.PORT }, 'Server listening');
});

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => server.close(() => db.$client.close()));
}
