import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  addDays,
  addMinutes,
  countDaysBetween,
  toInstant,
  toLocalDate,
  toLocalTime,
} from '../src/lib/dates.ts';
import { getNextOccurrence } from '../src/modules/tasks/task-schedule.ts';
import { completeTask, createTask, listOpenTasks, patchTask } from './support/tasks.ts';
import { createTestClient, getSuccessBody } from './support/test-client.ts';

describe('a recurring task', () => {
  it.each([
    ['daily', '2026-10-31T13:00:00Z', '2026-11-01T14:00:00.000Z'],
    ['weekly', '2027-03-10T14:00:00Z', '2027-03-17T13:00:00.000Z'],
  ])(
    'keeps its local time across a daylight-saving change when %s',
    async (recurrence, dueAt, expectedDueAt) => {
      const client = await createTestClient();

      await completeTask(client, await createTask(client, { recurrence, dueAt }));

      expect(await listOpenTasks(client)).toMatchObject([
        { dueAt: expectedDueAt, dueTime: '09:00', recurrence },
      ]);
    },
  );

  it('returns to its local time after a day on which that time does not exist', async () => {
    const client = await createTestClient();
    await completeTask(
      client,
      await createTask(client, { recurrence: 'daily', dueAt: '2027-03-13T07:30:00Z' }),
    );

    for (const task of await listOpenTasks(client)) await completeTask(client, task);

    expect(await listOpenTasks(client)).toMatchObject([{ dueDate: '2027-03-15', dueTime: '02:30' }]);
  });

  it('has one open occurrence after Undo, and one after completing it again', async () => {
    const client = await createTestClient();
    const doneTask = await completeTask(client, await createTask(client, { recurrence: 'daily' }));

    const reopenedTask = await getSuccessBody(patchTask(client, doneTask, { status: 'open' }));
    expect(await listOpenTasks(client)).toMatchObject([{ dueDate: '2026-06-10' }]);

    await completeTask(client, reopenedTask);
    expect(await listOpenTasks(client)).toMatchObject([{ dueDate: '2026-06-11' }]);
  });

  it('keeps an edited next occurrence without creating a second one', async () => {
    const client = await createTestClient();
    const doneTask = await completeTask(client, await createTask(client, { recurrence: 'daily' }));
    for (const task of await listOpenTasks(client))
      await patchTask(client, task, { notes: 'Use the new soap' });

    await completeTask(client, await getSuccessBody(patchTask(client, doneTask, { status: 'open' })));

    expect(await listOpenTasks(client)).toMatchObject([{ notes: 'Use the new soap' }]);
  });

  it('has an unassigned next occurrence after a claimed one', async () => {
    const client = await createTestClient({ role: 'staff' });
    const { id } = await createTask(client, { recurrence: 'daily', role: 'staff' });

    await completeTask(client, await getSuccessBody(client.post(`/tasks/${id}/claim`)));

    expect(await listOpenTasks(client)).toMatchObject([{ assigneeId: null, role: 'staff' }]);
  });

  it('is next due at the first occurrence after both its due time and its completion', () => {
    const scenarios = fc.record({
      timezone: fc.constantFrom('America/New_York', 'Europe/London', 'Australia/Lord_Howe', 'Asia/Kolkata'),
      recurrence: fc.constantFrom('daily' as const, 'weekly' as const),
      dueDate: fc.nat(730).map((dayCount) => addDays('2026-01-01', dayCount)),
      dueTime: fc.constantFrom('00:00', '09:15', '23:59'),
      delayMinutes: fc.integer({ min: -5000, max: 60_000 }),
    });
    fc.assert(
      fc.property(scenarios, ({ timezone, recurrence, dueDate, dueTime, delayMinutes }) => {
        const intervalDays = recurrence === 'daily' ? 1 : 7;
        const dueAt = toInstant(dueDate, dueTime, timezone);
        const now = addMinutes(dueAt, delayMinutes);

        const next = getNextOccurrence({ dueAt, recurrenceTime: null }, recurrence, { now, timezone });

        const nextDate = toLocalDate(next.dueAt, timezone);
        const precedingDueAt = toInstant(addDays(nextDate, -intervalDays), dueTime, timezone);
        expect(toLocalTime(next.dueAt, timezone)).toBe(dueTime);
        expect(countDaysBetween(dueDate, nextDate) % intervalDays).toBe(0);
        expect(next.dueAt > now && next.dueAt > dueAt).toBe(true);
        expect(precedingDueAt <= now || precedingDueAt === dueAt).toBe(true);
      }),
      { seed: 1 },
    );
  });
});
