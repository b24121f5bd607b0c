import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const BACKUP_TRIGGERS = ['nightly', 'migration', 'manual'] as const;

/** `incomplete`: the database was saved, but a stored file was already missing or damaged. */
export const BACKUP_STATUSES = ['ok', 'incomplete', 'failed'] as const;

/** A backup covers the whole server, so this table belongs to no organisation. */
export const backupRuns = sqliteTable('backup_runs', {
  id: integer().primaryKey(),
  trigger: text({ enum: BACKUP_TRIGGERS }).notNull(),
  status: text({ enum: BACKUP_STATUSES }).notNull(),
  startedAt: text().notNull(),
  retentionDays: integer().notNull(),
});

export type BackupRun = typeof backupRuns.$inferSelect;
