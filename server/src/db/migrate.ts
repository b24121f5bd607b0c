import path from 'node:path';
import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import type { Database } from './connection.ts';

export const MIGRATIONS_DIRECTORY = path.resolve(import.meta.dirname, '../../migrations');

/** The check reads the whole database, so `user_version` records the number of migrations at which it last passed. */
function checkForeignKeys(db: Database): void {
  const migrationCount = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).length;
  if (db.$client.pragma('user_version', { simple: true }) === migrationCount) return;
  const violations = db.all(sql`PRAGMA foreign_key_check`);
  if (violations.length > 0) {
    throw new Error(`foreign_key_check failed after migration: ${JSON.stringify(violations.slice(0, 10))}`);
  }
  db.$client.pragma(`user_version = ${migrationCount}`);
}

export function migrateDatabase(db: Database): void {
  // A table rebuild drops the old table, which cascades to child rows while foreign keys are on.
  // The pragma has no effect inside the migrator's transaction, so it is set before.
  db.$client.pragma('foreign_keys = OFF');
  migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
  checkForeignKeys(db);
  db.$client.pragma('foreign_keys = ON');
}
