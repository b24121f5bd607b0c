import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { getTableName } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { memoise } from '../lib/memoise.ts';

const MAX_CACHED_STATEMENT_COUNT = 300;
const MAX_CACHED_VARIANT_COUNT = 200;
/** The commit that passes this length runs a checkpoint. `checkpointIfDue` normally keeps the log shorter. */
const MAX_LOG_PAGE_COUNT = 25_000;

/** SQLite recompiles a statement each time a bare `limit ?` is bound, but not when the limit is an expression. */
function hideLimitFromPlanner(source: string): string {
  return source.replaceAll(' limit ?', ' limit +?');
}

/**
 * Drizzle prepares a statement for each query that it runs, and a statement's native memory is released only by
 * garbage collection. This client reuses the most recently used statements.
 */
class StatementCachingClient extends Sqlite {
  readonly #statements = new Map<string, Sqlite.Statement>();

  override prepare<Parameters extends unknown[] | object, Result>(source: string) {
    const statement = this.#statements.get(source) ?? super.prepare(hideLimitFromPlanner(source));
    this.#statements.delete(source);
    this.#statements.set(source, statement);
    if (this.#statements.size > MAX_CACHED_STATEMENT_COUNT) {
      const [oldestSource = ''] = this.#statements.keys();
      this.#statements.delete(oldestSource);
    }
    // An earlier caller can have left the statement in raw mode.
    if (statement.reader) statement.raw(false);
    return statement as Sqlite.Statement<Parameters, Result>;
  }
}

export function openDatabase(filePath: string) {
  mkdirSync(path.dirname(filePath), { recursive: true });
  const client = new StatementCachingClient(filePath);
  client.pragma('journal_mode = WAL');
  client.pragma(`wal_autocheckpoint = ${MAX_LOG_PAGE_COUNT}`);
  client.pragma('synchronous = FULL');
  client.pragma('foreign_keys = ON');
  // Otherwise each statement that fires a trigger can copy the pages that it changes to a temporary file.
  client.pragma('temp_store = MEMORY');
  return drizzle({ client, casing: 'snake_case' });
}

export type Database = ReturnType<typeof openDatabase>;

/**
 * Runs the synchronous `operation` in an immediate transaction, or in a savepoint when nested.
 * `db` has one connection, so every query made through it during `operation` is in the transaction.
 */
export function runInTransaction<Result>(db: Database, operation: () => Result): Result {
  return db.transaction(operation, { behavior: 'immediate' });
}

/**
 * Like `runInTransaction`, for one slice of repeatable bulk work. A power failure can undo it until the next ordinary
 * commit, which flushes the whole log.
 */
export function runInBulkTransaction(db: Database, operation: () => void): void {
  db.$client.exec('pragma synchronous = normal');
  try {
    runInTransaction(db, operation);
  } finally {
    db.$client.exec('pragma synchronous = full');
  }
}

/** Returns a getter that calls `prepareQuery` once per database. For queries on hot paths. */
export function definePreparedQuery<Query>(prepareQuery: (db: Database) => Query): (db: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (db) => {
    const query = queries.get(db) ?? prepareQuery(db);
    queries.set(db, query);
    return query;
  };
}

/** Like `definePreparedQuery`, for SQL that depends on `variant`. */
export function defineQueryVariants<Variant, Query>(
  prepareQuery: (db: Database, variant: Variant) => Query,
  getKey: (variant: Variant) => string = JSON.stringify,
): (db: Database, variant: Variant) => Query {
  const getVariantCache = definePreparedQuery((db) =>
    memoise((variant: Variant) => prepareQuery(db, variant), getKey, MAX_CACHED_VARIANT_COUNT),
  );
  return (db, variant) => getVariantCache(db)(variant);
}

/** Like `definePreparedQuery`, for a query that applies to several tables. */
export function defineTableQuery<Table extends SQLiteTable, Query>(
  prepareQuery: (db: Database, table: Table) => Query,
): (db: Database, table: Table) => Query {
  return defineQueryVariants(prepareQuery, getTableName);
}
