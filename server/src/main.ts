import { once } from 'node:events';
import { accessSync, constants, existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { pino } from 'pino';
import { createApp } from './app.ts';
import { runCommand } from './commands/run-command.ts';
import { getBackupOptions, parseConfig, type Config } from './config.ts';
import type { Dependencies } from './context.ts';
import { openDatabase } from './db/connection.ts';
import { migrateDatabase } from './db/migrate.ts';
import { createHttpServer } from './http/server.ts';
import { createInvoicedBilling } from './integrations/billing.ts';
import { createDiskFileStore } from './integrations/file-store.ts';
import { adoptAPetSite } from './integrations/listing-feeds/adopt-a-pet.ts';
import { createFtpListingFeed } from './integrations/listing-feeds/ftp-listing-feed.ts';
import { petfinderSite } from './integrations/listing-feeds/petfinder.ts';
import { createSmtpMailer } from './integrations/mailer.ts';
import { createGatewaySmsSender } from './integrations/sms-sender.ts';
import { backUpBeforeMigration } from './jobs/backup/create-backup.ts';
import { clearOrphanedFiles } from './jobs/orphaned-files.ts';
import { createScheduler } from './jobs/scheduler.ts';
import { systemClock } from './lib/clock.ts';
import { getDataPaths } from './lib/data-paths.ts';

/** Shorter than the 10 seconds after which Docker sends SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 8000;
const IDLE_CONNECTION_POLL_MS = 100;

function ensureWritableDirectory(settingName: keyof Config, directory: string): void {
  try {
    mkdirSync(directory, { recursive: true });
    accessSync(directory, constants.W_OK);
  } catch (cause) {
    throw new Error(`Invalid configuration:\n  ${settingName}: Expected a writable directory`, { cause });
  }
}

function createDependencies(config: Config): Dependencies {
  const { SMTP_URL, MAIL_FROM, SMS_GATEWAY_URL, SMS_GATEWAY_TOKEN } = config;
  const { databasePath, filesDirectory } = getDataPaths(config.DATA_DIRECTORY);
  const db = openDatabase(databasePath);
  return {
    db,
    logger: pino({ level: config.LOG_LEVEL }),
    clock: systemClock,
    fileStore: createDiskFileStore(filesDirectory),
    billing: createInvoicedBilling(db),
    mailer: SMTP_URL && MAIL_FROM ? createSmtpMailer({ url: SMTP_URL, fromAddress: MAIL_FROM }) : null,
    smsSender: SMS_GATEWAY_URL
      ? createGatewaySmsSender({ url: SMS_GATEWAY_URL, token: SMS_GATEWAY_TOKEN })
      : null,
    listingFeeds: {
      a: createFtpListingFeed(petfinderSite, { url: config.PETFINDER_FTP_URL }),
      b: createFtpListingFeed(adoptAPetSite, { url: config.ADOPT_A_PET_FTP_URL }),
    },
    publicUrl: config.PUBLIC_URL,
    encryptionKey: Buffer.from(config.ENCRYPTION_KEY, 'hex'),
  };
}

await runCommand(async () => {
  const config = parseConfig(process.env);
  const backupOptions = getBackupOptions(config);
  ensureWritableDirectory('DATA_DIRECTORY', backupOptions.dataDirectory);
  ensureWritableDirectory('BACKUP_DIRECTORY', backupOptions.backupDirectory);
  const dependencies = createDependencies(config);
  const { db, logger } = dependencies;
  await backUpBeforeMigration(dependencies, backupOptions);
  migrateDatabase(db);

  const appOptions = { trustedProxyCount: config.TRUSTED_PROXY_COUNT, webDirectory: config.WEB_DIRECTORY };
  const server = createHttpServer(createApp(dependencies, appOptions));
  server.listen({ host: config.HOST, port: config.PORT });
  await once(server, 'listening').catch((cause: unknown) => {
    throw new Error(`Cannot listen on HOST ${config.HOST ?? '(unset)'}, PORT ${config.PORT}`, { cause });
  });
  // After `listen`, which fails for a second process with the same settings, and before the first request is read.
  clearOrphanedFiles(dependencies, config.DATA_DIRECTORY);
  const scheduler = createScheduler(dependencies, {
    backup: { ...backupOptions, timeUtc: config.BACKUP_TIME_UTC },
  });
  scheduler.start();
  const shutdownSignal = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  if (!dependencies.mailer) logger.warn('SMTP_URL is not set, so no email is sent');
  if (!dependencies.smsSender) logger.warn('SMS_GATEWAY_URL is not set, so no SMS is sent');
  if (!existsSync(path.join(config.WEB_DIRECTORY, 'index.html'))) {
    logger.warn('WEB_DIRECTORY contains no index.html, so only the API is served');
  }
  logger.info({ port: config.PORT }, 'Server listening');

  await shutdownSignal;
  logger.info('Shutting down');
  // `close` ends only the connections that are idle when it is called.
  setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_POLL_MS);
  await Promise.race([
    Promise.all([once(server.close(), 'close'), scheduler.stop()]),
    delay(SHUTDOWN_TIMEOUT_MS),
  ]);
  db.$client.close();
  process.exit(0);
});
