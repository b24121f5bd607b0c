import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/**
 * Starts the server's dev entry point on a free port with a temporary data directory, and sets TEST_SERVER_URL.
 * When that variable is already set, the tests use that server. Returns the function that stops the server.
 */
export async function startTestServer(environment: Record<string, string>): Promise<() => Promise<void>> {
  if (process.env.TEST_SERVER_URL) return async () => {};

  const port = await findFreePort();
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'tailstead-test-'));
  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: path.resolve(__dirname, '../server'),
    env: { ...process.env, ...environment, PORT: String(port), DATA_DIRECTORY: dataDirectory },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  await new Promise((resolve, reject) => {
    server.stdout.on('data', (output: Buffer) => output.includes(`:${port}/api`) && resolve(undefined));
    server.on('exit', (exitCode) => reject(new Error(`The test server exited with code ${exitCode}`)));
  });
  process.env.TEST_SERVER_URL = `http://localhost:${port}`;

  return async () => {
    server.kill('SIGKILL');
    await once(server, 'exit');
    rmSync(dataDirectory, { recursive: true, force: true });
  };
}
