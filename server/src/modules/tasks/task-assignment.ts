import { and, eq } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { updateRecord } from '../../db/records.ts';
import { isOpenTask } from './task-conditions.ts';
import { tasks } from './tasks.tables.ts';

/** Returns a deactivated user's open tasks to the unassigned list. */
export function unassignOpenTasks(context: OrgContext, userId: string): void {
  const assignedTasks = context.db
    .select({ id: tasks.id })
    .from(tasks)
    .where(and(eq(tasks.orgId, context.orgId), isOpenTask, eq(tasks.assigneeId, userId)))
    // The order makes SQLite choose the `tasks_open` index.
    .orderBy(tasks.dueAt)
    .all();
  for (const { id } of assignedTasks)
    updateRecord(context, tasks, id, { assigneeId: null, status: 'open', isOverdueNotified: false });
}
