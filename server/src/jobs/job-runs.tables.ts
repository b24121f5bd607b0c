import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The latest run of each daily job. */
export const jobRuns = sqliteTable('job_runs', {
  /** The job's name, prefixed with the organisation's id unless the job covers the whole server. */
  key: text().primaryKey(),
  /** The local date of the scheduled run that the attempts belong to. */
  dueDate: text().notNull(),
  attemptCount: integer().notNull(),
  /** Null once an attempt has succeeded or the last attempt has started. */
  nextAttemptAt: text(),
});
