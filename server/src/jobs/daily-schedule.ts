import { eq, sql } from 'drizzle-orm';
import type { Dependencies } from '../context.ts';
import { definePreparedQuery } from '../db/connection.ts';
import { addDays, addMinutes, getNow, toLocalDate, toLocalTime } from '../lib/dates.ts';
import { jobRuns } from './job-runs.tables.ts';

const MAX_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MINUTES = 30;

export interface DailySchedule {
  key: string;
  /** HH:mm in `timezone`. */
  time: string;
  timezone: string;
  /** Scheduled times before this instant are ignored. */
  activeSince: string;
}

const getRunQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(jobRuns)
    .where(eq(jobRuns.key, sql.placeholder('key')))
    .prepare(),
);

/** Returns the latest local date whose scheduled time is at or before `instant`. */
function getDueDate({ time, timezone }: DailySchedule, instant: string): string {
  const date = toLocalDate(instant, timezone);
  return toLocalTime(instant, timezone) >= time ? date : addDays(date, -1);
}

/**
 * Runs `operation` once per local day. Days missed during downtime collapse into one run.
 * A run that throws, or that a crash interrupts, is attempted again after a delay.
 */
export async function runDailyJobIfDue(
  dependencies: Dependencies,
  schedule: DailySchedule,
  operation: () => unknown,
): Promise<void> {
  const { db } = dependencies;
  const { key } = schedule;
  const now = getNow(dependencies);
  const dueDate = getDueDate(schedule, now);
  const lastRun = getRunQuery(db).get({ key });
  const isFirstAttempt = dueDate > (lastRun?.dueDate ?? getDueDate(schedule, schedule.activeSince));
  const isRetryDue = lastRun?.nextAttemptAt && lastRun.nextAttemptAt <= now;
  if (!isFirstAttempt && !isRetryDue) return;

  const attemptCount = isFirstAttempt ? 1 : (lastRun?.attemptCount ?? 0) + 1;
  const nextAttemptAt = attemptCount < MAX_ATTEMPT_COUNT ? addMinutes(now, RETRY_DELAY_MINUTES) : null;
  const run = { key, dueDate, attemptCount, nextAttemptAt };
  db.insert(jobRuns).values(run).onConflictDoUpdate({ target: jobRuns.key, set: run }).run();
  await operation();
  db.update(jobRuns).set({ nextAttemptAt: null }).where(eq(jobRuns.key, key)).run();
}
