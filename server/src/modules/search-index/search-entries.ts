import { sql } from 'drizzle-orm';
import { definePreparedQuery, type Database } from '../../db/connection.ts';
import { searchEntries } from './search-index.tables.ts';

type SearchEntry = Omit<typeof searchEntries.$inferSelect, 'id'>;

const batchedEntries = new WeakMap<Database, SearchEntry[]>();

// Without `where true`, SQLite reads `on conflict` as the start of a join condition.
const getUpsertQuery = definePreparedQuery((db) =>
  db
    .insert(searchEntries)
    .select(
      sql`select null, value ->> 'orgId', value ->> 'entity', value ->> 'recordId', value ->> 'terms'
        from json_each(${sql.placeholder('entries')}) where true`,
    )
    .onConflictDoUpdate({ target: searchEntries.recordId, set: { terms: sql`excluded.terms` } })
    .prepare(),
);

function upsertEntries(db: Database, entries: SearchEntry[]): void {
  getUpsertQuery(db).run({ entries: JSON.stringify(entries) });
}

export function saveSearchEntry(db: Database, entry: SearchEntry): void {
  const batch = batchedEntries.get(db);
  if (batch) batch.push(entry);
  else upsertEntries(db, [entry]);
}

/** Writes the search entries of the synchronous `operation` in one statement, because FTS5 adds a segment for each. */
export function batchSearchEntries(db: Database, operation: () => void): void {
  const entries: SearchEntry[] = [];
  batchedEntries.set(db, entries);
  try {
    operation();
  } finally {
    batchedEntries.delete(db);
  }
  upsertEntries(db, entries);
}
