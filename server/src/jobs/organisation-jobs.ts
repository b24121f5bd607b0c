import type { OrgContext } from '../context.ts';
import { runInTransaction } from '../db/connection.ts';
import { runNightlyFeed } from '../modules/feeds/feeds.jobs.ts';
import { expireHolds } from '../modules/holds/holds.jobs.ts';
import { notifyDueVaccinations } from '../modules/medical/vaccinations.jobs.ts';
import { sendDueDoseReminders } from '../modules/reminders/dose-reminders.ts';
import { notifyOverdueTasks } from '../modules/tasks/tasks.jobs.ts';
import { deleteUnreferencedPhotos } from './unreferenced-photos.ts';

/** `dailyAt` is HH:mm in the organisation's timezone. A job with `everyMinutes` also runs at each server start. */
type Schedule = { everyMinutes: number } | { dailyAt: string };

export interface OrganisationJob {
  /** Identifies the job's stored state, so renaming a daily job runs it again. */
  name: string;
  schedule: Schedule;
  isPausedWhenReadOnly?: boolean;
  /** Must be idempotent. */
  run(context: OrgContext): void | Promise<void>;
}

function wrapInTransaction(operation: (context: OrgContext) => void): OrganisationJob['run'] {
  return (context) => runInTransaction(context.db, () => operation(context));
}

export const ORGANISATION_JOBS: OrganisationJob[] = [
  { name: 'dose-reminders', schedule: { everyMinutes: 1 }, run: wrapInTransaction(sendDueDoseReminders) },
  { name: 'overdue-tasks', schedule: { everyMinutes: 1 }, run: wrapInTransaction(notifyOverdueTasks) },
  { name: 'hold-expiry', schedule: { everyMinutes: 1 }, run: wrapInTransaction(expireHolds) },
  { name: 'due-vaccinations', schedule: { everyMinutes: 60 }, run: wrapInTransaction(notifyDueVaccinations) },
  {
    name: 'listing-feed-a',
    isPausedWhenReadOnly: true,
    schedule: { dailyAt: '02:00' },
    run: (context) => runNightlyFeed(context, 'a'),
  },
  {
    name: 'listing-feed-b',
    isPausedWhenReadOnly: true,
    schedule: { dailyAt: '02:00' },
    run: (context) => runNightlyFeed(context, 'b'),
  },
  {
    name: 'unreferenced-photos',
    isPausedWhenReadOnly: true,
    schedule: { dailyAt: '04:00' },
    run: deleteUnreferencedPhotos,
  },
];
