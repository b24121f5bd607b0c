import { mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { FtpSrv } from 'ftp-srv';
import { pino } from 'pino';
import { findFreePort } from '../loopback.ts';

const FTP_SERVER_SIGNALS = ['SIGTERM', 'SIGINT', 'SIGQUIT'] as const;

export const FTP_LOGIN = { username: 'shelter-login', password: 'ftp-secret' };

/** The constructor of FtpSrv adds signal handlers that exit the process; this removes them again. */
function createFtpServer(url: string): FtpSrv {
  const existingListeners = FTP_SERVER_SIGNALS.flatMap((signal) => process.listeners(signal));
  const ftpServer = new FtpSrv({
    url,
    pasv_url: '127.0.0.1',
    pasv_min: 20_000,
    log: pino({ enabled: false }),
  });
  for (const signal of FTP_SERVER_SIGNALS) {
    for (const listener of process.listeners(signal)) {
      if (!existingListeners.includes(listener)) process.off(signal, listener);
    }
  }
  return ftpServer;
}

/** Starts an FTP server that accepts FTP_LOGIN and stores uploads in a temporary directory. */
export async function startLoopbackFtpServer() {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'tailstead-ftp-'));
  mkdirSync(path.join(rootDirectory, 'import'));
  // ftp-srv does not report the port that it was assigned, so a free one is found first.
  const url = `ftp://127.0.0.1:${await findFreePort()}`;

  const ftpServer = createFtpServer(url);
  const loginAttempts: string[] = [];
  ftpServer.on('login', ({ username, password }, resolve, reject) => {
    loginAttempts.push(username);
    if (username === FTP_LOGIN.username && password === FTP_LOGIN.password) resolve({ root: rootDirectory });
    else reject(new Error('Login incorrect'));
  });
  await ftpServer.listen();
  return {
    url,
    loginAttempts,
    readUpload: (filePath: string) => readFileSync(path.join(rootDirectory, filePath), 'utf8'),
    async close() {
      await ftpServer.close();
      rmSync(rootDirectory, { recursive: true, force: true });
    },
  };
}
