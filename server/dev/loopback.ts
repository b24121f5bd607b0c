import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';

/** Starts `server` on a free port of 127.0.0.1, and resolves to that port. */
export async function listenOnLoopback(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

export async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnLoopback(server);
  await once(server.close(), 'close');
  return port;
}
