import { describe, expect, it, vi } from 'vitest';
import type { OrgContext } from '../src/context.ts';
import { createSmtpMailer } from '../src/integrations/mailer.ts';
import type { OrganisationJob } from '../src/jobs/organisation-jobs.ts';
import { createScheduler } from '../src/jobs/scheduler.ts';
import { enqueueEmail } from '../src/modules/messages/outbox.service.ts';
import { createAnimal } from './support/animals.ts';
import { createEvent } from './support/calendar.ts';
import { createFtpTestClient, saveFeedAccount } from './support/feeds.ts';
import { startFtpServer, startUnresponsiveServer } from './support/loopback-servers.ts';
import { listNotificationsOfKind } from './support/messages.ts';
import { updateOrganisation } from './support/organisations.ts';
import {
  createClientWithoutLogging,
  createTestClient,
  getSuccessBody,
  type TestClient,
} from './support/test-client.ts';

const POLL_OPTIONS = { timeout: 15_000 };
const HOUR_MS = 3_600_000;

/** Each instant gets a new scheduler, as after a restart. */
async function runDailyJobAt({ server }: TestClient, run: OrganisationJob['run'], instants: string[]) {
  for (const instant of instants) {
    server.clock.setTime(instant);
    await createScheduler(server, {
      jobs: [{ name: 'test', schedule: { dailyAt: '02:00' }, run }],
    }).runDueJobs();
  }
}

describe('daily jobs', () => {
  it("run at the scheduled time in each organisation's timezone", async () => {
    const newYork = await createTestClient({ timezone: 'America/New_York' });
    await createTestClient({ timezone: 'America/Los_Angeles', server: newYork.server });
    const run = vi.fn();

    await runDailyJobAt(newYork, run, ['2026-06-11T05:59:00Z']);
    expect(run).not.toHaveBeenCalled();
    await runDailyJobAt(newYork, run, ['2026-06-11T06:00:00Z']);

    expect(run.mock.calls.map(([context]) => context.orgId)).toEqual([newYork.orgId]);
  });

  it('run once after several days of downtime, and not again after a restart', async () => {
    const client = await createTestClient();
    const run = vi.fn();

    await runDailyJobAt(client, run, ['2026-06-15T12:00:00Z', '2026-06-15T13:00:00Z']);

    expect(run).toHaveBeenCalledTimes(1);
  });

  it('run on the night when daylight saving skips the scheduled time', async () => {
    const client = await createTestClient({ timezone: 'America/New_York' });
    const run = vi.fn();

    await runDailyJobAt(client, run, [
      '2027-03-13T07:00:00Z',
      '2027-03-14T06:59:00Z',
      '2027-03-14T07:00:00Z',
    ]);

    expect(run).toHaveBeenCalledTimes(2);
  });

  it('are attempted three times, half an hour apart, when they throw', async () => {
    const client = await createClientWithoutLogging();
    const run = vi.fn().mockRejectedValue(new Error('Failure'));
    const times = ['06:00', '06:10', '06:30', '07:00', '07:30', '08:00'];

    await runDailyJobAt(
      client,
      run,
      times.map((time) => `2026-06-11T${time}:00Z`),
    );

    expect(run).toHaveBeenCalledTimes(3);
  });

  it("run for other organisations after one organisation's error", async () => {
    const client = await createClientWithoutLogging();
    client.server.clock.advance({ minutes: 1 });
    const otherClient = await createTestClient({ server: client.server });
    const completedOrgIds: string[] = [];
    function runJob({ orgId }: OrgContext) {
      if (orgId === client.orgId) throw new Error('Failure');
      completedOrgIds.push(orgId);
    }

    await runDailyJobAt(client, runJob, ['2026-06-11T06:00:00Z']);

    expect(completedOrgIds).toEqual([otherClient.orgId]);
  });
});

it.each([
  { isPausedWhenReadOnly: true, expectedRunCount: 0 },
  { isPausedWhenReadOnly: false, expectedRunCount: 1 },
])(
  'runs a job $expectedRunCount times for a read-only organisation when isPausedWhenReadOnly is $isPausedWhenReadOnly',
  async ({ isPausedWhenReadOnly, expectedRunCount }) => {
    const { server, orgId } = await createTestClient();
    server.billing.setStatus(orgId, { planStatus: 'cancelled' });
    const run = vi.fn();

    await createScheduler(server, {
      jobs: [{ name: 'test', schedule: { everyMinutes: 5 }, isPausedWhenReadOnly, run }],
    }).runDueJobs();

    expect(run).toHaveBeenCalledTimes(expectedRunCount);
  },
);

it('runs an interval job at the start and once in each interval', async () => {
  const { server } = await createTestClient();
  const run = vi.fn();
  const scheduler = createScheduler(server, { jobs: [{ name: 'test', schedule: { everyMinutes: 5 }, run }] });

  for (const minutes of [0, 4, 1, 1]) {
    server.clock.advance({ minutes });
    await scheduler.runDueJobs();
  }

  expect(run).toHaveBeenCalledTimes(2);
});

it('indexes the activity log before anyone searches it', async () => {
  const { server } = await createTestClient();
  const countRows = (tableName: string) =>
    server.db.$client.prepare(`select count(*) from ${tableName}`).pluck().get();

  await createScheduler(server).runDueJobs();

  expect(countRows('activity_trigrams')).toBe(countRows('audit_entries'));
});

describe('an unresponsive server', () => {
  it("for mail delays no request and no other organisation's reminder", async () => {
    const smtpServer = await startUnresponsiveServer();
    const url = `smtp://127.0.0.1:${smtpServer.port}`;
    const mailer = createSmtpMailer({ url, fromAddress: 'no-reply@test.example', timeoutMs: HOUR_MS });
    const client = await createClientWithoutLogging({ mailer });
    const otherClient = await createTestClient({ server: client.server });
    await getSuccessBody(
      otherClient.post(`/team-members/${otherClient.user.id}/phone`, { phone: '+17075550142' }),
    );
    enqueueEmail(client.getContext(), { to: 'sam@mail.example', subject: 'Welcome', paragraphs: [] });
    const scheduler = createScheduler(client.server);
    scheduler.start();
    await smtpServer.firstConnection;

    await createAnimal(client);
    await createEvent(otherClient, { remindMinutes: 180, channels: ['email', 'sms'] });

    await expect.poll(() => client.server.receivedMessages, POLL_OPTIONS).toMatchObject([{ channel: 'sms' }]);
    expect(await listNotificationsOfKind(otherClient, 'event_reminder')).toHaveLength(1);
    expect((await client.get('/messages')).body.items).toMatchObject([
      { status: 'pending', attemptCount: 0 },
    ]);
    smtpServer.close();
    await scheduler.stop();
  });

  it("for FTP delays no request and no other organisation's feed", async () => {
    const unresponsiveServer = await startUnresponsiveServer();
    const urls = { a: `ftp://127.0.0.1:${unresponsiveServer.port}`, b: (await startFtpServer()).url };
    const client = await createFtpTestClient(urls, HOUR_MS);
    await updateOrganisation(client, { feedAEnabled: true });
    client.server.clock.advance({ minutes: 1 });
    const otherClient = await createTestClient({ server: client.server });
    await saveFeedAccount(otherClient, 'b');
    await updateOrganisation(otherClient, { feedBEnabled: true });
    client.server.clock.setTime('2026-06-11T06:00:00Z');

    const jobs = createScheduler(client.server).runDueJobs();
    await unresponsiveServer.firstConnection;

    await expect
      .poll(async () => (await otherClient.get('/feed-runs')).body.items, POLL_OPTIONS)
      .toMatchObject([{ status: 'ok' }]);
    expect(await createAnimal(client)).toMatchObject({ status: 'in_care' });
    expect((await client.get('/feed-runs')).body.items).toEqual([]);
    unresponsiveServer.close();
    await jobs;
  });
});
