import type { OrgContext } from '../../context.ts';
import { getRecord } from '../../db/records.ts';
import { toLocalDate, toLocalTime } from '../../lib/dates.ts';
import { formatDate, formatDateTime } from '../../lib/format.ts';
import { getDisplayName } from '../animals/animal-reference.ts';
import { animals } from '../animals/animals.tables.ts';
import { notifyUsers } from '../notifications/notify-users.ts';
import { listActiveUsers } from '../users/users.service.ts';
import { users, type Role, type User } from '../users/users.tables.ts';
import { END_OF_DAY_TIME } from './task-schedule.ts';
import type { Task } from './tasks.tables.ts';

export function getTaskNotificationKey(task: Pick<Task, 'id'>): string {
  return `task:${task.id}`;
}

/** Returns the active users with `role`, or the admins when there are none. */
export function listRoleRecipients(context: OrgContext, role: Role | null): User[] {
  const roleUsers = role ? listActiveUsers(context, [role]) : [];
  return roleUsers.length > 0 ? roleUsers : listActiveUsers(context, ['admin']);
}

function describeTask(context: OrgContext, { animalId, dueAt }: Task): string {
  const { organisation } = context;
  const dueText =
    toLocalTime(dueAt, organisation.timezone) === END_OF_DAY_TIME
      ? formatDate(organisation, toLocalDate(dueAt, organisation.timezone))
      : formatDateTime(organisation, dueAt);
  if (!animalId) return `Due ${dueText}`;
  return `${getDisplayName(getRecord(context, animals, animalId))} · due ${dueText}`;
}

function notifyTaskOwners(
  context: OrgContext,
  task: Task,
  kind: 'task_assigned' | 'task_overdue',
  title: string,
): void {
  const owners = task.assigneeId
    ? [getRecord(context, users, task.assigneeId)]
    : listRoleRecipients(context, task.role);
  const recipients = kind === 'task_assigned' ? owners.filter((user) => user.id !== context.userId) : owners;
  notifyUsers(context, recipients, {
    kind,
    title,
    body: describeTask(context, task),
    link: { type: 'task', id: task.id },
    readPermission: 'tasks:own',
    replacementKey: getTaskNotificationKey(task),
  });
}

export function notifyTaskAssigned(context: OrgContext, task: Task): void {
  if (task.assigneeId || task.role)
    notifyTaskOwners(context, task, 'task_assigned', `New task: ${task.title}`);
}

export function notifyTaskOverdue(context: OrgContext, task: Task): void {
  notifyTaskOwners(context, task, 'task_overdue', `Overdue: ${task.title}`);
}
