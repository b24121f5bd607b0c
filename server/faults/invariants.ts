import assert from 'node:assert/strict';
import type { Database } from '../src/db/connection.ts';
import { findDamagedKeys } from '../src/jobs/backup/backup-files.ts';
import { files } from '../src/modules/files/files.tables.ts';
import { WRITE_KINDS, type AcknowledgedWrite, type WriteKind } from './retrying-client.ts';
import { INITIAL_STOCK_QUANTITY } from './workload.ts';

const FIRST_STEP_ID = '(select id from workflow_steps order by position)';
const SIGNED_OUTCOMES =
  'outcomes join contracts on contracts.id = outcomes.contract_id and contracts.signed_at is not null';

/** For each operation, one query per effect. All queries of an operation must return the same values. */
const EFFECT_QUERIES = {
  intake: {
    animal: 'select id from animals',
    stay: 'select animal_id from stays',
    // Every task of the starter workflow's first step applies to a surrendered dog.
    tasks: `select animal_id from tasks where step_id = ${FIRST_STEP_ID} group by animal_id
            having count(*) = (select count(*) from task_templates where step_id = ${FIRST_STEP_ID})`,
    kennel: `select id from animals where kennel_id is not null
             union all select animal_id from outcomes where vacated_kennel_id is not null`,
    timelineEntry: "select animal_id from timeline_entries where kind = 'intake'",
    searchEntry: "select record_id from search_entries where entity = 'animals'",
  },
  dose: {
    record: 'select stock_movement_id from doses',
    stockMovement: 'select id from stock_movements where animal_id is not null',
  },
  stockUse: {
    doseCount: 'select count(*) from doses',
    usedQuantity: `select ${INITIAL_STOCK_QUANTITY} - quantity from inventory_items`,
  },
  signature: {
    contract: `select animal_id from ${SIGNED_OUTCOMES}`,
    outcome: "select animal_id from outcomes where status = 'completed'",
    animalStatus: "select id from animals where status = 'adopted'",
    closedStay: 'select animal_id from stays where outcome_date is not null',
    vacatedKennel: 'select id from animals where kennel_id is null',
    cleaningTask: `select outcomes.animal_id from tasks
                   join outcomes on outcomes.vacated_kennel_id = tasks.kennel_id`,
    invoice: 'select animal_id from invoices',
    pdf: "select animal_id from files where kind = 'contract'",
    pdfHash: 'select animal_id from files join contracts on pdf_key = key and pdf_sha256 = sha256',
    email: `select animal_id from ${SIGNED_OUTCOMES} join outbox_messages on recipient = emailed_to`,
  },
};

function selectSortedValues(db: Database, query: string): unknown[] {
  return db.$client.prepare(query).pluck().all().sort();
}

/** Asserts that the database is sound, that each operation has all of its effects once, and that each file is intact. */
export async function assertConsistency(db: Database, filesDirectory: string): Promise<void> {
  assert.equal(db.$client.pragma('integrity_check', { simple: true }), 'ok');
  assert.deepEqual(db.$client.pragma('foreign_key_check'), []);

  for (const [operation, queries] of Object.entries(EFFECT_QUERIES)) {
    let expected: unknown[] | undefined;
    for (const [effect, query] of Object.entries(queries)) {
      const actual = selectSortedValues(db, query);
      expected ??= actual;
      assert.deepEqual(actual, expected, `Effect ${effect} of ${operation} is missing or duplicated`);
    }
  }

  const fileRows = db.select({ key: files.key, sha256: files.sha256 }).from(files).all();
  const fileHashes = new Map(fileRows.map(({ key, sha256 }) => [key, sha256]));
  assert.deepEqual(await findDamagedKeys(filesDirectory, fileHashes), []);
}

/**
 * Asserts that each of `acknowledgedWrites` is stored, and that `interruptedKinds` accounts for every other record.
 * Returns the number of those other records: writes that were committed but not acknowledged.
 */
export function assertWritesStoredOnce(
  db: Database,
  acknowledgedWrites: AcknowledgedWrite[],
  interruptedKinds: WriteKind[],
): number {
  let unacknowledgedCount = 0;
  for (const [kind, { idQuery }] of Object.entries(WRITE_KINDS)) {
    const storedIds = selectSortedValues(db, idQuery);
    const writes = acknowledgedWrites.filter((write) => write.kind === kind);
    for (const { id } of writes) assert.ok(storedIds.includes(id), `Acknowledged ${kind} ${id} is missing`);

    const extraCount = storedIds.length - writes.length;
    const interruptedCount = interruptedKinds.filter((interruptedKind) => interruptedKind === kind).length;
    assert.ok(
      extraCount <= interruptedCount,
      `${extraCount - interruptedCount} ${kind} writes are duplicated`,
    );
    unacknowledgedCount += extraCount;
  }
  return unacknowledgedCount;
}
