import { eq } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { updateRecord } from '../../db/records.ts';
import { getNow } from '../../lib/dates.ts';
import { insertTask } from './task-records.ts';
import { getNextOccurrence } from './task-schedule.ts';
import { tasks, type Task } from './tasks.tables.ts';

function findNextTask(context: OrgContext, task: Task): Task | undefined {
  return context.db.select().from(tasks).where(eq(tasks.previousTaskId, task.id)).get();
}

/** Creates the occurrence that follows a completed recurring `task`, unless it exists. */
export function scheduleNextOccurrence(context: OrgContext, task: Task): void {
  if (!task.recurrence || findNextTask(context, task)) return;
  const { title, notes, role, animalId, stayId, stepId, recurrence } = task;
  insertTask(context, {
    ...getNextOccurrence(task, recurrence, { now: getNow(context), timezone: context.organisation.timezone }),
    title,
    notes,
    role,
    // A claim applies to one occurrence, so the next occurrence of a task with a `role` is unassigned.
    assigneeId: role ? null : task.assigneeId,
    animalId,
    stayId,
    stepId,
    recurrence,
    previousTaskId: task.id,
  });
}

/** Cancels the occurrence that completing `task` created, unless someone has changed it since. */
export function cancelNextOccurrence(context: OrgContext, task: Task): void {
  const nextTask = findNextTask(context, task);
  if (nextTask && nextTask.updatedAt === nextTask.createdAt)
    updateRecord(context, tasks, nextTask.id, { status: 'cancelled', previousTaskId: null });
}
