import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

const MAX_CACHED_STATEMENT_COUNT = 300;
/** With the default of 1,000, nearly every slice of an import is followed by a checkpoint. */
const CHECKPOINT_PAGE_COUNT = 8000;

/**
 * Drizzle prepares a statement for each query that it runs, and a statement's native memory is released only by
 * garbage collection. This client reuses the most recently used statements.
 */
class StatementCachingClient extends Sqlite {
  readonly #statements = new Map<string, Sqlite.Statement>();

  override prepare<Parameters extends unknown[] | object, Result>(source: string) {
    const statement = this.#statements.get(source) ?? super.prepare(source);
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
  client.pragma(`wal_autocheckpoint = ${CHECKPOINT_PAGE_COUNT}`);
  client.pragma('synchronous = FULL');
  client.pragma('foreign_keys = ON');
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

/** Returns a getter that calls `prepareQuery` once per database. For queries on hot paths. */
export function definePreparedQuery<Query>(prepareQuery: (db: Database) => Query): (db: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (db) => {
    const query = queries.get(db) ?? prepareQuery(db);
    queries.set(db, query);
    return query;
  };
}

/** Like `definePreparedQuery`, for a query that applies to several tables. */
export function defineTableQuery<Table extends SQLiteTable, Query>(
  prepareQuery: (db: Database, table: Table) => Query,
): (db: Database, table: Table) => Query {
  const getQueries = definePreparedQuery(() => new Map<Table, Query>());
  return (db, table) => {
    const queries = getQueries(db);
    const query = queries.get(table) ?? prepareQuery(db, table);
    queries.set(table, query);
    return query;
  };
}
