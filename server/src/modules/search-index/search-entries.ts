import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { definePreparedQuery, type Database } from '../../db/connection.ts';
import { searchEntries, searchScopes } from './search-index.tables.ts';

type SearchEntry = Omit<typeof searchEntries.$inferSelect, 'id'>;

const batchedEntries = new WeakMap<Database, SearchEntry[]>();

const scopeStartId = sql`(${searchScopes.id} << 32)`;

/** True when `entryId` is in the range of the current row of `searchScopes`. */
export function isInScopeRange(entryId: SQLWrapper): SQL {
  return sql`${entryId} between ${scopeStartId} and ${scopeStartId} + 0xffffffff`;
}

const entryValues = sql`json_each(${sql.placeholder('entries')})`;

// Without a `where` clause, SQLite reads `on conflict` as the start of a join condition.
const getScopeInsertQuery = definePreparedQuery((db) =>
  db
    .insert(searchScopes)
    .select(sql`select null, value ->> 'orgId', value ->> 'entity' from ${entryValues} where true`)
    .onConflictDoNothing()
    .prepare(),
);

const lastEntryId = sql`(
  select coalesce(max(${searchEntries.id}), ${scopeStartId}) from ${searchEntries} where ${isInScopeRange(searchEntries.id)})`;

const getUpsertQuery = definePreparedQuery((db) =>
  db
    .insert(searchEntries)
    .select(
      sql`select ${lastEntryId} + 1 + key, value ->> 'orgId', value ->> 'entity', value ->> 'recordId', value ->> 'terms'
        from ${entryValues} cross join ${searchScopes}
        where ${searchScopes.orgId} = value ->> 'orgId' and ${searchScopes.entity} = value ->> 'entity'`,
    )
    .onConflictDoUpdate({ target: searchEntries.recordId, set: { terms: sql`excluded.terms` } })
    .prepare(),
);

function upsertEntries(db: Database, entries: SearchEntry[]): void {
  const parameters = { entries: JSON.stringify(entries) };
  getScopeInsertQuery(db).run(parameters);
  getUpsertQuery(db).run(parameters);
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
