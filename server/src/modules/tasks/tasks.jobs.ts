import { and, count, eq, isNull, lt, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { OrgContext } from '../../context.ts';
import { definePreparedQuery } from '../../db/connection.ts';
import { getNow } from '../../lib/dates.ts';
import { formatCount } from '../../lib/format.ts';
import { notifyUsers } from '../notifications/notify-users.ts';
import type { Role } from '../users/users.tables.ts';
import { isOpenTask } from './task-conditions.ts';
import { listRoleRecipients, notifyTaskOverdue } from './task-notifications.ts';
import { tasks, type Task } from './tasks.tables.ts';

const MAX_SUMMARY_TITLE_COUNT = 3;

function isOverdue(orgId: string | Placeholder, now: string | Placeholder): SQL | undefined {
  return and(eq(tasks.orgId, orgId), isOpenTask, lt(tasks.dueAt, now));
}

// `updatedAt` is unchanged, so that the job does not make a user's next save stale.
const getMarkNotifiedQuery = definePreparedQuery((db) =>
  db
    .update(tasks)
    .set({ isOverdueNotified: true })
    .where(
      and(isOverdue(sql.placeholder('orgId'), sql.placeholder('now')), eq(tasks.isOverdueNotified, false)),
    )
    .returning()
    .prepare(),
);

/** Sends one summary for the role, because a day's intakes can leave dozens of tasks overdue at midnight. */
function notifyRoleOfOverdueTasks(context: OrgContext, role: Role | null, newlyOverdueTasks: Task[]): void {
  const { overdueCount = 0 } =
    context.db
      .select({ overdueCount: count() })
      .from(tasks)
      .where(
        and(
          isOverdue(context.orgId, getNow(context)),
          isNull(tasks.assigneeId),
          role ? eq(tasks.role, role) : isNull(tasks.role),
        ),
      )
      .get() ?? {};
  const [firstTask] = newlyOverdueTasks;
  if (firstTask && overdueCount === 1) return notifyTaskOverdue(context, firstTask);

  const titles = [...new Set(newlyOverdueTasks.map((task) => task.title))];
  notifyUsers(context, listRoleRecipients(context, role), {
    kind: 'task_overdue',
    title: `${formatCount(overdueCount, 'unclaimed task')} are overdue`,
    body: `Including: ${titles.slice(0, MAX_SUMMARY_TITLE_COUNT).join(' · ')}`,
    link: { type: 'task', id: null },
    readPermission: 'tasks:own',
    replacementKey: `overdue_tasks:${role}`,
  });
}

/** Notifies the assignee, or the role, of each task once after it has become overdue. */
export function notifyOverdueTasks(context: OrgContext): void {
  const overdueTasks = getMarkNotifiedQuery(context.db).all({ orgId: context.orgId, now: getNow(context) });
  for (const task of overdueTasks.filter(({ assigneeId }) => assigneeId)) notifyTaskOverdue(context, task);

  const unassignedTasks = overdueTasks.filter(({ assigneeId }) => !assigneeId);
  for (const role of new Set(unassignedTasks.map((task) => task.role))) {
    notifyRoleOfOverdueTasks(
      context,
      role,
      unassignedTasks.filter((task) => task.role === role),
    );
  }
}
