import assert from 'node:assert/strict';
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { createLoopbackEnvironment, startProductionServer } from '../dev/production-server.ts';
import { createRandom } from '../dev/random.ts';
import { openDatabase, type Database } from '../src/db/connection.ts';
import { listOrphanedKeys } from '../src/jobs/orphaned-files.ts';
import { getDataPaths } from '../src/lib/data-paths.ts';
import { assertConsistency, assertWritesStoredOnce } from './invariants.ts';
import { createRetryingClient, WRITE_KINDS, type WriteKind } from './retrying-client.ts';
import {
  adoptAnimal,
  createInventoryItem,
  medicateAnimal,
  signUpOrganisation,
  takeInAnimal,
} from './workload.ts';

const CLIENT_COUNT = 4;
const TARGET_KINDS = ['intake', 'dose', 'signature'] as const;
const PROGRESS_TIMEOUT_MS = 120_000;

const { values } = parseArgs({ options: { kills: { type: 'string', default: '100' } } });
const killCount = z.coerce.number().int().min(1).max(1000).parse(values.kills);
const random = createRandom(1);
const progressTimer = setTimeout(() => assert.fail('The run made no progress'), PROGRESS_TIMEOUT_MS);

const dataDirectory = mkdtempSync(path.join(tmpdir(), 'tailstead-faults-'));
const { databasePath, filesDirectory } = getDataPaths(dataDirectory);
console.log(`Data directory, kept if the run fails: ${dataDirectory}`);
const environment = await createLoopbackEnvironment(dataDirectory);
let server = await startProductionServer(environment);
const client = createRetryingClient(environment.PUBLIC_URL, await signUpOrganisation(environment.PUBLIC_URL));
const inventoryItemId = await createInventoryItem(client);

const crashes: { interruptedKinds: WriteKind[]; unacknowledgedCount: number; orphanCount: number }[] = [];
let animalCount = 0;

/** Opens a copy of the database, which leaves the recovery of the original's write-ahead log to the server. */
function openDatabaseCopy(): Database {
  const copyPath = path.join(dataDirectory, 'copy.sqlite');
  for (const suffix of ['', '-wal']) copyFileSync(databasePath + suffix, copyPath + suffix);
  return openDatabase(copyPath);
}

async function runWorkload(): Promise<void> {
  while (crashes.length < killCount) {
    animalCount += 1;
    const animalId = await takeInAnimal(client, animalCount);
    await medicateAnimal(client, animalId, inventoryItemId);
    await adoptAnimal(client, animalId);
  }
}

/** Kills the server, verifies its data before any retry can repair it, and starts it again. */
async function crashAndRecover() {
  const [interruptedKinds] = await Promise.all([client.pauseRequests(), server.killProcess()]);
  const db = openDatabaseCopy();
  await assertConsistency(db, filesDirectory);
  const unacknowledgedCount = assertWritesStoredOnce(db, client.acknowledgedWrites, interruptedKinds);
  const orphanCount = listOrphanedKeys(db, filesDirectory).length;

  server = await startProductionServer(environment);
  assert.deepEqual(listOrphanedKeys(db, filesDirectory), [], 'Orphaned files remain after the restart');
  db.$client.close();
  progressTimer.refresh();
  return { interruptedKinds, unacknowledgedCount, orphanCount };
}

async function injectCrashes(): Promise<void> {
  while (crashes.length < killCount) {
    const expectedDurationMs = await client.waitForRequest(random.pickItem(TARGET_KINDS));
    await delay(expectedDurationMs * random.nextFraction());
    const crash = await crashAndRecover();
    // A kill that arrives just after the response is verified, but does not count.
    if (TARGET_KINDS.some((kind) => crash.interruptedKinds.includes(kind))) {
      crashes.push(crash);
      console.log(`Kill ${crashes.length} interrupted: ${crash.interruptedKinds.join(', ')}`);
    }
    client.resumeRequests();
  }
}

function printSummary(replayCount: number): void {
  const interruptedKinds = crashes.flatMap((crash) => crash.interruptedKinds);
  const sumCounts = (name: 'unacknowledgedCount' | 'orphanCount') =>
    crashes.reduce((sum, crash) => sum + crash[name], 0);
  console.table(
    Object.keys(WRITE_KINDS).map((kind) => ({
      kind,
      acknowledged: client.acknowledgedWrites.filter((write) => write.kind === kind).length,
      interrupted: interruptedKinds.filter((interruptedKind) => interruptedKind === kind).length,
    })),
  );
  console.log(`Interrupted after their commit: ${sumCounts('unacknowledgedCount')}`);
  console.log(`Orphaned files cleared at a restart: ${sumCounts('orphanCount')}`);
  console.log(`Acknowledged requests replayed: ${replayCount}`);
  console.log(`Passed: no write was lost, partial or duplicated in ${killCount} kills.`);
}

await Promise.all([injectCrashes(), ...Array.from({ length: CLIENT_COUNT }, runWorkload)]);

// Only a POST takes an Idempotency-Key.
const replayableWrites = client.acknowledgedWrites.filter((write) => write.method !== 'PUT');
for (const write of replayableWrites) {
  await client.replayWrite(write);
  progressTimer.refresh();
}
await crashAndRecover();
await server.killProcess();

printSummary(replayableWrites.length);
rmSync(dataDirectory, { recursive: true });
process.exit(0);
