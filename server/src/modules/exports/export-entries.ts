import { createReadStream, existsSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import type { OrgContext } from '../../context.ts';
import { BYTE_ORDER_MARK, formatCsvRows, type CsvCell } from '../../lib/csv.ts';
import { getNow } from '../../lib/dates.ts';
import { formatDateTime } from '../../lib/format.ts';
import type { StoredFile } from '../files/files.tables.ts';
import { EXPORTED_TABLES, isExportedColumn } from './export-policy.ts';
import type { ZipEntry } from './zip-stream.ts';

const ROWS_PER_CHUNK = 250;
/** Most pages are read once, so a larger cache would only add to the server's memory. */
const SNAPSHOT_CACHE_KIB = 1024;
const MAX_FILE_NAME_LENGTH = 60;

/** Uses names and values that the importer knows. Short IDs repeat across organisations, so the ID includes part of the UUID. */
const ANIMAL_STAYS_QUERY = `
  select short_id || ' (' || substr(animals.id, -8) || ')' "Animal ID",
    external_id "Previous ID", name "Name", species "Species", breed "Breed", colour "Colour",
    sex "Sex", sterilised "Sterilised", size "Size", estimated_birth_date "Birth date", microchip "Microchip",
    description "Description", staff_notes "Staff notes", intake_date "Intake date", intake_type "Intake type",
    found_location "Found location", outcome_date "Outcome date", outcome_type "Outcome type"
  from stays join animals on animals.id = stays.animal_id
  where stays.org_id = ? and stays.voided_at is null
  order by intake_date`;

type FileReference = Pick<StoredFile, 'key' | 'name'>;

async function* readCsvChunks(
  snapshot: Sqlite.Database,
  query: string,
  orgId: string,
): AsyncGenerator<string> {
  const statement = snapshot.prepare<[string], CsvCell[]>(query).raw();
  yield BYTE_ORDER_MARK + formatCsvRows([statement.columns().map((column) => column.name)]);
  const rows: CsvCell[][] = [];
  for (const row of statement.iterate(orgId)) {
    if (rows.push(row) < ROWS_PER_CHUNK) continue;
    yield formatCsvRows(rows.splice(0));
    await setImmediate();
  }
  yield formatCsvRows(rows);
}

function buildTableQuery(snapshot: Sqlite.Database, tableName: string): string {
  const columnList = snapshot
    .prepare(`select * from "${tableName}"`)
    .columns()
    .filter((column) => isExportedColumn(tableName, column.name))
    .map((column) => `"${column.name}"`)
    .join(', ');
  return `select ${columnList} from "${tableName}" where ${tableName === 'organisations' ? 'id' : 'org_id'} = ?`;
}

function getEntryName({ key, name }: FileReference): string {
  return `files/${key}_${name.replace(/[^\p{L}\p{N} ._()-]/gu, '-').slice(-MAX_FILE_NAME_LENGTH)}`;
}

function formatReadme(context: OrgContext, missingFiles: FileReference[]): string {
  return [
    `${context.organisation.name}, exported from Tailstead on ${formatDateTime(context.organisation, getNow(context))}`,
    '',
    'animals-with-stays.csv  One row per stay. Tailstead can import this file as it is.',
    'records/                One file per kind of record. A column such as animal_id refers to the id column of another file.',
    'files/                  Photos, documents and signed contracts. Each name starts with its key in records/files.csv.',
    '',
    'Dates are in your timezone and times are in UTC. Amounts are in cents. 1 means yes and 0 means no.',
    'Text that starts with =, +, - or @ has an apostrophe in front, so that a spreadsheet does not run it as a formula.',
    'Spreadsheets round long numbers such as microchips. Import those columns as text.',
    '',
    ...missingFiles.map((file) => `Missing on the server: ${getEntryName(file)}`),
  ].join('\r\n');
}

/** Yields the CSV files from one read transaction, so they agree with each other, and returns the files that they list. */
function* generateRecordEntries({ db, orgId }: OrgContext): Generator<ZipEntry, FileReference[]> {
  const snapshot = new Sqlite(db.$client.name, { readonly: true });
  const createCsvEntry = (name: string, query: string) => ({
    name,
    readContent: () => readCsvChunks(snapshot, query, orgId),
  });
  try {
    snapshot.pragma(`cache_size = -${SNAPSHOT_CACHE_KIB}`);
    snapshot.exec('begin');
    yield createCsvEntry('animals-with-stays.csv', ANIMAL_STAYS_QUERY);
    for (const tableName of EXPORTED_TABLES)
      yield createCsvEntry(`records/${tableName}.csv`, buildTableQuery(snapshot, tableName));
    return snapshot
      .prepare<[string], FileReference>('select key, name from files where org_id = ?')
      .all(orgId);
  } finally {
    snapshot.close();
  }
}

export function* generateExportEntries(context: OrgContext): Generator<ZipEntry> {
  const missingFiles: FileReference[] = [];
  for (const file of yield* generateRecordEntries(context)) {
    const filePath = context.fileStore.getPath(file.key);
    if (existsSync(filePath))
      yield { name: getEntryName(file), readContent: () => createReadStream(filePath), isStored: true };
    else missingFiles.push(file);
  }
  yield { name: 'README.txt', readContent: () => [formatReadme(context, missingFiles)] };
}
