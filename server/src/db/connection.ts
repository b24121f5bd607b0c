import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';

export function openDatabase(filePath: string) {
  mkdirSync(path.dirname(filePath), { recursive: true });
  const client = new Sqlite(filePath);
  client.pragma('journal_mode = WAL');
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
