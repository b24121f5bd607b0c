import path from 'node:path';
import cors from 'cors';
import express from 'express';
import { createApp } from '../src/app.ts';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from './demo/demo-accounts.ts';
import { seedDemoShelter } from './demo/seed-demo-shelter.ts';
import { createDevDependencies } from './dev-dependencies.ts';
import { createDevRouter } from './dev-routes.ts';

const port = Number(process.env.PORT ?? 3000);
const dataDirectory = process.env.DATA_DIRECTORY ?? path.resolve(import.meta.dirname, '../.dev-data');

const dependencies = createDevDependencies({ dataDirectory, publicUrl: `http://localhost:${port}` });

if (process.env.SKIP_DEMO_DATA !== 'true') await seedDemoShelter(dependencies);

express()
  // Expo serves the browser build from its own origin during development.
  .use(cors({ exposedHeaders: ['Content-Disposition'], maxAge: 7200 }))
  .use('/api/dev', createDevRouter(dependencies))
  .use(createApp(dependencies, { webDirectory: process.env.WEB_DIRECTORY }))
  .listen(port, (error) => {
    if (error) throw error;
    console.log(`Tailstead API: http://localhost:${port}/api`);
    console.log(`Demo logins (password: ${DEMO_PASSWORD})`);
    for (const [role, { email }] of Object.entries(DEMO_ACCOUNTS))
      console.log(`  ${role.padEnd(12)} ${email}`);
  });
