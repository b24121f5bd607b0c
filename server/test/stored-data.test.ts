import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { eq, isNotNull, sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { describe, expect, it, onTestFinished } from 'vitest';
import packageJson from '../package.json' with { type: 'json' };
import { listColumnNames, listSchemaStatements, listTableNames } from '../scripts/dump/database-dump.ts';
import { openDatabase, type Database } from '../src/db/connection.ts';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../src/db/migrate.ts';
import { createDiskFileStore } from '../src/integrations/file-store.ts';
import { listOrphanedKeys } from '../src/jobs/orphaned-files.ts';
import { hashSha256 } from '../src/lib/tokens.ts';
import { animals } from '../src/modules/animals/animals.tables.ts';
import { expenses } from '../src/modules/expenses/expenses.tables.ts';
import { files } from '../src/modules/files/files.tables.ts';
import { vaccinations } from '../src/modules/medical/medical.tables.ts';
import { medications } from '../src/modules/medications/medications.tables.ts';
import { createSession } from '../src/modules/sessions/sessions.service.ts';
import { users } from '../src/modules/users/users.tables.ts';
import { stepPeriods } from '../src/modules/workflow/workflow.tables.ts';
import { createHttpClient, getSuccessBody } from './support/test-client.ts';
import { createTestServer } from './support/test-server.ts';

const DUMPS_DIRECTORY = path.join(import.meta.dirname, 'fixtures/dumps');
const versions = readdirSync(DUMPS_DIRECTORY).filter((name) => !name.startsWith('.'));

function readDump(version: string): string {
  return readFileSync(path.join(DUMPS_DIRECTORY, version, 'database.sql'), 'utf8');
}

function loadDump(version: string): Database {
  const db = openDatabase(':memory:');
  onTestFinished(() => void db.$client.close());
  db.$client.exec(readDump(version));
  return db;
}

/** Returns a query per table that selects its current columns, in a stable order. Derived search data is left out. */
function listRowQueries(db: Database): string[] {
  return listTableNames(db)
    .filter((tableName) => !['__drizzle_migrations', 'search_entries'].includes(tableName))
    .map((tableName) => {
      const columnList = listColumnNames(db, tableName)
        .filter((name) => name !== 'search_terms')
        .map((name) => `"${name}"`)
        .join(', ');
      return `select ${columnList} from "${tableName}" order by ${columnList}`;
    });
}

it('has a dump of the current version', () => {
  expect(versions).toContain(packageJson.version);
});

it('fills recordedAheadInstants of a stored course whose doses were recorded out of order', () => {
  const db = loadDump('1.0.0-rc.1');
  db.$client.exec(`
    update doses set voided_at = updated_at where due_at = '2026-06-08T14:30:00.000Z';
    update medications set next_due_at = '2026-06-08T14:30:00.000Z' where next_due_at is not null`);

  migrateDatabase(db);

  expect(db.select().from(medications).where(isNotNull(medications.nextDueAt)).all()).toMatchObject([
    { recordedAheadInstants: ['2026-06-09T02:30:00.000Z'] },
  ]);
});

it('fills previousLeftAt of a stored stay that returned to a step', () => {
  const db = loadDump('1.0.0-rc.1');
  const { leftAt } = db.get(sql`
    insert into step_periods (id, org_id, created_at, updated_at, stay_id, step_id, entered_at, left_at)
    select 'repeat', org_id, created_at, updated_at, stay_id, step_id, left_at, left_at
    from step_periods where left_at is not null limit 1
    returning left_at as leftAt`);

  migrateDatabase(db);

  expect(db.select().from(stepPeriods).where(eq(stepPeriods.id, 'repeat')).get()).toMatchObject({
    previousLeftAt: leftAt,
  });
});

describe.each(versions)('the dump of version %s', (version) => {
  const filesDirectory = path.join(DUMPS_DIRECTORY, version, 'files');

  async function serveMigratedDump() {
    const db = loadDump(version);
    migrateDatabase(db);
    const server = await createTestServer({ db, fileStore: createDiskFileStore(filesDirectory) });
    const [admin] = db.select().from(users).where(eq(users.role, 'admin')).all();
    return { db, client: createHttpClient(server, createSession(server, admin).token) };
  }

  it('was created by migrations that have not changed since', () => {
    const applied = loadDump(version)
      .$client.prepare('select created_at, hash from __drizzle_migrations')
      .raw()
      .all();

    const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).slice(
      0,
      applied.length,
    );

    expect(migrations.map(({ folderMillis, hash }) => [folderMillis, hash])).toEqual(applied);
  });

  it('migrates to the schema of a new database', async () => {
    const db = loadDump(version);

    migrateDatabase(db);

    expect(listSchemaStatements(db)).toEqual(listSchemaStatements((await createTestServer()).db));
    expect(db.$client.pragma('integrity_check', { simple: true })).toBe('ok');
  });

  it('keeps every value of every row', () => {
    const db = loadDump(version);
    const rowsByQuery = new Map(listRowQueries(db).map((query) => [query, db.$client.prepare(query).all()]));

    migrateDatabase(db);

    for (const [query, expectedRows] of rowsByQuery) {
      expect(expectedRows, query).not.toEqual([]);
      expect(db.$client.prepare(query).all(), query).toEqual(expectedRows);
    }
  });

  it('serves every file with its recorded hash, and every thumbnail', async () => {
    const { db, client } = await serveMigratedDump();
    const fileRows = db.select().from(files).all();

    expect(new Set(fileRows.map((file) => file.kind))).toEqual(new Set(['attachment', 'photo', 'contract']));
    expect(listOrphanedKeys(db, filesDirectory)).toEqual([]);
    for (const { key, sha256, isImage } of fileRows) {
      expect(hashSha256(await getSuccessBody(client.get(`/files/${key}`).responseType('blob')))).toBe(sha256);
      expect((await client.get(`/files/${key}`, { variant: 'thumbnail' })).ok).toBe(isImage);
    }
  });

  it('finds and opens every animal', async () => {
    const { db, client } = await serveMigratedDump();

    for (const { id, shortId, name } of db.select().from(animals).all()) {
      const { items } = await getSuccessBody(client.get('/animals', { search: shortId }));
      expect(items).toContainEqual(expect.objectContaining({ id }));
      expect(await getSuccessBody(client.get(`/animals/${id}`))).toMatchObject({ shortId, name });
    }
  });

  it('counts its animals', async () => {
    const { db, client } = await serveMigratedDump();

    const { animalCount } = await getSuccessBody(client.get('/export/summary'));

    expect(animalCount).toBe(db.select().from(animals).all().length);
  });

  it('counts its animals in care', async () => {
    const { client } = await serveMigratedDump();
    const { items } = await getSuccessBody(client.get('/animals', { scope: 'current' }));

    expect((await client.get('/animals/counts')).body.currentCount).toBe(items.length);
  });

  it.each([
    ['unpaidInvoiceCount', "invoices where status = 'sent'"],
    ['sharedFileCount', 'files where folder_id is not null'],
  ])('reports %s', async (figureName, rowSource) => {
    const { db, client } = await serveMigratedDump();
    const expectedCount = db.$client.prepare(`select id from ${rowSource}`).all().length;

    const figures = await getSuccessBody(client.get('/dashboard/module-figures'));

    expect(expectedCount).toBeGreaterThan(0);
    expect(figures[figureName]).toBe(expectedCount);
  });

  it.each(['/invoices', '/donations'])("finds its %s by the person's initial", async (listPath) => {
    const { client } = await serveMigratedDump();
    const { id, person } = (await getSuccessBody(client.get(listPath))).items.find((item) => item.person);

    const { items } = await getSuccessBody(client.get(listPath, { search: person.name[0] }));

    expect(items).toContainEqual(expect.objectContaining({ id }));
  });

  it("fills each animal's earliest vaccination due date", async () => {
    const { db } = await serveMigratedDump();
    const [{ animalId, nextDueDate }] = db
      .select()
      .from(vaccinations)
      .where(isNotNull(vaccinations.nextDueDate))
      .orderBy(vaccinations.nextDueDate)
      .all();

    expect(db.select().from(animals).where(eq(animals.id, animalId)).get()).toMatchObject({
      earliestVaccinationDueDate: nextDueDate,
    });
  });

  it('finds its expenses', async () => {
    const { db, client } = await serveMigratedDump();
    const [{ id, description }] = db.select().from(expenses).all();

    const { items } = await getSuccessBody(client.get('/expenses', { search: description }));

    expect(items).toContainEqual(expect.objectContaining({ id }));
  });

  it('contains no password hash and no link with a token', () => {
    expect(readDump(version)).not.toMatch(/\$argon2|https:\/\/\S*[\w-]{43}/);
  });
});
