import { sql } from 'drizzle-orm';
import type { Database } from '../db/connection.ts';
import { runWorker } from '../lib/worker.ts';

const WORKER_URL = new URL('../../workers/checkpoint-database.js', import.meta.url);
const WORKER_TIMEOUT_MS = 120_000;
export const MIN_CHECKPOINT_PAGE_COUNT = 4000;

/** Returns the number of pages that are in the write-ahead log and not yet in the database file. */
export function countPendingPages(db: Database): number {
  const { log, checkpointed } = db.get<{ log: number; checkpointed: number }>(
    sql`pragma wal_checkpoint(NOOP)`,
  );
  return log - checkpointed;
}

/** Copies a long write-ahead log into the database file in a worker thread, so that no request waits for it. */
export async function checkpointIfDue(db: Database): Promise<void> {
  if (countPendingPages(db) < MIN_CHECKPOINT_PAGE_COUNT) return;
  await runWorker(WORKER_URL, WORKER_TIMEOUT_MS, {
    execArgv: [],
    workerData: { databasePath: db.$client.name },
  });
}
