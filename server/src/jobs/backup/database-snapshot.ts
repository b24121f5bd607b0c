import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import { z } from 'zod';

// integrity_check blocks its thread for seconds on a large database. The source is inline so that
// it loads identically from TypeScript and from the compiled build.
const WORKER_SOURCE = `
const { parentPort, workerData } = require('node:worker_threads');
const Sqlite = require(workerData.driverPath);
const source = new Sqlite(workerData.sourcePath, { readonly: true, fileMustExist: true });
// One step copies all pages in one read transaction; with several, each concurrent write restarts the copy.
source.backup(workerData.destinationPath, { progress: () => 2 ** 31 - 1 }).then(() => {
  source.close();
  const snapshot = new Sqlite(workerData.destinationPath);
  snapshot.pragma('journal_mode = DELETE');
  const integrity = snapshot.pragma('integrity_check', { simple: true });
  const fileHashes = new Map(snapshot.prepare('select key, sha256 from files').raw().all());
  snapshot.close();
  parentPort.postMessage({ integrity, fileHashes });
});`;

const workerResultSchema = z.object({ integrity: z.string(), fileHashes: z.map(z.string(), z.string()) });

/**
 * Copies a database that may be in use, and checks the copy's integrity, in a worker thread.
 * Returns the SHA-256 of each stored file that the copy refers to, by key.
 */
export async function snapshotDatabase(
  sourcePath: string,
  destinationPath: string,
): Promise<Map<string, string>> {
  const driverPath = createRequire(import.meta.url).resolve('better-sqlite3');
  const worker = new Worker(WORKER_SOURCE, {
    eval: true,
    execArgv: [],
    workerData: { driverPath, sourcePath, destinationPath },
  });
  const [result] = await once(worker, 'message');
  const { integrity, fileHashes } = workerResultSchema.parse(result);
  if (integrity !== 'ok') throw new Error(`integrity_check failed for ${sourcePath}: ${integrity}`);
  return fileHashes;
}
