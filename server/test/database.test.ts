import { expect, it } from 'vitest';
import { runInBulkTransaction } from '../src/db/connection.ts';
import { insertRecord, updateRecord } from '../src/db/records.ts';
import { countPendingPages, MIN_CHECKPOINT_PAGE_COUNT } from '../src/jobs/checkpoint.ts';
import { createScheduler } from '../src/jobs/scheduler.ts';
import { stays } from '../src/modules/animals/animals.tables.ts';
import { cases } from '../src/modules/cases/cases.tables.ts';
import { createAnimal } from './support/animals.ts';
import { createCase } from './support/cases.ts';
import { createTestClient } from './support/test-client.ts';
import { createTestServer } from './support/test-server.ts';

async function selectValues(query) {
  return (await createTestServer()).db.$client.prepare(query).pluck().all();
}

it("refuses a link to another organisation's row", async () => {
  const client = await createTestClient();
  const animal = await createAnimal(await createTestClient({ server: client.server }));
  const stay = {
    animalId: animal.id,
    intakeType: 'stray',
    intakeDate: '2020-01-01',
    outcomeDate: '2020-01-02',
  };

  expect(() => insertRecord(client.getContext(), stays, stay)).toThrow(/FOREIGN KEY/);
});

it('stores SQL NULL when a JSON column is cleared', async () => {
  const client = await createTestClient();
  const { id } = await createCase(client);
  updateRecord(client.getContext(), cases, id, { position: { latitude: 1, longitude: 2 } });

  updateRecord(client.getContext(), cases, id, { position: null });

  expect(client.server.db.$client.prepare('select position from cases').pluck().get()).toBeNull();
});

it('includes org_id in every foreign key', async () => {
  const tablesWithoutOrgKey = await selectValues(`
    select name from sqlite_schema, pragma_foreign_key_list(name) foreign_key
    where type = 'table' group by name, foreign_key.id having sum(foreign_key."from" = 'org_id') = 0`);

  expect(tablesWithoutOrgKey).toEqual([]);
});

it('has the search index triggers after all migrations', async () => {
  const triggerNames = await selectValues(
    `select name from sqlite_schema where type = 'trigger' and tbl_name = 'search_entries' order by name`,
  );

  expect(triggerNames).toEqual(['search_entries_delete', 'search_entries_insert', 'search_entries_update']);
});

it.each([
  ['journal_mode', 'wal'],
  ['synchronous', 2],
  ['foreign_keys', 1],
  ['temp_store', 2],
])('sets PRAGMA %s to %s', async (pragma, expected) => {
  expect(await selectValues(`PRAGMA ${pragma}`)).toEqual([expected]);
});

it('makes commits durable again after a bulk transaction fails', async () => {
  const { db } = await createTestServer();

  expect(() => runInBulkTransaction(db, () => db.$client.exec('not a statement'))).toThrow(/syntax error/);

  expect(db.$client.pragma('synchronous', { simple: true })).toBe(2);
});

it('checkpoints a long write-ahead log in a scheduled job', async () => {
  const server = await createTestServer();
  server.db.$client.exec(`create table filler as select zeroblob(${MIN_CHECKPOINT_PAGE_COUNT} * 4096)`);
  expect(countPendingPages(server.db)).toBeGreaterThan(MIN_CHECKPOINT_PAGE_COUNT);

  await createScheduler(server).runDueJobs();

  expect(countPendingPages(server.db)).toBe(0);
});
