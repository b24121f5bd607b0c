import path from 'node:path';
import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';
import type { Database } from './connection.ts';

export const MIGRATIONS_DIRECTORY = path.resolve(import.meta.dirname, '../../migrations');

export function migrateDatabase(db: Database): void {
  // A table rebuild drops the old table, which cascades to child rows while foreign keys are on.
  // The pragma has no effect inside the migrator's transaction, so it is set before.
  db.$client.pragma('foreign_keys = OFF');
  migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
  const violations = db.all(sql`PRAGMA foreign_key_check`);
  if (violations.length > 0) {
    throw new Error(`foreign_key_check failed after migration: ${JSON.stringify(violations.slice(0, 10))}`);
  }
  db.$client.pragma('foreign_keys = ON');
}
