import { once } from 'node:events';
import { createServer, type Server, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';
import { startLoopbackFtpServer } from '../../dev/fakes/loopback-ftp-server.ts';
import { listenOnLoopback } from '../../dev/loopback.ts';

/** Starts `server` on a free loopback port until the test finishes, and returns the port. */
export async function listenUntilTestEnds(server: Server): Promise<number> {
  onTestFinished(() => void server.close());
  return listenOnLoopback(server);
}

/** Starts a server that accepts connections and never responds. */
export async function startUnresponsiveServer() {
  const sockets: Socket[] = [];
  const server = createServer((socket) => sockets.push(socket));
  function close() {
    server.close();
    for (const socket of sockets) socket.destroy();
  }
  onTestFinished(close);
  return { port: await listenUntilTestEnds(server), firstConnection: once(server, 'connection'), close };
}

export async function startFtpServer() {
  const ftpServer = await startLoopbackFtpServer();
  onTestFinished(ftpServer.close);
  return ftpServer;
}
