import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { startLoopbackSmtpServer } from './fakes/loopback-smtp-server.ts';
import { findFreePort, listenOnLoopback } from './loopback.ts';

const ERROR_LOG_LINE = /^\{"level":[56]0/;

/** Returns production settings in which every external service is a loopback server in this process. */
export async function createLoopbackEnvironment(dataDirectory: string) {
  const smtpServer = await startLoopbackSmtpServer([]);
  const smsPort = await listenOnLoopback(http.createServer((_request, response) => response.end()).unref());
  const ftpPort = await listenOnLoopback(
    net.createServer((socket) => socket.end('421 Unavailable\r\n')).unref(),
  );
  const port = await findFreePort();
  return {
    DATA_DIRECTORY: dataDirectory,
    HOST: '127.0.0.1',
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    ENCRYPTION_KEY: randomBytes(32).toString('hex'),
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'no-reply@tailstead.example',
    SMS_GATEWAY_URL: `http://127.0.0.1:${smsPort}`,
    PETFINDER_FTP_URL: `ftp://127.0.0.1:${ftpPort}`,
    ADOPT_A_PET_FTP_URL: `ftp://127.0.0.1:${ftpPort}`,
  };
}

/** Starts the compiled production entry point, and resolves when it listens. */
export async function startProductionServer(environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, [path.resolve(import.meta.dirname, '../dist/main.js')], {
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const sendKillSignal = () => child.kill('SIGKILL');
  process.once('exit', sendKillSignal);
  const exit = once(child, 'exit').then(([exitCode]) => {
    process.off('exit', sendKillSignal);
    if (!child.killed) throw new Error(`The server exited by itself with code ${exitCode}`);
  });

  await new Promise<void>((resolve) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('Server listening')) resolve();
      if (ERROR_LOG_LINE.test(line)) console.error(line);
    });
  });
  return {
    processId: child.pid,
    killProcess(): Promise<void> {
      sendKillSignal();
      return exit;
    },
  };
}
