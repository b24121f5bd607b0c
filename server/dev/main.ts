import path from 'node:path';
import cors from 'cors';
import express from 'express';
import { createApp } from '../src/app.ts';
import { createSmtpMailer } from '../src/integrations/mailer.ts';
import { findLatestBackupPath } from '../src/jobs/backup/backup-directory.ts';
import { createBackup } from '../src/jobs/backup/create-backup.ts';
import { createScheduler } from '../src/jobs/scheduler.ts';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from './demo/demo-accounts.ts';
import { seedDemoShelter } from './demo/seed-demo-shelter.ts';
import { createDevDependencies } from './dev-dependencies.ts';
import { createDevRouter } from './dev-routes.ts';
import { startLoopbackSmtpServer } from './fakes/loopback-smtp-server.ts';

const port = Number(process.env.PORT ?? 3000);
const dataDirectory = process.env.DATA_DIRECTORY ?? path.resolve(import.meta.dirname, '../.dev-data');
const backup = {
  dataDirectory,
  backupDirectory: path.join(dataDirectory, 'backups'),
  retentionDays: 30,
  timeUtc: '08:00',
};

const dependencies = createDevDependencies({ dataDirectory, publicUrl: `http://localhost:${port}` });
const smtpServer = await startLoopbackSmtpServer(dependencies.receivedMessages);
dependencies.mailer = createSmtpMailer({ url: smtpServer.url, fromAddress: 'no-reply@tailstead.example' });

if (process.env.SKIP_DEMO_DATA !== 'true') {
  await seedDemoShelter(dependencies);
  if (!(await findLatestBackupPath(backup.backupDirectory)))
    await createBackup(dependencies, backup, 'manual');
}

express()
  // Expo serves the browser build from its own origin during development.
  .use(cors({ exposedHeaders: ['Content-Disposition'], maxAge: 7200 }))
  .use('/api/dev', createDevRouter(dependencies))
  .use(createApp(dependencies, { webDirectory: process.env.WEB_DIRECTORY }))
  .listen(port, (error) => {
    if (error) throw error;
    createScheduler(dependencies, { backup }).start();
    console.log(`Tailstead API: http://localhost:${port}/api`);
    console.log(`Sent email and SMS: http://localhost:${port}/api/dev/messages`);
    console.log(`Demo logins (password: ${DEMO_PASSWORD})`);
    for (const [role, { email }] of Object.entries(DEMO_ACCOUNTS))
      console.log(`  ${role.padEnd(12)} ${email}`);
  });
