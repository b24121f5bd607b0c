import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { millisecondsInMinute } from 'date-fns/constants';
import { createOrgContext, type Dependencies, type OrgContext } from '../context.ts';
import { runInTransaction } from '../db/connection.ts';
import { updateActivityIndex } from '../modules/activity/activity-index.ts';
import { getOrganisation } from '../modules/organisations/organisations.service.ts';
import { organisations, type Organisation } from '../modules/organisations/organisations.tables.ts';
import {
  listOrganisationsWithDueReminders,
  sendDueEntryReminders,
} from '../modules/reminders/entry-reminders.ts';
import { getSubscription } from '../modules/subscription/subscription-status.ts';
import { createBackup, type BackupOptions } from './backup/create-backup.ts';
import { checkpointIfDue } from './checkpoint.ts';
import { runDailyJobIfDue } from './daily-schedule.ts';
import { ORGANISATION_JOBS, type OrganisationJob } from './organisation-jobs.ts';
import { deliverDueMessages, listDueQueues } from './outbox-delivery.ts';
import { createTaskGroup } from './task-group.ts';

const POLL_INTERVAL_MS = 1000;
/** Spreads the backlog of an upgrade or a large import over time. */
const MAX_INDEXED_ENTRIES_PER_MINUTE = 5000;

export interface SchedulerOptions {
  /** `timeUtc` is HH:mm. Without this option no nightly backup is taken. */
  backup?: BackupOptions & { timeUtc: string };
  jobs?: OrganisationJob[];
}

export function createScheduler(
  dependencies: Dependencies,
  { backup, jobs = ORGANISATION_JOBS }: SchedulerOptions = {},
) {
  const { startTask, waitUntilIdle } = createTaskGroup(dependencies.logger);
  const abortController = new AbortController();
  const { signal } = abortController;
  let pollTimer: NodeJS.Timeout | undefined;
  let lastPolledMinute = 0;

  function loadOrgContext(orgId: string): OrgContext {
    return createOrgContext(dependencies, getOrganisation(dependencies, orgId));
  }

  async function sendEntryReminders(): Promise<void> {
    for (const organisation of listOrganisationsWithDueReminders(dependencies)) {
      const context = createOrgContext(dependencies, organisation);
      startTask(`${organisation.id}:entry-reminders`, () =>
        runInTransaction(context.db, () => sendDueEntryReminders(context)),
      );
      await yieldToEventLoop();
    }
    startDeliveries();
  }

  function startDeliveries(): void {
    for (const { orgId, channel } of listDueQueues(dependencies)) {
      startTask(`${orgId}:${channel}`, () => deliverDueMessages(loadOrgContext(orgId), channel, signal));
    }
  }

  function startOrganisationJobs(organisation: Organisation, dueJobs: OrganisationJob[]): void {
    const context = createOrgContext(dependencies, organisation);
    const { isReadOnly } = getSubscription(context);
    for (const job of dueJobs) {
      if (isReadOnly && job.isPausedWhenReadOnly) continue;
      const key = `${organisation.id}:${job.name}`;
      const runJob = () => job.run(context);
      if ('dailyAt' in job.schedule) {
        const { timezone, createdAt } = organisation;
        const schedule = { key, time: job.schedule.dailyAt, timezone, activeSince: createdAt };
        startTask(key, () => runDailyJobIfDue(dependencies, schedule, runJob));
      } else {
        startTask(key, runJob);
      }
    }
  }

  function startNightlyBackup(activeSince: string): void {
    if (!backup) return;
    const schedule = { key: 'backup', time: backup.timeUtc, timezone: 'UTC', activeSince };
    startTask(schedule.key, () =>
      runDailyJobIfDue(dependencies, schedule, () => createBackup(dependencies, backup, 'nightly')),
    );
  }

  /** Starts the due jobs of every organisation, once in each minute of the clock. */
  async function pollOrganisations(): Promise<void> {
    const minute = Math.floor(dependencies.clock.now().getTime() / millisecondsInMinute);
    const hasIntervalChanged = (intervalMinutes: number) =>
      Math.floor(minute / intervalMinutes) !== Math.floor(lastPolledMinute / intervalMinutes);
    if (!hasIntervalChanged(1)) return;
    const dueJobs = jobs.filter(
      ({ schedule }) => 'dailyAt' in schedule || hasIntervalChanged(schedule.everyMinutes),
    );
    lastPolledMinute = minute;
    startTask('activity-index', () => updateActivityIndex(dependencies, MAX_INDEXED_ENTRIES_PER_MINUTE));

    const rows = dependencies.db.select().from(organisations).orderBy(organisations.createdAt).all();
    if (rows[0]) startNightlyBackup(rows[0].createdAt);
    for (const organisation of rows) {
      if (signal.aborted) return;
      startTask(organisation.id, () => startOrganisationJobs(organisation, dueJobs));
      await yieldToEventLoop();
    }
    startDeliveries();
  }

  function startDueJobs(): void {
    startTask('entry-reminders', sendEntryReminders);
    startTask('organisation-poll', pollOrganisations);
    startTask('checkpoint', () => checkpointIfDue(dependencies.db));
  }

  return {
    start(): void {
      pollTimer = setInterval(startDueJobs, POLL_INTERVAL_MS);
    },
    /** Starts no further work, and resolves when the running jobs have ended. */
    stop(): Promise<void> {
      clearInterval(pollTimer);
      abortController.abort();
      return waitUntilIdle();
    },
    /** Polls once, and resolves when every job has ended. */
    runDueJobs(): Promise<void> {
      startDueJobs();
      return waitUntilIdle();
    },
  };
}
